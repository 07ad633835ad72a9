/**
 * The few ways in which the repository talks to a database service.
 */

import { toTimestamp } from '../utils/dates';

/** SQLite forgets these on closing. */
export const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Android 12 and older offer no folder for the temporary files of a large transaction.
  'PRAGMA temp_store = MEMORY',
  // Otherwise erased rows would stay readable in the file.
  'PRAGMA secure_delete = ON',
];

export function connect(database, clock) {
  const run = (sql, params = []) => database.execute(sql, params);
  const first = (sql, params) => run(sql, params)[0] ?? null;

  /** The first column of the first row, or null. */
  const value = (sql, params) => Object.values(first(sql, params) ?? {})[0] ?? null;

  const quoted = (row) => Object.keys(row).map((column) => `"${column}"`);

  function insert(table, row) {
    const columns = quoted(row);
    run(`INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`, Object.values(row));
  }

  function update(table, id, changes) {
    const assignments = quoted(changes).map((column) => `${column} = ?`);
    const sql = `UPDATE ${table} SET ${assignments} WHERE id = ? RETURNING *`;
    const row = first(sql, [...Object.values(changes), id]);
    if (!row) throw new Error(`${table} ${id} does not exist`);
    return row;
  }

  function rollBack() {
    try {
      run('ROLLBACK');
    } catch {
      // After some errors, a full disk for one, SQLite has already rolled back.
    }
  }

  function transaction(work) {
    run('BEGIN IMMEDIATE');
    try {
      const result = work();
      run('COMMIT');
      return result;
    } catch (error) {
      rollBack();
      throw error;
    }
  }

  CONNECTION_PRAGMAS.forEach((pragma) => run(pragma));

  return {
    run, first, value, insert, update, transaction, now: () => toTimestamp(clock.now().wall),
  };
}
