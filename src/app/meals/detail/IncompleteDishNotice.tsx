import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { DishRow } from '@/core/database/schema/meals';
import { isDishIncomplete } from '@/core/meals/dish';
import { listUnknownNutrients, NUTRIENT_LABELS } from '@/core/nutrition/nutrition';

import { DishFiguresDialog } from '../DishFiguresDialog';
import { useCurrentDishValues, useSaveDishValues } from '../queries';

/** Says what `dish` lacks, and leads to where that can be filled in. */
export function IncompleteDishNotice({ dish }: { dish: DishRow }) {
  const navigation = useNavigation();
  const { data: currentValues, isPending } = useCurrentDishValues(dish);
  const saveDishValues = useSaveDishValues();
  const [isEditingFigures, setIsEditingFigures] = useState(false);
  const closeDialog = () => setIsEditingFigures(false);

  function fixDish() {
    const { foodId, recipeId } = dish;
    if (!currentValues) setIsEditingFigures(true);
    else if (!isDishIncomplete(currentValues))
      saveDishValues.mutate({ dish, values: currentValues });
    else if (recipeId) navigation.navigate('RecipeEditor', { recipeId, tab: 'nutrition' });
    else if (foodId) navigation.navigate('FoodEditor', { foodId });
  }

  const label = currentValues && !isDishIncomplete(currentValues) ? 'Use new figures' : 'Fill in';
  return (
    <>
      {isDishIncomplete(dish) && (
        <Notice
          tone="amber"
          icon={CircleAlert}
          message={`${dish.name} is incomplete`}
          detail={describeGap(dish)}
          action={<Button label={label} isDisabled={isPending} onPress={fixDish} />}
        />
      )}
      {isEditingFigures && (
        <DishFiguresDialog
          dish={dish}
          onSubmit={(values) => saveDishValues.mutate({ dish, values }, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

function describeGap(dish: DishRow): string {
  if (dish.partialNutrients !== '') return 'Some of its ingredients lack figures.';
  const names = listUnknownNutrients([dish]).map((name) => NUTRIENT_LABELS[name].toLowerCase());
  return `Unknown: ${names.join(', ')}.`;
}
