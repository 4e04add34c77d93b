import type { DropTarget } from '@/core/checklists/movePositions';

export type Point = { x: number; y: number };

/** A snapshot of the list's layout, as plain numbers that the UI thread can read. */
export type DragGeometry = {
  /** The content offset of each row, followed by that of the list's end. */
  rowOffsets: number[];
  rowDepths: number[];
  /** The dragged branch is the rows from `startIndex` up to, but excluding, `endIndex`. */
  startIndex: number;
  endIndex: number;
  /** Where the pointer went down, measured from the top of the viewport. */
  originY: number;
};

/** The horizontal travel that changes the depth by one. It fits between handle and screen edge. */
export const DEPTH_STEP_WIDTH = 20;

/** The share of a row's height, at its top and at its bottom, that means "beside this row". */
const ROW_EDGE_RATIO = 1 / 3;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** The gap and depth that the pointer indicates, which the tree may not allow. */
function getPointedTarget(
  geometry: DragGeometry,
  contentY: number,
  depthChange: number,
): DropTarget {
  'worklet';
  const { rowOffsets, rowDepths, startIndex, endIndex } = geometry;
  const nextIndex = rowOffsets.findIndex((offset) => offset > contentY);
  if (nextIndex === 0) return { gapIndex: 0, depth: 0 };
  if (nextIndex === -1) return { gapIndex: rowDepths.length, depth: depthChange };

  const index = nextIndex - 1;
  if (index >= startIndex && index < endIndex) {
    return { gapIndex: startIndex, depth: (rowDepths[startIndex] ?? 0) + depthChange };
  }

  const top = rowOffsets[index] ?? 0;
  const ratio = (contentY - top) / ((rowOffsets[nextIndex] ?? 0) - top);
  const depth = rowDepths[index] ?? 0;
  if (ratio < ROW_EDGE_RATIO) return { gapIndex: index, depth: depth + depthChange };
  if (ratio > 1 - ROW_EDGE_RATIO) return { gapIndex: nextIndex, depth: depth + depthChange };
  return { gapIndex: nextIndex, depth: depth + 1 };
}

/**
 * The middle of a row nests the dragged item inside that row. The edge of a row puts it beside that
 * row, and horizontal travel then changes its depth as far as its neighbours allow.
 */
export function findDropTarget(
  geometry: DragGeometry,
  translation: Point,
  scrollOffset: number,
): DropTarget {
  'worklet';
  const { rowDepths, startIndex, endIndex, originY } = geometry;
  const contentY = scrollOffset + originY + translation.y;
  const pointed = getPointedTarget(
    geometry,
    contentY,
    Math.trunc(translation.x / DEPTH_STEP_WIDTH),
  );

  // The gaps before and after the dragged branch become one when it leaves.
  const gapIndex = pointed.gapIndex === endIndex ? startIndex : pointed.gapIndex;
  const depthAbove = rowDepths[gapIndex - 1] ?? -1;
  const depthBelow = rowDepths[gapIndex === startIndex ? endIndex : gapIndex] ?? 0;
  return { gapIndex, depth: clampNumber(pointed.depth, depthBelow, depthAbove + 1) };
}
