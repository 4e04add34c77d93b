import type { DaySpan } from '@/core/calendar/eventTime';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getWeekStart,
  type Day,
  type Weekday,
} from '@/core/time/days';

export type PlannerView = 'month' | 'week' | 'day';

/** The month, week or day that contains `day`. */
export type Period = { view: PlannerView; day: Day };

function getMonthStart(day: Day): Day {
  return `${day.slice(0, 'YYYY-MM'.length)}-01`;
}

/** The whole weeks that cover `period`. */
export function getGridDays({ view, day }: Period, firstWeekday: Weekday): DaySpan {
  const periodStart = view === 'month' ? getMonthStart(day) : day;
  const periodEnd = view === 'month' ? addDays(addMonths(periodStart, 1), -1) : day;
  return {
    firstDay: getWeekStart(periodStart, firstWeekday),
    lastDay: addDays(getWeekStart(periodEnd, firstWeekday), DAYS_PER_WEEK - 1),
  };
}

/** Whether `gridDay`, a day within `getGridDays(period)`, belongs to `period` itself. */
export function isInPeriod({ view, day }: Period, gridDay: Day): boolean {
  if (view === 'month') return getMonthStart(gridDay) === getMonthStart(day);
  return view === 'week' || gridDay === day;
}

export function stepPeriod({ view, day }: Period, stepCount: number): Period {
  if (view === 'month') return { view, day: addMonths(day, stepCount) };
  return { view, day: addDays(day, view === 'week' ? stepCount * DAYS_PER_WEEK : stepCount) };
}
