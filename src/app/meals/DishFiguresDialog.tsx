import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { FormDialog } from '@/components/common/FormDialog';
import { FormRow } from '@/components/common/FormRow';
import { TextField } from '@/components/common/TextField';
import { NutritionFields } from '@/components/ui/NutritionFields';
import { getFieldError } from '@/core/errors/userError';
import { hasDishSource, type DishValues } from '@/core/meals/dish';
import { extractKcalFromName, parseDishFigures, type DishFigures } from '@/core/meals/dishFigures';
import { formatNutritionInput } from '@/core/nutrition/nutritionInput';
import { useLocale } from '@/stores/locale';

type DishFiguresDialogProps = {
  dish: DishValues;
  onSubmit: (figures: DishFigures) => void;
  onClose: () => void;
};

/** Edits the name and figures of a quick meal, or of a dish whose source was deleted. */
export function DishFiguresDialog({ dish, onSubmit, onClose }: DishFiguresDialogProps) {
  const { decimalSeparator } = useLocale();
  const [error, setError] = useState<unknown>(null);
  const [initialInput] = useState(
    extractKcalFromName({
      name: dish.name,
      nutrition: formatNutritionInput(dish, decimalSeparator),
    }),
  );
  const [input, setInput] = useState(initialInput);
  const basis = dish.unitGrams === null ? 'one serving' : '100 g';

  function submitFigures() {
    const completedInput = extractKcalFromName(input);
    setInput(completedInput);
    try {
      onSubmit(parseDishFigures(completedInput, decimalSeparator));
    } catch (parseError) {
      setError(parseError);
    }
  }

  return (
    <FormDialog
      hasChanges={input !== initialInput}
      title={hasDishSource(dish) ? 'Figures' : 'Quick meal'}
      onClose={onClose}
      actions={<Button label="Done" variant="primary" isFlexible onPress={submitFigures} />}
    >
      <FormRow label="Name">
        <TextField
          label="Name"
          placeholder="Pizza out, 800 kcal"
          autoFocus={dish.name === ''}
          returnKeyType="done"
          value={input.name}
          error={getFieldError(error, 'name')}
          isFlexible
          onChangeText={(name) => setInput({ ...input, name })}
          onSubmitEditing={submitFigures}
        />
      </FormRow>
      <Caption>For {basis}. Fill in what you know.</Caption>
      <NutritionFields
        value={input.nutrition}
        error={error}
        onChange={(nutrition) => setInput({ ...input, nutrition })}
      />
    </FormDialog>
  );
}
