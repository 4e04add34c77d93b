import type { Reader } from '@/core/database/transaction';
import type { Entry } from '@/core/entries/entry';

/** An entry with everything that its card shows. `entry.body` is cut to an excerpt. */
export type FeedItem = {
  entry: Entry;
};

const EXCERPT_LENGTH = 500;

export function toExcerpt(entry: Entry): Entry {
  return { ...entry, body: entry.body.slice(0, EXCERPT_LENGTH) };
}

/** Loads the cards of `entries` with a fixed number of queries. */
export function getFeedItems(_reader: Reader, entries: readonly Entry[]): Promise<FeedItem[]> {
  return Promise.resolve(entries.map((entry) => ({ entry: toExcerpt(entry) })));
}
