import { sql, type RawBuilder } from 'kysely';

import type { RowChange } from '@/core/database/rowChange';
import type { JournalTableName } from '@/core/database/schema/tables';
import type { Reader } from '@/core/database/transaction';

/** Text outside the `entries` table by which an entry is found. */
export type TextSource = {
  /** An expression for the text of the outer query's `entry`, or null if it has none. */
  text: RawBuilder<string | null>;
  /** The entries whose text `changes` may have altered. Duplicates and deleted ids are allowed. */
  listChangedEntryIds: (
    changes: readonly RowChange[],
    reader: Reader,
  ) => string[] | Promise<string[]>;
};

/** In the order in which they are considered for a snippet. */
export const TEXT_SOURCES = {
  checklistItems: createPartSource('checklistItems', ['text', 'note']),
  dishes: createPartSource('dishes', ['name']),
  replies: createPartSource('replies', ['body'], '\n\n'),
  attachments: createPartSource('attachments', ['fileName']),
  tags: createPartSource('entryTags', ['label']),
} satisfies Record<string, TextSource>;

export type TextSourceName = keyof typeof TEXT_SOURCES;

export const TEXT_SOURCE_NAMES = Object.keys(TEXT_SOURCES) as TextSourceName[];

/** The inserts and deletes in `tableName`, and the updates of any of `columns`. */
export function filterChanges(
  changes: readonly RowChange[],
  tableName: JournalTableName,
  columns: readonly string[],
): RowChange[] {
  return changes.filter(
    (change) =>
      change.tableName === tableName &&
      (change.type !== 'update' || columns.some((column) => column in change.values)),
  );
}

/** The source for `columns` of a table whose rows have an `entryId` that never changes. */
function createPartSource(
  tableName: JournalTableName,
  columns: readonly string[],
  rowSeparator = '\n',
): TextSource {
  const rowText = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(`part.${column}`)))})`;
  return {
    text: sql`(
      select group_concat(${rowText}, ${rowSeparator})
      from ${sql.table(tableName)} as part where part.entryId = entry.id)`,
    listChangedEntryIds: (changes) =>
      filterChanges(changes, tableName, columns).map(({ row }) => String(row.entryId)),
  };
}
