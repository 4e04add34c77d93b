import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { GridText } from '@/components/common/GridText';
import { SPACING } from '@/constants/layout';
import { MIN_TILE_MINUTES } from '@/core/planner/dayLayout';
import { filterOverlaps } from '@/core/planner/itemOverlaps';
import { listPlanItems, type Plan } from '@/core/planner/plan';
import { applyDrop, toNewRange, type GridSpan } from '@/core/planner/timeGrid';
import { MINUTES_PER_DAY } from '@/core/time/wallClock';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { DragLabel } from './DragLabel';
import type { Drag } from './hitTest';
import { getItemName } from '../itemLabels';
import { toPercent, useGridMetrics } from '../timeline/gridMetrics';
import { useTileStyles } from '../timeline/tileStyles';

type DragPreviewProps = {
  plan: Plan;
  drag: Drag;
  draggedSpan: DerivedValue<GridSpan | null>;
  scrollOffset: DerivedValue<number>;
};

/** Where a dragged block will land. It moves on the UI thread; only its text is rendered anew. */
export function DragPreview({ plan, drag, draggedSpan, scrollOffset }: DragPreviewProps) {
  const styles = useStyles();
  const { formatTimeRange } = useLocale();
  const { firstDay, days } = plan;
  const [span, setSpan] = useState(drag.span);

  useAnimatedReaction(
    () => draggedSpan.get(),
    (current, previous) => {
      const hasChanged = current?.start !== previous?.start || current?.end !== previous?.end;
      if (current && hasChanged) scheduleOnRN(setSpan, current);
    },
  );

  const items = listPlanItems(plan);
  const item = items.find(({ id }) => id === drag.itemId);
  const range = item
    ? applyDrop(item, { mode: drag.mode, firstDay, span })
    : toNewRange(firstDay, span);
  const overlaps = filterOverlaps(items, { entryId: drag.itemId, range });

  return (
    <View style={styles.layer}>
      {days.map(({ day }, dayIndex) => (
        <PreviewSegment
          key={day}
          dayIndex={dayIndex}
          dayCount={days.length}
          name={item ? getItemName(item) : 'New block'}
          time={formatTimeRange(range)}
          hasOverlap={overlaps.length > 0}
          draggedSpan={draggedSpan}
        />
      ))}
      <DragLabel range={range} overlaps={overlaps} scrollOffset={scrollOffset} />
    </View>
  );
}

type PreviewSegmentProps = Pick<DragPreviewProps, 'draggedSpan'> & {
  dayIndex: number;
  dayCount: number;
  name: string;
  time: string;
  hasOverlap: boolean;
};

/** The part of the preview that falls in one day's column. */
function PreviewSegment({
  dayIndex,
  dayCount,
  name,
  time,
  hasOverlap,
  draggedSpan,
}: PreviewSegmentProps) {
  const styles = useStyles();
  const tileStyles = useTileStyles();
  const { minuteHeight } = useGridMetrics();
  const column = { left: toPercent(dayIndex / dayCount), width: toPercent(1 / dayCount) };

  const position = useAnimatedStyle(() => {
    const span = draggedSpan.get() ?? { start: 0, end: 0 };
    const start = clamp(span.start - dayIndex * MINUTES_PER_DAY, 0, MINUTES_PER_DAY);
    const end = clamp(span.end - dayIndex * MINUTES_PER_DAY, 0, MINUTES_PER_DAY);
    return {
      opacity: end > start ? 0.92 : 0,
      height: Math.max(end - start, MIN_TILE_MINUTES) * minuteHeight,
      transform: [{ translateY: (end > start ? start : 0) * minuteHeight }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        tileStyles.tile,
        styles.segment,
        hasOverlap && tileStyles.overlapping,
        column,
        position,
      ]}
    >
      <GridText variant="smallStrong" numberOfLines={1} style={styles.line}>
        {name}
      </GridText>
      <GridText style={styles.line}>{time}</GridText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  line: { flexShrink: 0 },
  segment: {
    paddingHorizontal: SPACING.small,
    paddingTop: 1,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
}));
