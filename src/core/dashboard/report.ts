import type { Reader } from '@/core/database/transaction';
import type { RowScope } from '@/core/tables/rowFilter';
import { countBlurredRows, selectTotals } from '@/core/tables/rowTotals';
import type { Field, Table } from '@/core/tables/tables';
import { countDaysBetween, type Day, type DaySpan, type Weekday } from '@/core/time/days';
import type { PeriodUnit } from '@/core/time/periods';

import {
  combineFigures,
  getBreakdown,
  getFigure,
  getSeries,
  type CategoryFigure,
  type Figure,
  type Series,
} from './figures';

/** `field` is undefined in the section about the rows themselves. */
export type ReportSection = {
  field: Field | undefined;
  figure: Figure;
  series: Series | null;
  breakdown: CategoryFigure[];
};

/** `sections` is empty if no row counts in the range. */
export type Report = { sections: ReportSection[]; blurredCount: number };

/** Summarises every field of `table`. A missing end of `range` is unbounded. */
export async function getReport(
  reader: Reader,
  table: Table,
  { range, firstWeekday }: { range: Partial<DaySpan>; firstWeekday: Weekday },
): Promise<Report> {
  const tableId = table.id;
  const blurredCount = await countBlurredRows(reader, { tableId, ...range });
  const firstDay = await getOuterDay(reader, { tableId, ...range }, 'asc');
  const lastDay = await getOuterDay(reader, { tableId, ...range }, 'desc');
  if (!firstDay || !lastDay) return { sections: [], blurredCount };

  const unit = selectPeriodUnit({ firstDay, lastDay });
  const sections: ReportSection[] = [];
  for (const field of [undefined, ...table.fields]) {
    const scope = { tableId, fieldId: field?.id, firstDay, lastDay };
    const series =
      !field || field.type === 'number'
        ? await getSeries(reader, scope, { unit, firstWeekday })
        : null;
    const breakdown = field ? await getBreakdown(reader, scope, field) : [];
    const parts = series?.figures ?? breakdown;
    const figure = parts.length > 0 ? combineFigures(scope, parts) : await getFigure(reader, scope);
    sections.push({ field, figure, series, breakdown });
  }
  return { sections, blurredCount };
}

/** Seeks one end of the index, where `min(day)` over the union would scan every day. */
async function getOuterDay(
  reader: Reader,
  scope: RowScope,
  direction: 'asc' | 'desc',
): Promise<Day | undefined> {
  const query = selectTotals(reader, scope).select('day').orderBy('day', direction).limit(1);
  return (await query.executeTakeFirst())?.day;
}

/** The smallest unit that splits `span` into at most about 30 periods. */
function selectPeriodUnit({ firstDay, lastDay }: DaySpan): PeriodUnit {
  const dayCount = countDaysBetween(firstDay, lastDay) + 1;
  if (dayCount <= 31) return 'day';
  if (dayCount <= 183) return 'week';
  return dayCount <= 731 ? 'month' : 'year';
}
