import { useWindowDimensions, type DimensionValue } from 'react-native';

import { MAX_GRID_FONT_SCALE } from '@/constants/typography';
import { MINUTES_PER_HOUR } from '@/core/time/wallClock';
import { useLocale } from '@/stores/locale';

const HOUR_HEIGHT = 76;
const GUTTER_WIDTH_24_HOUR = 44;
const GUTTER_WIDTH_12_HOUR = 60;

/** The room above 00:00 and below 24:00. */
export const GRID_PADDING = 10;

export function useGridMetrics() {
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_GRID_FONT_SCALE);
  const { uses24HourClock } = useLocale();
  return {
    fontScale,
    minuteHeight: (HOUR_HEIGHT / MINUTES_PER_HOUR) * fontScale,
    gutterWidth: (uses24HourClock ? GUTTER_WIDTH_24_HOUR : GUTTER_WIDTH_12_HOUR) * fontScale,
  };
}

export function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}
