// These functions are worklets, since gestures call them on the UI thread.
import type { Size } from './thumbnails';

/** Relative to the centre of the frame. */
export type Point = { x: number; y: number };

export type ZoomTransform = Point & { scale: number };

/** A photo of `aspectRatio` that fits inside `frame` at a scale of 1. */
export type ZoomBounds = { frame: Size; aspectRatio: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };
export const MAX_SCALE = 8;

function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  'worklet';
  const limit = Math.max(0, (contentLength - frameLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** Moves the photo by `delta`, without pulling an edge away from the frame's. */
export function panTransform(
  { x, y, scale }: ZoomTransform,
  delta: Point,
  { frame, aspectRatio }: ZoomBounds,
): ZoomTransform {
  'worklet';
  const width = Math.min(frame.width, frame.height * aspectRatio) * scale;
  return {
    x: clampOffset(x + delta.x, width, frame.width),
    y: clampOffset(y + delta.y, width / aspectRatio, frame.height),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the part of the photo at `focus` where it is. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const { x, y } = transform;
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const growth = scale / transform.scale - 1;
  const delta = { x: (x - focus.x) * growth, y: (y - focus.y) * growth };
  return panTransform({ x, y, scale }, delta, bounds);
}
