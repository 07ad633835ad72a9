import { createPhone, launchWithLock } from '../support/phone';
import { SECOND } from '../support/records';
import {
  control, digits, labels, logRows, tap, textOf, toasts, type, visibleText,
} from '../support/user';

test('1. Empty start', async () => {
  await (await createPhone()).launch();
  expect(visibleText()).toEqual(expect.arrayContaining(['Unranked', '0%', 'White', 'Black']));

  await tap('Locks');
  expect(visibleText()).toContain('Add the locks you own.');
  await tap('Log');
  expect(visibleText()).toContain('No sessions yet — time your first pick.');
  await tap('Timer');
  expect(visibleText()).toContain('Add a lock first');
  await tap('Go to Locks');
  expect(control('Locks')).toBeSelected();
  await tap('Badges');
  expect(labels(/, locked, /)).toHaveLength(9);
});

test('2. Add a lock', async () => {
  await (await createPhone()).launch();
  await tap('Locks', 'Add lock');
  await type('Name', 'Brass 4-pin');
  await type('Pin count', '4');
  await tap('Save');

  expect(textOf(control('Brass 4-pin'))).toBe('Brass 4-pin4 pinsBest—Owned');
});

test('3. Timed success and first badge', async () => {
  const phone = await launchWithLock([], 'Timer');
  await phone.record(42 * SECOND);

  expect(toasts()).toEqual(['Badge unlocked: First Pick', 'Badge unlocked: Sub-60']);
  await tap('Log');
  expect(logRows()).toEqual(['Brass 4-pin, 00:42.00, 19:00, Best, Success']);
  await tap('Locks');
  expect(textOf(control('Brass 4-pin'))).toBe('Brass 4-pinBest00:42OwnedOpened');
});

test('4. Best time only from successes', async () => {
  const phone = await launchWithLock([42], 'Timer');
  await phone.record(20 * SECOND, 'Fail');
  await phone.record(50 * SECOND);

  expect(visibleText()).toContain('Best 00:42.00');
  await tap('Locks');
  expect(visibleText()).toContain('00:42');
});

test('5. Best time on deletion', async () => {
  await launchWithLock([42, 50], 'Log', '00:42.00', 'Delete session', 'Delete');

  await tap('Locks');
  expect(visibleText()).toContain('00:50');
  await tap('Badges');
  expect(labels(/, unlocked, /)).toEqual([
    'First Pick, unlocked, 7 Jan 2027',
    'Sub-60, unlocked, 7 Jan 2027',
  ]);
});

test('6. Background timing', async () => {
  const phone = await launchWithLock([], 'Timer', 'Start');
  await phone.wait(5 * SECOND);
  expect(digits()).toBe('00:05.00');

  await phone.setAppState('background');
  phone.clock.advance(30 * SECOND);
  await phone.setAppState('active');
  await phone.wait(0);
  expect(digits()).toBe('00:35.00');
});
