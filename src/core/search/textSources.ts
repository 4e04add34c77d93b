import { sql } from 'kysely';

import type { JournalTables } from '@/core/database/schema/tables';

/** The tables whose rows add text to the entry named by their `entryId`, and the text's columns. */
export const PART_TEXT_COLUMNS = {
  checklistItems: ['text', 'note'],
  dishes: ['name'],
  replies: ['body'],
  attachments: ['fileName'],
  entryTags: ['label'],
} satisfies { [Name in keyof JournalTables]?: (keyof JournalTables[Name])[] };

export type TextTableName = keyof typeof PART_TEXT_COLUMNS;

export const TEXT_TABLE_NAMES = Object.keys(PART_TEXT_COLUMNS) as TextTableName[];

/** A subquery for the text that the outer query's `entry` has in `tableName`, as lines. */
export function selectPartText(tableName: TextTableName) {
  const columns = PART_TEXT_COLUMNS[tableName].map((column) => sql`nullif(${sql.ref(column)}, '')`);
  // Replies are Markdown, in which only a blank line ends a paragraph.
  const rowSeparator = tableName === 'replies' ? '\n\n' : '\n';
  return sql<string | null>`(
    select group_concat(concat_ws(char(10), ${sql.join(columns)}), ${rowSeparator})
    from ${sql.table(tableName)} as part where part.entryId = entry.id)`.as(tableName);
}
