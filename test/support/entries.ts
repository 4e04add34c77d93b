import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { toInstant } from '@/core/time/days';

import { TEST_DAY } from '../fakes/fakeClock';

/** Inserts an entry with the given column values, and returns its row. */
export async function addEntry({ database, clock, generateId }, values = {}) {
  const entry = createEntryRow(generateId(), clock.now(), values);
  await database.write((writer) => insertDocuments(writer, [createDocument(entry)]));
  return entry;
}

/** Inserts a time block from `start` on `day` to `end` on `endDay`. */
export function addBlock(services, { day = TEST_DAY, start, endDay = day, end, ...values }) {
  const startAt = toInstant(day, start);
  return addEntry(services, { ...values, startAt, durationMs: toInstant(endDay, end) - startAt });
}
