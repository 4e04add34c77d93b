import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO9075 } from 'date-fns/formatISO9075';
import { isExists } from 'date-fns/isExists';

import type { TimeRange } from './clock';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

/** 0 is Sunday and 6 is Saturday, as in `Date.getDay`. */
export type Weekday = number;

/** Both days are included. */
export type DaySpan = { firstDay: Day; lastDay: Day };

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export function isValidDay(text: string): boolean {
  const [, year, month, dayOfMonth] = /^([1-9]\d{3})-(\d{2})-(\d{2})$/.exec(text) ?? [];
  return isExists(Number(year), Number(month) - 1, Number(dayOfMonth));
}

/** The day that contains `instant` in the device's time zone. */
export function toDay(instant: number | Date): Day {
  return formatISO9075(instant, { representation: 'date' });
}

export function toLocalTime(instant: number | Date): LocalTime {
  return formatISO9075(instant, { representation: 'time' }).slice(0, 'HH:mm'.length);
}

/** The instant at which the device's clock shows `time` on `day`. */
export function toInstant(day: Day, time: LocalTime = '00:00'): number {
  const [year = NaN, month = NaN, dayOfMonth] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, dayOfMonth, hours, minutes).getTime();
}

/** Local noon of `day`, which exists even where daylight saving skips midnight. */
export function toDate(day: Day): Date {
  return new Date(toInstant(day, '12:00'));
}

export function addDays(day: Day, dayCount: number): Day {
  return toDay(addDaysToDate(toDate(day), dayCount));
}

export function addMonths(day: Day, monthCount: number): Day {
  return toDay(addMonthsToDate(toDate(day), monthCount));
}

export function countDaysBetween(firstDay: Day, lastDay: Day): number {
  return differenceInCalendarDays(toDate(lastDay), toDate(firstDay));
}

export function listDays(firstDay: Day, dayCount: number): Day[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

export function getWeekday(day: Day): Weekday {
  return toDate(day).getDay();
}

export function getWeekStart(day: Day, firstWeekday: Weekday): Day {
  return addDays(day, -((getWeekday(day) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getMonthStart(day: Day): Day {
  return `${day.slice(0, 'YYYY-MM'.length)}-01`;
}

export function listWeekDays(day: Day, firstWeekday: Weekday): Day[] {
  return listDays(getWeekStart(day, firstWeekday), DAYS_PER_WEEK);
}

/** From the start of `firstDay` to the end of `lastDay`, in the device's time zone. */
export function getDayRange(firstDay: Day, lastDay: Day = firstDay): TimeRange {
  return { startAt: toInstant(firstDay), endAt: toInstant(addDays(lastDay, 1)) };
}
