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
