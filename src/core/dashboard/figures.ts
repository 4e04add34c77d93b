import { sql } from 'kysely';

import type { Reader } from '@/core/database/transaction';
import { listCategories } from '@/core/tables/formatCell';
import type { RowScope } from '@/core/tables/rowFilter';
import { selectTotals } from '@/core/tables/rowTotals';
import type { Field } from '@/core/tables/tables';
import { DAY_MS } from '@/core/time/clock';
import { addDays, type Day, type DaySpan, type Weekday } from '@/core/time/days';
import { splitIntoPeriods, type PeriodUnit } from '@/core/time/periods';

export type Statistic = 'count' | 'sum' | 'average';

/** An aggregate, with the `scope` that lists exactly the rows behind it. */
export type Figure = { scope: RowScope; rowCount: number; valueSum: number };

export type PeriodFigure = Figure & { scope: DaySpan };

export type Series = { unit: PeriodUnit; figures: PeriodFigure[] };

export type CategoryFigure = Figure & { label: string };

export type Streak = { scope: RowScope; dayCount: number };

const AGGREGATES = [
  sql<number>`coalesce(sum(rowCount), 0)`.as('rowCount'),
  sql<number>`total(valueSum)`.as('valueSum'),
] as const;

/** A sum or average of no rows is `null`, never 0. */
export function getFigureValue(
  { rowCount, valueSum }: Figure,
  statistic: Statistic,
): number | null {
  if (statistic === 'count') return rowCount;
  if (rowCount === 0) return null;
  return statistic === 'sum' ? valueSum : valueSum / rowCount;
}

/** Adds up `parts`, which must partition the rows of `scope`. */
export function combineFigures<Scope extends RowScope>(
  scope: Scope,
  parts: readonly Omit<Figure, 'scope'>[],
): Figure & { scope: Scope } {
  return {
    scope,
    rowCount: parts.reduce((sum, part) => sum + part.rowCount, 0),
    valueSum: parts.reduce((sum, part) => sum + part.valueSum, 0),
  };
}

export async function getFigure(reader: Reader, scope: RowScope): Promise<Figure> {
  return {
    scope,
    ...(await selectTotals(reader, scope).select(AGGREGATES).executeTakeFirstOrThrow()),
  };
}

export async function getSeries(
  reader: Reader,
  scope: RowScope & DaySpan,
  { unit, firstWeekday }: { unit: PeriodUnit; firstWeekday: Weekday },
): Promise<Series> {
  // A month lies within one period of these units, so its days need not be read singly.
  const isByMonth = unit === 'month' || unit === 'year';
  const parts = await selectTotals(reader, scope)
    .select([sql<Day>`min(day)`.as('firstDay'), ...AGGREGATES])
    .groupBy(isByMonth ? sql`substr(day, 1, ${sql.lit('YYYY-MM'.length)})` : 'day')
    .execute();
  const figures = splitIntoPeriods(scope, unit, firstWeekday).map((period) =>
    combineFigures(
      { ...scope, ...period },
      parts.filter(({ firstDay }) => firstDay >= period.firstDay && firstDay <= period.lastDay),
    ),
  );
  return { unit, figures };
}

/** One figure for each value of a choice or boolean `field`. Empty for any other type. */
export async function getBreakdown(
  reader: Reader,
  scope: RowScope,
  field: Field,
): Promise<CategoryFigure[]> {
  const categories = listCategories(field);
  if (categories.length === 0) return [];
  const fieldScope = { ...scope, fieldId: field.id, category: undefined };
  const totals = await selectTotals(reader, fieldScope)
    .select(['category', ...AGGREGATES])
    .groupBy('category')
    .execute();
  return categories.map(({ id, label }) => ({
    label,
    ...combineFigures(
      { ...fieldScope, category: id },
      totals.filter(({ category }) => category === id),
    ),
  }));
}

/** The consecutive days with a row that end on `scope.lastDay`. An empty `today` does not break it. */
export async function getStreak(
  reader: Reader,
  scope: RowScope & { lastDay: Day },
  today: Day,
): Promise<Streak | null> {
  // One string of all days is several times faster than a window function or one row a day.
  const { dayList } = await selectTotals(reader, { ...scope, firstDay: undefined })
    .select(sql<string | null>`group_concat(day)`.as('dayList'))
    .executeTakeFirstOrThrow();
  const days = [...new Set(dayList?.split(','))].sort().reverse();
  const [lastDay] = days;
  const requiredDay = scope.lastDay === today ? addDays(today, -1) : scope.lastDay;
  if (!lastDay || lastDay < requiredDay) return null;

  const lastMidnight = Date.parse(lastDay);
  const gapIndex = days.findIndex((day, index) => lastMidnight - Date.parse(day) > index * DAY_MS);
  const dayCount = gapIndex < 0 ? days.length : gapIndex;
  return { scope: { ...scope, firstDay: days[dayCount - 1], lastDay }, dayCount };
}
