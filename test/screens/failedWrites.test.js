import { readFixture } from '../support/fixtures';
import { createPhone } from '../support/phone';
import {
  SECOND, addItem, addLock, addOpens, earnBelts,
} from '../support/records';
import {
  inFront, settle, tap, toasts, type, visibleText,
} from '../support/user';

const timeAPick = (phone) => phone.time(5 * SECOND);
const offerAFile = (phone) => phone.files.offer(readFixture('v1/export.json').toString());
const typing = (label, text) => () => type(label, text);

// A write is the steps that lead to it from launch. The last step is the one that writes.
const WRITES = {
  'adding a lock': ['Locks', 'Add lock', typing('Name', 'Titalium'), 'Save'],
  'adding one of several': [
    'Locks',
    'Add lock',
    typing('Name', 'Titalium'),
    'Save and add another',
  ],
  'editing a lock': ['Locks', 'Brass 4-pin', 'Edit', 'Security pins', 'Save'],
  'deleting a lock': ['Timer', timeAPick, 'Locks', 'Brass 4-pin', 'Delete lock', 'Delete'],
  'saving a session': ['Timer', timeAPick, 'Success', typing('Note', 'Quick'), 'Save'],
  'discarding an attempt': ['Timer', timeAPick, 'Reset', 'Discard'],
  'editing a session': ['Log', '00:42.00', 'Fail', typing('Note', 'Oops'), 'Save'],
  'deleting a session': ['Log', '00:42.00', 'Delete session', 'Delete'],
  'ticking an item': ['Yellow', 'Pick it'],
  'linking a lock': ['Yellow', /^Lock for Film it/, 'Brass 4-pin'],
  'unlinking a lock': ['Yellow', /^Lock for Pick it/, 'Unlink lock'],
  'adding an item': ['Yellow', 'Edit', typing('New item', 'Gut it'), 'Add'],
  'renaming an item': ['Yellow', 'Edit', 'Pick it', typing('Item', 'Rake it'), 'Save'],
  'moving an item': ['Yellow', 'Edit', 'Move down: Pick it'],
  'deleting an item': ['Yellow', 'Edit', 'Pick it', 'Delete item', 'Delete'],
  'earning a belt': ['Yellow', 'Mark belt earned', '5', /^Mark earned on/],
  'clearing a belt': ['White', 'Clear belt', 'Clear'],
  'attaching a proof': ['Build submission', 'Next', /^Session for Pick it/, '00:50.00'],
  'saving a draft': ['Build submission', 'Next', typing('Intro (optional)', 'Hi'), 'Preview'],
  'resetting the ladder': ['Settings', 'Reset belt ladder', 'Reset'],
  'erasing everything': ['Settings', 'Erase all data', 'Erase'],
  'importing a file': ['Settings', offerAFile, 'Import from JSON', 'Replace'],
};

async function launchWithHistory() {
  const phone = await createPhone();
  const lockId = await addLock(phone);
  await addOpens(phone, lockId, [42, 50]);
  await earnBelts(phone, 1);
  await addItem(phone, 'Yellow', 'Pick it', { done: true, lockId });
  await addItem(phone, 'Yellow', 'Film it', { done: true });
  await phone.launch();
  return phone;
}

const onScreen = () => ({
  text: visibleText().filter((text) => !['Saving…', 'Draft not saved'].includes(text)),
  typed: inFront()
    .queryAllByDisplayValue(/./)
    .map(({ props }) => props.value),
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
