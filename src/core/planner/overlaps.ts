import type { TimeRange } from '@/core/time/clock';

/** Ranges that only touch, such as 09:00–10:00 and 10:00–11:00, do not overlap. */
export function areRangesOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}
