import { useCalendarRange } from '@/app/calendar/useCalendarRange';
import { usePrefetch, type ReadDefinition } from '@/app/data/usePrefetch';
import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { createBlock, rescheduleBlock } from '@/core/planner/blocks';
import { getOverlapReport, type Placement } from '@/core/planner/itemOverlaps';
import { getPeriodPlan, type PeriodPlan } from '@/core/planner/periodPlan';
import { getGridDays, stepPeriod, type Period } from '@/core/planner/periods';
import type { TimeRange } from '@/core/time/clock';
import { getDayRange, toDay, type Weekday } from '@/core/time/days';
import type { Formatter } from '@/core/time/formatter';
import { useLocale } from '@/stores/locale';

import { VIEW_OPTIONS } from './usePeriodNavigation';

export function definePeriodPlanRead(
  period: Period,
  firstWeekday: Weekday,
): ReadDefinition<PeriodPlan> {
  return {
    key: ['periodPlan', period, firstWeekday],
    read: (reader) => getPeriodPlan(reader, period, firstWeekday),
  };
}

/** The data names its own period, since the previous period stays on screen while the next loads. */
export function usePeriodPlan(period: Period) {
  const { firstWeekday } = useLocale();
  const { firstDay, lastDay } = getGridDays(period, firstWeekday);
  useCalendarRange(getDayRange(firstDay, lastDay));
  const nearbyPeriods = [
    stepPeriod(period, 1),
    stepPeriod(period, -1),
    ...VIEW_OPTIONS.map(({ value: view }) => ({ ...period, view })),
  ];
  usePrefetch(
    nearbyPeriods.map((nearbyPeriod) => definePeriodPlanRead(nearbyPeriod, firstWeekday)),
  );

  const { key, read } = definePeriodPlanRead(period, firstWeekday);
  return useRead(key, read, { keepsPreviousData: true });
}

export function useOverlapReport(placement: Placement) {
  const { entryId, range } = placement;
  useCalendarRange(getDayRange(toDay(range.startAt)));
  return useRead(
    ['overlapReport', entryId, range.startAt, range.endAt],
    (reader) => getOverlapReport(reader, placement),
    { keepsPreviousData: true },
  );
}

function formatDayAndRange(range: TimeRange, formatter: Formatter): string {
  return `${formatter.formatRelativeDay(toDay(range.startAt))}, ${formatter.formatTimeRange(range)}`;
}

export function useCreateBlock() {
  const locale = useLocale();
  return useWrite(createBlock, {
    getUndoMessage: ({ range }) => `Added for ${formatDayAndRange(range, locale)}`,
  });
}

export function useRescheduleBlock() {
  const locale = useLocale();
  return useWrite(rescheduleBlock, {
    getUndoMessage: (_change, range) => `Changed to ${formatDayAndRange(range, locale)}`,
  });
}
