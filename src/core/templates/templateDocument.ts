import { copyDocument } from '@/core/entries/copyDocument';
import { getLocalDateTime } from '@/core/entries/entry';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { markdownParser } from '@/core/markdown/grammar';
import { applyTextChanges, type TextChange } from '@/core/markdown/textChange';
import { setCellValue } from '@/core/tables/rowDocument';
import { deriveUuid } from '@/core/text/deriveUuid';
import { addDays, countDaysBetween, toInstant, type Day, type LocalTime } from '@/core/time/days';

type InstanceOptions = { entryId: string; day: Day; time: LocalTime; createdAt: number };

const PART_NAMESPACE = '5e8b2c70-1d4a-4f93-b6e5-a07c3d91f248';

/** Clears the ticks, and keeps a block's start as a wall-clock time, which no time zone moves. */
export function toTemplateDocument(document: EntryDocument): EntryDocument {
  const { entry } = document;
  return clearCompletion({
    ...document,
    entry: { ...entry, ...getLocalDateTime(entry), isPending: 0 },
  });
}

/** Blocks and meals keep their time of day. Any other entry is dated when it is written. */
export function hasOwnTime({ entry }: EntryDocument): boolean {
  return entry.startAt !== null || entry.contentKind === 'meal';
}

/** Moves a template's document to `day`, and its due dates by the same number of days. */
export function moveDocument(
  document: EntryDocument,
  day: Day,
  time = document.entry.time,
): EntryDocument {
  const { entry, checklistItems } = document;
  const dayCount = countDaysBetween(entry.day, day);
  return {
    ...document,
    entry: { ...entry, day, time, startAt: entry.startAt === null ? null : toInstant(day, time) },
    checklistItems: checklistItems.map((item) => ({
      ...item,
      dueDay: item.dueDay && addDays(item.dueDay, dayCount),
    })),
  };
}

/** Builds a new entry from a template's document. The same `options` give the same rows. */
export function instantiateDocument(
  document: EntryDocument,
  { entryId, day, time, createdAt }: InstanceOptions,
): EntryDocument {
  const copy = copyDocument(moveDocument(document, day, time), (sourceId) =>
    sourceId === document.entry.id ? entryId : deriveUuid(`${entryId}/${sourceId}`, PART_NAMESPACE),
  );
  let instance: EntryDocument = {
    ...copy,
    entry: { ...copy.entry, createdAt, updatedAt: createdAt },
    checklistItems: copy.checklistItems.map((item) => ({ ...item, createdAt })),
  };
  // Setting each cell again derives its id from the new entry.
  for (const { fieldId, value } of copy.cells) instance = setCellValue(instance, fieldId, value);
  return instance;
}

/** Unticks the checklist items, and the tasks in the body. */
export function clearCompletion(document: EntryDocument): EntryDocument {
  const { entry, checklistItems } = document;
  const changes: TextChange[] = [];
  markdownParser.parse(entry.body).iterate({
    enter({ name, from, to }) {
      if (name === 'TaskMarker') changes.push({ from, to, insert: '[ ]' });
    },
  });
  return {
    ...document,
    entry: { ...entry, body: applyTextChanges(entry.body, changes) },
    checklistItems: checklistItems.map((item) => ({ ...item, completedAt: null })),
  };
}
