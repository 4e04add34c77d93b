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
  const candidates = previous.map((ingredient) => ({ ingredient, key: getLineKey(ingredient) }));
  function takeCandidate(isMatch: (candidate: (typeof candidates)[number]) => boolean) {
    const index = candidates.findIndex(isMatch);
    return index === -1 ? undefined : candidates.splice(index, 1)[0]?.ingredient;
  }

  const unchanged = current.map(({ line }) =>
    takeCandidate(({ ingredient }) => ingredient.line === line),
  );
  return current.map((ingredient, index) => {
    const same = unchanged[index];
    if (same && (same.food || same.isSetAside)) return same;

    const key = getLineKey(ingredient);
    const earlier = same ?? takeCandidate((candidate) => candidate.key === key);
    const edited = { ...earlier, ...ingredient };
    return earlier?.food ? matchIngredient(edited, earlier.food) : edited;
  });
}

function getLineKey({ line }: Ingredient): string {
  return getIngredientKey(parseIngredientLine(line).name);
}
