import Plus from 'lucide-react-native/icons/plus';

import { GridText } from '@/components/common/GridText';
import { Icon } from '@/components/common/Icon';
import { Column } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import type { MealSlot } from '@/core/database/schema/meals';
import type { PersonDay } from '@/core/meals/mealPlan';
import { MEAL_SLOT_LABELS } from '@/core/meals/mealSlots';
import { formatKcal, formatShortMacros } from '@/core/nutrition/formatNutrition';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { describeMeal } from './plannedMeals';
import type { GridActions } from './weekGridTypes';

type SlotCellProps = {
  personDay: PersonDay;
  slot: MealSlot;
  actions: GridActions;
  isCompact?: boolean;
};

export function SlotCell({ personDay, slot, actions, isCompact }: SlotCellProps) {
  const styles = useStyles();
  const { formatDay, formatNumber } = useLocale();
  const meals = personDay.meals.filter((meal) => meal.slot === slot);
  const slotName = MEAL_SLOT_LABELS[slot].toLowerCase();
  const position = `${slotName} for ${personDay.person.name} on ${formatDay(personDay.day)}`;

  return (
    <Column isFlexible>
      {meals.length === 0 && (
        <Touchable
          label={`Add ${position}`}
          onPress={() => actions.addMeal(personDay, slot)}
          style={[styles.empty, isCompact && styles.compactEmpty]}
        >
          <Icon icon={Plus} size={18} color="secondaryText" />
        </Touchable>
      )}
      {meals.map((meal, index) => (
        <Touchable
          key={index}
          label={`${describeMeal(meal, formatNumber)}, ${position}`}
          onPress={() => actions.selectMeal(personDay, meal)}
          style={[styles.meal, isCompact && styles.compactMeal]}
        >
          <GridText
            variant={isCompact ? 'smallStrong' : 'captionStrong'}
            numberOfLines={2}
            style={styles.name}
          >
            {meal.name}
          </GridText>
          <GridText color={meal.nutrition.isIncomplete ? 'amber' : 'text'}>
            {joinLabels(
              formatKcal(meal.nutrition, formatNumber),
              meal.nutrition.isIncomplete && 'Incomplete',
            )}
          </GridText>
          <GridText color="secondaryText">
            {formatShortMacros(meal.nutrition, formatNumber, isCompact)}
          </GridText>
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  empty: {
    flexGrow: 1,
    minHeight: 70,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.hairline,
  },
  compactEmpty: { minHeight: 48 },
  meal: { flexGrow: 1, gap: 2, padding: 8, backgroundColor: colors.panel },
  compactMeal: { gap: 0, paddingHorizontal: 4, paddingVertical: SPACING.small },
  name: { flexGrow: 1 },
}));
