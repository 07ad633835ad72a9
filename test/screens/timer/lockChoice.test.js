import { screen } from '@testing-library/react-native';
import { createPhone } from '../../support/phone';
import { SECOND, addLock } from '../../support/records';
import {
  control, digits, hasControl, tap, visibleText,
} from '../../support/user';

describe('with two locks', () => {
  let phone;
  let titaliumId;

  beforeEach(async () => {
    phone = await createPhone();
    await addLock(phone);
    titaliumId = await addLock(phone, { name: 'Titalium' });
    await phone.launch();
  });

  test('Start asks which one first, and the choice is remembered', async () => {
    await tap('Timer', 'Start', 'Titalium');
    phone.kill();
    await phone.launch();
    await tap('Timer');
    expect(visibleText()).toContain('Titalium');
    expect(digits()).toBe('00:00.00');
  });

  test('the lock can be changed after Stop, but not while running', async () => {
    await tap('Timer', 'Choose a lock', 'Brass 4-pin', 'Start');
    expect(control('Change lock')).toBeDisabled();
    await phone.wait(5 * SECOND);
    await tap('Stop', 'Change lock', 'Titalium', 'Success', 'Save');
    expect(phone.tables().Session).toMatchObject([{ lockId: titaliumId, durationMs: 5000 }]);
  });

  test('"Time this lock" chooses it, unless an attempt is in hand', async () => {
    await tap('Locks', 'Titalium', 'Time this lock');
    await phone.time(5 * SECOND);
    await tap('Locks', 'Brass 4-pin', 'Time this lock');
    expect(visibleText()).toContain('Titalium');
    expect(digits()).toBe('00:05.00');
  });

  test('deleting the lock in hand discards the attempt, and says so first', async () => {
    await tap('Locks', 'Titalium', 'Time this lock', 'Start', 'Locks', 'Titalium', 'Delete lock');
    expect(screen.getByText(/The attempt on the Timer will be discarded/)).toBeVisible();
    await tap('Delete', 'Timer');
    expect(hasControl('Start')).toBe(true);
    expect(phone.tables().Attempt).toEqual([]);
  });

  test('deleting the other lock leaves the attempt alone', async () => {
    await tap(
      'Locks',
      'Titalium',
      'Time this lock',
      'Start',
      'Locks',
      'Brass 4-pin',
      'Delete lock',
    );
    expect(screen.queryByText(/The attempt on the Timer/)).toBeNull();
    await tap('Delete');
    expect(hasControl('Timer, running')).toBe(true);
  });
});
