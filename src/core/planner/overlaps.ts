import type { TimeRange } from '@/core/time/clock';

/** Ranges that only touch, such as 09:00–10:00 and 10:00–11:00, do not overlap. */
export function areRangesOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

export function areRangesEqual(first: TimeRange, second: TimeRange): boolean {
  return first.startAt === second.startAt && first.endAt === second.endAt;
}

/** Sorts by start, and puts the longer of two ranges with the same start first. */
export function sortRanges<Range extends TimeRange>(ranges: readonly Range[]): Range[] {
  return [...ranges].sort(
    (left, right) => left.startAt - right.startAt || right.endAt - left.endAt,
  );
}

/** Every overlapping pair once, each in the order of `sortRanges`. */
export function listOverlappingPairs<Range extends TimeRange>(
  ranges: readonly Range[],
): [Range, Range][] {
  const pairs: [Range, Range][] = [];
  let activeRanges: Range[] = [];
  for (const range of sortRanges(ranges)) {
    activeRanges = activeRanges.filter((active) => areRangesOverlapping(active, range));
    for (const active of activeRanges) pairs.push([active, range]);
    activeRanges.push(range);
  }
  return pairs;
}

/** The milliseconds of `bounds` that `ranges` cover, counting overlapped time once. */
export function getCoveredDuration(ranges: readonly TimeRange[], bounds: TimeRange): number {
  let durationMs = 0;
  let coveredUntil = bounds.startAt;
  for (const range of sortRanges(ranges)) {
    const startAt = Math.max(range.startAt, coveredUntil);
    const endAt = Math.min(range.endAt, bounds.endAt);
    if (endAt <= startAt) continue;
    durationMs += endAt - startAt;
    coveredUntil = endAt;
  }
  return durationMs;
}

/** `range` with a new start and the same duration. */
export function moveRange(range: TimeRange, startAt: number): TimeRange {
  return { startAt, endAt: startAt + range.endAt - range.startAt };
}

/** Moves `range` forward by the smallest amount that clears all of `busyRanges`. */
export function findFreeRange(range: TimeRange, busyRanges: readonly TimeRange[]): TimeRange {
  let candidate = moveRange(range, range.startAt);
  for (const busyRange of sortRanges(busyRanges)) {
    if (areRangesOverlapping(candidate, busyRange)) candidate = moveRange(range, busyRange.endAt);
  }
  return candidate;
}
