import Check from 'lucide-react-native/icons/check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { formatKcal } from '@/core/nutrition/formatNutrition';
import { getNutritionForGrams } from '@/core/nutrition/nutrition';
import { isIngredientUnresolved, type Ingredient } from '@/core/recipes/recipe';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale, type Locale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

type IngredientRowProps = { ingredient: Ingredient; onOpen: () => void; onSetAside: () => void };

export function IngredientRow({ ingredient, onOpen, onSetAside }: IngredientRowProps) {
  const styles = useStyles();
  const { icon, color, text } = describeMatch(ingredient, useLocale());
  return (
    <Row role="group" aria-label={ingredient.line} gap="none" style={styles.row}>
      <Touchable label={`${ingredient.line}: ${text}`} onPress={onOpen} style={styles.summary}>
        <Text variant="prose">{ingredient.line}</Text>
        <Row>
          <Icon icon={icon} size={14} color={color} />
          <Caption color={color} isFlexible>
            {text}
          </Caption>
        </Row>
      </Touchable>
      {isIngredientUnresolved(ingredient) && (
        <Button label="Set aside" onPress={onSetAside} style={styles.setAside} />
      )}
    </Row>
  );
}

function describeMatch({ food, weight, isSetAside }: Ingredient, { formatNumber }: Locale) {
  if (isSetAside) return { icon: CircleMinus, color: 'secondaryText', text: 'Set aside' } as const;
  if (!food) return { icon: Search, color: 'amber', text: 'Choose a food' } as const;
  if (!weight) {
    return { icon: Scale, color: 'amber', text: joinLabels(food.name, 'How many grams?') } as const;
  }

  const nutrition = getNutritionForGrams(food.per100g, weight.grams);
  const grams = `${formatNumber(weight.grams, weight.grams < 10 ? 1 : 0)} g`;
  const text = joinLabels(
    food.name,
    weight.source === 'estimate' ? `${grams}, estimated` : grams,
    nutrition.isIncomplete ? 'Values missing' : formatKcal(nutrition, formatNumber),
  );
  return nutrition.isIncomplete
    ? ({ icon: TriangleAlert, color: 'amber', text } as const)
    : ({ icon: Check, color: 'secondaryText', text } as const);
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: RADIUS, backgroundColor: colors.panel },
  setAside: { minHeight: MIN_TOUCH_SIZE, marginRight: 8, borderColor: colors.hairline },
  summary: { flex: 1, paddingHorizontal: SPACING.medium, paddingVertical: 8 },
}));
