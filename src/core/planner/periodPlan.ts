import { indexById } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import type { Weekday } from '@/core/time/days';

import { getOverlapReport, type OverlapReport } from './itemOverlaps';
import { getGridDays, isInPeriod, type Period } from './periods';
import { getPlan, type DayPlan, type Plan } from './plan';
import { canMoveItem, type PlannerItem } from './plannerItems';

export type PlanTotals = { plannedMs: number; overlapCount: number };

/** An overlap that continues past midnight counts once. */
export function getPlanTotals(days: readonly DayPlan[]): PlanTotals {
  return {
    plannedMs: days.reduce((total, { plannedMs }) => total + plannedMs, 0),
    overlapCount: indexById(days.flatMap(({ overlaps }) => overlaps)).size,
  };
}

/** The block to offer a move for: the later one of the next overlap, or else of a past one. */
function findBlockToMove(days: readonly DayPlan[], now: number): PlannerItem | undefined {
  const overlaps = days
    .flatMap((day) => day.overlaps)
    .filter(({ items }) => items.some(canMoveItem));
  const overlap = overlaps.find(({ endAt }) => endAt > now) ?? overlaps[0];
  return overlap?.items.findLast(canMoveItem);
}

export type MoveSuggestion = OverlapReport & { item: PlannerItem };

/** How to resolve one of the overlaps on `days`, or `null` if no block can be moved for that. */
export async function getMoveSuggestion(
  reader: Reader,
  days: readonly DayPlan[],
): Promise<MoveSuggestion | null> {
  const item = findBlockToMove(days, reader.now);
  if (!item) return null;
  return { item, ...(await getOverlapReport(reader, { entryId: item.id, range: item })) };
}

/** `plan` covers whole weeks, while `totals` and `suggestion` are for `period` alone. */
export type PeriodPlan = {
  period: Period;
  plan: Plan;
  totals: PlanTotals;
  suggestion: MoveSuggestion | null;
};

export async function getPeriodPlan(
  reader: Reader,
  period: Period,
  firstWeekday: Weekday,
): Promise<PeriodPlan> {
  const plan = await getPlan(reader, getGridDays(period, firstWeekday));
  const days = plan.days.filter(({ day }) => isInPeriod(period, day));
  const suggestion = period.view === 'month' ? null : await getMoveSuggestion(reader, days);
  return { period, plan, totals: getPlanTotals(days), suggestion };
}
