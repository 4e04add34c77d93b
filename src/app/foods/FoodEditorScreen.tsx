import Apple from 'lucide-react-native/icons/apple';
import { useState } from 'react';

import type { ScreenProps } from '@/app/routing/routeTypes';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { BackButton } from '@/components/ui/BackButton';
import type { Food } from '@/core/foods/food';

import { FoodEditor } from './FoodEditor';
import { useFood } from './queries';

export function FoodEditorScreen({ route }: ScreenProps<{ foodId: string }>) {
  const { foodId } = route.params;
  return (
    <QueryView query={useFood(foodId)}>
      {(food) => <LoadedFood key={foodId} food={food} />}
    </QueryView>
  );
}

function LoadedFood({ food }: { food: Food | null }) {
  // The form must stay, with what was typed, if the food is deleted while it is open.
  const [initialFood] = useState(food);
  if (initialFood) return <FoodEditor food={initialFood} />;
  return (
    <Screen actions={<BackButton />}>
      <EmptyState
        icon={Apple}
        message="This food is no longer in your foods. Meals that had it keep their figures."
      />
    </Screen>
  );
}
