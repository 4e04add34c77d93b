import ICAL from 'ical.js';

import { UserError } from '@/core/errors/userError';
import { DAY_MS } from '@/core/time/clock';

import { expandRule } from './expandRule';
import { parseTime, type ParsedTime } from './parseTime';
import { FREQUENCIES, MAX_WALL_TIME, type RecurrenceRule } from './recurrenceRule';
import { convertWallTime, getStartOfDay, type WallTime } from './timeZone';

const MAX_OCCURRENCES_PER_DAY = 96;

/** A COUNT that is not reached within this many days is treated as endless. */
const COUNT_SEARCH_DAYS = { subDaily: 20 * 366, other: 200 * 366 };

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const UNSUPPORTED_RULE_MESSAGE = 'repeats in a way that Daystrand cannot follow';

/** Parses each RRULE of `component`, whose DTSTART is `start`. */
export function parseRules(component: ICAL.Component, start: ParsedTime): RecurrenceRule[] {
  if (component.hasProperty('exrule')) throw new UserError(UNSUPPORTED_RULE_MESSAGE);
  return component.getAllProperties('rrule').map((property) => {
    const recur = property.getFirstValue();
    const isGregorian = !/RSCALE=(?!GREGORIAN)/.test(property.toICALString());
    if (!(recur instanceof ICAL.Recur) || !isGregorian) {
      throw new UserError(UNSUPPORTED_RULE_MESSAGE);
    }

    const rule = fillDefaults(convertRecur(recur, start));
    if (countOccurrencesPerDay(rule) > MAX_OCCURRENCES_PER_DAY) {
      throw new UserError(`repeats more than ${MAX_OCCURRENCES_PER_DAY} times a day`);
    }
    return recur.count ? { ...rule, lastStart: findLastStart(rule, recur.count) } : rule;
  });
}

function convertRecur(recur: ICAL.Recur, start: ParsedTime): RecurrenceRule {
  const frequency = FREQUENCIES.find((name) => name === recur.freq);
  if (!frequency) throw new UserError(UNSUPPORTED_RULE_MESSAGE);

  const { parts } = recur;
  return {
    firstStart: start.wallTime,
    lastStart: recur.until ? parseUntil(recur.until, start) : MAX_WALL_TIME,
    frequency,
    interval: recur.interval,
    firstWeekday: recur.wkst - ICAL.Time.SUNDAY,
    weekdays: parts.BYDAY?.map((code) => ({
      weekday: WEEKDAY_CODES.indexOf(code.slice(-2)),
      ordinal: Number(code.slice(0, -2)),
    })),
    months: parts.BYMONTH,
    monthDays: parts.BYMONTHDAY,
    yearDays: parts.BYYEARDAY,
    weekNumbers: parts.BYWEEKNO,
    hours: start.isDate ? [0] : parts.BYHOUR?.sort((left, right) => left - right),
    minutes: start.isDate ? [0] : parts.BYMINUTE?.sort((left, right) => left - right),
    setPositions: parts.BYSETPOS,
  };
}

function parseUntil(value: ICAL.Time, start: ParsedTime): WallTime {
  const until = parseTime(value.toString());
  if (until.isDate || start.isDate) return getStartOfDay(until.wallTime) + DAY_MS - 1;
  return convertWallTime(until, start.timeZone);
}

/** A rule takes whatever it leaves open from the start of its series. */
function fillDefaults(partialRule: RecurrenceRule): RecurrenceRule {
  const rule = { ...partialRule };
  const start = new Date(rule.firstStart);
  if (rule.frequency !== 'MINUTELY') rule.minutes ??= [start.getUTCMinutes()];
  if (!isSubDaily(rule)) rule.hours ??= [start.getUTCHours()];
  if (rule.weekdays || rule.monthDays || rule.yearDays) return rule;

  if (rule.frequency === 'WEEKLY' || rule.weekNumbers) {
    rule.weekdays = [{ weekday: start.getUTCDay(), ordinal: 0 }];
  } else if (rule.frequency === 'MONTHLY') {
    rule.monthDays = [start.getUTCDate()];
  } else if (rule.frequency === 'YEARLY') {
    rule.monthDays = [start.getUTCDate()];
    rule.months ??= [start.getUTCMonth() + 1];
  }
  return rule;
}

function isSubDaily({ frequency }: RecurrenceRule): boolean {
  return frequency === 'MINUTELY' || frequency === 'HOURLY';
}

function countOccurrencesPerDay(rule: RecurrenceRule): number {
  const timeCount = (rule.hours?.length ?? 24) * (rule.minutes?.length ?? 60);
  return isSubDaily(rule) ? timeCount / rule.interval : timeCount;
}

function findLastStart(rule: RecurrenceRule, occurrenceCount: number): WallTime {
  // DTSTART is the first occurrence, even if the rule does not generate it.
  let remainingCount = occurrenceCount - 1;
  if (remainingCount <= 0) return rule.firstStart;

  const searchMs = COUNT_SEARCH_DAYS[isSubDaily(rule) ? 'subDaily' : 'other'] * DAY_MS;
  const searchRange = { startAt: rule.firstStart + 1, endAt: rule.firstStart + searchMs };
  for (const start of expandRule(rule, searchRange)) {
    remainingCount -= 1;
    if (remainingCount === 0) return start;
  }
  return rule.lastStart;
}
