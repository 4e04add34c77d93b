import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

import { getIds } from '@/core/collections/arrays';
import type { DashboardWidgetRow, WidgetOperation } from '@/core/database/schema/customTables';
import type { Reader, Writer } from '@/core/database/transaction';
import type { Field, Table } from '@/core/tables/tables';

export type Widget = Omit<DashboardWidgetRow, 'sortKey'>;

/** Any field can be counted. The other operations need a number. */
export function listWidgetFields(table: Table, operation: WidgetOperation): Field[] {
  return table.fields.filter(({ type }) => operation === 'count' || type === 'number');
}

/** An all-time count of the rows of `tableId`. */
export function createWidget(id: string, tableId: string): Widget {
  return {
    id,
    tableId,
    fieldId: null,
    operation: 'count',
    period: 'all',
    trendStatistic: 'average',
  };
}

/** Replaces the settings of `widget` that `table` or its operation does not allow. */
export function normalizeWidget(widget: Widget, table: Table): Widget {
  const operation =
    listWidgetFields(table, widget.operation).length > 0 ? widget.operation : 'count';
  const fieldIds = getIds(listWidgetFields(table, operation));
  const defaultFieldId = operation === 'count' ? null : (fieldIds[0] ?? null);
  return {
    ...widget,
    tableId: table.id,
    operation,
    fieldId: fieldIds.find((id) => id === widget.fieldId) ?? defaultFieldId,
    period: operation === 'trend' && widget.period === 'all' ? 'day' : widget.period,
  };
}

function listWidgetRows({ db }: Reader): Promise<DashboardWidgetRow[]> {
  return db.selectFrom('dashboardWidgets').selectAll().orderBy('sortKey').orderBy('id').execute();
}

export async function listWidgets(reader: Reader): Promise<Widget[]> {
  return (await listWidgetRows(reader)).map(({ sortKey, ...widget }) => widget);
}

/** Updates `widget`, or adds it at the end of the dashboard. */
export async function saveWidget(writer: Writer, widget: Widget): Promise<void> {
  const rows = await listWidgetRows(writer);
  if (getIds(rows).includes(widget.id))
    return writer.updateRows('dashboardWidgets', [widget.id], widget);
  const sortKey = generateKeyBetween(rows.at(-1)?.sortKey, null);
  await writer.insertRows('dashboardWidgets', [{ ...widget, sortKey }]);
}

export async function moveWidget(
  writer: Writer,
  { widgetId, targetIndex }: { widgetId: string; targetIndex: number },
): Promise<void> {
  const widgetIds = getIds(await listWidgetRows(writer)).filter((id) => id !== widgetId);
  widgetIds.splice(targetIndex, 0, widgetId);
  // Renumbering also separates the equal keys of widgets that two devices added.
  const sortKeys = generateNKeysBetween(null, null, widgetIds.length);
  for (const [index, id] of widgetIds.entries()) {
    await writer.updateRows('dashboardWidgets', [id], { sortKey: sortKeys[index] });
  }
}

export function deleteWidget(writer: Writer, widgetId: string): Promise<void> {
  return writer.deleteRows('dashboardWidgets', [widgetId]);
}
