import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Frequency, RoutineRow } from '@/core/database/schema/routines';
import type { TimeRange } from '@/core/time/clock';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listDays,
  toDate,
  toDay,
  toInstant,
  type Day,
  type Weekday,
} from '@/core/time/days';
import { addWallDays } from '@/core/time/wallClock';

export type Schedule = Pick<RoutineRow, 'frequency' | 'time' | 'weekdays' | 'monthDay'>;

/** One time that a schedule names. `runAt` is its time on `day` in the device's time zone. */
export type Occurrence = { day: Day; runAt: number };

export const LAST_MONTH_DAY = 31;

const MAX_PERIOD_DAY_COUNTS: Record<Frequency, number> = {
  daily: 1,
  weekly: DAYS_PER_WEEK,
  monthly: LAST_MONTH_DAY,
};

export function hasWeekday({ weekdays }: Pick<Schedule, 'weekdays'>, weekday: Weekday): boolean {
  return weekdays.includes(String(weekday));
}

/** Returns `weekdays` with `weekday` added or removed. */
export function toggleWeekday(weekdays: string, weekday: Weekday): string {
  const digit = String(weekday);
  return weekdays.includes(digit)
    ? weekdays.replace(digit, '')
    : [...weekdays, digit].sort().join('');
}

function isScheduledDay(schedule: Schedule, day: Day): boolean {
  switch (schedule.frequency) {
    case 'daily':
      return true;
    case 'weekly':
      return hasWeekday(schedule, getWeekday(day));
    case 'monthly': {
      const date = toDate(day);
      return date.getDate() === Math.min(schedule.monthDay, getDaysInMonth(date));
    }
  }
}

/** The occurrences within a range, in order. */
export function listOccurrences(schedule: Schedule, { startAt, endAt }: TimeRange): Occurrence[] {
  if (endAt <= startAt) return [];
  const firstDay = toDay(startAt);
  return listDays(firstDay, countDaysBetween(firstDay, toDay(endAt)) + 1)
    .filter((day) => isScheduledDay(schedule, day))
    .map((day) => ({ day, runAt: toInstant(day, schedule.time) }))
    .filter(({ runAt }) => startAt <= runAt && runAt < endAt);
}

/** Moves `instant` far enough to pass at least `occurrenceCount` occurrences, back if negative. */
export function skipOccurrences(
  { frequency }: Schedule,
  instant: number,
  occurrenceCount: number,
): number {
  const periodDayCount = MAX_PERIOD_DAY_COUNTS[frequency];
  return addWallDays(instant, occurrenceCount * periodDayCount + Math.sign(occurrenceCount));
}
