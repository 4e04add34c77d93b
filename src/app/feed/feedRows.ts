import type { DraftSummary } from '@/core/drafts/drafts';
import { getLocalDateTime } from '@/core/entries/entry';
import type { FeedItem } from '@/core/feed/feedItems';
import type { Day } from '@/core/time/days';

export type FeedRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'draft'; draft: DraftSummary }
  | { type: 'entry'; item: FeedItem }
);

export function buildDraftRows(drafts: readonly DraftSummary[]): FeedRow[] {
  if (drafts.length === 0) return [];
  return [
    { type: 'heading', key: 'drafts', title: 'Drafts' },
    ...drafts.map((draft): FeedRow => ({ type: 'draft', key: `draft/${draft.entry.id}`, draft })),
  ];
}

/** Inserts a heading before the first item of each day. */
export function buildEntryRows(
  items: readonly FeedItem[],
  formatDayHeading: (day: Day) => string,
): FeedRow[] {
  const rows: FeedRow[] = [];
  let currentDay: Day | undefined;
  for (const item of items) {
    const { day } = getLocalDateTime(item.entry);
    if (day !== currentDay) rows.push({ type: 'heading', key: day, title: formatDayHeading(day) });
    currentDay = day;
    rows.push({ type: 'entry', key: item.entry.id, item });
  }
  return rows;
}
