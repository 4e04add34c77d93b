import type { TimeRange } from '@/core/time/clock';
import { addMonths, getMonthStart, toDay, toInstant } from '@/core/time/days';

/** Bounds the work for a range of any length, such as a block with a mistyped year. */
const MAX_MONTH_COUNT = 14;

/** The whole months that `range` touches, in the device's time zone. */
export function listMonthRanges(range: TimeRange): TimeRange[] {
  const monthRanges: TimeRange[] = [];
  let firstDay = getMonthStart(toDay(range.startAt));
  while (toInstant(firstDay) < range.endAt && monthRanges.length < MAX_MONTH_COUNT) {
    const nextFirstDay = addMonths(firstDay, 1);
    monthRanges.push({ startAt: toInstant(firstDay), endAt: toInstant(nextFirstDay) });
    firstDay = nextFirstDay;
  }
  return monthRanges;
}
