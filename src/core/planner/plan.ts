import { listDueItems, type DueItem } from '@/core/checklists/dueItems';
import { indexById } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import { listEventTagDays } from '@/core/tags/eventTags';
import type { Tag } from '@/core/tags/tagLabel';
import { DAY_MS, type TimeRange } from '@/core/time/clock';
import {
  countDaysBetween,
  getDayRange,
  listDays,
  toDay,
  type Day,
  type DaySpan,
} from '@/core/time/days';

import { areRangesOverlapping, getCoveredDuration, listOverlappingPairs } from './overlaps';
import { listPlannerItems, type PlannerItem } from './plannerItems';

/** The time that two busy items share. The item that starts later is second. */
export type Overlap = TimeRange & { id: string; items: [PlannerItem, PlannerItem] };

export type DayPlan = {
  day: Day;
  items: PlannerItem[];
  overlaps: Overlap[];
  /** The time that the user's own items cover. Calendar events are not counted. */
  plannedMs: number;
  dueItems: DueItem[];
  /** Whether more items are overdue than `dueItems` holds. */
  hasMoreDueItems: boolean;
  eventTags: Tag[];
};

export type Plan = {
  firstDay: Day;
  days: DayPlan[];
  overlapsByItemId: Map<string, PlannerItem[]>;
};

function isOwnItem(item: PlannerItem): boolean {
  return item.type !== 'event';
}

/** Two calendar events are not compared, since neither can be moved from here. */
function listItemOverlaps(items: readonly PlannerItem[]): Overlap[] {
  return listOverlappingPairs(items.filter((item) => item.isBusy))
    .filter((pair) => pair.some(isOwnItem))
    .map(([first, second]) => ({
      id: `${first.id} ${second.id}`,
      items: [first, second],
      startAt: second.startAt,
      endAt: Math.min(first.endAt, second.endAt),
    }));
}

function indexOverlaps(items: readonly PlannerItem[], overlaps: readonly Overlap[]) {
  const overlapsByItemId = new Map(items.map((item): [string, PlannerItem[]] => [item.id, []]));
  for (const overlap of overlaps) {
    const [first, second] = overlap.items;
    overlapsByItemId.get(first.id)?.push(second);
    overlapsByItemId.get(second.id)?.push(first);
  }
  return overlapsByItemId;
}

/** The items of `range`, and the items that those overlap outside it. */
async function listItemsAround(reader: Reader, range: TimeRange): Promise<PlannerItem[]> {
  const items = await listPlannerItems(reader, [range]);
  const crossingItems = items.filter(
    (item) => item.isBusy && (item.startAt < range.startAt || item.endAt > range.endAt),
  );
  return crossingItems.length > 0 ? listPlannerItems(reader, [range, ...crossingItems]) : items;
}

/** Everything that the planner shows on each day from `firstDay` to `lastDay`. */
export async function getPlan(reader: Reader, { firstDay, lastDay }: DaySpan): Promise<Plan> {
  const items = await listItemsAround(reader, getDayRange(firstDay, lastDay));
  const due = await listDueItems(reader, { firstDay, lastDay });
  const eventTagDays = await listEventTagDays(reader, { firstDay, lastDay });
  const overlaps = listItemOverlaps(items);

  function getDayPlan(day: Day): DayPlan {
    const dayRange = getDayRange(day);
    const dayItems = items.filter((item) => areRangesOverlapping(item, dayRange));
    return {
      day,
      items: dayItems,
      overlaps: overlaps.filter((overlap) => areRangesOverlapping(overlap, dayRange)),
      plannedMs: getCoveredDuration(dayItems.filter(isOwnItem), dayRange),
      dueItems: due.items.filter((item) => item.day === day),
      hasMoreDueItems: due.isTruncated && day === toDay(reader.now),
      eventTags: eventTagDays.filter((tagDay) => tagDay.day === day).map(({ tag }) => tag),
    };
  }

  const days = listDays(firstDay, countDaysBetween(firstDay, lastDay) + 1).map(getDayPlan);
  return { firstDay, days, overlapsByItemId: indexOverlaps(items, overlaps) };
}

/** The part of `plan` for one of its days. */
export function selectDay(plan: Plan, day: Day): Plan {
  return { ...plan, firstDay: day, days: plan.days.filter((dayPlan) => dayPlan.day === day) };
}

/** Each item of `plan` once, however many days it spans. */
export function listPlanItems(plan: Plan): PlannerItem[] {
  return [...indexById(plan.days.flatMap(({ items }) => items)).values()];
}

/** Items that last a whole day or longer. They are named above the time grid. */
export function listDayLongItems({ items }: DayPlan): PlannerItem[] {
  return items.filter((item) => item.isAllDay || item.endAt - item.startAt >= DAY_MS);
}

/** The number of things that a day lists apart from its time grid. */
export function countAgendaItems(dayPlan: DayPlan): number {
  return listDayLongItems(dayPlan).length + dayPlan.eventTags.length + dayPlan.dueItems.length;
}
