import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

import type { Schema } from './schema/tables';
import type { SqlDriver, SqlValue } from './sqlDriver';

/** Adapts `sqlDriver` to Kysely, which queues other queries behind an open transaction. */
export function createQueryBuilder(sqlDriver: SqlDriver): Kysely<Schema> {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return { rows: (await sqlDriver.execute(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported: use keyset pagination.');
    },
  };

  const driver: Driver = {
    init: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    async beginTransaction(_, { accessMode }) {
      await sqlDriver.execute(accessMode === 'read only' ? 'begin' : 'begin immediate');
    },
    async commitTransaction() {
      await sqlDriver.execute('commit');
    },
    async rollbackTransaction() {
      // After SQLITE_FULL, SQLite has already rolled back. That error must not be replaced.
      await sqlDriver.execute('rollback').catch(() => undefined);
    },
  };

  return new Kysely<Schema>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driver,
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
