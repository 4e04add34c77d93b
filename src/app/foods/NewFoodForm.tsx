import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import type { Food } from '@/core/foods/food';
import type { FoodInput } from '@/core/foods/foodInput';

import { FoodFields, InvalidFieldNotice } from './FoodFields';
import { useSaveFoodInput } from './queries';
import { clearUnsavedFood, setUnsavedFood } from './unsavedFood';

type NewFoodFormProps = {
  initialInput: FoodInput;
  /** Says why the form opened, if the user did not ask for it. */
  notice?: string;
  onSaved: (food: Food) => void;
  onCancel: () => void;
};

export function NewFoodForm({ initialInput, notice, onSaved, onCancel }: NewFoodFormProps) {
  const [input, setInput] = useState(initialInput);
  const saveInput = useSaveFoodInput(input);

  function changeInput(nextInput: FoodInput) {
    setInput(nextInput);
    setUnsavedFood(nextInput);
    saveInput.reset();
  }

  function cancelForm() {
    clearUnsavedFood(input.id);
    onCancel();
  }

  function submitForm() {
    saveInput.mutate(undefined, {
      onSuccess(food) {
        clearUnsavedFood(input.id);
        onSaved(food);
      },
    });
  }

  return (
    <Column gap="medium">
      {notice ? <Notice message={notice} /> : null}
      <FoodFields value={input} error={saveInput.error} onChange={changeInput} />
      <InvalidFieldNotice error={saveInput.error} />
      <Row>
        <Button label="Cancel" isFlexible onPress={cancelForm} />
        <Button label="Save food" variant="primary" isFlexible onPress={submitForm} />
      </Row>
    </Column>
  );
}
