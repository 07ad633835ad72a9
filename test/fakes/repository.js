import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/services/sqlJsDatabase';
import { createRepository } from '../../src/repository';
import { createFakeClock } from './clock';

let connectTo = (sqlite) => sqlite;

/** Puts a database service between the repository and its in-memory SQLite. */
export function routeDatabasesThrough(service) {
  connectTo = service;
}

export async function openMemoryDatabase(bytes) {
  return connectTo(createSqlJsDatabase(await initSqlJs(), bytes));
}

/** The real repository over in-memory SQLite, with a switch that fails the next write. */
export async function createMemoryRepository({ clock = createFakeClock(), database } = {}) {
  const sqlite = database ?? await openMemoryDatabase();
  let armedAt = null;
  let statementsLeft = null;
  let failedOn = null;

  function execute(sql, params) {
    if (sql.startsWith('BEGIN')) [statementsLeft, armedAt] = [armedAt, null];
    if (statementsLeft === 0) {
      [statementsLeft, failedOn] = [null, sql];
      throw new Error('database or disk is full');
    }
    if (statementsLeft !== null) statementsLeft = sql === 'COMMIT' ? null : statementsLeft - 1;
    try {
      return sqlite.execute(sql, params);
    } catch (error) {
      // eslint-disable-next-line no-console -- the stopwatch hides this, and it must fail the test
      if (sql.includes('Attempt')) console.error(error);
      throw error;
    }
  }

  /** Every row of every table. */
  function tables() {
    const names = sqlite.execute("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
    return Object.fromEntries(names.map(({ name }) => (
      [name, sqlite.execute(`SELECT * FROM ${name} ORDER BY 1`, [])]
    )));
  }

  return {
    repository: createRepository({ execute }, clock),
    database: sqlite,
    clock,
    tables,
    /** Statement 0 is the write's BEGIN. */
    failNextWrite(atStatement = 1) { [armedAt, failedOn] = [atStatement, null]; },
    failedStatement: () => failedOn,
  };
}
