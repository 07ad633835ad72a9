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
  // 16 MB. The default 2 MB holds less than one index of a long history.
  'PRAGMA cache_size = -16000',
];

const ROWS_PER_INSERT = 200;

export function connect(database, clock) {
  const run = (sql, params = []) => database.execute(sql, params);
  const first = (sql, params) => run(sql, params)[0] ?? null;

  /** The first column of the first row, or null. */
  const value = (sql, params) => Object.values(first(sql, params) ?? {})[0] ?? null;

  const quoted = (row) => Object.keys(row).map((column) => `"${column}"`);

  /** Every row must have the same fields, in the same order. */
  function insertAll(table, rows) {
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      const batch = rows.slice(start, start + ROWS_PER_INSERT);
      const columns = quoted(batch[0]);
      const placeholders = Array(batch.length).fill(`(${columns.map(() => '?')})`);
      run(`INSERT INTO ${table} (${columns}) VALUES ${placeholders}`, batch.flatMap(Object.values));
    }
  }

  const insert = (table, row) => insertAll(table, [row]);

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
    run,
    first,
    value,
    insert,
    insertAll,
    update,
    transaction,
    now: () => toTimestamp(clock.now().wall),
  };
}
