import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { PlannedMeal } from '@/core/meals/mealPlan';

export function IncompleteDayNotice({ meals }: { meals: readonly PlannedMeal[] }) {
  const { openEntry } = useEntryNavigation();
  const fixableMeal = meals.find((meal) => meal.access !== 'private');
  return (
    <Notice
      icon={CircleAlert}
      message="This day is incomplete"
      detail={`Figures are missing for ${meals.map((meal) => meal.name).join(', ')}.`}
      action={fixableMeal && <Button label="Fix" onPress={() => openEntry(fixableMeal.entryId)} />}
    />
  );
}
