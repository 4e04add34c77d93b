import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
  MONTHS_PER_YEAR,
  type Day,
  type DaySpan,
  type Weekday,
} from './days';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export function addPeriods(day: Day, unit: PeriodUnit, periodCount: number): Day {
  if (unit === 'day') return addDays(day, periodCount);
  if (unit === 'week') return addDays(day, periodCount * DAYS_PER_WEEK);
  return addMonths(day, unit === 'year' ? periodCount * MONTHS_PER_YEAR : periodCount);
}

function getPeriodStart(day: Day, unit: PeriodUnit, firstWeekday: Weekday): Day {
  if (unit === 'day') return day;
  if (unit === 'week') return getWeekStart(day, firstWeekday);
  return unit === 'month' ? getMonthStart(day) : `${day.slice(0, 'YYYY'.length)}-01-01`;
}

/** The day, week, month or year that contains `day`. */
export function getPeriod(day: Day, unit: PeriodUnit, firstWeekday: Weekday): DaySpan {
  const firstDay = getPeriodStart(day, unit, firstWeekday);
  return { firstDay, lastDay: addDays(addPeriods(firstDay, unit, 1), -1) };
}

/** Splits `span` at the boundaries of `unit`. The first and last period can be partial. */
export function splitIntoPeriods(
  span: DaySpan,
  unit: PeriodUnit,
  firstWeekday: Weekday,
): DaySpan[] {
  const periods: DaySpan[] = [];
  for (let { lastDay } = span; lastDay >= span.firstDay;) {
    const periodStart = getPeriodStart(lastDay, unit, firstWeekday);
    periods.unshift({
      firstDay: periodStart < span.firstDay ? span.firstDay : periodStart,
      lastDay,
    });
    lastDay = addDays(periodStart, -1);
  }
  return periods;
}
