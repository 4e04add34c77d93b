import { chunkArray } from '@/core/collections/arrays';
import type { RowChange } from '@/core/database/rowChange';
import type { SearchIndexRow } from '@/core/database/schema/search';
import type { JournalTableName } from '@/core/database/schema/tables';
import { UNRESTRICTED_VIEWER, type Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { listChangedRowIds } from '@/core/tables/changedRows';

import { DOCUMENT_ID_COLUMNS, insertSearchDocuments } from './documentIds';
import { getEntryTexts, type EntryText } from './entryTexts';
import { foldText } from './foldText';
import { deleteIndexRows, insertIndexRows } from './indexCompaction';
import { deleteEmbeddings, queueEmbeddings } from './meaning/embeddingStore';
import { PART_TEXT_COLUMNS } from './textSources';

const INDEXED_COLUMNS: Partial<Record<JournalTableName, string[]>> = {
  ...PART_TEXT_COLUMNS,
  entries: ['title', 'body', 'mealSlot', ...DOCUMENT_ID_COLUMNS],
};

const ENTRIES_PER_BATCH = 1_000;

/** A commit hook that reindexes each entry whose text changed, and queues it for embedding. */
export async function updateSearchIndex(writer: Writer): Promise<void> {
  const changedIds = writer.changes.filter(isIndexedChange).map(getEntryId);
  const entryIds = [...new Set([...changedIds, ...(await listChangedRowIds(writer))])];
  if (entryIds.length === 0) return;
  await removeFromIndex(writer, entryIds);
  for (const batch of chunkArray(entryIds, ENTRIES_PER_BATCH)) await addToIndex(writer, batch);
}

function isIndexedChange(change: RowChange): boolean {
  const columns = INDEXED_COLUMNS[change.tableName] ?? [];
  return columns.some((column) => change.type !== 'update' || column in change.values);
}

function getEntryId({ tableName, row }: RowChange): string {
  return tableName === 'entries' ? row.id : String(row.entryId);
}

async function removeFromIndex(writer: Writer, entryIds: readonly string[]): Promise<void> {
  const documents = await writer.db
    .deleteFrom('searchDocuments')
    .where('entryId', 'in', toValueList(entryIds))
    .returning('id')
    .execute();
  if (documents.length === 0) return;

  const documentIds = documents.map((document) => document.id);
  await deleteEmbeddings(writer, documentIds);
  await deleteIndexRows(writer, documentIds);
}

async function addToIndex(writer: Writer, entryIds: readonly string[]): Promise<void> {
  const documents = await insertSearchDocuments(writer, entryIds);
  if (documents.length === 0) return;

  const texts = await getEntryTexts({ ...writer, viewer: UNRESTRICTED_VIEWER }, entryIds);
  const rows = documents.flatMap(({ id, entryId }) => {
    const text = texts.get(entryId);
    return text ? [createIndexRow(id, text)] : [];
  });
  await insertIndexRows(writer, rows);
  await queueEmbeddings(
    writer,
    documents.map((document) => document.id),
  );
}

function createIndexRow(rowid: number, { entry, parts }: EntryText): SearchIndexRow {
  const content = [...parts.map((part) => part.text), entry.mealSlot].join('\n');
  return { rowid, title: foldText(entry.title), content: foldText(content) };
}
