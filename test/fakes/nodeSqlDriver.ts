import Sqlite from 'better-sqlite3';

import { CONNECTION_PRAGMAS, type SqlDriver, type SqlValue } from '@/core/database/sqlDriver';

/** Real SQLite for Node. `connection` is for assertions on the stored bytes and rows. */
export function createNodeSqlDriver(
  source: string | Buffer = ':memory:',
): SqlDriver & { connection: Sqlite.Database } {
  const connection = new Sqlite(source);
  connection.exec(CONNECTION_PRAGMAS);

  function runStatement(sql: string, parameters: readonly SqlValue[]): unknown[] {
    const statement = connection.prepare(sql);
    if (statement.reader) return statement.all(...parameters);
    statement.run(...parameters);
    return [];
  }

  return {
    connection,
    execute(sql, parameters = []) {
      try {
        return Promise.resolve(runStatement(sql, parameters));
      } catch (error) {
        // The addon's error class belongs to the first test file's realm, which breaks `toThrow`.
        return Promise.reject(new Error(String(error)));
      }
    },
  };
}
