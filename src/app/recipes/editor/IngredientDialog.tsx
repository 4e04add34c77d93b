import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FoodPicker } from '@/app/foods/FoodPicker';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { Food } from '@/core/foods/food';
import { formatKcal } from '@/core/nutrition/formatNutrition';
import { isNutritionIncomplete } from '@/core/nutrition/nutrition';
import { parseIngredientLine } from '@/core/recipes/amounts/parseIngredientLine';
import { matchIngredient } from '@/core/recipes/ingredientEdits';
import type { EditedIngredient } from '@/core/recipes/recipe';
import { useLocale } from '@/stores/locale';

import { WeightField } from './WeightField';

type IngredientDialogProps = {
  ingredient: EditedIngredient;
  onChange: (ingredient: EditedIngredient) => void;
  onClose: () => void;
};

/** Asks for the ingredient's food, and then for its weight unless the line states it. */
export function IngredientDialog({ ingredient, onChange, onClose }: IngredientDialogProps) {
  const { formatNumber } = useLocale();
  const navigation = useNavigation();
  const [isChangingFood, setIsChangingFood] = useState(false);
  const food = isChangingFood ? null : ingredient.food;

  function pickFood(pickedFood: Food) {
    const matched = matchIngredient(ingredient, pickedFood);
    onChange(matched);
    setIsChangingFood(false);
    if (matched.weight?.source === 'weight' && !isNutritionIncomplete(pickedFood.per100g))
      onClose();
  }

  function finishEditing(isSetAside: boolean) {
    if (isSetAside !== ingredient.isSetAside) onChange({ ...ingredient, isSetAside });
    onClose();
  }

  return (
    <Dialog
      title={ingredient.line}
      onClose={onClose}
      actions={
        <>
          <Button label="Set aside" isFlexible onPress={() => finishEditing(true)} />
          {food && (
            <Button
              label={ingredient.isSetAside ? 'Count it' : 'Done'}
              variant="primary"
              isFlexible
              onPress={() => finishEditing(false)}
            />
          )}
        </>
      }
    >
      {food ? (
        <>
          <ListRow
            label={food.name}
            description={`${formatKcal(food.per100g, formatNumber)} per 100 g`}
            trailing={<Text color="link">Change</Text>}
            onPress={() => setIsChangingFood(true)}
          />
          {isNutritionIncomplete(food.per100g) && (
            <Notice
              tone="amber"
              message="This food lacks some values."
              action={
                <Button
                  label="Edit food"
                  onPress={() => navigation.navigate('FoodEditor', { foodId: food.id })}
                />
              }
            />
          )}
          <WeightField
            weight={ingredient.weight}
            onChange={(weight) => onChange({ ...ingredient, weight })}
          />
        </>
      ) : (
        <FoodPicker initialQuery={parseIngredientLine(ingredient.line).name} onPick={pickFood} />
      )}
    </Dialog>
  );
}
