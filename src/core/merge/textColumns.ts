import type { RowChange } from '@/core/database/rowChange';
import type { JournalTableName } from '@/core/database/schema/tables';
import { CONFLICT_SEPARATOR } from '@/core/text/mergeTexts';

type TextColumn = { column: string; separator: string };

/** The columns that keep both of two concurrent edits. In all others, the newer edit wins. */
export const TEXT_COLUMNS: Partial<Record<JournalTableName, TextColumn>> = {
  entries: { column: 'body', separator: CONFLICT_SEPARATOR },
  replies: { column: 'body', separator: CONFLICT_SEPARATOR },
  checklistItems: { column: 'note', separator: '\n\nEdited in two places. The other version:\n' },
  recipes: { column: 'steps', separator: '\nThe other version of the steps:\n' },
};

/** How many versions of a text `change` added. It is negative if versions were removed. */
export function countAddedVersions(change: RowChange): number {
  const textColumn = TEXT_COLUMNS[change.tableName];
  if (change.type !== 'update' || !textColumn || !(textColumn.column in change.values)) return 0;
  const { column, separator } = textColumn;
  const countVersions = (text: unknown) => String(text).split(separator).length;
  return countVersions(change.values[column]) - countVersions(change.row[column]);
}
