import { screen } from '@testing-library/react-native';
import { createRepository } from '../../src/repository';
import { openMemoryDatabase } from '../fakes/repository';
import { createPhone } from '../support/phone';
import { addLock } from '../support/records';
import { hasControl, tap, visibleText } from '../support/user';

test('nothing shows, least of all an empty state, while the data is loading', async () => {
  const phone = await createPhone();
  await phone.launch({ openRepository: () => new Promise(() => {}) });
  expect(visibleText()).toEqual([]);
});

test("a database that won't open gets an error screen, and Retry", async () => {
  const phone = await createPhone();
  await addLock(phone);
  let database = await openMemoryDatabase(new Uint8Array(4096).fill(7));
  await phone.launch({ openRepository: async () => createRepository(database, phone.clock) });
  expect(visibleText()).toContain("Couldn't open your data");

  database = phone.database;
  await tap('Retry', 'Locks');
  expect(visibleText()).toContain('Brass 4-pin');
});

test('a database from a newer version is refused and left as it is', async () => {
  const phone = await createPhone();
  await addLock(phone);
  phone.database.execute('UPDATE Settings SET schemaVersion = 99');
  const before = phone.tables();
  await phone.launch({ openRepository: async () => createRepository(phone.database, phone.clock) });
  await tap('Retry');

  expect(screen.getByText(/saved by a newer version of Last Pin/)).toBeVisible();
  expect(phone.tables()).toEqual(before);
});

test('a screen that crashes leaves the stopwatch running, and can be retried', async () => {
  const phone = await createPhone();
  await addLock(phone);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const read = jest.spyOn(phone.repository.badges, 'list').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  await phone.launch();
  await tap('Timer', 'Start', 'Badges');
  expect(visibleText()).toContain('Something went wrong');
  expect(hasControl('Timer, running')).toBe(true);

  read.mockRestore();
  await tap('Retry');
  expect(visibleText()).toContain('0 of 9 unlocked');
});
