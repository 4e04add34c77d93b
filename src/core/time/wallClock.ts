import { MINUTE_MS } from './clock';
import { toDate, toDay, type Day } from './days';

export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

/** What the device's clock shows at `instant`, as minutes since 00:00. */
export function getMinuteOfDay(instant: number): number {
  const date = new Date(instant);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/** Wall-clock minutes from 00:00 on `day` to `instant`. Every day counts as `MINUTES_PER_DAY`. */
export function toWallMinutes(day: Day, instant: number): number {
  // `Date.parse` reads a day as midnight UTC, where all days have the same length.
  return Math.floor(
    (instant - Date.parse(day)) / MINUTE_MS - new Date(instant).getTimezoneOffset(),
  );
}

/** The inverse of `toWallMinutes`. A time that daylight saving skips resolves to after the gap. */
export function fromWallMinutes(day: Day, minutes: number): number {
  return toDate(day).setHours(0, minutes);
}

/** The same wall-clock time, `dayCount` days later. */
export function addWallDays(instant: number, dayCount: number): number {
  return fromWallMinutes(toDay(instant), dayCount * MINUTES_PER_DAY + getMinuteOfDay(instant));
}
