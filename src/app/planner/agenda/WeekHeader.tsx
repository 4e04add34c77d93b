import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_GRID_FONT_SCALE } from '@/constants/typography';
import type { DayPlan } from '@/core/planner/plan';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { AgendaCell } from './AgendaCell';
import { describeDayPlan } from '../planLabels';
import { useGridMetrics } from '../timeline/gridMetrics';

type WeekHeaderProps = { days: readonly DayPlan[]; onOpenDay: (day: Day) => void };

/** Each column's date, above its all-day and due items. */
export function WeekHeader({ days, onOpenDay }: WeekHeaderProps) {
  const styles = useStyles();
  const { today, formatDay } = useLocale();
  const { isWide } = useWindowLayout();
  const { gutterWidth } = useGridMetrics();

  return (
    <Row gap="none" style={[styles.header, { marginLeft: gutterWidth }]}>
      {days.map((dayPlan) => {
        const { day } = dayPlan;
        const textProps = {
          color: day === today ? 'onPrimary' : 'text',
          numberOfLines: 1,
          maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
        } as const;
        return (
          <Column key={day} isFlexible style={styles.column}>
            <Touchable
              label={`${formatDay(day, 'full')}, ${describeDayPlan(dayPlan)}`}
              onPress={() => onOpenDay(day)}
              style={[styles.date, isWide && styles.wideDate, day === today && styles.today]}
            >
              <Text {...textProps} variant={isWide ? 'label' : 'small'}>
                {formatDay(day, 'weekday')}
              </Text>
              <Text {...textProps} variant="labelStrong">
                {formatDay(day, 'dayOfMonth')}
              </Text>
            </Touchable>
            <AgendaCell dayPlan={dayPlan} />
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'flex-start' },
  column: { gap: 2, paddingRight: 2 },
  date: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  wideDate: { flexDirection: 'row', gap: SPACING.small },
  today: { backgroundColor: colors.primary },
}));
