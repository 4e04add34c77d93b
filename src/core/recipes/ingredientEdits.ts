import type { Food } from '@/core/foods/food';

import { getIngredientKey } from './amounts/ingredientName';
import { getLineWeight } from './amounts/ingredientWeight';
import { parseIngredientLine } from './amounts/parseIngredientLine';
import type { EditedIngredient, Ingredient } from './recipe';

/** Matches `ingredient` to `food`, whose named portions may give a better estimate of its weight. */
export function matchIngredient(ingredient: EditedIngredient, food: Food): EditedIngredient {
  const { line, weight } = ingredient;
  const parsed = parseIngredientLine(line);
  const isDerived = weight?.grams === getLineWeight(parsed, ingredient.food)?.grams;
  return {
    ...ingredient,
    food,
    isSetAside: false,
    weight: isDerived && weight?.source !== 'user' ? getLineWeight(parsed, food) : weight,
  };
}

/**
 * Carries the choices in `previous` over to the `current` lines. An unchanged line keeps all of
 * them. A line with the same name keeps its food, and takes its weight from its new amount.
 */
export function reconcileIngredients(
  current: readonly Ingredient[],
  previous: readonly EditedIngredient[],
): EditedIngredient[] {
  const unclaimed = new Set(previous);
  function claimIngredient(isMatch: (candidate: EditedIngredient) => boolean) {
    const match = [...unclaimed].find(isMatch);
    if (match) unclaimed.delete(match);
    return match;
  }

  const unchanged = current.map(({ line }) => claimIngredient((other) => other.line === line));
  return current.map((ingredient, index) => {
    const same = unchanged[index];
    if (same && (same.food || same.isSetAside)) return same;

    const earlier =
      same ?? claimIngredient((other) => getLineKey(other) === getLineKey(ingredient));
    const edited = { ...earlier, ...ingredient };
    return earlier?.food ? matchIngredient(edited, earlier.food) : edited;
  });
}

function getLineKey({ line }: Ingredient): string {
  return getIngredientKey(parseIngredientLine(line).name);
}
