import { sql, type NotNull } from 'kysely';

import { indexById } from '@/core/collections/arrays';
import type { Reader, Writer } from '@/core/database/transaction';
import { createEntryRow, getTimeRange, type Entry } from '@/core/entries/entry';
import { getEntry, selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { validateEntry } from '@/core/entries/validateEntry';
import { UserError } from '@/core/errors/userError';
import { DAY_MS, type TimeRange } from '@/core/time/clock';

import { areRangesEqual } from './overlaps';

export type Block = Pick<Entry, 'id' | 'access' | 'title' | 'contentKind' | 'durationMs'> & {
  startAt: number;
};

export type NewBlock = { title: string; range: TimeRange };

const MAX_SHORT_BLOCK_MS = DAY_MS;

/** The blocks that overlap any of `ranges`, including private ones, which have no title. */
export async function listBlocks(reader: Reader, ranges: readonly TimeRange[]): Promise<Block[]> {
  const rangesJson = JSON.stringify(ranges.map(({ startAt, endAt }) => [startAt, endAt]));
  const bounds = sql`(select value ->> 0 as startAt, value ->> 1 as endAt from json_each(${rangesJson}))`;
  const isOverlapping = sql`block.startAt < bounds.endAt and bounds.startAt < block.startAt + block.durationMs`;
  const blocks = selectEntriesIncludingPrivate(reader)
    .select(['id', 'access', 'title', 'contentKind', 'startAt', 'durationMs'])
    .where('startAt', 'is not', null)
    .$narrowType<{ startAt: NotNull }>();

  // Short blocks are found by their start and the few long ones by their duration, so that neither
  // lookup scans the past. `cross join` and `union all` keep SQLite to those indexes.
  const { rows } = await sql<Block>`
    select block.* from ${bounds} as bounds cross join ${blocks} as block
    where block.startAt > bounds.startAt - ${MAX_SHORT_BLOCK_MS} and ${isOverlapping}
    union all
    select block.* from ${blocks} as block cross join ${bounds} as bounds
    where block.durationMs > ${MAX_SHORT_BLOCK_MS} and ${isOverlapping}`.execute(reader.db);
  return [...indexById(rows).values()];
}

function toColumns({ startAt, endAt }: TimeRange) {
  return { startAt, durationMs: endAt - startAt };
}

/** Returns the id of the new entry. */
export async function createBlock(writer: Writer, { title, range }: NewBlock): Promise<string> {
  const entry = createEntryRow(writer.generateId(), writer.now, { title, ...toColumns(range) });
  await insertDocuments(writer, [createDocument(entry)]);
  return entry.id;
}

export type BlockChange = {
  entryId: string;
  /** Receives the stored range, so that relative changes in quick succession accumulate. */
  getRange: (storedRange: TimeRange) => TimeRange;
};

/** Changes the time range of a block that the viewer may see, and returns the new range. */
export async function rescheduleBlock(
  writer: Writer,
  { entryId, getRange }: BlockChange,
): Promise<TimeRange> {
  const entry = await getEntry(writer, entryId);
  const storedRange = entry && getTimeRange(entry);
  if (!storedRange) throw new UserError('This time block was deleted, or is not available here.');

  const range = getRange(storedRange);
  if (areRangesEqual(range, storedRange)) return range;
  const values = { ...toColumns(range), updatedAt: writer.now };
  validateEntry({ ...entry, ...values });
  await writer.updateRows('entries', [entryId], values);
  return range;
}
