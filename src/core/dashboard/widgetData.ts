import { indexById } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import type { RowScope } from '@/core/tables/rowFilter';
import { countBlurredRows } from '@/core/tables/rowTotals';
import { listTables, type Field, type Table } from '@/core/tables/tables';
import type { Day, DaySpan, Weekday } from '@/core/time/days';
import { addPeriods, getPeriod, type PeriodUnit } from '@/core/time/periods';

import {
  combineFigures,
  getBreakdown,
  getFigure,
  getSeries,
  getStreak,
  type CategoryFigure,
  type Figure,
  type Series,
  type Streak,
} from './figures';
import { listWidgetFields, listWidgets, type Widget } from './widgets';

export type CalendarSettings = { today: Day; firstWeekday: Weekday };

export type WidgetContent =
  | { type: 'missingField' }
  | { type: 'number'; statistic: 'sum' | 'average'; figure: Figure }
  | { type: 'trend'; statistic: 'sum' | 'average'; series: Series }
  | {
      type: 'count';
      figure: Figure;
      streak: Streak | null;
      recentDays: Series;
      breakdown: CategoryFigure[];
    };

export type WidgetData = {
  widget: Widget;
  table: Table;
  field: Field | undefined;
  /** How many periods the widget is stepped back. */
  offset: number;
  /** The days that the widget covers, or `null` for all time. */
  span: DaySpan | null;
  blurredCount: number;
  content: WidgetContent;
};

export type WidgetRequest = Pick<WidgetData, 'widget' | 'table' | 'offset'>;

export type Dashboard = { tables: Table[]; widgets: WidgetData[] };

const TREND_PERIOD_COUNTS = { day: 14, week: 12, month: 12 };
const RECENT_DAY_COUNT = 14;

export async function getDashboard(reader: Reader, calendar: CalendarSettings): Promise<Dashboard> {
  const tables = await listTables(reader);
  const tablesById = indexById(tables);
  const widgets: WidgetData[] = [];
  for (const widget of await listWidgets(reader)) {
    const table = tablesById.get(widget.tableId);
    if (table) widgets.push(await getWidgetData(reader, { widget, table, offset: 0 }, calendar));
  }
  return { tables, widgets };
}

export async function getWidgetData(
  reader: Reader,
  request: WidgetRequest,
  calendar: CalendarSettings,
): Promise<WidgetData> {
  const { widget, table, offset } = request;
  const field = listWidgetFields(table, widget.operation).find(({ id }) => id === widget.fieldId);
  const span = getWidgetSpan(widget, offset, calendar);
  return {
    ...request,
    field,
    span,
    blurredCount: await countBlurredRows(reader, { tableId: table.id, ...span }),
    content: await getWidgetContent(reader, { widget, field, span }, calendar),
  };
}

/** `periodCount` whole periods, the last of which contains `day`. */
function getTrailingSpan(
  day: Day,
  unit: PeriodUnit,
  periodCount: number,
  firstWeekday: Weekday,
): DaySpan {
  const { firstDay, lastDay } = getPeriod(day, unit, firstWeekday);
  return { firstDay: addPeriods(firstDay, unit, 1 - periodCount), lastDay };
}

/** A trend steps back by its whole width, and any other widget by one period. */
function getWidgetSpan(
  { operation, period }: Widget,
  offset: number,
  { today, firstWeekday }: CalendarSettings,
): DaySpan | null {
  if (period === 'all') return null;
  const periodCount = operation === 'trend' ? TREND_PERIOD_COUNTS[period] : 1;
  return getTrailingSpan(
    addPeriods(today, period, -offset * periodCount),
    period,
    periodCount,
    firstWeekday,
  );
}

async function getWidgetContent(
  reader: Reader,
  { widget, field, span }: Pick<WidgetData, 'widget' | 'field' | 'span'>,
  calendar: CalendarSettings,
): Promise<WidgetContent> {
  const { tableId, fieldId, operation, period, trendStatistic } = widget;
  const scope = { tableId, fieldId: field?.id, ...span };
  if (operation === 'count' && (field || fieldId === null)) {
    return getCountContent(reader, scope, field, calendar);
  }
  if (!field) return { type: 'missingField' };

  const statistic = operation === 'sum' || operation === 'average' ? operation : trendStatistic;
  if (operation !== 'trend' || period === 'all' || !span) {
    return { type: 'number', statistic, figure: await getFigure(reader, scope) };
  }
  const series = await getSeries(reader, { ...scope, ...span }, { ...calendar, unit: period });
  return { type: 'trend', statistic, series };
}

async function getCountContent(
  reader: Reader,
  fieldScope: RowScope,
  field: Field | undefined,
  { today, firstWeekday }: CalendarSettings,
): Promise<WidgetContent> {
  const scope = field?.type === 'boolean' ? { ...fieldScope, category: 'yes' } : fieldScope;
  const lastDay = scope.lastDay && scope.lastDay < today ? scope.lastDay : today;
  const recentSpan = getTrailingSpan(lastDay, 'day', RECENT_DAY_COUNT, firstWeekday);
  const breakdown = field ? await getBreakdown(reader, scope, field) : [];
  return {
    type: 'count',
    figure:
      field?.type === 'choice' ? combineFigures(scope, breakdown) : await getFigure(reader, scope),
    streak: await getStreak(reader, { ...scope, lastDay }, today),
    recentDays: await getSeries(reader, { ...scope, ...recentSpan }, { unit: 'day', firstWeekday }),
    breakdown,
  };
}
