import { AccessibilityInfo } from 'react-native';
import { createPhone, launchWithLock } from '../../support/phone';
import { addItem, earnBelts } from '../../support/records';
import {
  control, field, labels, tap, toasts, type, visibleText,
} from '../../support/user';

async function launchWithBelts(count) {
  const phone = await createPhone();
  await addItem(phone, 'White', 'Open a lock', { done: true });
  await earnBelts(phone, count);
  await phone.launch();
  return phone;
}

async function addItems(...texts) {
  for (const text of texts) {
    await type('New item', text);
    await tap('Add');
  }
}

test('each belt shows its state and its count', async () => {
  await launchWithBelts(1);
  expect(labels(/ requirements$/)).toHaveLength(9);
  expect(labels(/ requirements$/).slice(0, 3)).toEqual([
    'White, Earned, 1 of 1 requirements',
    'Yellow, Current target, 0 of 0 requirements',
    'Orange, Locked, 0 of 0 requirements',
  ]);
});

test('earning black, with no items, sets the last pin and unlocks its badge', async () => {
  await launchWithBelts(8);
  await tap('Black', 'Mark belt earned', /^Mark earned on/);
  expect(toasts()).toEqual(['Badge unlocked: Black Belt']);
  await tap('Go back');
  expect(labels(/^Current rank|^Progression|pins set/)).toEqual([
    'Current rank: Black', 'Progression: 100%', '9 of 9 pins set',
  ]);
  await tap('Build submission');
  expect(control('Black')).toBeChecked();
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('a day chosen in %s reads the same anywhere', async (zone) => {
  global.setTimeZone(zone);
  const phone = await launchWithBelts(0);
  await tap('White', 'Mark belt earned');
  expect(control('9 January 2027')).toBeDisabled();
  await tap('Previous month', '31 December 2026', 'Mark earned on 31 Dec 2026', 'Go back');
  expect(phone.repository.belts.ladder().rank.earnedAt).toBe('2026-12-31T12:00:00.000Z');

  global.setTimeZone('Pacific/Auckland');
  await tap('White');
  expect(visibleText()).toContain('Earned on 31 Dec 2026');
});

test('clearing goes from the top down, and keeps the ticks', async () => {
  await launchWithBelts(2);
  await tap('White', 'Clear belt');
  expect(toasts()).toEqual(['Clear yellow first']);
  await tap('Go back', 'Yellow', 'Clear belt', 'Clear', 'Go back', 'White', 'Clear belt', 'Clear');
  expect(visibleText()).toContain('Current target');
  expect(control('Open a lock')).toBeChecked();
});

describe('edit mode', () => {
  const order = () => labels(/^Move up: /).map((label) => label.replace('Move up: ', ''));
  let phone;

  beforeEach(async () => {
    phone = await launchWithLock([42], 'White', 'Add items');
  });

  test('adds, reorders, renames and deletes', async () => {
    await addItems('One', 'Two', 'Three');
    expect(control('Move up: One')).toBeDisabled();
    await tap('Move up: Three', 'Move down: One');
    expect(order()).toEqual(['Three', 'One', 'Two']);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions)
      .toHaveBeenLastCalledWith('Moved to 2 of 3', { queue: true });

    await tap('Two');
    await type('Item', ' Second ');
    await tap('Save', 'Three', 'Delete item', 'Delete');
    await addItems('Four');
    expect(order()).toEqual(['One', 'Second', 'Four']);
  });

  test.each([
    [' ', "New item can't be empty."],
    ['x'.repeat(201), 'New item must be 200 characters or fewer.'],
  ])('refuses text of the wrong length (%#), and keeps it', async (text, message) => {
    await addItems(text);
    expect(visibleText()).toContain(message);
    expect(field('New item').props.value).toBe(text);
    expect(phone.tables().Requirement).toEqual([]);
  });

  test('asks on Back about an item that is typed but not added, and keeps it on Done', async () => {
    await type('New item', 'Nearly lost');
    await tap('Go back', 'Cancel', 'Done');
    expect(control('Nearly lost')).not.toBeChecked();
  });

  test('leaves items that can be linked to a lock and unlinked', async () => {
    await addItems('Pick it');
    await tap('Done', 'Link a lock', 'Brass 4-pin');
    expect(labels(/^Lock for/)).toEqual(['Lock for Pick it: Brass 4-pin · best 00:42']);
    await tap(/^Lock for/, 'Unlink lock');
    expect(labels(/^Lock for/)).toEqual(['Lock for Pick it: Link a lock']);
  });
});
