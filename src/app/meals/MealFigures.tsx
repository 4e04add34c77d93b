import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TrailingRow } from '@/components/common/TrailingRow';
import { MacroLine } from '@/components/ui/MacroLine';
import { formatKcal } from '@/core/nutrition/formatNutrition';
import type { NutritionTotal } from '@/core/nutrition/nutrition';
import { useLocale } from '@/stores/locale';

/** A name with its calories and macros. */
export function MealFigures({ name, nutrition }: { name: string; nutrition: NutritionTotal }) {
  const { formatNumber } = useLocale();
  return (
    <Column>
      <TrailingRow
        trailing={<Text variant="labelStrong">{formatKcal(nutrition, formatNumber)}</Text>}
        style={styles.heading}
      >
        <Text variant="heading" numberOfLines={3}>
          {name}
        </Text>
      </TrailingRow>
      <Row isWrapping style={styles.details}>
        <MacroLine nutrition={nutrition} />
        {nutrition.isIncomplete && <IncompleteMark />}
      </Row>
    </Column>
  );
}

export function IncompleteMark() {
  return (
    <Row>
      <Icon icon={CircleAlert} size={14} color="amber" />
      <Text variant="small" color="amber">
        Incomplete
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline' },
  details: { justifyContent: 'space-between' },
});
