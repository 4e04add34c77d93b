import type { Day } from '@/core/time/days';

import { referenceTable } from './columns';

export type FieldType = 'text' | 'number' | 'boolean' | 'date' | 'choice';

export type CustomTableRow = { id: string; name: string };

export type FieldRow = {
  id: string;
  tableId: string;
  /** A fractional index among the table's fields. */
  sortKey: string;
  /** Identifies the field in links and automations. It does not change with `label`. */
  key: string;
  label: string;
  type: FieldType;
  /** Empty unless `type` is `number`. */
  unit: string;
};

export type ChoiceRow = { id: string; fieldId: string; sortKey: string; label: string };

/** By field type: the text, the number, `yes` or `no`, a `Day`, or the id of a choice. */
export type CellValue = string | number;

/** One value of a table row. A blank has no cell. */
export type CellRow = { id: string; entryId: string; fieldId: string; value: CellValue };

export type WidgetOperation = 'count' | 'sum' | 'average' | 'trend';
export type WidgetPeriod = 'all' | 'day' | 'week' | 'month';

export type DashboardWidgetRow = {
  id: string;
  sortKey: string;
  tableId: string;
  /** `null` counts all rows of the table. */
  fieldId: string | null;
  operation: WidgetOperation;
  period: WidgetPeriod;
  /** What each point of a trend shows. */
  trendStatistic: 'average' | 'sum';
};

export type CustomTableTables = {
  customTables: CustomTableRow;
  tableFields: FieldRow;
  fieldChoices: ChoiceRow;
  cells: CellRow;
  dashboardWidgets: DashboardWidgetRow;
};

/** One day's aggregate of a field, over the rows that are neither blurred nor hidden. */
export type RowTotalRow = {
  tableId: string;
  /** Empty for the aggregate of the rows themselves. */
  fieldId: string;
  day: Day;
  /** The cell value for a choice or boolean field, and otherwise empty. */
  category: string;
  rowCount: number;
  valueSum: number | null;
};

/** Derived from the journal by `updateRowTotals`, and never synced. */
export type RowTotalTables = { rowTotals: RowTotalRow };

export const CUSTOM_TABLES_SCHEMA = [
  `create table customTables (id text primary key, name text not null) strict`,
  `create table tableFields (
    id text primary key,
    tableId text not null,
    sortKey text not null,
    key text not null,
    label text not null,
    type text not null,
    unit text not null
  ) strict`,
  `create index tableFieldsByTable on tableFields (tableId)`,
  `create table fieldChoices (
    id text primary key,
    fieldId text not null,
    sortKey text not null,
    label text not null
  ) strict`,
  `create table cells (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    fieldId text not null,
    value any not null
  ) strict`,
  `create index cellsByEntry on cells (entryId, fieldId, value)`,
  `create index cellsByField on cells (fieldId)`,
  `create table dashboardWidgets (
    id text primary key,
    sortKey text not null,
    tableId text not null,
    fieldId text,
    operation text not null,
    period text not null,
    trendStatistic text not null
  ) strict`,
  `create table rowTotals (
    tableId text not null,
    fieldId text not null,
    day text not null,
    category text not null,
    rowCount integer not null,
    valueSum real,
    primary key (tableId, fieldId, day, category)
  ) strict, without rowid`,
  `create index rowTotalsByDay on rowTotals (tableId, day)`,
  `create index rowsByTable on entries (tableId, day, time, id, isPending, isBlurred, isHidden)
    where tableId is not null`,
  `create index sensitiveRowsByTable on entries (tableId, isPending, day, id, isBlurred, isHidden)
    where isBlurred | isHidden = 1`,
];

export const CELL_ORDER_SCHEMA = [
  `drop index cellsByField`,
  `create index cellsByField on cells (fieldId, value, entryId)`,
];
