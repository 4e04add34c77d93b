import { layoutDay, type Tile } from '@/core/planner/dayLayout';
import type { Plan } from '@/core/planner/plan';
import type { PlannerItem } from '@/core/planner/plannerItems';
import type { Day } from '@/core/time/days';
import { MINUTES_PER_DAY, toWallMinutes } from '@/core/time/wallClock';

const MIN_LANE_WIDTH = 56;
const MIN_LANE_COUNT = 2;

/** A tile whose `left` and `width` are fractions of all the day columns together. */
export type GridTile = Tile<PlannerItem> & {
  /** Stays the same when a block moves to another day, so that its tile keeps the focus. */
  key: string;
  day: Day;
  dayIndex: number;
  pixelWidth: number;
};

function getSegmentKey({ id, startAt }: PlannerItem, day: Day): string {
  return `${id} ${Math.floor(toWallMinutes(day, startAt) / MINUTES_PER_DAY)}`;
}

/** `columnsWidth` decides how many items stand side by side, and may be approximate. */
export function listGridTiles({ days }: Plan, columnsWidth: number): GridTile[] {
  const columnWidth = columnsWidth / days.length;
  const maxLaneCount = Math.max(Math.floor(columnWidth / MIN_LANE_WIDTH), MIN_LANE_COUNT);

  return days.flatMap(({ day, items }, dayIndex) => {
    const timedItems = items.filter((item) => !item.isAllDay);
    return layoutDay(day, timedItems, maxLaneCount).map((tile) => ({
      ...tile,
      key: tile.items.map((item) => getSegmentKey(item, day)).join(),
      dayIndex,
      day,
      left: (dayIndex + tile.left) / days.length,
      width: tile.width / days.length,
      pixelWidth: tile.width * columnWidth,
    }));
  });
}
