import type { Weekday } from '@/core/time/days';

import type { WallTime } from './timeZone';

export const FREQUENCIES = ['MINUTELY', 'HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;

export type Frequency = (typeof FREQUENCIES)[number];

/** An RRULE with its defaults filled in. An absent list allows every value. */
export type RecurrenceRule = {
  /** The start of the series, from which intervals are counted. */
  firstStart: WallTime;
  /** Inclusive. A COUNT is stored as the start of the last occurrence. */
  lastStart: WallTime;
  frequency: Frequency;
  interval: number;
  firstWeekday: Weekday;
  /** An `ordinal` of 2 means the second such weekday, -1 the last, and 0 all of them. */
  weekdays?: { weekday: Weekday; ordinal: number }[];
  months?: number[];
  monthDays?: number[];
  yearDays?: number[];
  weekNumbers?: number[];
  hours?: number[];
  minutes?: number[];
  setPositions?: number[];
};

/** The `lastStart` of a rule that never ends. JSON cannot store `Infinity`. */
export const MAX_WALL_TIME = Date.UTC(9999, 11, 31);

/** Whether `positions` names the zero-based `index`. 1 is the first item and -1 is the last. */
export function includesPosition(positions: number[], index: number, length: number): boolean {
  return positions.includes(index + 1) || positions.includes(index - length);
}
