import { openDatabaseAsync } from 'expo-sqlite';

import { CONNECTION_PRAGMAS, type SqlDriver } from '@/core/database/sqlDriver';

// A background task has its own connection, so a writer may have to wait for the other one.
const NATIVE_PRAGMAS = `
  pragma busy_timeout = 10000;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma journal_size_limit = 0;`;

const OPEN_OPTIONS = {
  useNewConnection: true,
  // FTS5 finalizes its own statements on close, and finalizing one twice crashes the process.
  finalizeUnusedStatementsBeforeClosing: false,
};

export async function openSqlDriver(fileName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName, OPEN_OPTIONS);
  await connection.execAsync(CONNECTION_PRAGMAS + NATIVE_PRAGMAS);
  return { execute: (sql, parameters = []) => connection.getAllAsync(sql, [...parameters]) };
}
