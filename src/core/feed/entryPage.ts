import { sql } from 'kysely';

import type { Reader } from '@/core/database/transaction';
import { getLocalDateTime, type Entry } from '@/core/entries/entry';
import { selectEntries } from '@/core/entries/entryAccess';
import { toDay, toLocalTime, type Day, type LocalTime } from '@/core/time/days';

import { applyFeedFilter, canKindBeTimed, type FeedFilter } from './feedFilter';

/**
 * A keyset position in the feed. Blocks are ordered by instant and other entries by local day and
 * time, so the feed merges two indexes and the cursor has a position in each.
 */
export type FeedCursor = {
  dated: [day: Day, time: LocalTime, id: string];
  block: [startAt: number, id: string];
};

export type PageRequest = {
  cursor: FeedCursor;
  direction: 'older' | 'newer';
  filter: FeedFilter;
  limit: number;
};

export type EntryPage = { entries: Entry[]; nextCursor: FeedCursor | null };

const INDEX_COLUMNS = {
  dated: ['entry.day', 'entry.time', 'entry.id'],
  block: ['entry.startAt', 'entry.id'],
};

/** The position just before the minute that starts at `instant`. */
export function createCursor(instant: number): FeedCursor {
  return { dated: [toDay(instant), toLocalTime(instant), ''], block: [instant, ''] };
}

/** Reads up to `request.limit` entries, ordered away from the cursor. */
export async function getEntryPage(reader: Reader, request: PageRequest): Promise<EntryPage> {
  const datedEntries = await selectFromIndex(reader, request, 'dated').selectAll('entry').execute();
  const blocks = await selectFromIndex(reader, request, 'block').selectAll('entry').execute();

  const entries: Entry[] = [];
  const cursor = { ...request.cursor };
  while (entries.length < request.limit) {
    const entry = takeNextEntry(datedEntries, blocks, request.direction);
    if (!entry) break;
    entries.push(entry);
    if (entry.startAt === null) cursor.dated = [entry.day, entry.time, entry.id];
    else cursor.block = [entry.startAt, entry.id];
  }
  return { entries, nextCursor: datedEntries.length + blocks.length > 0 ? cursor : null };
}

/** Counts the entries beyond the cursor, up to `request.limit`. */
export async function countEntries(reader: Reader, request: PageRequest): Promise<number> {
  let entryCount = 0;
  for (const index of ['dated', 'block'] as const) {
    const rows = await selectFromIndex(reader, request, index).select('entry.id').execute();
    entryCount += rows.length;
  }
  return Math.min(entryCount, request.limit);
}

/** Selects one row more than the limit, which tells whether another page follows. */
function selectFromIndex(
  reader: Reader,
  { cursor, direction, filter, limit }: PageRequest,
  index: keyof FeedCursor,
) {
  const columns = INDEX_COLUMNS[index].map((column) => sql.ref(column));
  const [operator, order] = direction === 'older' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  return applyFeedFilter(selectEntries(reader), filter, toDay(reader.now))
    .where('entry.startAt', index === 'block' ? 'is not' : 'is', null)
    .where(sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(cursor[index])})`)
    .orderBy(sql.join(columns.map((column) => sql`${column} ${order}`)))
    .limit(canIndexMatch(index, filter) ? limit + 1 : 0);
}

// SQLite would scan a whole index to find that a contradictory filter matches nothing.
function canIndexMatch(index: keyof FeedCursor, { kind }: FeedFilter): boolean {
  return index === 'dated' ? kind !== 'block' : canKindBeTimed(kind);
}

function takeNextEntry(first: Entry[], second: Entry[], direction: PageRequest['direction']) {
  if (!first[0] || !second[0]) return first.shift() ?? second.shift();
  const isFirstNewer = getSortKey(first[0]) > getSortKey(second[0]);
  const [newer, older] = isFirstNewer ? [first, second] : [second, first];
  return direction === 'older' ? newer.shift() : older.shift();
}

function getSortKey(entry: Entry): string {
  const { day, time } = getLocalDateTime(entry);
  return `${day} ${time} ${entry.id}`;
}
