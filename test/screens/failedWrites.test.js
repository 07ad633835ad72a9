import { createPhone } from '../support/phone';
import { SECOND, addLock, addOpens } from '../support/records';
import {
  inFront, settle, tap, toasts, type, visibleText,
} from '../support/user';

const timeAPick = (phone) => phone.time(5 * SECOND);
const typing = (label, text) => () => type(label, text);

// A write is the steps that lead to it from launch. The last step is the one that writes.
const WRITES = {
  'adding a lock': ['Locks', 'Add lock', typing('Name', 'Titalium'), 'Save'],
  'adding one of several': ['Locks', 'Add lock', typing('Name', 'Titalium'), 'Save and add another'],
  'editing a lock': ['Locks', 'Brass 4-pin', 'Edit', 'Security pins', 'Save'],
  'deleting a lock': ['Timer', timeAPick, 'Locks', 'Brass 4-pin', 'Delete lock', 'Delete'],
  'saving a session': ['Timer', timeAPick, 'Success', typing('Note', 'Quick'), 'Save'],
  'discarding an attempt': ['Timer', timeAPick, 'Reset', 'Discard'],
  'editing a session': ['Log', '00:42.00', 'Fail', typing('Note', 'Oops'), 'Save'],
  'deleting a session': ['Log', '00:42.00', 'Delete session', 'Delete'],
};

async function launchWithHistory() {
  const phone = await createPhone();
  await addOpens(phone, await addLock(phone), [42, 50]);
  await phone.launch();
  return phone;
}

const onScreen = () => ({
  text: visibleText(),
  typed: inFront().queryAllByDisplayValue(/./).map(({ props }) => props.value),
  checked: inFront().queryAllByRole(/radio|switch|checkbox/, { checked: true }).length,
});

test.each(Object.entries(WRITES))('%s survives a failure at every statement', async (_, steps) => {
  const phone = await launchWithHistory();
  const perform = (step) => (typeof step === 'function' ? step(phone) : tap(step));
  for (const step of steps.slice(0, -1)) await perform(step);
  const [tablesBefore, screenBefore] = [phone.tables(), onScreen()];

  const failures = [];
  for (;;) {
    phone.failNextWrite(failures.length);
    await perform(steps.at(-1));
    if (!phone.failedStatement()) break;
    failures.push(phone.failedStatement());

    expect(toasts()).toEqual(["Couldn't save — try again"]);
    await settle(5 * SECOND);
    expect(phone.tables()).toEqual(tablesBefore);
    expect(onScreen()).toEqual(screenBefore);
  }

  expect([failures[0], failures.at(-1)]).toEqual(['BEGIN IMMEDIATE', 'COMMIT']);
  expect(toasts()).not.toContain("Couldn't save — try again");
  expect(phone.tables()).not.toEqual(tablesBefore);
});
