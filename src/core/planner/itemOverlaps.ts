import type { Reader } from '@/core/database/transaction';
import { getTimeRange, type Entry } from '@/core/entries/entry';
import { HOUR_MS, type TimeRange } from '@/core/time/clock';

import { areRangesOverlapping, findFreeRange } from './overlaps';
import { listPlannerItems, type PlannerItem } from './plannerItems';

/** The time of a block, saved or not. The stored block `entryId` is left out of the check. */
export type Placement = { entryId?: string; range: TimeRange };

export type OverlapReport = {
  overlaps: PlannerItem[];
  /** The next range of the same duration that is free. `null` without overlaps, or if none is found. */
  freeRange: TimeRange | null;
};

const SEARCH_WINDOW_MS = 48 * HOUR_MS;
const MAX_SEARCH_WINDOWS = 15;

/** Those of `items` that a block at `placement` would overlap. */
export function filterOverlaps(
  items: readonly PlannerItem[],
  { entryId, range }: Placement,
): PlannerItem[] {
  return items.filter(
    (item) => item.isBusy && item.id !== entryId && areRangesOverlapping(item, range),
  );
}

/** What each of `entries` overlaps, by entry id. Entries without an overlap are absent. */
export async function getOverlapsByEntry(
  reader: Reader,
  entries: readonly Pick<Entry, 'id' | 'startAt' | 'durationMs'>[],
): Promise<Map<string, PlannerItem[]>> {
  const placements = entries.flatMap((entry) => {
    const range = getTimeRange(entry);
    return range ? [{ entryId: entry.id, range }] : [];
  });
  const ranges = placements.map(({ range }) => range);
  const items = await listPlannerItems(reader, ranges);

  const overlapsByEntry = new Map<string, PlannerItem[]>();
  for (const placement of placements) {
    const overlaps = filterOverlaps(items, placement);
    if (overlaps.length > 0) overlapsByEntry.set(placement.entryId, overlaps);
  }
  return overlapsByEntry;
}

async function listOverlaps(reader: Reader, placement: Placement): Promise<PlannerItem[]> {
  return filterOverlaps(await listPlannerItems(reader, [placement.range]), placement);
}

async function findNextFreeRange(
  reader: Reader,
  { entryId, range }: Placement,
): Promise<TimeRange | null> {
  let candidate = range;
  for (let index = 0; index < MAX_SEARCH_WINDOWS; index++) {
    const searchRange = { startAt: candidate.startAt, endAt: candidate.endAt + SEARCH_WINDOW_MS };
    const busyItems = await listOverlaps(reader, { entryId, range: searchRange });
    candidate = findFreeRange(candidate, busyItems);
    if (candidate.endAt <= searchRange.endAt) return candidate;
  }
  return null;
}

export async function getOverlapReport(
  reader: Reader,
  placement: Placement,
): Promise<OverlapReport> {
  const { startAt, endAt } = placement.range;
  // The editor passes its range while the end is still before the start.
  const overlaps = endAt > startAt ? await listOverlaps(reader, placement) : [];
  const freeRange = overlaps.length > 0 ? await findNextFreeRange(reader, placement) : null;
  return { overlaps, freeRange };
}
