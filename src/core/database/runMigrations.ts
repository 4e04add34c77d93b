import { sql, type Kysely } from 'kysely';

import { UserError } from '@/core/errors/userError';

import { MIGRATIONS, NEWER_SCHEMA_MESSAGE } from './schema/migrations';
import type { Schema } from './schema/tables';

/** Applies all pending `migrations` in one transaction. Rejects a newer schema unchanged. */
export async function runMigrations(db: Kysely<Schema>, migrations = MIGRATIONS): Promise<void> {
  if ((await getSchemaVersion(db)) === migrations.length) return;

  await db.transaction().execute(async (transaction) => {
    // Another window may have migrated since the first check.
    const schemaVersion = await getSchemaVersion(transaction);
    if (schemaVersion > migrations.length) {
      throw new UserError(NEWER_SCHEMA_MESSAGE);
    }
    for (const statement of migrations.slice(schemaVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}

async function getSchemaVersion(db: Kysely<Schema>): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}
