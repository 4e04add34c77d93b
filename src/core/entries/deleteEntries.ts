import { getIds } from '@/core/collections/arrays';
import type { Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';

import { PART_TABLE_NAMES } from './entryDocument';

/** Deletes the entries with their parts, replies and drafts. */
export async function deleteEntries(writer: Writer, entryIds: readonly string[]): Promise<void> {
  const entryIdList = toValueList(entryIds);
  for (const tableName of [...PART_TABLE_NAMES, 'replies'] as const) {
    const rows = await writer.db
      .selectFrom(tableName)
      .select('id')
      .where('entryId', 'in', entryIdList)
      .execute();
    await writer.deleteRows(tableName, getIds(rows));
  }
  await writer.db.deleteFrom('drafts').where('entryId', 'in', entryIdList).execute();
  await writer.deleteRows('entries', entryIds);
}
