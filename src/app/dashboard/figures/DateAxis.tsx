import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Series } from '@/core/dashboard/figures';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

const MAX_LABEL_COUNT = 4;
const MAX_FONT_SCALE = 1.3;

/** Names evenly spaced periods of a chart, counting back from the last. */
export function DateAxis({ series: { unit, figures } }: { series: Series }) {
  const { formatDay } = useLocale();
  const step = Math.ceil(figures.length / MAX_LABEL_COUNT);
  const formatLabel = (day: Day) =>
    unit === 'year' ? day.slice(0, 4) : formatDay(day, unit === 'month' ? 'month' : 'dayAndMonth');
  return (
    <Row gap="none" aria-hidden>
      {figures.map(({ scope: { firstDay } }, index) => (
        <View key={firstDay} style={styles.cell}>
          {(figures.length - 1 - index) % step === 0 && (
            <Text
              variant="small"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {formatLabel(firstDay)}
            </Text>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  // Wider than its cell, which it overflows on both sides.
  label: { width: 56 },
});
