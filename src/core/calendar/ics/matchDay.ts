import { DAY_MS, type TimeRange } from '@/core/time/clock';
import { DAYS_PER_WEEK, type Weekday } from '@/core/time/days';

import { includesPosition, type RecurrenceRule } from './recurrenceRule';
import { getStartOfDay, type WallTime } from './timeZone';

export const UTC_WEEK_MS = DAYS_PER_WEEK * DAY_MS;

/** Whether the day that begins at `dayStart` passes every day filter of `rule`. */
export function isMatchingDay(rule: RecurrenceRule, dayStart: WallTime): boolean {
  const date = new Date(dayStart);
  if (rule.months && !rule.months.includes(date.getUTCMonth() + 1)) return false;

  const month = getMonthRange(date);
  const year = getYearRange(date);
  if (rule.monthDays && !isAtPosition(dayStart, rule.monthDays, month, DAY_MS)) return false;
  if (rule.yearDays && !isAtPosition(dayStart, rule.yearDays, year, DAY_MS)) return false;

  if (rule.weekNumbers) {
    // A week belongs to the year that contains its fourth day.
    const fourthDay = getStartOfWeek(dayStart, rule.firstWeekday) + 3 * DAY_MS;
    const weekYear = getYearRange(new Date(fourthDay));
    if (!isAtPosition(fourthDay, rule.weekNumbers, weekYear, UTC_WEEK_MS)) return false;
  }

  if (!rule.weekdays) return true;
  const ordinalRange = rule.frequency === 'YEARLY' && !rule.months ? year : month;
  return rule.weekdays.some(
    ({ weekday, ordinal }) =>
      weekday === date.getUTCDay() &&
      (ordinal === 0 || isAtPosition(dayStart, [ordinal], ordinalRange, UTC_WEEK_MS)),
  );
}

export function getStartOfWeek(wallTime: WallTime, firstWeekday: Weekday): WallTime {
  const dayIndex = (new Date(wallTime).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return getStartOfDay(wallTime) - dayIndex * DAY_MS;
}

/** Counts the position of `dayStart` from both ends of `range`, in steps of `stepMs`. */
function isAtPosition(dayStart: WallTime, positions: number[], range: TimeRange, stepMs: number) {
  const index = Math.floor((dayStart - range.startAt) / stepMs);
  const remainingCount = Math.ceil((range.endAt - dayStart) / stepMs);
  return includesPosition(positions, index, index + remainingCount);
}

function getMonthRange(date: Date): TimeRange {
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth();
  return { startAt: Date.UTC(year, month), endAt: Date.UTC(year, month + 1) };
}

function getYearRange(date: Date): TimeRange {
  const year = date.getUTCFullYear();
  return { startAt: Date.UTC(year, 0), endAt: Date.UTC(year + 1, 0) };
}
