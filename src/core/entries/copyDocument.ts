import type { JournalRow } from '@/core/database/rowChange';

import {
  createDocument,
  PART_TABLE_NAMES,
  type EntryDocument,
  type PartRow,
} from './entryDocument';

/**
 * Copies `document`, giving each row the id that `getNewId` returns for it. Columns named `…Id`
 * that refer to a row of the document are redirected to its copy.
 */
export function copyDocument(
  document: EntryDocument,
  getNewId: (sourceId: string) => string,
): EntryDocument {
  const partRows = PART_TABLE_NAMES.flatMap((tableName): PartRow[] => document[tableName]);
  const newIds = new Map<unknown, string>(
    [document.entry, ...partRows].map(({ id }) => [id, getNewId(id)]),
  );

  function copyRow<Row extends JournalRow>(row: Row): Row {
    const references = Object.entries(row)
      .filter(([column, value]) => (column === 'id' || column.endsWith('Id')) && newIds.has(value))
      .map(([column, value]) => [column, newIds.get(value)] as const);
    return { ...row, ...Object.fromEntries(references) };
  }

  const parts = PART_TABLE_NAMES.map((name) => [name, document[name].map(copyRow)] as const);
  return createDocument(copyRow(document.entry), Object.fromEntries(parts));
}
