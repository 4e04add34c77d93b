import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column, Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { SPACING } from '@/constants/layout';
import type { PlanTotals } from '@/core/planner/periodPlan';
import type { Period } from '@/core/planner/periods';
import { formatCount } from '@/core/text/formatCount';
import { useLocale } from '@/stores/locale';

import { PeriodStepper } from './PeriodStepper';
import { formatPeriod, formatPlannedTime } from './planLabels';
import type { PeriodNavigation } from './usePeriodNavigation';

const NO_BREAK_SPACE = '\u00A0';

type PlannerHeaderProps = {
  period: Period;
  totals: PlanTotals | undefined;
  navigation: PeriodNavigation;
};

export function PlannerHeader({ period, totals, navigation }: PlannerHeaderProps) {
  const locale = useLocale();
  const { isWide } = useWindowLayout();

  return (
    <Column gap="none">
      <ScreenHeader title={formatPeriod(period, locale)} />
      <Row gap="none">
        <Caption isFlexible>
          {totals ? formatPlannedTime(totals.plannedMs) : ' '}
          {totals && totals.overlapCount > 0 && (
            <>
              {' | '}
              <Caption color="red">
                {formatCount(totals.overlapCount, 'overlap').replace(' ', NO_BREAK_SPACE)}
              </Caption>
            </>
          )}
        </Caption>
        {!isWide && (
          <Row gap="none" style={styles.stepper}>
            <PeriodStepper navigation={navigation} variant="plain" />
          </Row>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The buttons keep their full touch targets without pushing the grid down.
  stepper: { marginVertical: -SPACING.medium, marginLeft: -SPACING.medium },
});
