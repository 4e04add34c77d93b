import type { RowChange } from '@/core/database/rowChange';
import { getOwnerId } from '@/core/database/rowOwners';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import { countAddedVersions } from '@/core/merge/textColumns';

/** An entry or recipe that holds two versions of a text, for the user to review. */
export type Conflict = { kind: 'entry' | 'recipe'; id: string; title: string };

/** Notes the texts that gained a version, and forgets those that another device has tidied. */
export async function recordConflicts(
  writer: Writer,
  changes: readonly RowChange[],
): Promise<void> {
  for (const change of changes) {
    const addedCount = countAddedVersions(change);
    if (addedCount === 0) continue;
    const rowId = getOwnerId(change.tableName, change.row) ?? change.row.id;
    if (addedCount < 0) await dismissConflicts(writer, [rowId]);
    else await writer.db.insertInto('syncConflicts').orIgnore().values({ rowId }).execute();
  }
}

/** Leaves out the entries that are not open to the viewer. */
export async function listConflicts(reader: Reader): Promise<Conflict[]> {
  const conflicts = await reader.db.selectFrom('syncConflicts').select('rowId').execute();
  // Returning here keeps the query from running again after every change to an entry.
  if (conflicts.length === 0) return [];

  const idList = toValueList(conflicts.map((conflict) => conflict.rowId));
  const entries = await selectOpenEntries(reader)
    .select(['entry.id', 'entry.title'])
    .where('entry.id', 'in', idList)
    .execute();
  const recipes = await reader.db
    .selectFrom('recipes')
    .select(['id', 'title'])
    .where('id', 'in', idList)
    .execute();
  return [
    ...entries.map((entry): Conflict => ({ ...entry, kind: 'entry' })),
    ...recipes.map((recipe): Conflict => ({ ...recipe, kind: 'recipe' })),
  ];
}

export async function dismissConflicts({ db }: Writer, ids: readonly string[]): Promise<void> {
  await db.deleteFrom('syncConflicts').where('rowId', 'in', toValueList(ids)).execute();
}
