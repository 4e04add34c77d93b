import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { formatTotal } from '@/core/meals/bands';
import type { DayTotals, PersonDay } from '@/core/meals/mealPlan';
import { abbreviateMacros } from '@/core/nutrition/formatNutrition';
import { useLocale } from '@/stores/locale';
import { useColors } from '@/stores/theme';

import { getBandFill } from '../bandColors';
import { useProgressLabels } from '../useProgressLabels';
import type { GridActions } from './weekGridTypes';

type TotalCellProps = { personDay: PersonDay; actions: GridActions; isCompact?: boolean };

export function TotalCell(props: TotalCellProps) {
  const { totals } = props.personDay;
  return (
    <Column isFlexible style={styles.cell}>
      {totals ? (
        <BandedTotal {...props} totals={totals} />
      ) : (
        <Text variant="small" color="secondaryText" isCentered>
          Nothing planned
        </Text>
      )}
    </Column>
  );
}

function BandedTotal({
  personDay,
  totals,
  actions,
  isCompact,
}: TotalCellProps & { totals: DayTotals }) {
  const colors = useColors();
  const { formatDay, formatNumber } = useLocale();
  const { person, day } = personDay;
  const { total, status } = useProgressLabels(totals.kcal, day);
  const { band } = totals.kcal;
  const color = band ?? 'text';
  const note = totals.isIncomplete && status !== 'Incomplete' ? 'Incomplete' : '';
  const description = [`${total} kcal`, status, note].filter(Boolean).join(', ');

  return (
    <Touchable
      label={`Total for ${person.name} on ${formatDay(day)}: ${description}`}
      onPress={() => actions.openDay(personDay)}
      style={[
        styles.total,
        isCompact && styles.compact,
        { backgroundColor: getBandFill(colors, band) },
      ]}
    >
      <Row gap="none" isWrapping style={styles.headline}>
        <Text variant="labelStrong" color={color}>
          {total}
        </Text>
        <Text variant="small" color={color}>
          {status}
        </Text>
      </Row>
      <Text variant="small" color={color}>
        {abbreviateMacros((macro) => formatTotal(totals[macro], formatNumber))}
      </Text>
      {note !== '' && (
        <Text variant="smallStrong" color={color}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  total: { flexGrow: 1, gap: 2, padding: 8 },
  compact: { gap: 0, paddingVertical: 4 },
  headline: { justifyContent: 'space-between' },
});
