import type { Formatter } from '@/core/time/formatter';

const UNITS = ['B', 'KB', 'MB', 'GB'];
const UNIT_FACTOR = 1000;

/** "840 KB" or "3.2 MB", in decimal units as phones show them. */
export function formatByteCount(byteCount: number, { formatNumber }: Formatter): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    value /= UNIT_FACTOR;
    unitIndex++;
  }
  return `${formatNumber(value, value < 10 ? 1 : 0)} ${UNITS[unitIndex]}`;
}
