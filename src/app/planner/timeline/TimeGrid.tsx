import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hexagon } from '@/components/art/Hexagon';
import { Text } from '@/components/common/Text';
import { MAX_GRID_FONT_SCALE } from '@/constants/typography';
import type { Plan } from '@/core/planner/plan';
import { getMinuteOfDay, HOURS_PER_DAY, MINUTES_PER_DAY } from '@/core/time/wallClock';
import { useCurrentMinute, useLocale } from '@/stores/locale';
import { createThemedStyles, useColors } from '@/stores/theme';

import { GRID_PADDING, toPercent, useGridMetrics } from './gridMetrics';

const HOURS = Array.from(
  { length: HOURS_PER_DAY },
  (_, hour) => `${String(hour).padStart(2, '0')}:00`,
);
const NOW_MARKER_SIZE = 13;

/** The hour lines and the line at now. `children` fill the area of the day columns. */
export function TimeGrid({ plan, children }: { plan: Plan; children: ReactNode }) {
  const styles = useStyles();
  const { minuteHeight, gutterWidth } = useGridMetrics();
  const { today, formatLocalTime } = useLocale();
  const todayIndex = plan.days.findIndex(({ day }) => day === today);

  return (
    <View style={[styles.grid, { height: MINUTES_PER_DAY * minuteHeight }]}>
      <View aria-hidden style={[styles.hours, { marginLeft: gutterWidth }]}>
        {HOURS.map((time) => (
          <View key={time} style={styles.hour}>
            <Text
              variant="small"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={[styles.hourLabel, { left: -gutterWidth }]}
            >
              {formatLocalTime(time)}
            </Text>
          </View>
        ))}
      </View>
      <View style={[StyleSheet.absoluteFill, { left: gutterWidth }]}>
        {children}
        {todayIndex >= 0 && <NowLine dayIndex={todayIndex} dayCount={plan.days.length} />}
      </View>
    </View>
  );
}

function NowLine({ dayIndex, dayCount }: { dayIndex: number; dayCount: number }) {
  const styles = useStyles();
  const colors = useColors();
  const now = useCurrentMinute();
  const { formatTime } = useLocale();
  const { minuteHeight } = useGridMetrics();
  const position = {
    top: getMinuteOfDay(now) * minuteHeight,
    left: toPercent(dayIndex / dayCount),
    width: toPercent(1 / dayCount),
  };
  return (
    <View role="img" aria-label={`Now, ${formatTime(now)}`} style={[styles.nowLine, position]}>
      <View style={styles.nowMarker}>
        <Hexagon size={NOW_MARKER_SIZE} fill={colors.link} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { marginVertical: GRID_PADDING },
  hours: { flex: 1 },
  hour: { flex: 1, borderTopWidth: 1, borderColor: colors.hairline },
  hourLabel: { position: 'absolute', top: -8 },
  nowLine: { position: 'absolute', height: 2, backgroundColor: colors.link, pointerEvents: 'none' },
  nowMarker: { position: 'absolute', top: 1 - NOW_MARKER_SIZE / 2, left: -NOW_MARKER_SIZE / 2 },
}));
