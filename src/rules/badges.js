/**
 * The badge catalogue. A condition asks `history` only for what it needs; a badge that counts
 * something also has a `goal` and its `progress` toward it.
 */

import { BELTS } from './ladder';
import { STREAK_WEEKS, currentRun, hasStreak } from './streak';

function counting(goal, count) {
  const progress = (history) => count(history, goal);
  return { goal, progress, isMet: (history) => progress(history) >= goal };
}

export const BADGES = [
  {
    key: 'first-pick',
    title: 'First Pick',
    condition: 'Open any lock',
    icon: 'lock-open',
    isMet: (history) => history.opensUpTo(1) > 0,
  },
  {
    key: 'sub-60',
    title: 'Sub-60',
    condition: 'Open a lock in under 60 seconds',
    icon: 'stopwatch',
    isMet: (history) => history.hasOpenUnder(60000),
  },
  {
    key: 'sub-10',
    title: 'Sub-10',
    condition: 'Open a lock in under 10 seconds',
    icon: 'flash',
    isMet: (history) => history.hasOpenUnder(10000),
  },
  {
    key: 'ten-opens',
    title: 'Ten Opens',
    condition: 'Save 10 successes',
    icon: 'layers',
    ...counting(10, (history, goal) => history.opensUpTo(goal)),
  },
  {
    key: 'five-locks-opened',
    title: 'Five Locks Opened',
    condition: 'Open 5 different locks',
    icon: 'grid',
    ...counting(5, (history) => history.locksOpened()),
  },
  {
    key: 'security-pins',
    title: 'Security Pins',
    condition: 'Open a lock with security pins',
    icon: 'shield-checkmark',
    isMet: (history) => history.hasOpenedSecurityPins(),
  },
  {
    key: 'weekly-streak',
    title: 'Weekly Streak',
    condition: `Practise in ${STREAK_WEEKS} weeks in a row`,
    icon: 'flame',
    goal: STREAK_WEEKS,
    progress: (history, now) => currentRun(history.latestBefore, now),
    isMet: (history) => hasStreak(history.latestBefore),
  },
  {
    key: 'first-belt',
    title: 'First Belt',
    condition: 'Earn your first belt',
    icon: 'ribbon',
    isMet: (history) => history.beltsEarned() > 0,
  },
  {
    key: 'black-belt',
    title: 'Black Belt',
    condition: 'Earn the black belt',
    icon: 'trophy',
    ...counting(BELTS.length, (history) => history.beltsEarned()),
  },
];
