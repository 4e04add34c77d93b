import { sql } from 'kysely';

import type { Reader } from '@/core/database/transaction';
import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';

/** Whether the journal has a hidden entry or template, whoever the viewer is. */
export async function hasHiddenContent(reader: Reader): Promise<boolean> {
  const hiddenRow = await selectEntriesIncludingPrivate(reader)
    .select('entry.id')
    // SQLite uses the partial index `sensitiveEntries` only for a literal.
    .where('entry.isHidden', '=', sql.lit(1))
    .unionAll(reader.db.selectFrom('templates').select('id').where('isHidden', '=', 1))
    .limit(1)
    .executeTakeFirst();
  return hiddenRow !== undefined;
}
