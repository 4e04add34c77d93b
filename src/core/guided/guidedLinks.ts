import { getIds } from '@/core/collections/arrays';
import type { EntryRow } from '@/core/database/schema/entries';
import type { Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';

/** A commit hook that gives linked entries the same privacy, and unlinks deleted entries. */
export async function updateGuidedLinks(writer: Writer): Promise<void> {
  const entryChanges = writer.changes.filter(({ tableName }) => tableName === 'entries');
  for (const change of entryChanges) {
    if (change.type === 'update') await propagatePrivacy(writer, change.row.id, change.values);
  }

  const deletedIds = entryChanges.filter(({ type }) => type === 'delete').map(({ row }) => row.id);
  if (deletedIds.length > 0) {
    await writer.deleteRows('guidedLinks', getIds(await listLinks(writer, deletedIds)));
  }
}

async function propagatePrivacy(
  writer: Writer,
  entryId: string,
  { isBlurred, isHidden }: Partial<EntryRow>,
): Promise<void> {
  if (isBlurred === undefined && isHidden === undefined) return;
  const [link] = await listLinks(writer, [entryId]);
  if (!link) return;

  // An entry that was guided more than once has several checklists.
  const links = await listLinks(writer, [link.journalEntryId]);
  const linkedIds = [link.journalEntryId, ...links.map((other) => other.checklistEntryId)];
  // A checklist can conceal its journal entry, but only that entry can reveal itself.
  const values =
    entryId === link.journalEntryId
      ? { isBlurred, isHidden }
      : { ...(isBlurred === 1 && { isBlurred }), ...(isHidden === 1 && { isHidden }) };
  await writer.updateRows('entries', linkedIds, values);
}

function listLinks({ db }: Writer, entryIds: readonly string[]) {
  const idList = toValueList(entryIds);
  return db
    .selectFrom('guidedLinks')
    .selectAll()
    .where((builder) =>
      builder('journalEntryId', 'in', idList).or('checklistEntryId', 'in', idList),
    )
    .execute();
}
