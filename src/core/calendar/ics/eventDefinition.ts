import type { EventDetails, Occurrence } from '@/core/calendar/calendarSource';
import { getUtcDaySpan, type EventTime } from '@/core/calendar/eventTime';
import { DAY_MS, type TimeRange } from '@/core/time/clock';

import { expandRule } from './expandRule';
import type { RecurrenceRule } from './recurrenceRule';
import { getStartOfDay, resolveInstant, type WallTime, type ZonedTime } from './timeZone';

/** `wallMs` advances the wall clock, so a day can last 23 or 25 hours. `exactMs` is elapsed time. */
export type EventDuration = { wallMs: number; exactMs: number };

/** Its wall times are original starts, in the time zone of the series. */
export type Recurrence = {
  rules: RecurrenceRule[];
  /** DTSTART and each RDATE. */
  includedStarts: WallTime[];
  excludedStarts: WallTime[];
  excludedDays: WallTime[];
  /** The part of the series that the definition covers. An edit of "all following" splits it. */
  startRange: TimeRange;
  /** How far such an edit moved the occurrences. */
  shiftMs: number;
};

/** A single event or a series. It is stored as JSON, so a change of shape needs a migration. */
export type EventDefinition = {
  details: EventDetails;
  isAllDay: boolean;
  start: ZonedTime;
  duration: EventDuration;
  recurrence: Recurrence | null;
};

// Exceeds the difference between any wall time and its instant.
const ZONE_MARGIN_MS = DAY_MS;

/** Returns at least the occurrences of `definition` that touch `range`. */
export function expandDefinition(definition: EventDefinition, range: TimeRange): Occurrence[] {
  const { details, start, duration, recurrence } = definition;
  if (!recurrence) return [{ ...details, ...getEventTime(definition, start.wallTime) }];

  const originalStarts = listOriginalStarts(recurrence, {
    startAt: range.startAt - recurrence.shiftMs - getTotalMs(duration) - ZONE_MARGIN_MS,
    endAt: range.endAt - recurrence.shiftMs + ZONE_MARGIN_MS,
  });
  return originalStarts.map((wallTime) => ({
    ...details,
    occurrenceKey: getOccurrenceKey({ wallTime, timeZone: start.timeZone }),
    ...getEventTime(definition, wallTime + recurrence.shiftMs),
  }));
}

/** A range that contains every occurrence of `definition`, whatever the device's time zone. */
export function getDefinitionBounds({ start, duration, recurrence }: EventDefinition): TimeRange {
  const { startAt, endAt } = recurrence?.startRange ?? {
    startAt: start.wallTime,
    endAt: start.wallTime,
  };
  const marginMs = ZONE_MARGIN_MS + Math.abs(recurrence?.shiftMs ?? 0);
  return { startAt: startAt - marginMs, endAt: endAt + getTotalMs(duration) + marginMs };
}

/** The key does not depend on the device's time zone, or on where the occurrence was moved. */
export function getOccurrenceKey(originalStart: ZonedTime): string {
  const isFloating = originalStart.timeZone.type === 'floating';
  return String(isFloating ? originalStart.wallTime : resolveInstant(originalStart));
}

export function getTotalMs({ wallMs, exactMs }: EventDuration): number {
  return wallMs + exactMs;
}

function listOriginalStarts(recurrence: Recurrence, range: TimeRange): WallTime[] {
  const startAt = Math.max(range.startAt, recurrence.startRange.startAt);
  const endAt = Math.min(range.endAt, recurrence.startRange.endAt);
  const starts = new Set([
    ...recurrence.includedStarts.filter((start) => start >= startAt && start < endAt),
    ...recurrence.rules.flatMap((rule) => [...expandRule(rule, { startAt, endAt })]),
  ]);
  for (const start of recurrence.excludedStarts) starts.delete(start);
  const excludedDays = new Set(recurrence.excludedDays);
  return [...starts].filter((start) => !excludedDays.has(getStartOfDay(start)));
}

function getEventTime(definition: EventDefinition, wallTime: WallTime): EventTime {
  const { timeZone } = definition.start;
  const { wallMs, exactMs } = definition.duration;
  if (definition.isAllDay) {
    const endAt = wallTime + wallMs + exactMs;
    return { isAllDay: true, ...getUtcDaySpan({ startAt: wallTime, endAt }) };
  }
  return {
    isAllDay: false,
    startAt: resolveInstant({ wallTime, timeZone }),
    endAt: resolveInstant({ wallTime: wallTime + wallMs, timeZone }) + exactMs,
  };
}
