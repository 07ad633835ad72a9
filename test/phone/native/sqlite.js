/**
 * Stands in for nitro-sqlite's native object, over sql.js. Like the real one, it lives outside the
 * JavaScript modules, so it outlasts a reload of them.
 */

import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../../dev/services/sqlJsDatabase';

export const databaseFiles = new Map();
const connections = new Map();
let SQL;

beforeEach(async () => {
  SQL = await initSqlJs();
  databaseFiles.clear();
});

export const nativeSqlite = {
  open(name, location) {
    if (connections.has(name)) throw new Error(`Database ${name} is already open`);
    const path = `${location}/${name}`;
    if (!databaseFiles.has(path)) databaseFiles.set(path, createSqlJsDatabase(SQL));
    connections.set(name, databaseFiles.get(path));
  },
  close(name) {
    if (!connections.delete(name)) throw new Error(`${name} is not open`);
  },
  execute(name, sql, params) {
    // A native row is an unordered map.
    const shuffled = (row) => Object.fromEntries(Object.entries(row).reverse());
    return { results: connections.get(name).execute(sql, params).map(shuffled) };
  },
};
