import { chunkArray } from '@/core/collections/arrays';
import type { SearchIndexRow } from '@/core/database/schema/search';
import { UNRESTRICTED_VIEWER, type Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';

import { DOCUMENT_ID_COLUMNS, insertSearchDocuments } from './documentIds';
import { getEntryTexts, type EntryText } from './entryTexts';
import { foldText } from './foldText';
import { deleteEmbeddings, queueEmbeddings } from './meaning/embeddingStore';
import { filterChanges, TEXT_SOURCES } from './textSources';

const INDEXED_ENTRY_COLUMNS = ['title', 'body', 'mealSlot', ...DOCUMENT_ID_COLUMNS];
const ENTRIES_PER_BATCH = 1_000;

/** A commit hook that reindexes each entry whose text changed, and queues it for embedding. */
export async function updateSearchIndex(writer: Writer): Promise<void> {
  const entryIds = await listChangedEntryIds(writer);
  if (entryIds.length === 0) return;
  await removeFromIndex(writer, entryIds);
  for (const batch of chunkArray(entryIds, ENTRIES_PER_BATCH)) await addToIndex(writer, batch);
}

async function listChangedEntryIds(writer: Writer): Promise<string[]> {
  const entryChanges = filterChanges(writer.changes, 'entries', INDEXED_ENTRY_COLUMNS);
  const entryIds = new Set(entryChanges.map(({ row }) => row.id));
  for (const source of Object.values(TEXT_SOURCES)) {
    for (const id of await source.listChangedEntryIds(writer.changes, writer)) entryIds.add(id);
  }
  return [...entryIds];
}

async function removeFromIndex(writer: Writer, entryIds: readonly string[]): Promise<void> {
  const documents = await writer.db
    .deleteFrom('searchDocuments')
    .where('entryId', 'in', toValueList(entryIds))
    .returning('id')
    .execute();
  if (documents.length === 0) return;

  const documentIds = documents.map((document) => document.id);
  await writer.db
    .deleteFrom('searchIndex')
    .where('rowid', 'in', toValueList(documentIds))
    .execute();
  await deleteEmbeddings(writer, documentIds);
}

async function addToIndex(writer: Writer, entryIds: readonly string[]): Promise<void> {
  const documents = await insertSearchDocuments(writer, entryIds);
  if (documents.length === 0) return;

  const texts = await getEntryTexts({ ...writer, viewer: UNRESTRICTED_VIEWER }, entryIds);
  const rows = documents.flatMap(({ id, entryId }) => {
    const text = texts.get(entryId);
    return text ? [createIndexRow(id, text)] : [];
  });
  await writer.db.insertInto('searchIndex').values(rows).execute();
  await queueEmbeddings(
    writer,
    documents.map((document) => document.id),
  );
}

function createIndexRow(rowid: number, { entry, parts }: EntryText): SearchIndexRow {
  const content = [...parts.map((part) => part.text), entry.mealSlot].join('\n');
  return { rowid, title: foldText(entry.title), content: foldText(content) };
}
