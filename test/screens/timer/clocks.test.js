import { act } from '@testing-library/react-native';
import { launchWithLock } from '../../support/phone';
import {
  HOUR, MINUTE, SECOND, addLock,
} from '../../support/records';
import {
  control, digits, field, hasControl, settle, tap, toasts, type, visibleText,
} from '../../support/user';

let phone;

beforeEach(async () => {
  phone = await launchWithLock([], 'Timer', 'Start');
});

async function whileAway(happen) {
  await phone.setAppState('background');
  happen();
  await phone.setAppState('active');
  await settle();
}

async function reopenAfter(ms) {
  phone.kill();
  phone.clock.moveWall(ms);
  await phone.launch();
  await tap('Timer');
}

describe('sleep', () => {
  test.each([
    ['as documented', ['background'], ['active']],
    ['only on return, as Android can', [], ['background', 'active']],
    ['as active on being locked, as some iPhones do', ['inactive', 'active'], []],
  ])('is counted once when reported %s', async (_, before, after) => {
    await phone.wait(7 * MINUTE);
    for (const state of before) await phone.setAppState(state);
    phone.clock.moveWall(3 * MINUTE);
    for (const state of after) await phone.setAppState(state);
    await settle();
    expect(digits()).toBe('10:00.00');

    await tap('Stop', 'Success', 'Save');
    expect(phone.tables().Session).toMatchObject([{ durationMs: 10 * MINUTE }]);
  });

  test('is counted after the clock was set back', async () => {
    await whileAway(() => phone.clock.moveWall(-HOUR));
    await whileAway(() => phone.clock.moveWall(3 * MINUTE));
    await tap('Stop');
    expect(digits()).toBe('03:00.00');
  });
});

describe('the wall clock', () => {
  test.each([HOUR, -HOUR])('moved by %d ms in the foreground has no effect', async (ms) => {
    await phone.wait(20 * SECOND);
    phone.clock.moveWall(ms);
    await phone.wait(SECOND);
    await tap('Stop');
    expect(digits()).toBe('00:21.00');
  });

  test('set back in the background has no effect', async () => {
    await phone.wait(20 * SECOND);
    await whileAway(() => phone.clock.moveWall(-HOUR));
    await tap('Stop');
    expect(digits()).toBe('00:20.00');
  });
});

describe('the 4 hour limit', () => {
  test('holds after 7 hours with no tick, saves nothing and allows no Resume', async () => {
    await whileAway(() => phone.clock.advance(7 * HOUR));

    expect(digits()).toBe('240:00.00');
    expect(control('Resume')).toBeDisabled();
    expect(visibleText()).toContain('Stopped at the 4 hour limit.');
    expect(phone.tables().Session).toEqual([]);
    await tap('Fail', 'Save');
    expect(phone.tables().Session).toMatchObject([{ durationMs: 14400000 }]);
  });

  test('lets the screen go, even from another tab', async () => {
    await tap('Locks');
    phone.clock.advance(5 * HOUR);
    await settle(5 * HOUR);
    expect(hasControl('Timer, running')).toBe(false);
    expect(phone.screenAwake.isHeld).toBe(false);
  });

  test('holds across a kill', async () => {
    await reopenAfter(7 * HOUR);
    expect(digits()).toBe('240:00.00');
  });
});

describe('after a kill', () => {
  test('a run carries on, on the same lock', async () => {
    await act(() => addLock(phone, { name: 'Another' }));
    await phone.wait(20 * SECOND);
    await reopenAfter(30 * SECOND);

    expect(digits()).toBe('00:50.00');
    await tap('Stop', 'Success', 'Save');
    expect(phone.tables().Session).toMatchObject([
      { lockId: phone.lockId, durationMs: 50000, startedAt: '2027-01-07T19:00:00.000Z' },
    ]);
  });

  test('a clock set back meanwhile takes nothing off', async () => {
    await phone.wait(20 * SECOND);
    await phone.setAppState('background');
    await reopenAfter(-HOUR);
    expect(digits()).toBe('00:20.00');
  });

  test('a stopped attempt is ready to save, with its outcome and note', async () => {
    await phone.wait(42 * SECOND);
    await tap('Stop', 'Success');
    await type('Note', 'Light tension');
    await reopenAfter(HOUR);

    expect(digits()).toBe('00:42.00');
    expect(control('Success')).toBeChecked();
    expect(field('Note')).toHaveDisplayValue('Light tension');
  });

  test.each([
    ['saved', ['Stop', 'Fail', 'Save']],
    ['discarded', ['Reset', 'Discard']],
  ])('an attempt that was %s does not come back', async (_, steps) => {
    await phone.wait(5 * SECOND);
    await tap(...steps);
    await reopenAfter(SECOND);
    expect(digits()).toBe('00:00.00');
    expect(hasControl('Start')).toBe(true);
  });
});

test('the screen is held awake while running, again on return, and at no other time', async () => {
  expect(phone.screenAwake.isHeld).toBe(true);
  await whileAway(() => phone.screenAwake.release());
  expect(phone.screenAwake.isHeld).toBe(true);
  await tap('Stop');
  expect(phone.screenAwake.isHeld).toBe(false);
  await tap('Resume');
  expect(phone.screenAwake.isHeld).toBe(true);
  await tap('Reset');
  expect(phone.screenAwake.isHeld).toBe(false);
});

test('Stop, Resume and Start take effect even if storing fails', async () => {
  await phone.wait(400);
  for (const step of ['Stop', 'Resume']) {
    phone.failNextWrite();
    await tap(step);
    await phone.wait(100);
  }
  expect(digits()).toBe('00:00.50');

  await tap('Reset');
  phone.failNextWrite();
  await tap('Start');
  await phone.wait(SECOND);
  expect(digits()).toBe('00:01.00');
  expect(toasts()).toEqual([]);
});

test('an attempt that follows a save survives a kill too', async () => {
  await phone.wait(5 * SECOND);
  await tap('Stop', 'Success', 'Save');
  await phone.time(42 * SECOND);
  expect(visibleText()).not.toContain('New personal best');
  for (const typed of ['R', 'Raked']) await type('Note', typed);
  await settle(SECOND);
  await reopenAfter(SECOND);

  expect(digits()).toBe('00:42.00');
  expect(field('Note')).toHaveDisplayValue('Raked');
});
