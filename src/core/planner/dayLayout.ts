import type { TimeRange } from '@/core/time/clock';
import type { Day } from '@/core/time/days';
import { MINUTES_PER_DAY } from '@/core/time/wallClock';

import { toGridSpan, type GridSpan } from './timeGrid';

/** A shorter item is drawn at this length, which fits one line of text. */
export const MIN_TILE_MINUTES = 15;

type Segment<Item> = GridSpan & {
  /** More than one where the column has no room to show them side by side. */
  items: Item[];
};

type LaneSegment<Item> = Segment<Item> & { lane: number };

/** A rectangle in a day's column. `left` and `width` are fractions of the column's width. */
export type Tile<Item> = Segment<Item> & { left: number; width: number };

function toSegment<Item extends TimeRange>(day: Day, item: Item): Segment<Item> {
  const span = toGridSpan(day, item);
  const start = Math.min(Math.max(span.start, 0), MINUTES_PER_DAY - MIN_TILE_MINUTES);
  const end = Math.min(Math.max(span.end, start + MIN_TILE_MINUTES), MINUTES_PER_DAY);
  return { items: [item], start, end };
}

/** Splits sorted `segments` into groups that are connected by overlaps. */
function splitIntoClusters<Span extends GridSpan>(segments: readonly Span[]): Span[][] {
  const clusters: Span[][] = [];
  let clusterEnd = -Infinity;
  for (const segment of segments) {
    if (segment.start >= clusterEnd) clusters.push([]);
    clusters.at(-1)?.push(segment);
    clusterEnd = Math.max(clusterEnd, segment.end);
  }
  return clusters;
}

function assignLanes<Item>(cluster: readonly Segment<Item>[]): LaneSegment<Item>[] {
  const laneEnds: number[] = [];
  return cluster.map((segment) => {
    const freeLane = laneEnds.findIndex((end) => end <= segment.start);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = segment.end;
    return { ...segment, lane };
  });
}

/** Merges the segments from `lastLane` onwards into groups that fit in that lane. */
function limitLanes<Item>(segments: LaneSegment<Item>[], lastLane: number): LaneSegment<Item>[] {
  const groups = splitIntoClusters(segments.filter(({ lane }) => lane >= lastLane));
  return [
    ...segments.filter(({ lane }) => lane < lastLane),
    ...groups.map((group) => ({
      items: group.flatMap(({ items }) => items),
      start: Math.min(...group.map(({ start }) => start)),
      end: Math.max(...group.map(({ end }) => end)),
      lane: lastLane,
    })),
  ];
}

/** Widens each segment up to the next lane that is occupied at its time. */
function toTiles<Item>(segments: readonly LaneSegment<Item>[]): Tile<Item>[] {
  const laneCount = Math.max(...segments.map(({ lane }) => lane)) + 1;
  return segments.map(({ lane, ...segment }) => {
    const occupiedLanes = segments
      .filter(
        (other) => other.lane > lane && other.start < segment.end && segment.start < other.end,
      )
      .map((other) => other.lane);
    const endLane = Math.min(laneCount, ...occupiedLanes);
    return { ...segment, left: lane / laneCount, width: (endLane - lane) / laneCount };
  });
}

/** Lays out the `items` of `day` in at most `maxLaneCount` lanes. No two tiles intersect. */
export function layoutDay<Item extends TimeRange>(
  day: Day,
  items: readonly Item[],
  maxLaneCount: number,
): Tile<Item>[] {
  const segments = items
    .map((item) => toSegment(day, item))
    .sort((left, right) => left.start - right.start || right.end - left.end);
  return splitIntoClusters(segments)
    .flatMap((cluster) => toTiles(limitLanes(assignLanes(cluster), maxLaneCount - 1)))
    .sort((first, second) => first.start - second.start || first.left - second.left);
}
