import { canMoveItem } from '@/core/planner/plannerItems';
import { getTappedSpan, toGridSpan, type DragOrigin, type GridSpan } from '@/core/planner/timeGrid';
import type { Day } from '@/core/time/days';
import { MINUTES_PER_DAY } from '@/core/time/wallClock';

import type { GridTile } from '../timeline/gridTiles';

/** A tile as plain numbers for the UI thread. `start` and `end` are grid minutes. */
export type HitArea = GridSpan & {
  left: number;
  right: number;
  /** Absent if the tile cannot be dragged. */
  block?: { id: string; span: GridSpan; hasStartEdge: boolean; hasEndEdge: boolean };
};

/** A drag of the block `itemId` or, without one, over empty time. */
export type Drag = DragOrigin & { itemId?: string };

/** `fraction` is the horizontal position across all the day columns. */
export type GridPoint = { fraction: number; minute: number };

/** An edge never takes more than this share of a tile, so that a short block can still be moved. */
const MAX_EDGE_SHARE = 1 / 4;

export function toHitArea(tile: GridTile, firstDay: Day): HitArea {
  const dayStart = tile.dayIndex * MINUTES_PER_DAY;
  const area = {
    start: dayStart + tile.start,
    end: dayStart + tile.end,
    left: tile.left,
    right: tile.left + tile.width,
  };
  const [item] = tile.items;
  if (!item || tile.items.length > 1 || !canMoveItem(item)) return area;

  const span = toGridSpan(firstDay, item);
  const hasStartEdge = span.start >= dayStart;
  const hasEndEdge = span.end <= dayStart + MINUTES_PER_DAY;
  return { ...area, block: { id: item.id, span, hasStartEdge, hasEndEdge } };
}

/** The drag that begins at `point`, or `null` on a tile that cannot be dragged. */
export function findDrag(
  areas: readonly HitArea[],
  { fraction, minute }: GridPoint,
  edgeMinutes: number,
): Drag | null {
  'worklet';
  const area = areas.find(
    ({ left, right, start, end }) =>
      fraction >= left && fraction < right && minute >= start && minute < end,
  );
  if (!area) return { mode: 'create', span: getTappedSpan(minute), minute };
  if (!area.block) return null;

  const { id, span, hasStartEdge, hasEndEdge } = area.block;
  const edge = Math.min(edgeMinutes, (area.end - area.start) * MAX_EDGE_SHARE);
  const drag = { itemId: id, span, minute };
  if (hasEndEdge && minute >= area.end - edge) return { ...drag, mode: 'resizeEnd' };
  if (hasStartEdge && minute <= area.start + edge) return { ...drag, mode: 'resizeStart' };
  return { ...drag, mode: 'move' };
}
