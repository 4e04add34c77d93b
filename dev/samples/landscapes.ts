import type { Size } from '@/core/attachments/thumbnails';

import { encodePng, type Rgb } from './encodePng';

/** `sunX` is a fraction of the width, and `phase` shifts the ridges sideways. */
type Landscape = { zenith: Rgb; horizon: Rgb; ground: Rgb; sunX: number; phase: number };

export const LANDSCAPES = {
  sunrise: {
    zenith: [250, 172, 122],
    horizon: [170, 108, 178],
    ground: [62, 38, 108],
    sunX: 0.64,
    phase: 0,
  },
  frost: {
    zenith: [132, 200, 234],
    horizon: [78, 132, 196],
    ground: [32, 48, 102],
    sunX: 0.36,
    phase: 2,
  },
  valley: {
    zenith: [242, 214, 138],
    horizon: [124, 172, 138],
    ground: [40, 70, 82],
    sunX: 0.58,
    phase: 4,
  },
} satisfies Record<string, Landscape>;

const SKY_SHADE_COUNT = 200;
const HORIZON_HEIGHT = 0.72;
const RIDGES = [
  { top: 0.58, darkness: 0.35 },
  { top: 0.7, darkness: 0.68 },
  { top: 0.84, darkness: 1 },
];
const SUN = { color: [255, 246, 234], y: 0.34, radius: 0.09 } as const;

function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  const mixChannel = (index: 0 | 1 | 2) => from[index] + (to[index] - from[index]) * fraction;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

function getRidgeOffset(position: number): number {
  return Math.asin(Math.sin(position * 7)) * 0.045 + Math.sin(position * 19) * 0.012;
}

/** Draws a sun above three ridges, and returns the PNG. */
export function drawLandscape(landscape: Landscape, { width, height }: Size): Uint8Array {
  const { zenith, horizon, ground, sunX, phase } = landscape;
  const pixels = new Uint8Array(width * height);
  const palette = Array.from({ length: SKY_SHADE_COUNT }, (_, index) =>
    mixColors(zenith, horizon, index / SKY_SHADE_COUNT),
  );

  for (let y = 0; y < height; y++) {
    const fraction = Math.min(1, y / height / HORIZON_HEIGHT);
    pixels.fill(fraction * (SKY_SHADE_COUNT - 1), y * width, (y + 1) * width);
  }

  function fillColumns(color: Rgb, getSpan: (x: number) => [number, number]) {
    const colorIndex = palette.push(color) - 1;
    for (let x = 0; x < width; x++) {
      const [top, bottom] = getSpan(x);
      const endY = Math.round(bottom * height);
      for (let y = Math.round(top * height); y < endY; y++) pixels[y * width + x] = colorIndex;
    }
  }

  fillColumns(SUN.color, (x) => {
    const distance = (x - sunX * width) / height;
    const halfChord = Math.sqrt(Math.max(0, SUN.radius ** 2 - distance ** 2));
    return [SUN.y - halfChord, SUN.y + halfChord];
  });
  RIDGES.forEach(({ top, darkness }, index) => {
    const color = mixColors(horizon, ground, darkness);
    fillColumns(color, (x) => [top + getRidgeOffset(x / width + phase + index * 1.3), 1]);
  });

  return encodePng({ width, height, palette, pixels });
}
