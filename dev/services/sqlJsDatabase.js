/**
 * The database service on sql.js, made as strict as the phone's.
 */

import { CONNECTION_PRAGMAS } from '../../src/repository/connection';

const QUERY = /^\s*(SELECT|INSERT|UPDATE|DELETE)\b/;

export function createSqlJsDatabase(SQL, bytes) {
  const sqlite = new SQL.Database(bytes);
  const prepared = new Map();

  function prepare(sql) {
    // The phone would run the first statement and silently drop the rest.
    if (/;\s*\S/.test(sql)) throw new Error(`More than one statement in: ${sql}`);
    prepared.set(sql, sqlite.prepare(sql));
    return prepared.get(sql);
  }

  function readRows(statement) {
    const rows = [];
    let columns;
    while (statement.step()) {
      columns ??= statement.getColumnNames();
      const values = statement.get();
      const row = {};
      columns.forEach((column, index) => { row[column] = values[index]; });
      rows.push(row);
    }
    return rows;
  }

  return {
    execute(sql, params = []) {
      if (params.includes(undefined)) throw new Error(`An undefined parameter in: ${sql}`);
      const statement = prepared.get(sql) ?? prepare(sql);
      try {
        statement.bind(params);
        return readRows(statement);
      } finally {
        statement.reset();
      }
    },

    /** The database file. To make it, sql.js closes the connection and opens another. */
    toBytes() {
      const file = sqlite.export();
      CONNECTION_PRAGMAS.forEach((pragma) => sqlite.run(pragma));
      // Closing freed every statement. Preparing the queries now keeps that work out of taps.
      const queries = [...prepared.keys()].filter((sql) => QUERY.test(sql));
      prepared.clear();
      queries.forEach(prepare);
      return file;
    },
  };
}
