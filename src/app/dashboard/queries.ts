import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import type { DaySpan } from '@/core/calendar/eventTime';
import { getFigure } from '@/core/dashboard/figures';
import { getReport } from '@/core/dashboard/report';
import { getDashboard, getWidgetData } from '@/core/dashboard/widgetData';
import { deleteWidget, moveWidget, saveWidget, type Widget } from '@/core/dashboard/widgets';
import type { RowScope } from '@/core/tables/rowFilter';
import type { Table } from '@/core/tables/tables';
import { useLocale } from '@/stores/locale';

/** One read for all widgets, so that they appear together. */
export function useDashboard(offsets: Record<string, number>) {
  const { today, firstWeekday } = useLocale();
  return useRead(
    ['dashboard', today, firstWeekday, offsets],
    (reader) => getDashboard(reader, { today, firstWeekday }, offsets),
    { keepsPreviousData: true },
  );
}

export function useWidgetPreview(widget: Widget, table: Table) {
  const { today, firstWeekday } = useLocale();
  return useRead(
    ['widgetPreview', today, firstWeekday, widget, table],
    (reader) => getWidgetData(reader, { widget, table, offset: 0 }, { today, firstWeekday }),
    { keepsPreviousData: true },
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
