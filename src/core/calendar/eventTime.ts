import { DAY_MS, type TimeRange } from '@/core/time/clock';
import { toDay, type Day, type DaySpan } from '@/core/time/days';

export type EventTime = ({ isAllDay: false } & TimeRange) | ({ isAllDay: true } & DaySpan);

export function toUtcRange({ firstDay, lastDay }: DaySpan): TimeRange {
  return { startAt: Date.parse(firstDay), endAt: Date.parse(lastDay) + DAY_MS };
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
