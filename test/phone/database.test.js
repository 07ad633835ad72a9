import { NativeModules } from 'react-native';
import { openDatabase } from '../../src/services/database';
import { nativeModules } from './native/modules';
import { databaseFiles } from './native/sqlite';

async function storeARow() {
  const { execute } = await openDatabase();
  execute('CREATE TABLE Pin (isSet)', []);
  execute('INSERT INTO Pin VALUES (?)', [true]);
}

test('the database lives in a folder that is kept out of cloud backups', async () => {
  await openDatabase();
  expect([...databaseFiles.keys()]).toEqual(['database/last-pin.sqlite']);
  expect(nativeModules.ReactNativeFs.mkdir)
    .toHaveBeenCalledWith('/Docs/database', { NSURLIsExcludedFromBackupKey: true });
});

test('a second open finds the same data', async () => {
  await storeARow();
  expect((await openDatabase()).execute('SELECT * FROM Pin', [])).toEqual([{ isSet: 1 }]);
});

test('so does an open after a JavaScript reload', async () => {
  await storeARow();
  const survivors = { ...NativeModules };
  jest.resetModules();
  Object.assign(jest.requireActual('react-native').NativeModules, survivors);

  const reloaded = await jest.requireActual('../../src/services/database').openDatabase();
  expect(reloaded.execute('SELECT * FROM Pin', [])).toEqual([{ isSet: 1 }]);
});
