import { launchWithSample } from '../support/phone';
import {
  hasControl, tap, tapQuickly, type, visibleText,
} from '../support/user';

// The way there, the two controls that a double tap would hit, and a control of the right result.
test.each([
  [['Settings'], 'Erase all data', 'Erase', 'Cancel'],
  [['Green', 'Edit', /^Rename or delete: Take/], 'Delete item', 'Delete', 'Cancel'],
  [['Timer', 'Change lock'], 'Titalium', 'Start', 'Start'],
  [[], 'Green', /^Put it back/, 'Mark belt earned'],
  [['Green'], 'Edit', 'Done', 'Done'],
  [['Build submission'], 'Next', 'Preview', /^Put it back/],
  [['Locks', 'Titalium'], 'Time this lock', 'Log', 'Start'],
])('after %j, a double tap on "%s" does not reach %s', async (steps, first, second, expected) => {
  const phone = await launchWithSample(...steps);
  await tapQuickly(first);
  const before = phone.tables();
  await tapQuickly(second);

  expect(hasControl(expected)).toBe(true);
  expect(phone.tables()).toEqual(before);
});

test.each([
  [['Locks', 'Add lock'], 'Name', 'Save and add another'],
  [['Green', 'Edit'], 'New item', 'Add'],
])('after %j, a double tap does not submit the emptied %s', async (steps, label, button) => {
  await launchWithSample(...steps);
  await type(label, 'Once');
  await tapQuickly(button);
  await tap(button);
  expect(visibleText()).not.toContain(`${label} can't be empty.`);
});
