import { Caption } from '@/components/common/Caption';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MacroLine } from '@/components/ui/MacroLine';
import { SPACING } from '@/constants/layout';
import type { Food } from '@/core/foods/food';
import { FOOD_SOURCE_LABELS } from '@/core/foods/foodSource';
import { formatKcal, formatMacros } from '@/core/nutrition/formatNutrition';
import { isNutritionIncomplete } from '@/core/nutrition/nutrition';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

export function FoodRow({ food, onPress }: { food: Food; onPress: () => void }) {
  const styles = useStyles();
  const { formatNumber } = useLocale();
  const kcal = formatKcal(food.per100g, formatNumber);
  const origin = joinLabels(
    food.brand !== food.name && food.brand,
    FOOD_SOURCE_LABELS[food.source],
  );

  return (
    <Touchable
      label={food.name}
      accessibilityHint={joinLabels(
        origin,
        `${kcal} per 100 g`,
        formatMacros(food.per100g, formatNumber),
      )}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="medium" style={styles.line}>
        <Text isFlexible numberOfLines={3}>
          {food.name}
        </Text>
        <Text variant="labelStrong">{kcal}</Text>
      </Row>
      <Row isWrapping gap="none" style={styles.line}>
        <Caption>
          {origin}
          {isNutritionIncomplete(food.per100g) && <Caption color="amber"> | Incomplete</Caption>}
        </Caption>
        <MacroLine nutrition={food.per100g} isShort />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: 2,
    paddingHorizontal: SPACING.medium + 2,
    paddingVertical: 8,
    backgroundColor: colors.panel,
  },
  line: { alignItems: 'flex-start', justifyContent: 'space-between', columnGap: SPACING.medium },
}));
