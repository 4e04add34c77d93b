import type { Writer } from '@/core/database/transaction';
import { UNKNOWN_NUTRITION } from '@/core/nutrition/nutrition';
import { getLineWeight } from '@/core/recipes/amounts/ingredientWeight';
import { parseIngredientLine } from '@/core/recipes/amounts/parseIngredientLine';
import type { EditedIngredient, Recipe } from '@/core/recipes/recipe';
import { saveRecipe, type EditedRecipe } from '@/core/recipes/saveRecipe';

type NewRecipe = Pick<Recipe, 'title' | 'servings'> &
  Partial<Omit<EditedRecipe, 'ingredients'>> & {
    ingredients?: (string | (Partial<EditedIngredient> & { line: string }))[];
  };

/** Inserts a recipe whose weights are read from its ingredient lines. Returns its id. */
export async function createRecipe(writer: Writer, values: NewRecipe): Promise<string> {
  const ingredients = (values.ingredients ?? [])
    .map((ingredient) => (typeof ingredient === 'string' ? { line: ingredient } : ingredient))
    .map(({ food = null, ...ingredient }) => ({
      food,
      weight: getLineWeight(parseIngredientLine(ingredient.line), food),
      isSetAside: false,
      ...ingredient,
    }));
  const defaults = { steps: [], sourceUrl: '', publishedNutrition: UNKNOWN_NUTRITION };
  const recipe = { ...defaults, ...values, id: values.id ?? writer.generateId(), ingredients };
  await saveRecipe(writer, { base: null, recipe });
  return recipe.id;
}
