import { DAY_MS } from './clock';
import type { LocalTime } from './days';

/** Milliseconds since midnight. The epoch's first day in UTC has no daylight saving. */
function toOffset(time: LocalTime): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}

/** The time that a clock shows `durationMs` after `time`, wrapping at midnight. */
export function addToLocalTime(time: LocalTime, durationMs: number): LocalTime {
  const timestamp = new Date((toOffset(time) + durationMs) % DAY_MS).toISOString();
  return timestamp.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

/** Milliseconds from `startTime` until the clock next shows `endTime`: at most a day, never 0. */
export function getDurationUntil(startTime: LocalTime, endTime: LocalTime): number {
  return (toOffset(endTime) - toOffset(startTime) + DAY_MS) % DAY_MS || DAY_MS;
}
