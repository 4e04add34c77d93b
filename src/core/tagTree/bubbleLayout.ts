import { packSiblings } from 'd3-hierarchy';

import { chunkArray } from '@/core/collections/arrays';

import type { TagUsage } from './tagUsage';

/** `minRadius` is the smallest bubble that holds a legible label. */
export type ChartFrame = { width: number; height: number; minRadius: number };

/** A circle with the centre `x`, `y` and the radius `r`. */
export type Bubble = { tag: TagUsage; x: number; y: number; r: number };

// Minimum-size bubbles fill this fraction of the chart's circle. The rest lets the larger ones grow.
const BASE_DENSITY = 0.42;
const MAX_RADIUS_RATIO = 4;
const RADIUS_STEP = 2;
const BUBBLE_MARGIN = 2;

/** The tags that have entries, most used first, in pages that each fit `frame`. */
export function paginateBubbleTags(tags: readonly TagUsage[], frame: ChartFrame): TagUsage[][] {
  const chartRadius = Math.min(frame.width, frame.height) / 2;
  const capacity = BASE_DENSITY * (chartRadius / (frame.minRadius + BUBBLE_MARGIN)) ** 2;
  const usedTags = tags
    .filter((tag) => tag.entryCount > 0)
    .sort((left, right) => right.entryCount - left.entryCount);
  return chunkArray(usedTags, Math.max(1, Math.ceil(capacity)));
}

/** Packs one page of tags as large as `frame` allows, around its centre. */
export function layOutBubbles(tags: readonly TagUsage[], frame: ChartFrame): Bubble[] {
  const { width, height, minRadius } = frame;
  let maxRadius = minRadius * MAX_RADIUS_RATIO;
  let cluster = packCluster(tags, frame, maxRadius);
  while ((cluster.width > width || cluster.height > height) && maxRadius > minRadius) {
    maxRadius = Math.max(minRadius, maxRadius - RADIUS_STEP);
    cluster = packCluster(tags, frame, maxRadius);
  }

  const offsetX = (width - cluster.width) / 2 - cluster.left;
  const offsetY = (height - cluster.height) / 2 - cluster.top;
  return cluster.circles.map(({ tag, x, y, r }) => ({
    tag,
    x: x + offsetX,
    y: y + offsetY,
    r: r - BUBBLE_MARGIN,
  }));
}

/** A bubble's area beyond the minimum is proportional to its `entryCount`. */
function packCluster(tags: readonly TagUsage[], frame: ChartFrame, maxRadius: number) {
  const { minRadius } = frame;
  const maxCount = Math.max(...tags.map((tag) => tag.entryCount));
  const getRadius = ({ entryCount }: TagUsage) =>
    Math.sqrt(minRadius ** 2 + ((maxRadius ** 2 - minRadius ** 2) * entryCount) / maxCount);
  const circles = packSiblings(tags.map((tag) => ({ tag, r: getRadius(tag) + BUBBLE_MARGIN })));

  // Aligning the long sides of the cluster and the frame leaves room for larger bubbles.
  const cluster = measureCluster(circles);
  if (isPortrait(cluster) === isPortrait(frame)) return cluster;
  return measureCluster(circles.map((circle) => ({ ...circle, x: circle.y, y: circle.x })));
}

function isPortrait({ width, height }: Pick<ChartFrame, 'width' | 'height'>): boolean {
  return height > width;
}

function measureCluster(circles: readonly Bubble[]) {
  const left = Math.min(...circles.map(({ x, r }) => x - r));
  const right = Math.max(...circles.map(({ x, r }) => x + r));
  const top = Math.min(...circles.map(({ y, r }) => y - r));
  const bottom = Math.max(...circles.map(({ y, r }) => y + r));
  return { circles, left, top, width: right - left, height: bottom - top };
}
