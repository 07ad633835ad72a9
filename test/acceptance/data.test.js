import { Linking, PermissionsAndroid } from 'react-native';
import { createPhone, launchWithSample } from '../support/phone';
import { SECOND } from '../support/records';
import {
  labels, tap, toasts, type, visibleText,
} from '../support/user';

test('11. Export and import round-trip', async () => {
  const phone = await launchWithSample('Settings', 'Export all data');
  const exported = { ...phone.tables(), Attempt: [] };

  await tap('Erase all data', 'Erase');
  expect(phone.tables()).toMatchObject({ Lock: [], Session: [], Requirement: [] });

  phone.files.offer(phone.files.shared[0].text);
  await tap('Import from JSON', 'Replace', 'Go back');
  expect(phone.tables()).toEqual(exported);
  expect(labels(/^Current rank/)).toEqual(['Current rank: Orange']);
  await tap('Locks');
  expect(visibleText()).toContain('4 of 7 opened');
});

test('12. No network', async () => {
  const [fetch, XMLHttpRequest, WebSocket] = [jest.fn(), jest.fn(), jest.fn()];
  Object.assign(global, { fetch, XMLHttpRequest, WebSocket });
  const askPermission = jest.spyOn(PermissionsAndroid, 'request');
  const phone = await createPhone();
  await phone.launch();

  await tap('Locks', 'Add lock');
  await type('Name', 'Brass 4-pin');
  await tap('Save', 'Brass 4-pin', 'Time this lock');
  await phone.record(42 * SECOND);
  await tap('Log', 'Badges', 'Roadmap', 'White', 'Add items');
  await type('New item', 'Pick it');
  await tap('Done', 'Pick it', 'Mark belt earned', /^Mark earned on/, 'Build submission');
  await type('Photo or video link for Pick it', 'https://example.com/clip');
  await tap('Preview', 'Copy', 'Go back', 'Go back', 'Settings', 'Export all data');
  phone.files.offer(phone.files.shared[0].text);
  await tap('Reset belt ladder', 'Reset', 'Erase all data', 'Erase', 'Import from JSON', 'Replace');

  expect(toasts()).toContain('Data imported');
  [fetch, XMLHttpRequest, WebSocket, Linking.openURL, askPermission].forEach((wayOut) => {
    expect(wayOut).not.toHaveBeenCalled();
  });
});
