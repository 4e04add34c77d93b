import { getMonthStart, type Day, type DaySpan, type Weekday } from '@/core/time/days';
import { addPeriods, getPeriod } from '@/core/time/periods';

export type PlannerView = 'month' | 'week' | 'day';

/** The month, week or day that contains `day`. */
export type Period = { view: PlannerView; day: Day };

/** The whole weeks that cover `period`. */
export function getGridDays({ view, day }: Period, firstWeekday: Weekday): DaySpan {
  const { firstDay, lastDay } = getPeriod(day, view, firstWeekday);
  return {
    firstDay: getPeriod(firstDay, 'week', firstWeekday).firstDay,
    lastDay: getPeriod(lastDay, 'week', firstWeekday).lastDay,
  };
}

/** Whether `gridDay`, a day within `getGridDays(period)`, belongs to `period` itself. */
export function isInPeriod({ view, day }: Period, gridDay: Day): boolean {
  if (view === 'month') return getMonthStart(gridDay) === getMonthStart(day);
  return view === 'week' || gridDay === day;
}

export function stepPeriod({ view, day }: Period, stepCount: number): Period {
  return { view, day: addPeriods(day, view, stepCount) };
}
