import * as v from 'valibot';

import { ROW_SCHEMAS } from '@/core/database/rowSchemas';
import { isValidDay } from '@/core/time/days';

import type { EntryDocument } from './entryDocument';

/** The row schemas check only the format of a day, which 30 February also has. */
function hasValidDates({ entry, checklistItems }: EntryDocument): boolean {
  return (
    isValidDay(entry.day) &&
    checklistItems.every(({ dueDay }) => dueDay === null || isValidDay(dueDay))
  );
}

const DOCUMENT_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    entry: ROW_SCHEMAS.entries,
    attachments: v.array(ROW_SCHEMAS.attachments),
    cells: v.array(ROW_SCHEMAS.cells),
    checklistItems: v.array(ROW_SCHEMAS.checklistItems),
    dishes: v.array(ROW_SCHEMAS.dishes),
    entryTags: v.array(ROW_SCHEMAS.entryTags),
    portions: v.array(ROW_SCHEMAS.portions),
  }),
);

/** Parses a document that may come from another device or a file. Returns `null` if it is invalid. */
export function parseDocument(json: string): EntryDocument | null {
  const result = v.safeParse(DOCUMENT_SCHEMA, json);
  return result.success && hasValidDates(result.output) ? result.output : null;
}
