/**
 * Database service
 *
 * @typedef {object} Database
 * @property {(sql: string, params: Array) => object[]} execute runs one statement at once, and
 *   returns its rows or throws
 */

import { open } from 'react-native-nitro-sqlite';

/** @returns {Promise<Database>} */
export async function openDatabase() {
  const connection = open({ name: 'last-pin.sqlite', location: 'database' });
  return { execute: (sql, params) => connection.execute(sql, params).results };
}
