/**
 * Runs of consecutive ISO weeks with a session, in local time.
 *
 * The history is reached through `latestBefore(date)`, which gives the start of the newest session
 * before that date, or null. One look-up skips a whole week, however many sessions it holds.
 */

import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const STREAK_WEEKS = 3;

const END_OF_TIME = new Date('9999-12-31T23:59:59.999Z');

const weekBefore = (weekStart) => startOfISOWeek(weekStart.getTime() - 1);

/** Whether a full streak lies anywhere in the history. */
export function hasStreak(latestBefore) {
  let weekStart = END_OF_TIME;
  let weeks = 0;
  while (weeks < STREAK_WEEKS) {
    const session = latestBefore(weekStart);
    if (!session) return false;
    weeks = session >= weekBefore(weekStart) ? weeks + 1 : 1;
    weekStart = startOfISOWeek(session);
  }
  return true;
}

function weeksLeadingUpTo(latestBefore, weekStart, counted = 0) {
  const session = counted < STREAK_WEEKS && latestBefore(weekStart);
  const previous = weekBefore(weekStart);
  return session && session >= previous
    ? weeksLeadingUpTo(latestBefore, previous, counted + 1)
    : counted;
}

/** The run that can still grow: the one that ends this week or last. */
export function currentRun(latestBefore, now) {
  return weeksLeadingUpTo(latestBefore, startOfISOWeek(addWeeks(now, 1)))
    || weeksLeadingUpTo(latestBefore, startOfISOWeek(now));
}
