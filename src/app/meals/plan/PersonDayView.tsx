import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Panel } from '@/components/common/Panel';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import type { MealSlot } from '@/core/database/schema/meals';
import type { PersonDay, PlannedMeal } from '@/core/meals/mealPlan';
import { MEAL_SLOT_LABELS, MEAL_SLOTS } from '@/core/meals/mealSlots';
import { useLocale } from '@/stores/locale';

import { MealFigures } from '../MealFigures';
import { DayTotalsPanel } from './DayTotalsPanel';
import { describeMeal, showPrivateMealToast } from './plannedMeals';
import { useAddMeal } from './useAddMeal';

export function PersonDayView({ personDay, header }: { personDay: PersonDay; header: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {header}
      <DayTotalsPanel personDay={personDay} />
      {MEAL_SLOTS.map((slot) => (
        <SlotPanel key={slot} personDay={personDay} slot={slot} />
      ))}
    </ScrollView>
  );
}

function SlotPanel({ personDay, slot }: { personDay: PersonDay; slot: MealSlot }) {
  const addMeal = useAddMeal();
  const meals = personDay.meals.filter((meal) => meal.slot === slot);
  const slotLabel = MEAL_SLOT_LABELS[slot];
  const addLabel = `Add ${slotLabel.toLowerCase()}`;
  const addToSlot = () => addMeal({ day: personDay.day, slot, personId: personDay.person.id });

  if (meals.length === 0) {
    return (
      <ListRow
        label={addLabel}
        color="secondaryText"
        trailing={<Icon icon={Plus} />}
        onPress={addToSlot}
        style={styles.emptySlot}
      />
    );
  }

  return (
    <Panel gap="none" role="group" aria-label={slotLabel} style={styles.slot}>
      {meals.map((meal, index) => (
        <MealRow key={meal.entryId} meal={meal} caption={index === 0 ? slotLabel : undefined} />
      ))}
      <IconButton
        icon={Plus}
        label={addLabel}
        variant="plain"
        onPress={addToSlot}
        style={styles.addButton}
      />
    </Panel>
  );
}

function MealRow({ meal, caption }: { meal: PlannedMeal; caption: string | undefined }) {
  const { formatNumber } = useLocale();
  const { openEntry } = useEntryNavigation();
  return (
    <Touchable
      label={describeMeal(meal, formatNumber)}
      onPress={meal.access === 'private' ? showPrivateMealToast : () => openEntry(meal.entryId)}
      style={styles.meal}
    >
      {caption !== undefined && <Caption>{caption}</Caption>}
      <MealFigures name={meal.name} nutrition={meal.nutrition} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.small },
  emptySlot: { minHeight: 60, paddingRight: SPACING.medium + 1 },
  slot: { padding: 0 },
  meal: { gap: SPACING.small, padding: SPACING.medium + 2 },
  addButton: { position: 'absolute', top: -2, right: 0 },
});
