import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { PlannerItem } from '@/core/planner/plannerItems';
import type { TimeRange } from '@/core/time/clock';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { formatOverlaps, formatSchedule } from '../itemLabels';

type DragLabelProps = {
  range: TimeRange;
  overlaps: readonly PlannerItem[];
  scrollOffset: DerivedValue<number>;
};

/** The new time and its overlaps. It stays at the top of the viewport, clear of the finger. */
export function DragLabel({ range, overlaps, scrollOffset }: DragLabelProps) {
  const styles = useStyles();
  const locale = useLocale();
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: scrollOffset.get() }] }));
  return (
    <Animated.View role="status" style={[styles.label, position]}>
      <Text variant="captionStrong" isCentered>
        {formatSchedule(range, locale)}
      </Text>
      {overlaps.length > 0 && (
        <Text variant="small" color="red" isCentered numberOfLines={2}>
          {formatOverlaps(overlaps)}
        </Text>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
