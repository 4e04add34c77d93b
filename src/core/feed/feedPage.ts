import type { Reader } from '@/core/database/transaction';
import { MINUTE_MS } from '@/core/time/clock';
import { getDayRange, type Day } from '@/core/time/days';

import { countEntries, createCursor, getEntryPage, type FeedCursor } from './entryPage';
import type { FeedFilter } from './feedFilter';
import { getFeedItems, type FeedItem } from './feedItems';

export type FeedRequest = {
  filter: FeedFilter;
  /** The feed starts at the end of this day. Without it, it starts now. */
  startDay?: Day;
  /** How many of the entries after the start are shown, nearest first. */
  newerLimit: number;
};

export type FeedPage = {
  /** Newest first. */
  items: FeedItem[];
  nextCursor: FeedCursor | null;
  /** On the first page, the number of newer entries beyond `newerLimit`. */
  foldedCount: number;
};

export const NEAREST_UPCOMING_COUNT = 3;

/** Counting stops here, so that a jump to an early date does not scan the journal. */
export const MAX_FOLDED_COUNT = 100;

const PAGE_SIZE = 25;

export async function getFeedPage(
  reader: Reader,
  request: FeedRequest,
  cursor: FeedCursor | null,
): Promise<FeedPage> {
  const { filter, startDay } = request;
  const startAt = startDay ? getDayRange(startDay).endAt : getNextMinute(reader.now);
  const start = cursor ?? createCursor(startAt);

  const older = await getEntryPage(reader, {
    cursor: start,
    filter,
    direction: 'older',
    limit: PAGE_SIZE,
  });
  const newer = cursor
    ? { entries: [], foldedCount: 0 }
    : await getNewerEntries(reader, request, start);
  return {
    items: await getFeedItems(reader, [...newer.entries, ...older.entries]),
    nextCursor: older.nextCursor,
    foldedCount: newer.foldedCount,
  };
}

/** Counts what was written on today's date in earlier years. */
export function countOnThisDay(reader: Reader): Promise<number> {
  return countEntries(reader, {
    cursor: createCursor(reader.now),
    filter: { kind: 'onThisDay' },
    direction: 'older',
    limit: 1_000,
  });
}

async function getNewerEntries(
  reader: Reader,
  { filter, newerLimit }: FeedRequest,
  cursor: FeedCursor,
) {
  const request = { filter, direction: 'newer' } as const;
  const { entries, nextCursor } = await getEntryPage(reader, {
    ...request,
    cursor,
    limit: newerLimit,
  });
  const foldedCount = nextCursor
    ? await countEntries(reader, { ...request, cursor: nextCursor, limit: MAX_FOLDED_COUNT })
    : 0;
  return { entries: entries.reverse(), foldedCount };
}

function getNextMinute(instant: number): number {
  return instant - (instant % MINUTE_MS) + MINUTE_MS;
}
