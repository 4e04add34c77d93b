import type { ColumnValues, JournalRow } from './rowChange';
import type { JournalTableName } from './schema/tables';

export type RowKey = { tableName: JournalTableName; id: string };

/** `column` holds the id of a row of `targetTableName`. */
export type RowReference = {
  tableName: JournalTableName;
  column: string;
  targetTableName: JournalTableName;
};

/** The parts that cannot exist without their owner. An owner and its parts form a row group. */
export const OWNER_REFERENCES: readonly RowReference[] = [
  { tableName: 'attachments', column: 'entryId', targetTableName: 'entries' },
  { tableName: 'cells', column: 'entryId', targetTableName: 'entries' },
  { tableName: 'checklistItems', column: 'entryId', targetTableName: 'entries' },
  { tableName: 'dishes', column: 'entryId', targetTableName: 'entries' },
  { tableName: 'entryTags', column: 'entryId', targetTableName: 'entries' },
  { tableName: 'portions', column: 'entryId', targetTableName: 'entries' },
  { tableName: 'replies', column: 'entryId', targetTableName: 'entries' },
  { tableName: 'foodPortions', column: 'foodId', targetTableName: 'foods' },
  { tableName: 'recipeIngredients', column: 'recipeId', targetTableName: 'recipes' },
];

/** Returns `null` unless `tableName` holds parts. */
export function getOwnerReference(tableName: JournalTableName): RowReference | null {
  return OWNER_REFERENCES.find((reference) => reference.tableName === tableName) ?? null;
}

export function getOwnerId(tableName: JournalTableName, values: ColumnValues): string | null {
  const reference = getOwnerReference(tableName);
  return reference && String(values[reference.column]);
}

/** The key of the row's owner, or of the row itself if it is not a part. */
export function getOwnerKey(tableName: JournalTableName, row: JournalRow): RowKey {
  return {
    tableName: getOwnerReference(tableName)?.targetTableName ?? tableName,
    id: getOwnerId(tableName, row) ?? row.id,
  };
}
