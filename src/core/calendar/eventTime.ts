import { HOUR_MS, type TimeRange } from '@/core/time/clock';
import { toDay, type Day } from '@/core/time/days';

/** Both days are included. */
export type DaySpan = { firstDay: Day; lastDay: Day };

export type EventTime = ({ isAllDay: false } & TimeRange) | ({ isAllDay: true } & DaySpan);

/** UTC has no daylight saving, so all its days have this length. */
export const UTC_DAY_MS = 24 * HOUR_MS;

export function toUtcRange({ firstDay, lastDay }: DaySpan): TimeRange {
  return { startAt: Date.parse(firstDay), endAt: Date.parse(lastDay) + UTC_DAY_MS };
}

export function toUtcDay(instant: number): Day {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** The days that `range` touches in UTC. */
export function getUtcDaySpan(range: TimeRange): DaySpan {
  return { firstDay: toUtcDay(range.startAt), lastDay: toUtcDay(getLastInstant(range)) };
}

/** The days that `range` touches in the device's time zone. */
export function getLocalDaySpan(range: TimeRange): DaySpan {
  return { firstDay: toDay(range.startAt), lastDay: toDay(getLastInstant(range)) };
}

export function getFirstDay(time: EventTime): Day {
  return time.isAllDay ? time.firstDay : toDay(time.startAt);
}

function getLastInstant({ startAt, endAt }: TimeRange): number {
  return Math.max(startAt, endAt - 1);
}
