import { ScrollView, StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { MAX_GRID_FONT_SCALE } from '@/constants/typography';
import { chunkArray } from '@/core/collections/arrays';
import { isInPeriod } from '@/core/planner/periods';
import { DAYS_PER_WEEK } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { countCellLines, MonthCell } from './MonthCell';
import { useGridMetrics } from '../timeline/gridMetrics';
import type { PeriodViewProps } from '../viewProps';

const CELL_GAP = 3;

/** Fits a cell's date, hours, markers and load bar. A shorter window scrolls. */
const MIN_CELL_HEIGHT = 72;

export function MonthView({ period, plan, size, onOpenDay }: PeriodViewProps) {
  const { formatDay } = useLocale();
  const { isWide } = useWindowLayout();
  const { fontScale } = useGridMetrics();
  const weeks = chunkArray(plan.days, DAYS_PER_WEEK);
  const lineCount = isWide ? countCellLines(size.height / weeks.length / fontScale) : 0;

  return (
    <Column isFlexible style={styles.month}>
      <Row aria-hidden style={styles.week}>
        {weeks[0]?.map(({ day }) => (
          <Caption
            key={day}
            isFlexible
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {formatDay(day, 'weekday')}
          </Caption>
        ))}
      </Row>
      <ScrollView contentContainerStyle={styles.weeks}>
        {weeks.map((week) => (
          <Row
            key={week[0]?.day}
            isFlexible
            style={[styles.week, { minHeight: MIN_CELL_HEIGHT * fontScale }]}
          >
            {week.map((dayPlan) => (
              <MonthCell
                key={dayPlan.day}
                dayPlan={dayPlan}
                isInMonth={isInPeriod(period, dayPlan.day)}
                lineCount={lineCount}
                onOpenDay={onOpenDay}
              />
            ))}
          </Row>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  month: { gap: CELL_GAP },
  weeks: { flexGrow: 1, gap: CELL_GAP },
  week: { gap: CELL_GAP, alignItems: 'stretch' },
});
