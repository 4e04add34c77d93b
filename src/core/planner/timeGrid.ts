import { MINUTE_MS, type TimeRange } from '@/core/time/clock';
import type { Day } from '@/core/time/days';
import { fromWallMinutes, MINUTES_PER_HOUR, toWallMinutes } from '@/core/time/wallClock';

import { moveRange } from './overlaps';

export const SNAP_MINUTES = 15;
export const SNAP_MS = SNAP_MINUTES * MINUTE_MS;

/** A position on the time grid, in wall-clock minutes from 00:00 on the grid's first day. */
export type GridSpan = { start: number; end: number };

export type DragMode = 'create' | 'move' | 'resizeStart' | 'resizeEnd';

export function toGridSpan(firstDay: Day, { startAt, endAt }: TimeRange): GridSpan {
  const start = toWallMinutes(firstDay, startAt);
  const end = toWallMinutes(firstDay, endAt);
  // In the hour that daylight saving repeats, a range can end at an earlier wall-clock time.
  return { start, end: end > start ? end : start + (endAt - startAt) / MINUTE_MS };
}

/** The range of a new block at `span`. It has a length even inside a skipped hour. */
export function toNewRange(firstDay: Day, { start, end }: GridSpan): TimeRange {
  const startAt = fromWallMinutes(firstDay, start);
  const endAt = fromWallMinutes(firstDay, end);
  return { startAt, endAt: endAt > startAt ? endAt : startAt + (end - start) * MINUTE_MS };
}

/** The span of a block that is made by a tap at `minute`. */
export function getTappedSpan(minute: number): GridSpan {
  'worklet';
  const start = Math.floor(minute / SNAP_MINUTES) * SNAP_MINUTES;
  return { start, end: start + MINUTES_PER_HOUR };
}

function snapMinute(minute: number): number {
  'worklet';
  return Math.round(minute / SNAP_MINUTES) * SNAP_MINUTES;
}

/** A drag as it began: the span that it changes, and the grid minute under the pointer. */
export type DragOrigin = { mode: DragMode; span: GridSpan; minute: number };

/** The snapped span of a drag whose pointer is now at `minute`. */
export function getDraggedSpan(origin: DragOrigin, minute: number): GridSpan {
  'worklet';
  const offset = minute - origin.minute;
  // A block that is lifted and put down again keeps its time, even if that is off the grid.
  if (Math.abs(offset) < SNAP_MINUTES / 2) return origin.span;

  const { start, end } = origin.span;
  switch (origin.mode) {
    case 'create': {
      const newStart = snapMinute(Math.min(origin.minute, minute));
      const newEnd = snapMinute(Math.max(origin.minute, minute));
      return { start: newStart, end: Math.max(newEnd, newStart + SNAP_MINUTES) };
    }
    case 'move': {
      const newStart = snapMinute(start + offset);
      return { start: newStart, end: newStart + end - start };
    }
    case 'resizeStart':
      return { start: Math.min(snapMinute(start + offset), end - SNAP_MINUTES), end };
    case 'resizeEnd':
      return { start, end: Math.max(snapMinute(end + offset), start + SNAP_MINUTES) };
  }
}

export type Drop = { mode: DragMode; firstDay: Day; span: GridSpan };

/** `range` after `drop`. A move keeps the duration, and a resize keeps the opposite edge. */
export function applyDrop(range: TimeRange, { mode, firstDay, span }: Drop): TimeRange {
  const initialSpan = toGridSpan(firstDay, range);
  if (span.start === initialSpan.start && span.end === initialSpan.end) return range;

  const startAt = fromWallMinutes(firstDay, span.start);
  const endAt = fromWallMinutes(firstDay, span.end);
  switch (mode) {
    case 'resizeStart':
      return { startAt: Math.min(startAt, range.endAt - SNAP_MS), endAt: range.endAt };
    case 'resizeEnd':
      return { startAt: range.startAt, endAt: Math.max(endAt, range.startAt + SNAP_MS) };
    default:
      return moveRange(range, startAt);
  }
}
