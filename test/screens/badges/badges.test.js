import { AccessibilityInfo } from 'react-native';
import { launchWithLock } from '../../support/phone';
import { HOUR, SECOND } from '../../support/records';
import { labels, settle, toasts } from '../../support/user';

test('each badge shows its date, or its condition and progress', async () => {
  await launchWithLock([42, 50, 70], 'Badges');
  expect(labels(/locked, /)).toEqual([
    'First Pick, unlocked, 7 Jan 2027',
    'Sub-60, unlocked, 7 Jan 2027',
    'Sub-10, locked, Open a lock in under 10 seconds',
    'Ten Opens, locked, Save 10 successes, 3 of 10',
    'Five Locks Opened, locked, Open 5 different locks, 1 of 5',
    'Security Pins, locked, Open a lock with security pins',
    'Weekly Streak, locked, Practise in 3 weeks in a row, 1 of 3',
    'First Belt, locked, Earn your first belt',
    'Black Belt, locked, Earn the black belt, 0 of 9',
  ]);
});

test('progress toward the streak lasts through the next week, and then lapses', async () => {
  const phone = await launchWithLock([42], 'Badges');
  for (const expected of ['1 of 3', '0 of 3']) {
    phone.clock.moveWall(7 * 24 * HOUR);
    await phone.setAppState('active');
    expect(labels(/^Weekly Streak/)[0]).toContain(expected);
  }
});

test('badge toasts are announced, and leave by themselves', async () => {
  const phone = await launchWithLock([], 'Timer');
  await phone.record(5 * SECOND);
  expect(toasts()).toHaveLength(3);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions)
    .toHaveBeenCalledWith('Badge unlocked: Sub-10', { queue: true });
  await settle(5 * SECOND);
  expect(toasts()).toEqual([]);
});
