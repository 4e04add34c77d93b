import initializeSqlite, { type PreparedStatement } from '@sqlite.org/sqlite-wasm';

import { NEWER_SCHEMA_MESSAGE, SCHEMA_VERSION } from '@/core/database/schema/migrations';
import { CONNECTION_PRAGMAS, type SqlValue } from '@/core/database/sqlDriver';
import { UserError } from '@/core/errors/userError';

export type Connection = {
  execute: (sql: string, parameters: readonly SqlValue[]) => unknown[];
  isInTransaction: () => boolean;
  close: () => void;
};

const POOL_OPTIONS = {
  // Without this, a failed open deletes the database.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
  clearOnInit: false,
  verbosity: 0,
};
// The Web Lock already excludes other connections, and truncating the journal saves two flushes.
const BROWSER_PRAGMAS = `
  pragma locking_mode = exclusive;
  pragma journal_mode = truncate;
  pragma temp_store = memory;`;
const POOL_FILE_COUNT = 6;
const OPEN_ATTEMPT_LIMIT = 40;
const OPEN_RETRY_DELAY_MS = 50;
const STATEMENT_CACHE_LIMIT = 200;

const sqliteModule = initializeSqlite();

/** A closed window releases its lock before its file handles, so the first attempts can fail. */
async function openFilePool() {
  const sqlite = await sqliteModule;
  for (let attempt = 1; ; attempt++) {
    try {
      const pool = await sqlite.installOpfsSAHPoolVfs(POOL_OPTIONS);
      await pool.unpauseVfs();
      // An interrupted first start can leave too few files, and the pool only fills itself if empty.
      await pool.reserveMinimumCapacity(POOL_FILE_COUNT);
      return pool;
    } catch (error) {
      if (attempt === OPEN_ATTEMPT_LIMIT) throw error;
      await new Promise((resolve) => setTimeout(resolve, OPEN_RETRY_DELAY_MS));
    }
  }
}

export async function openConnection(fileName: string): Promise<Connection> {
  const { capi } = await sqliteModule;
  const pool = await openFilePool();
  const database = new pool.OpfsSAHPoolDb(`/${fileName}`);
  const statements = new Map<string, PreparedStatement>();

  function close(): void {
    database.close();
    pool.pauseVfs();
  }

  function getStatement(sql: string): PreparedStatement {
    if (statements.size === STATEMENT_CACHE_LIMIT) {
      for (const statement of statements.values()) statement.finalize();
      statements.clear();
    }
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  function execute(sql: string, parameters: readonly SqlValue[]): unknown[] {
    const statement = getStatement(sql);
    try {
      if (parameters.length > 0) statement.bind(parameters);
      const rows = [];
      // `get({})` is much slower than pairing names and values here.
      let columnNames: string[] | undefined;
      while (statement.step()) {
        columnNames ??= statement.getColumnNames();
        const values = statement.get([]);
        rows.push(Object.fromEntries(columnNames.map((name, index) => [name, values[index]])));
      }
      statement.reset(true);
      return rows;
    } catch (error) {
      statements.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  try {
    database.exec(CONNECTION_PRAGMAS + BROWSER_PRAGMAS);
    if (Number(database.selectValue('pragma user_version')) > SCHEMA_VERSION) {
      throw new UserError(NEWER_SCHEMA_MESSAGE);
    }
  } catch (error) {
    close();
    throw error;
  }

  return { execute, close, isInTransaction: () => capi.sqlite3_get_autocommit(database) === 0 };
}
