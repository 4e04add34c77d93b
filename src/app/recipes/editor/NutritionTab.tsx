import { useState } from 'react';

import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { Section } from '@/components/common/Section';
import { NutritionFields } from '@/components/ui/NutritionFields';
import { reconcileIngredients } from '@/core/recipes/ingredientEdits';
import { isHeadingLine, type EditedIngredient } from '@/core/recipes/recipe';
import { getDraftNutrition } from '@/core/recipes/recipeDrafts';
import { findIngredientLimitError, splitIngredientLines } from '@/core/recipes/recipeLines';
import { useLocale } from '@/stores/locale';

import { IngredientDialog } from './IngredientDialog';
import { IngredientRow } from './IngredientRow';
import type { EditorTabProps } from './RecipeFields';
import { NutritionPanel } from '../NutritionPanel';
import { useCurrentFoods, useRecalledIngredients } from '../queries';

export function NutritionTab({ draft, error, onChange }: EditorTabProps) {
  const lines = splitIngredientLines(draft.ingredientText);
  const limitError = findIngredientLimitError(lines);
  const recalledIngredients = useRecalledIngredients(limitError ? [] : lines);
  const chosenIngredients = useCurrentFoods(draft.ingredients);
  if (limitError) return <Notice tone="red" message={limitError} />;

  return (
    <QueryView query={recalledIngredients}>
      {(recalled) => (
        <>
          <IngredientMatches
            draft={{ ...draft, ingredients: reconcileIngredients(recalled, chosenIngredients) }}
            onChange={onChange}
          />
          <Section
            title="The page’s own figures"
            description="Per serving, from the website or book. Used until every ingredient is matched or set aside."
          >
            <NutritionFields
              value={draft.publishedNutrition}
              error={error}
              onChange={(publishedNutrition) => onChange({ publishedNutrition })}
            />
          </Section>
        </>
      )}
    </QueryView>
  );
}

function IngredientMatches({ draft, onChange }: Omit<EditorTabProps, 'error'>) {
  const { decimalSeparator } = useLocale();
  const [openIndex, setOpenIndex] = useState(-1);
  const { ingredients } = draft;
  const openIngredient = ingredients[openIndex];
  const nutrition = getDraftNutrition(draft, decimalSeparator);

  function replaceIngredient(changedIndex: number, changed: EditedIngredient) {
    onChange({
      ingredients: ingredients.map((other, index) => (index === changedIndex ? changed : other)),
    });
  }

  return (
    <>
      {nutrition && <NutritionPanel nutrition={nutrition} />}
      <Section
        title="Foods and weights"
        description={
          ingredients.length === 0
            ? 'Add ingredients under Recipe, then match them to foods here.'
            : 'Match each ingredient to a food, or set aside what adds nothing, such as water.'
        }
      >
        {ingredients.map(
          (ingredient, index) =>
            !isHeadingLine(ingredient.line) && (
              <IngredientRow
                key={index}
                ingredient={ingredient}
                onOpen={() => setOpenIndex(index)}
                onSetAside={() => replaceIngredient(index, { ...ingredient, isSetAside: true })}
              />
            ),
        )}
      </Section>
      {openIngredient && (
        <IngredientDialog
          ingredient={openIngredient}
          onChange={(changed) => replaceIngredient(openIndex, changed)}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </>
  );
}
