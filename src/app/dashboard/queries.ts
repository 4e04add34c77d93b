import type { ReadDefinition } from '@/app/data/usePrefetch';
import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { getFigure } from '@/core/dashboard/figures';
import { getReport } from '@/core/dashboard/report';
import {
  getDashboard,
  getWidgetData,
  type CalendarSettings,
  type Dashboard,
  type WidgetRequest,
} from '@/core/dashboard/widgetData';
import { deleteWidget, moveWidget, saveWidget } from '@/core/dashboard/widgets';
import type { RowScope } from '@/core/tables/rowFilter';
import type { Table } from '@/core/tables/tables';
import type { DaySpan } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

/** One read for all widgets, so that they appear together. */
export function defineDashboardRead(calendar: CalendarSettings): ReadDefinition<Dashboard> {
  return { key: ['dashboard', calendar], read: (reader) => getDashboard(reader, calendar) };
}

export function useDashboard() {
  const { today, firstWeekday } = useLocale();
  const { key, read } = defineDashboardRead({ today, firstWeekday });
  return useRead(key, read);
}

export function useWidgetData(request: WidgetRequest, { enabled = true } = {}) {
  const { today, firstWeekday } = useLocale();
  return useRead(
    ['widgetData', today, firstWeekday, request],
    (reader) => getWidgetData(reader, request, { today, firstWeekday }),
    { enabled, keepsPreviousData: true },
  );
}

export function useReport(table: Table, range: Partial<DaySpan>) {
  const { firstWeekday } = useLocale();
  return useRead(
    ['report', table, range, firstWeekday],
    (reader) => getReport(reader, table, { range, firstWeekday }),
    { keepsPreviousData: true },
  );
}

export function useFigure(scope: RowScope) {
  return useRead(['figure', scope], (reader) => getFigure(reader, scope));
}

export function useSaveWidget() {
  return useWrite(saveWidget);
}

export function useMoveWidget() {
  return useWrite(moveWidget, { getUndoMessage: () => 'Widget moved' });
}

export function useDeleteWidget() {
  return useWrite(deleteWidget, { getUndoMessage: () => 'Widget removed' });
}
