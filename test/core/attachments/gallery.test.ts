import { splitGalleryRows } from '@/core/attachments/galleryRows';
import {
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  panTransform,
  scaleTransform,
} from '@/core/attachments/zoomTransform';
import { formatPlaybackTime } from '@/core/time/formatPlaybackTime';

test.each([
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [5, [2, 3]],
  [7, [2, 2, 3]],
])('a gallery of %i has rows of %j', (count, expectedLengths) => {
  expect(splitGalleryRows(Array(count).fill(0)).map((row) => row.length)).toEqual(expectedLengths);
});

test.each([
  [200, '0:01'],
  [59_600, '1:00'],
  [3_729_000, '1:02:09'],
])('a video of %i ms is labelled %s', (durationMs, expectedLabel) => {
  expect(formatPlaybackTime(durationMs)).toBe(expectedLabel);
});

describe('zoom', () => {
  const bounds = { frame: { width: 400, height: 300 }, aspectRatio: 2 };
  const focus = { x: 100, y: 20 };

  test('keeps the focused point still', () => {
    const transform = scaleTransform(IDENTITY_TRANSFORM, 2, focus, bounds);
    expect(transform).toEqual({ x: -100, y: -20, scale: 2 });
  });

  test('stops at the maximum scale', () => {
    expect(scaleTransform(IDENTITY_TRANSFORM, 100, focus, bounds).scale).toBe(MAX_SCALE);
  });

  test('centres the photo when zoomed out', () => {
    const { x, y } = scaleTransform({ x: 150, y: 40, scale: 2 }, 0.1, focus, bounds);
    expect(Math.hypot(x, y)).toBe(0);
  });

  test('pans no further than the edges of the photo', () => {
    const transform = panTransform({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, bounds);
    expect(transform).toEqual({ x: 200, y: -50, scale: 2 });
  });
});
