import { createPhone, launchWithLock } from '../../support/phone';
import {
  field, hasControl, tap, toasts, type, visibleText,
} from '../../support/user';

async function openNewLock() {
  const phone = await createPhone();
  await phone.launch();
  await tap('Locks', 'Add lock');
  return phone;
}

test('every field is saved, and shown again for editing', async () => {
  const phone = await openNewLock();
  await type('Name', " Bob's\0 lock'); DROP TABLE Lock; -- ");
  await type('Maker', 'ABUS');
  await type('Model', '72/40');
  await type('Pin count', ' 6 ');
  await type('Notes', 'Line one\nLine two');
  await tap('Deadbolt', 'Green', 'Security pins', 'Owned', 'Save');

  expect(phone.repository.locks.list()).toMatchObject([{
    name: "Bob's lock'); DROP TABLE Lock; --",
    maker: 'ABUS',
    model: '72/40',
    type: 'deadbolt',
    pinCount: 6,
    hasSecurityPins: true,
    beltName: 'Green',
    owned: false,
    notes: 'Line one\nLine two',
  }]);

  await tap(/^Bob's/, 'Edit');
  expect(field('Pin count')).toHaveDisplayValue('6');
  await type('Pin count', '');
  await tap('None', 'Save');
  expect(phone.tables().Lock).toMatchObject([{ pinCount: null, beltTag: null, maker: 'ABUS' }]);
});

test('a name alone makes an owned padlock, and 60 emoji are 60 characters', async () => {
  const phone = await openNewLock();
  await type('Name', '🔒'.repeat(60));
  await tap('Save');
  expect(phone.repository.locks.list()).toMatchObject([{
    name: '🔒'.repeat(60), type: 'padlock', owned: true, pinCount: null, maker: null,
  }]);
});

test.each([
  ['Name', '   ', "Name can't be empty."],
  ['Name', 'x'.repeat(61), 'Name must be 60 characters or fewer.'],
  ['Pin count', '4.5', 'Pin count must be a whole number.'],
  ['Pin count', '1e1', 'Pin count must be a whole number.'],
  ['Pin count', '0', 'Pin count must be from 1 to 12.'],
  ['Pin count', '13', 'Pin count must be from 1 to 12.'],
])('%s "%s" is refused, and stays typed', async (label, typed, message) => {
  const phone = await openNewLock();
  await type('Name', 'Fine');
  await type(label, typed);
  await tap('Save');

  expect(visibleText()).toContain(message);
  expect(field(label).props.value).toBe(typed);
  expect(phone.tables().Lock).toEqual([]);
});

test('"Save and add another" clears the form, and names may repeat', async () => {
  const phone = await openNewLock();
  for (const maker of ['ABUS', 'Yale']) {
    await type('Name', 'Twin');
    await type('Maker', maker);
    await tap('Save and add another');
  }

  expect(toasts()).toEqual(['Added Twin']);
  expect(field('Maker')).toHaveDisplayValue('');
  expect(phone.tables().Lock.map((lock) => lock.maker).sort()).toEqual(['ABUS', 'Yale']);
  await tap('Go back');
  expect(visibleText()).toContain('0 of 2 opened');
});

test('leaving a changed form asks first', async () => {
  const phone = await openNewLock();
  await type('Name', 'Half typed');
  await tap('Go back', 'Cancel');
  expect(field('Name')).toHaveDisplayValue('Half typed');

  await tap('Go back', 'Discard');
  expect(hasControl('Add lock')).toBe(true);
  expect(phone.tables().Lock).toEqual([]);
});

test('giving an opened lock security pins unlocks that badge, and keeps its sessions', async () => {
  const phone = await launchWithLock([42], 'Locks', 'Brass 4-pin', 'Edit', 'Security pins', 'Save');
  expect(toasts()).toEqual(['Badge unlocked: Security Pins']);
  expect(phone.tables().Session).toHaveLength(1);
});
