import type { EntryRow } from '@/core/database/schema/entries';
import type { JournalTables } from '@/core/database/schema/tables';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';

import { selectOpenEntries } from './entryAccess';
import { validateEntry } from './validateEntry';

/** The tables whose rows are edited, drafted and copied together with their entry. */
export const PART_TABLE_NAMES = [
  'attachments',
  'cells',
  'checklistItems',
  'dishes',
  'entryTags',
  'portions',
] as const;

export type PartTableName = (typeof PART_TABLE_NAMES)[number];
export type PartRow = JournalTables[PartTableName];
export type EntryParts = { [Name in PartTableName]: JournalTables[Name][] };

/** An entry with all its parts, as plain data. Part rows are in no particular order. */
export type EntryDocument = EntryParts & { entry: EntryRow };

export function createDocument(entry: EntryRow, parts: Partial<EntryParts> = {}): EntryDocument {
  return {
    entry,
    attachments: [],
    cells: [],
    checklistItems: [],
    dishes: [],
    entryTags: [],
    portions: [],
    ...parts,
  };
}

/** Reads those of `entryIds` that are open to the viewer. */
export async function getDocuments(
  reader: Reader,
  entryIds: readonly string[],
): Promise<EntryDocument[]> {
  const entries = await selectOpenEntries(reader)
    .selectAll('entry')
    .where('entry.id', 'in', toValueList(entryIds))
    .execute();
  if (entries.length === 0) return [];

  const documents = new Map(
    entries.map(({ access, ...entry }) => [entry.id, createDocument(entry)]),
  );
  for (const tableName of PART_TABLE_NAMES) {
    const rows: PartRow[] = await reader.db
      .selectFrom(tableName)
      .selectAll()
      .where('entryId', 'in', toValueList([...documents.keys()]))
      .execute();
    for (const row of rows) {
      const documentRows: PartRow[] | undefined = documents.get(row.entryId)?.[tableName];
      documentRows?.push(row);
    }
  }
  return [...documents.values()];
}

export async function getDocument(reader: Reader, entryId: string): Promise<EntryDocument | null> {
  const [document] = await getDocuments(reader, [entryId]);
  return document ?? null;
}

/** Inserts new entries with their parts, in batches. */
export async function insertDocuments(
  writer: Writer,
  documents: readonly EntryDocument[],
): Promise<void> {
  const entries = documents.map((document) => document.entry);
  entries.forEach(validateEntry);
  await writer.insertRows('entries', entries);
  for (const tableName of PART_TABLE_NAMES) {
    const rows = documents.flatMap((document): PartRow[] => document[tableName]);
    await writer.insertRows(tableName, rows);
  }
}
