import { act, fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { launchWithLock } from '../../support/phone';
import { MINUTE, SECOND } from '../../support/records';
import {
  control,
  digits,
  hasControl,
  labels,
  tap,
  tapQuickly,
  toasts,
  type,
  visibleText,
} from '../../support/user';

const DISPLAY = 'Tap anywhere here to stop';

describe('Stop', () => {
  test.each([
    ['Stop', 'pressIn'],
    [DISPLAY, 'pressIn'],
    ['Stop', 'press'],
    [DISPLAY, 'press'],
  ])(
    '"%s" acts on %s alone, and reads the clock rather than the last frame',
    async (name, event) => {
      const phone = await launchWithLock([], 'Timer', 'Start');
      phone.clock.advance(12349.9);
      fireEvent(control(name), event);
      await phone.wait(SECOND);

      expect(digits()).toBe('00:12.34');
      await tap('Success', 'Save');
      expect(phone.tables().Session).toMatchObject([{ durationMs: 12349 }]);
    },
  );

  test('then Resume carries on, without the pause and from the same start', async () => {
    const phone = await launchWithLock([], 'Timer');
    await phone.time(10 * SECOND);
    await phone.wait(MINUTE);
    await tap('Success', 'Resume');
    await phone.wait(5 * SECOND);
    await tap('Stop');

    expect(control('Success')).not.toBeChecked();
    await type('Note', '  Second go ');
    await tap('Fail', 'Save');
    expect(phone.tables().Session).toMatchObject([
      { durationMs: 15000, startedAt: '2027-01-07T19:00:00.000Z', note: 'Second go' },
    ]);
  });
});

describe('a double tap', () => {
  test('on Start leaves it running', async () => {
    await launchWithLock([], 'Timer');
    await tapQuickly('Start');
    await tapQuickly('Stop');
    expect(hasControl('Timer, running')).toBe(true);
  });

  test.each(['Success', 'Resume'])('on the display does not reach %s', async (underFinger) => {
    await launchWithLock([], 'Timer', 'Start');
    await tapQuickly(DISPLAY);
    await tapQuickly(underFinger);
    expect(control('Success')).not.toBeChecked();
  });

  test('on Save makes one session, and leaves it idle', async () => {
    const phone = await launchWithLock([], 'Timer');
    await phone.time(5 * SECOND);
    await tap('Success');
    const save = control('Save');
    await act(async () => {
      fireEvent.press(save);
      fireEvent.press(save);
    });
    await tapQuickly('Start');

    expect(phone.tables().Session).toHaveLength(1);
    expect(hasControl('Start')).toBe(true);
  });
});

describe('Save', () => {
  test('asks for an outcome first', async () => {
    const phone = await launchWithLock([], 'Timer');
    await phone.time(5 * SECOND);
    await tap('Save');
    expect(visibleText()).toContain('Choose Success or Fail first.');
    expect(phone.tables().Session).toEqual([]);
  });

  test.each(['Success', 'Fail'])(
    'asks about a %s under a second, and Cancel keeps it',
    async (outcome) => {
      const phone = await launchWithLock([], 'Timer');
      await phone.record(999, outcome);
      expect(visibleText()).toContain('Save anyway?');
      await tap('Cancel');
      expect(digits()).toBe('00:00.99');

      await tap('Save', 'Save');
      await phone.record(1000, outcome);
      expect(phone.tables().Session).toHaveLength(2);
    },
  );

  test.each([
    [59999, '00:59.99', ['Badge unlocked: First Pick', 'Badge unlocked: Sub-60']],
    [60000, '01:00.00', ['Badge unlocked: First Pick']],
    [4200000, '70:00.00', ['Badge unlocked: First Pick']],
  ])('of %d ms shows %s', async (ms, shown, expectedToasts) => {
    const phone = await launchWithLock([], 'Timer');
    await phone.record(ms);
    expect(visibleText()).toContain(`Best ${shown}`);
    expect(toasts()).toEqual(expectedToasts);
  });
});

test('Reset asks from one second up', async () => {
  const phone = await launchWithLock([], 'Timer');
  await phone.time(999);
  await tap('Reset');
  expect(digits()).toBe('00:00.00');

  await phone.time(1000);
  await tap('Reset', 'Cancel');
  expect(digits()).toBe('00:01.00');
  await tap('Reset', 'Discard');
  expect(digits()).toBe('00:00.00');
});

describe('the new-best banner', () => {
  test.each([
    ['a first success', [], 'First open of this lock'],
    ['a faster success', [48.55], '6.55 s faster than before'],
  ])('shows, and is announced, for %s', async (_, earlier, margin) => {
    const phone = await launchWithLock(earlier, 'Timer');
    await phone.record(42 * SECOND);
    expect(visibleText()).toEqual(expect.arrayContaining(['New personal best', margin]));
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      `New personal best, 00:42.00. ${margin}`,
      { queue: true },
    );
  });

  test.each([
    ['a tie', 42, 'Success'],
    ['a slower success', 43, 'Success'],
    ['a faster fail', 5, 'Fail'],
  ])('does not show for %s', async (_, seconds, outcome) => {
    const phone = await launchWithLock([42], 'Timer');
    await phone.record(seconds * SECOND, outcome);
    expect(visibleText()).not.toContain('New personal best');
  });

  test('goes when its session stops being the best', async () => {
    const phone = await launchWithLock([50], 'Timer');
    await phone.record(42 * SECOND);
    await tap('Log', '00:42.00', 'Fail', 'Save', 'Timer');
    expect(visibleText()).not.toContain('New personal best');
  });
});

test('the lock card shows the last three attempts', async () => {
  const phone = await launchWithLock([10, 20, 30], 'Timer');
  await phone.record(40 * SECOND, 'Fail');
  expect(labels(/^Recent/)).toEqual(['Recent: Fail 00:40.00, Success 00:30.00, Success 00:20.00']);
});

test('another tab, Back and a rotation leave it running, and the tab says so', async () => {
  const phone = await launchWithLock([], 'Timer', 'Start');
  await phone.wait(20 * SECOND);
  await tap('Locks', 'Brass 4-pin', 'Go back');
  const upright = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...upright, width: 844, height: 390 } }));
  await tap('Timer, running');
  await phone.wait(SECOND);
  expect(digits()).toBe('00:21.00');
  act(() => Dimensions.set({ window: upright }));
});
