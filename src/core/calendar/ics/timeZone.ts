import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '@/core/time/clock';

/** A wall-clock date and time, encoded as the epoch milliseconds of the same reading in UTC. */
export type WallTime = number;

export type OffsetTransition = { instant: number; offsetMs: number };

export type TimeZone =
  | { type: 'floating' }
  | { type: 'iana'; name: string }
  | { type: 'explicit'; initialOffsetMs: number; transitions: OffsetTransition[] };

export type ZonedTime = { wallTime: WallTime; timeZone: TimeZone };

/** Follows the device's current time zone. */
export const FLOATING_ZONE: TimeZone = { type: 'floating' };

export const UTC_ZONE: TimeZone = { type: 'explicit', initialOffsetMs: 0, transitions: [] };

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * As RFC 5545 requires, a repeated wall time means its first instant, and a skipped one uses the
 * offset from before the transition.
 */
export function resolveInstant({ wallTime, timeZone }: ZonedTime): number {
  const offsetBefore = getOffsetMs(timeZone, wallTime - DAY_MS);
  const isValidOffset = (offset: number) => getOffsetMs(timeZone, wallTime - offset) === offset;
  if (isValidOffset(offsetBefore)) return wallTime - offsetBefore;

  const offsetAfter = getOffsetMs(timeZone, wallTime + DAY_MS);
  return wallTime - (isValidOffset(offsetAfter) ? offsetAfter : offsetBefore);
}

/** What clocks in `targetZone` show at `time`. A floating time reads the same in every zone. */
export function convertWallTime(time: ZonedTime, targetZone: TimeZone): WallTime {
  if (time.timeZone === targetZone || time.timeZone.type === 'floating') return time.wallTime;
  const instant = resolveInstant(time);
  return instant + getOffsetMs(targetZone, instant);
}

export function getStartOfDay(wallTime: WallTime): WallTime {
  return Math.floor(wallTime / DAY_MS) * DAY_MS;
}

/** Drops the transitions outside `range`, which keeps a stored event small. */
export function trimTimeZone(timeZone: TimeZone, { startAt, endAt }: TimeRange): TimeZone {
  if (timeZone.type !== 'explicit') return timeZone;
  return {
    type: 'explicit',
    initialOffsetMs: getOffsetMs(timeZone, startAt),
    transitions: timeZone.transitions.filter(({ instant }) => instant > startAt && instant < endAt),
  };
}

export function isIanaName(name: string): boolean {
  try {
    getOffsetFormat(name);
    return true;
  } catch {
    return false;
  }
}

function getOffsetMs(timeZone: TimeZone, instant: number): number {
  switch (timeZone.type) {
    case 'floating':
      return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
    case 'iana':
      return getIanaOffsetMs(timeZone.name, instant);
    case 'explicit': {
      const transition = timeZone.transitions.findLast((change) => change.instant <= instant);
      return transition?.offsetMs ?? timeZone.initialOffsetMs;
    }
  }
}

function getIanaOffsetMs(name: string, instant: number): number {
  const match = /GMT([+-])(\d\d?)(?::(\d\d))?/.exec(getOffsetFormat(name).format(instant));
  // An offset of zero is formatted as "GMT".
  if (!match) return 0;
  const [, sign, hours, minutes = '0'] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function getOffsetFormat(name: string): Intl.DateTimeFormat {
  const format =
    offsetFormats.get(name) ??
    new Intl.DateTimeFormat('en-US', { timeZone: name, timeZoneName: 'longOffset' });
  offsetFormats.set(name, format);
  return format;
}
