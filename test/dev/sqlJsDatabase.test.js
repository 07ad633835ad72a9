import { openMemoryDatabase } from '../fakes/repository';

test('the file can be stored after a migration that adds a column', async () => {
  const database = await openMemoryDatabase();
  database.execute('CREATE TABLE Pin (isSet)');
  database.execute('INSERT INTO Pin (isSet) VALUES (1)');
  database.execute('ALTER TABLE Pin ADD COLUMN kind');

  const reopened = await openMemoryDatabase(database.toBytes());
  expect(reopened.execute('SELECT * FROM Pin')).toEqual([{ isSet: 1, kind: null }]);
});
