import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '@/core/time/clock';
import { MONTHS_PER_YEAR } from '@/core/time/days';

import { getStartOfWeek, isMatchingDay, UTC_WEEK_MS } from './matchDay';
import { includesPosition, type RecurrenceRule } from './recurrenceRule';
import { getStartOfDay, type WallTime } from './timeZone';

/** Numbers the consecutive minutes, hours, days, weeks, months or years. */
type PeriodScale = {
  getIndex: (wallTime: WallTime) => number;
  getStart: (index: number) => WallTime;
};

const EPOCH_YEAR = 1970;

/**
 * Yields, in order, the wall times within `range` that `rule` generates. The work depends on the
 * length of `range` alone. The iterator of ical.js is not used: it cannot skip to a range, and
 * never returns for a rule without occurrences, such as FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30.
 */
export function* expandRule(rule: RecurrenceRule, range: TimeRange): Generator<WallTime> {
  const startAt = Math.max(range.startAt, rule.firstStart);
  const endAt = Math.min(range.endAt, rule.lastStart + 1);
  const { getIndex, getStart } = getPeriodScale(rule);
  const elapsedPeriodCount = getIndex(startAt) - getIndex(rule.firstStart);
  const firstIndex = getIndex(startAt) - (elapsedPeriodCount % rule.interval);

  for (let index = firstIndex; getStart(index) < endAt; index += rule.interval) {
    const period = { startAt: getStart(index), endAt: getStart(index + 1) };
    // BYSETPOS counts within the whole period. Other rules need only the requested part of it.
    const searchRange = rule.setPositions
      ? period
      : { startAt: Math.max(period.startAt, startAt), endAt: Math.min(period.endAt, endAt) };
    yield* listStarts(rule, searchRange).filter((start) => start >= startAt && start < endAt);
  }
}

function listStarts(rule: RecurrenceRule, { startAt, endAt }: TimeRange): WallTime[] {
  const timesOfDay = listTimesOfDay(rule, new Date(startAt));
  const starts: WallTime[] = [];
  for (let dayStart = getStartOfDay(startAt); dayStart < endAt; dayStart += DAY_MS) {
    if (isMatchingDay(rule, dayStart)) starts.push(...timesOfDay.map((time) => dayStart + time));
  }

  const { setPositions } = rule;
  if (!setPositions) return starts;
  return starts.filter((_, index) => includesPosition(setPositions, index, starts.length));
}

/** Milliseconds after midnight. A period shorter than a day has only its own hour or minute. */
function listTimesOfDay(rule: RecurrenceRule, periodDate: Date): number[] {
  const periodHour = periodDate.getUTCHours();
  const periodMinute = periodDate.getUTCMinutes();
  const isMinutely = rule.frequency === 'MINUTELY';
  const isWithinHour = isMinutely || rule.frequency === 'HOURLY';

  const hours = rule.hours?.filter((hour) => !isWithinHour || hour === periodHour);
  const minutes = rule.minutes?.filter((minute) => !isMinutely || minute === periodMinute);
  const secondsMs = new Date(rule.firstStart).getUTCSeconds() * 1000;
  return (hours ?? [periodHour]).flatMap((hour) =>
    (minutes ?? [periodMinute]).map((minute) => hour * HOUR_MS + minute * MINUTE_MS + secondsMs),
  );
}

function getPeriodScale({ frequency, firstWeekday }: RecurrenceRule): PeriodScale {
  switch (frequency) {
    case 'MINUTELY':
      return createFixedScale(MINUTE_MS);
    case 'HOURLY':
      return createFixedScale(HOUR_MS);
    case 'DAILY':
      return createFixedScale(DAY_MS);
    case 'WEEKLY':
      return createFixedScale(UTC_WEEK_MS, getStartOfWeek(0, firstWeekday));
    case 'MONTHLY':
      return createMonthScale(1);
    case 'YEARLY':
      return createMonthScale(MONTHS_PER_YEAR);
  }
}

function createFixedScale(periodMs: number, origin: WallTime = 0): PeriodScale {
  return {
    getIndex: (wallTime) => Math.floor((wallTime - origin) / periodMs),
    getStart: (index) => origin + index * periodMs,
  };
}

function createMonthScale(monthsPerPeriod: number): PeriodScale {
  return {
    getIndex(wallTime) {
      const date = new Date(wallTime);
      const yearCount = date.getUTCFullYear() - EPOCH_YEAR;
      return Math.floor((yearCount * MONTHS_PER_YEAR + date.getUTCMonth()) / monthsPerPeriod);
    },
    getStart: (index) => Date.UTC(EPOCH_YEAR, index * monthsPerPeriod),
  };
}
