import { listCalendarEvents, type CalendarEvent } from '@/core/calendar/calendarEvents';
import type { Reader } from '@/core/database/transaction';
import { listPlannedRuns, type PlannedRun } from '@/core/routines/plannedRuns';
import type { TimeRange } from '@/core/time/clock';
import { getDayRange } from '@/core/time/days';

import { listBlocks, type Block } from './blocks';
import { sortRanges } from './overlaps';

type ItemSource =
  | { type: 'block'; block: Block }
  | { type: 'run'; block: PlannedRun }
  | { type: 'event'; event: CalendarEvent };

/** Anything that occupies time in the planner. */
export type PlannerItem = TimeRange &
  ItemSource & {
    id: string;
    /** Only busy items take part in the overlap check. */
    isBusy: boolean;
    isAllDay: boolean;
  };

function toBlockItem(block: Block): PlannerItem {
  const { id, startAt, durationMs } = block;
  const endAt = startAt + durationMs;
  return { type: 'block', block, id, startAt, endAt, isBusy: true, isAllDay: false };
}

function toRunItem(run: PlannedRun): PlannerItem {
  return { ...toBlockItem(run), type: 'run', block: run };
}

function toEventItem(event: CalendarEvent): PlannerItem {
  const { id, isBusy, isAllDay } = event;
  const { startAt, endAt } = event.isAllDay ? getDayRange(event.firstDay, event.lastDay) : event;
  const item: PlannerItem = { type: 'event', event, id, startAt, endAt, isBusy, isAllDay };
  // An event without duration occupies no time, but needs a non-empty range to fall on a day.
  return endAt > startAt ? item : { ...item, endAt: startAt + 1, isBusy: false };
}

/** The items of every source that overlap any of `ranges`, sorted by start. */
export async function listPlannerItems(
  reader: Reader,
  ranges: readonly TimeRange[],
): Promise<PlannerItem[]> {
  if (ranges.length === 0) return [];
  const blocks = await listBlocks(reader, ranges);
  const runs = await listPlannedRuns(reader, ranges);
  const events = await listCalendarEvents(reader, ...ranges);
  return sortRanges([
    ...blocks.map(toBlockItem),
    ...runs.map(toRunItem),
    ...events.map(toEventItem),
  ]);
}

export function isPrivateItem(item: PlannerItem): boolean {
  return item.type !== 'event' && item.block.access === 'private';
}

export function canMoveItem(item: PlannerItem): boolean {
  return item.type === 'block' && !isPrivateItem(item);
}
