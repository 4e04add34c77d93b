import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';

import { UnsavedChangesGuard } from '@/app/routing/UnsavedChangesGuard';
import { Button, IconButton } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Spacer } from '@/components/common/Spacer';
import { BackButton } from '@/components/ui/BackButton';
import type { Food } from '@/core/foods/food';
import { formatFoodInput, type FoodInput } from '@/core/foods/foodInput';
import { useLocale } from '@/stores/locale';

import { FoodFields, InvalidFieldNotice } from './FoodFields';
import { useDeleteFood, useSaveFoodInput } from './queries';
import { UpdatePastMealsDialog } from './UpdatePastMealsDialog';

export function FoodEditor({ food }: { food: Food }) {
  const navigation = useNavigation();
  const initialInput = formatFoodInput(food, useLocale().decimalSeparator);
  const [input, setInput] = useState(initialInput);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const saveInput = useSaveFoodInput(input);
  const { mutate: deleteFood, isSuccess: isDeleted } = useDeleteFood();
  const isEdited = JSON.stringify(input) !== JSON.stringify(initialInput);

  // An effect, so that the guard below is already off when the screen closes.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  function changeInput(nextInput: FoodInput) {
    setInput(nextInput);
    saveInput.reset();
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Edit food" subtitle="Changes apply to meals from today on" />}
      footer={<InvalidFieldNotice error={saveInput.error} />}
      actions={
        <>
          <BackButton />
          <IconButton
            icon={Trash}
            label="Delete food"
            onPress={() => setIsConfirmingDelete(true)}
          />
          <Spacer />
          <Button label="Save" variant="primary" onPress={() => saveInput.mutate()} />
        </>
      }
    >
      <FoodFields value={input} error={saveInput.error} onChange={changeInput} />
      <UnsavedChangesGuard hasChanges={isEdited && !saveInput.isSuccess && !isDeleted} />
      {saveInput.isSuccess && (
        <UpdatePastMealsDialog source={{ foodId: food.id }} onClose={() => navigation.goBack()} />
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete “${food.name}”?`}
          message="Meals keep the figures they were logged with, so no total changes."
          confirmLabel="Delete"
          onConfirm={() => deleteFood(food.id)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScrollScreen>
  );
}
