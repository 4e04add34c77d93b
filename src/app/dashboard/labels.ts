import { getFigureValue, type Figure, type Statistic } from '@/core/dashboard/figures';
import type { WidgetData } from '@/core/dashboard/widgetData';
import type { WidgetOperation } from '@/core/database/schema/customTables';
import { formatAggregate } from '@/core/tables/formatCell';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import type { DaySpan } from '@/core/time/days';
import type { PeriodUnit } from '@/core/time/periods';
import type { Locale } from '@/stores/locale';

/** What a figure shows, and the unit of its field. */
export type Measure = { statistic: Statistic; unit: string };

export const ROW_COUNT: Measure = { statistic: 'count', unit: '' };

export const OPERATION_LABELS: Record<WidgetOperation, string> = {
  count: 'Count',
  sum: 'Sum',
  average: 'Average',
  trend: 'Trend',
};

/** Indexed by `WidgetData.offset`. */
const RECENT_PERIOD_LABELS = {
  day: ['Today', 'Yesterday'],
  week: ['This week', 'Last week'],
  month: ['This month', 'Last month'],
};

/** "72.5 kg", "3 rows" or "No rows" */
export function formatFigure(figure: Figure, { statistic, unit }: Measure, locale: Locale): string {
  const value = getFigureValue(figure, statistic);
  if (value === null || figure.rowCount === 0) return 'No rows';
  return statistic === 'count' ? formatCount(value, 'row') : formatAggregate(value, unit, locale);
}

export function formatDayRange(
  { firstDay, lastDay }: Partial<DaySpan>,
  { formatDate, formatDaySpan }: Locale,
): string {
  if (!firstDay) return lastDay ? `Until ${formatDate(lastDay)}` : 'All time';
  return lastDay ? formatDaySpan({ firstDay, lastDay }) : `Since ${formatDate(firstDay)}`;
}

export function formatPeriod(span: DaySpan, unit: PeriodUnit, locale: Locale): string {
  if (unit === 'year') return span.firstDay.slice(0, 4);
  return unit === 'month'
    ? locale.formatDay(span.firstDay, 'monthAndYear')
    : formatDayRange(span, locale);
}

/** "Weight | Trend". The field is named unless the table's name or the operation implies it. */
export function formatWidgetTitle({ widget, table, field }: WidgetData): string {
  const isOnlyNumber =
    widget.operation !== 'count' &&
    table.fields.filter(({ type }) => type === 'number').length === 1;
  const isImplied = isOnlyNumber || field?.label === table.name;
  return joinLabels(table.name, !isImplied && field?.label, OPERATION_LABELS[widget.operation]);
}

export function formatWidgetPeriod(
  { widget: { operation, period }, span, offset }: WidgetData,
  locale: Locale,
): string {
  if (!span || period === 'all') return 'All time';
  if (operation === 'trend') return formatDayRange(span, locale);
  return RECENT_PERIOD_LABELS[period][offset] ?? formatPeriod(span, period, locale);
}

export function formatBlurredCount(blurredCount: number): string {
  return `${formatCount(blurredCount, 'blurred row')} left out`;
}
