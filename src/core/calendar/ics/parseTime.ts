import ICAL from 'ical.js';

import { UserError } from '@/core/errors/userError';

import { FLOATING_ZONE, UTC_ZONE, type TimeZone, type ZonedTime } from './timeZone';

/** A date without a time is floating, at midnight. */
export type ParsedTime = ZonedTime & { isDate: boolean };

/** `periodEnd` is present if the value is a PERIOD. */
export type TimeOrPeriod = ParsedTime & { periodEnd?: ParsedTime | ICAL.Duration };

/** Throws a `UserError` if `tzid` is unknown. */
export type ResolveTimeZone = (tzid: string) => TimeZone;

// ical.js gives a date that lacks VALUE=DATE as "2027-01-07T::".
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/;

/** Parses a jCal date or date-time. `ICAL.Time` would turn 30 February into a day in March. */
export function parseTime(value: unknown, getTimeZone = () => FLOATING_ZONE): ParsedTime {
  const [, day = '', time, seconds = '00', utcMarker] = TIME_PATTERN.exec(String(value)) ?? [];
  const wallTime = Date.parse(`${day}T${time ?? '00:00'}:${seconds}Z`);
  if (Number.isNaN(wallTime) || !new Date(day).toISOString().startsWith(day)) {
    throw new UserError('has a date that is not valid');
  }
  if (!time) return { wallTime, timeZone: FLOATING_ZONE, isDate: true };
  return { wallTime, timeZone: utcMarker ? UTC_ZONE : getTimeZone(), isDate: false };
}

/** The values of every property called `name`. */
export function parseTimes(
  component: ICAL.Component,
  name: string,
  resolveTimeZone: ResolveTimeZone = () => FLOATING_ZONE,
): TimeOrPeriod[] {
  return component.getAllProperties(name).flatMap((property) => {
    const tzid = property.getFirstParameter('tzid');
    const getTimeZone = () => (tzid ? resolveTimeZone(tzid) : FLOATING_ZONE);
    const [, , , ...values] = property.toJSON() as unknown[];
    return values.map((value) =>
      Array.isArray(value) ? parsePeriod(value, getTimeZone) : parseTime(value, getTimeZone),
    );
  });
}

function parsePeriod([start, end]: unknown[], getTimeZone: () => TimeZone): TimeOrPeriod {
  const periodEnd = ICAL.Duration.isValueString(String(end))
    ? ICAL.Duration.fromString(String(end))
    : parseTime(end, getTimeZone);
  return { ...parseTime(start, getTimeZone), periodEnd };
}

export function getText(component: ICAL.Component, name: string): string {
  const value = component.getFirstPropertyValue(name);
  return typeof value === 'string' ? value.trim() : '';
}
