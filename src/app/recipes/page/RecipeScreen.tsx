import { useKeepAwake } from 'expo-keep-awake';
import BookX from 'lucide-react-native/icons/book-x';
import { use, useState } from 'react';

import type { ScreenProps } from '@/app/routing/routeTypes';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenFocusContext } from '@/components/common/screenFocus';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { BackButton } from '@/components/ui/BackButton';
import { MAX_SERVINGS, type Recipe } from '@/core/recipes/recipe';
import { getSiteName } from '@/core/recipes/sourceUrl';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';

import { IngredientChecklist } from './IngredientChecklist';
import { RecipeActions } from './RecipeActions';
import { StepList } from './StepList';
import { NutritionPanel } from '../NutritionPanel';
import { useRecipe } from '../queries';
import { useRecipeNavigation, type RecipeParams } from '../useRecipeNavigation';

export function RecipeScreen({ route }: ScreenProps<RecipeParams>) {
  const servings = Number(route.params.servings);
  const initialServings = servings > 0 && servings <= MAX_SERVINGS ? servings : null;
  return (
    <QueryView query={useRecipe(route.params.recipeId)}>
      {(recipe) =>
        recipe ? (
          <RecipePage key={recipe.id} recipe={recipe} initialServings={initialServings} />
        ) : (
          <ScrollScreen actions={<BackButton />}>
            <EmptyState icon={BookX} message="This recipe was deleted." />
          </ScrollScreen>
        )
      }
    </QueryView>
  );
}

function RecipePage({
  recipe,
  initialServings,
}: {
  recipe: Recipe;
  initialServings: number | null;
}) {
  const { editRecipe } = useRecipeNavigation();
  const isScreenFocused = use(ScreenFocusContext);
  const [chosenServings, setChosenServings] = useState(initialServings);
  const servings = chosenServings ?? recipe.servings;
  const yieldLabel = formatCount(recipe.servings, 'serving');
  const { unresolvedCount, perServing } = recipe.nutrition;

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={recipe.title}
          subtitle={joinLabels(`Makes ${yieldLabel}`, getSiteName(recipe.sourceUrl))}
        />
      }
      actions={<RecipeActions recipe={recipe} />}
    >
      {isScreenFocused && <WakeLock />}
      <NutritionPanel
        nutrition={recipe.nutrition}
        action={
          (unresolvedCount > 0 || perServing.isIncomplete) && (
            <Button
              label={unresolvedCount > 0 ? 'Match' : 'Complete'}
              onPress={() => editRecipe(recipe.id, 'nutrition')}
            />
          )
        }
      />
      {recipe.ingredients.length > 0 && (
        <IngredientChecklist
          recipe={recipe}
          servings={servings}
          onServingsChange={setChosenServings}
        />
      )}
      {recipe.steps.length > 0 && (
        <Section
          title="Steps"
          description={
            servings === recipe.servings
              ? undefined
              : `Any amounts in the steps are for ${yieldLabel}.`
          }
        >
          <StepList steps={recipe.steps} />
        </Section>
      )}
    </ScrollScreen>
  );
}

/** Keeps the display on while it is mounted, for a cook whose hands are busy. */
function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
