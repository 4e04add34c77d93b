import ICAL from 'ical.js';

import type { EventDetails } from '@/core/calendar/calendarSource';
import { UserError } from '@/core/errors/userError';
import { DAY_MS } from '@/core/time/clock';
import { DAYS_PER_WEEK } from '@/core/time/days';

import {
  getTotalMs,
  type EventDefinition,
  type EventDuration,
  type Recurrence,
} from './eventDefinition';
import { parseNotes } from './parseNotes';
import { parseRules } from './parseRule';
import {
  getText,
  parseTimes,
  type ParsedTime,
  type ResolveTimeZone,
  type TimeOrPeriod,
} from './parseTime';
import { MAX_WALL_TIME } from './recurrenceRule';
import {
  convertWallTime,
  FLOATING_ZONE,
  getStartOfDay,
  resolveInstant,
  type WallTime,
} from './timeZone';

/** One VEVENT, before it is combined with the others that have its UID. */
export type ParsedEvent = {
  definition: EventDefinition;
  start: ParsedTime;
  /** The revision number. */
  sequence: number;
  isCancelled: boolean;
  /** The original start of the occurrence that this event replaces. */
  recurrenceId: ParsedTime | undefined;
  /** RANGE=THISANDFUTURE: the event also replaces all later occurrences. */
  isRangeException: boolean;
};

type ReadTimes = (propertyName: string) => TimeOrPeriod[];

/** Longer occurrences would overlap each other in unbounded numbers. */
const MAX_RECURRING_DURATION_MS = 366 * DAY_MS;

/**
 * Returns `event`, followed by an exception for each RDATE that has its own duration. The message
 * of a thrown `UserError` completes a sentence that begins with the event's title.
 */
export function parseEvent(event: ICAL.Component, resolveTimeZone: ResolveTimeZone): ParsedEvent[] {
  // Outlook can write an all-day event as midnight to midnight in the author's time zone.
  const isMarkedAllDay = hasValue(event, 'x-microsoft-cdo-alldayevent', 'TRUE');
  const readTimes: ReadTimes = (name) =>
    parseTimes(event, name, resolveTimeZone).map((time) =>
      isMarkedAllDay && time.wallTime === getStartOfDay(time.wallTime)
        ? { ...time, timeZone: FLOATING_ZONE, isDate: true }
        : time,
    );

  const [recurrenceId] = readTimes('recurrence-id');
  const [start = recurrenceId] = readTimes('dtstart');
  if (!start) throw new UserError('has no start date');

  const duration = getDuration(start, readTimes('dtend')[0] ?? readDuration(event));
  const recurrence = recurrenceId ? null : parseRecurrence(event, start, readTimes);
  const maxDurationMs = recurrence ? MAX_RECURRING_DURATION_MS : MAX_WALL_TIME - start.wallTime;
  if (getTotalMs(duration) > maxDurationMs) throw new UserError('lasts too long');

  const range = event.getFirstProperty('recurrence-id')?.getFirstParameter('range');
  const parsedEvent: ParsedEvent = {
    definition: {
      details: parseDetails(event, start),
      isAllDay: start.isDate,
      start: { wallTime: start.wallTime, timeZone: start.timeZone },
      duration,
      recurrence,
    },
    start,
    sequence: Number(event.getFirstPropertyValue('sequence')),
    isCancelled: hasValue(event, 'status', 'CANCELLED'),
    recurrenceId,
    isRangeException: range?.toUpperCase() === 'THISANDFUTURE',
  };
  const periods = recurrence ? readTimes('rdate').filter((time) => time.periodEnd) : [];
  return [parsedEvent, ...periods.map((period) => createPeriodException(parsedEvent, period))];
}

function createPeriodException(series: ParsedEvent, period: TimeOrPeriod): ParsedEvent {
  const definition = {
    ...series.definition,
    start: { wallTime: period.wallTime, timeZone: period.timeZone },
    duration: getDuration(period, period.periodEnd),
    recurrence: null,
  };
  // The lowest sequence lets an exception in the file take precedence.
  return { ...series, definition, start: period, recurrenceId: period, sequence: -1 };
}

/** Expresses `time` as the start of an occurrence of the series that begins at `seriesStart`. */
export function toSeriesWallTime(time: ParsedTime, seriesStart: ParsedTime): WallTime {
  if (!time.isDate && !seriesStart.isDate) return convertWallTime(time, seriesStart.timeZone);
  const timeOfDayMs = seriesStart.wallTime - getStartOfDay(seriesStart.wallTime);
  return getStartOfDay(time.wallTime) + timeOfDayMs;
}

function parseDetails(event: ICAL.Component, start: ParsedTime): EventDetails {
  const title = getText(event, 'summary');
  const uid = getText(event, 'uid') || `${start.wallTime}|${title}`;
  // A UID that is only a row number also occurs in unrelated files.
  const isRowNumber = /^\d{1,5}$/.test(uid);
  return {
    externalEventId: isRowNumber ? `${uid}|${title}` : uid,
    occurrenceKey: null,
    title,
    location: getText(event, 'location'),
    notes: parseNotes(getText(event, 'description')),
    isBusy:
      !hasValue(event, 'transp', 'TRANSPARENT') &&
      !hasValue(event, 'x-microsoft-cdo-busystatus', 'FREE'),
  };
}

function readDuration(event: ICAL.Component): ICAL.Duration | undefined {
  const duration = event.getFirstPropertyValue('duration');
  return duration instanceof ICAL.Duration && !duration.isNegative ? duration : undefined;
}

function getDuration(start: ParsedTime, end?: ParsedTime | ICAL.Duration): EventDuration {
  if (!end) return { wallMs: 0, exactMs: 0 };
  if (end instanceof ICAL.Duration) {
    const wallMs = (end.weeks * DAYS_PER_WEEK + end.days) * DAY_MS;
    return { wallMs, exactMs: end.toSeconds() * 1000 - wallMs };
  }
  const isFloating = start.timeZone.type === 'floating' || end.timeZone.type === 'floating';
  return isFloating
    ? { wallMs: Math.max(0, end.wallTime - start.wallTime), exactMs: 0 }
    : { wallMs: 0, exactMs: Math.max(0, resolveInstant(end) - resolveInstant(start)) };
}

function parseRecurrence(
  event: ICAL.Component,
  start: ParsedTime,
  readTimes: ReadTimes,
): Recurrence | null {
  const toWallTime = (time: ParsedTime) => toSeriesWallTime(time, start);
  const rules = parseRules(event, start);
  const includedStarts = [start, ...readTimes('rdate')].map(toWallTime);
  if (rules.length === 0 && includedStarts.length === 1) return null;

  const exclusions = readTimes('exdate');
  const lastStart = Math.max(...includedStarts, ...rules.map((rule) => rule.lastStart));
  return {
    rules,
    includedStarts,
    excludedStarts: exclusions.filter((time) => !time.isDate).map(toWallTime),
    excludedDays: exclusions.filter((time) => time.isDate).map((time) => time.wallTime),
    startRange: { startAt: Math.min(...includedStarts), endAt: lastStart + 1 },
    shiftMs: 0,
  };
}

function hasValue(event: ICAL.Component, name: string, expectedValue: string): boolean {
  return getText(event, name).toUpperCase() === expectedValue;
}
