/**
 * Database service
 *
 * @typedef {object} Database
 * @property {(sql: string, params: Array) => object[]} execute runs one statement at once, and
 *   returns its rows or throws
 */

import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';

const NAME = 'last-pin.sqlite';
const FOLDER = 'database';

let connection = null;

// A name cannot be opened twice, as happens on Retry or when Android recreates the activity.
function closeEarlierConnection() {
  try {
    if (connection) connection.close();
    // The native side's connection also outlives a JavaScript reload.
    else NitroSQLite.native.close(NAME);
  } catch {
    // None was open.
  }
}

/** @returns {Promise<Database>} */
export async function openDatabase() {
  // iOS copies Documents to iCloud, except for a folder that is marked like this.
  await mkdir(`${DocumentDirectoryPath}/${FOLDER}`, { NSURLIsExcludedFromBackupKey: true });
  closeEarlierConnection();
  connection = open({ name: NAME, location: FOLDER });
  // eslint-disable-next-line no-underscore-dangle -- the library's documented name for the rows
  return { execute: (sql, params) => connection.execute(sql, params).rows._array };
}
