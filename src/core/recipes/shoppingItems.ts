import { groupByKey } from '@/core/collections/arrays';

import { formatQuantity } from './amounts/formatQuantity';
import { getIngredientKey } from './amounts/ingredientName';
import { parseIngredientLine } from './amounts/parseIngredientLine';
import {
  getUnitGrams,
  getUnitLabel,
  getUnitMilliliters,
  isCountUnit,
  isMetricUnit,
  SIZE_WORDS,
  UNITS,
} from './amounts/units';
import { isHeadingLine, type Ingredient, type Recipe } from './recipe';

type RecipeNeed = { recipe: Recipe; servings: number };

/** `portion` is set if the food was logged by the piece: 2 × "egg". */
type FoodNeed = {
  name: string;
  foodId: string | null;
  grams: number;
  portion?: { name: string; count: number };
};

export type ShoppingNeed = RecipeNeed | FoodNeed;

/** `text` is the whole checklist line: "Red lentils: 450 g". */
export type ShoppingItem = { name: string; amount: string; text: string };

/** `pieceSize` is the size of each can or piece, if the recipe states it. */
type Quantity = { quantity: number; unit: string | null; pieceSize?: Quantity };

type Purchase = { name: string; foodId: string | null; quantities: Quantity[] };

/** Scales the ingredients of `needs`, and adds up those with the same name. Sorted by name. */
export function buildShoppingItems(
  needs: readonly ShoppingNeed[],
  decimalSeparator = '.',
): ShoppingItem[] {
  const ingredients = needs.flatMap((need) => ('recipe' in need ? listPurchases(need) : []));
  const foods = needs.flatMap((need): Purchase[] => {
    if ('recipe' in need) return [];
    // A food joins the ingredient that is matched to it.
    const match = ingredients.find(({ foodId }) => foodId !== null && foodId === need.foodId);
    const quantities = [getFoodQuantity(need)];
    return [{ name: match?.name ?? need.name, foodId: need.foodId, quantities }];
  });

  const groups = groupByKey([...ingredients, ...foods], ({ name }) => getIngredientKey(name));
  groups.delete('water');
  return [...groups.values()]
    .map((purchases) => {
      const name = (purchases[0]?.name ?? '').replace(/^./, (letter) => letter.toUpperCase());
      const amount = sumQuantities(purchases.flatMap((purchase) => purchase.quantities))
        .map((total) => formatTotal(total, decimalSeparator))
        .join(' + ');
      return { name, amount, text: amount ? `${name}: ${amount}` : name };
    })
    .sort((left, right) => left.name.localeCompare(right.name));
}

/** A count if the portion is a whole piece of the food or a known unit, and otherwise grams. */
function getFoodQuantity({ name, grams, portion }: FoodNeed): Quantity {
  if (portion) {
    const portionKey = getIngredientKey(portion.name);
    const pieceNames = [...SIZE_WORDS, ...getIngredientKey(name).split(' ')];
    if (pieceNames.includes(portionKey)) return { quantity: portion.count, unit: null };
    if (Object.hasOwn(UNITS, portionKey)) return { quantity: portion.count, unit: portionKey };
  }
  return { quantity: grams, unit: 'gram' };
}

function listPurchases({ recipe, servings }: RecipeNeed): Purchase[] {
  return recipe.ingredients
    .filter(({ line }) => !isHeadingLine(line))
    .map((ingredient) => toPurchase(ingredient, servings / recipe.servings));
}

function toPurchase({ line, food, weight }: Ingredient, factor: number): Purchase {
  const { name, amount, secondaryAmounts } = parseIngredientLine(line);
  const pieceSize = secondaryAmounts.find(({ role }) => role === 'pieceSize');
  const additions = secondaryAmounts.filter(({ role }) => role === 'addition');
  const typedWeights = weight ? [{ maxQuantity: weight.grams, unit: 'gram' }] : [];
  const amounts = amount ? [amount, ...additions] : typedWeights;

  return {
    name: name || (food?.name ?? line),
    foodId: food?.id ?? null,
    quantities: amounts.map(({ maxQuantity, unit }) => ({
      quantity: maxQuantity * factor,
      unit,
      pieceSize,
    })),
  };
}

/** One total for the weights, one for the volumes, and one for each other unit. */
function sumQuantities(quantities: readonly Quantity[]): Quantity[] {
  const groups = groupByKey(quantities, ({ unit, pieceSize }) => {
    if (pieceSize) return [unit, pieceSize.quantity, pieceSize.unit].join();
    if (getUnitGrams(unit) !== null) return 'mass';
    return getUnitMilliliters(unit) === null ? unit : 'volume';
  });
  return [...groups.values()].map((group) => {
    const total = group.reduce((sum, { quantity, unit }) => sum + quantity * getUnitSize(unit), 0);
    const unit = chooseUnit(group, total);
    return { quantity: total / getUnitSize(unit), unit, pieceSize: group[0]?.pieceSize };
  });
}

function getUnitSize(unit: string | null): number {
  return getUnitGrams(unit) ?? getUnitMilliliters(unit) ?? 1;
}

/** Metric if any of `group` is, and otherwise its largest unit. `total` is in g or ml. */
function chooseUnit(group: readonly Quantity[], total: number): string | null {
  const units = group.map(({ unit }) => unit);
  if (units.some((unit) => unit?.endsWith('gram'))) return total < 1000 ? 'gram' : 'kilogram';
  if (units.some((unit) => unit?.endsWith('liter'))) return total < 1000 ? 'milliliter' : 'liter';
  return units.sort((left, right) => getUnitSize(right) - getUnitSize(left))[0] ?? null;
}

function formatTotal({ quantity, unit, pieceSize }: Quantity, decimalSeparator: string): string {
  const total = roundUpQuantity(quantity, unit);
  const parts = [
    formatQuantity(total, unit, decimalSeparator),
    pieceSize && `× ${formatTotal(pieceSize, decimalSeparator)}`,
    unit && getUnitLabel(unit, total),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Rounds pieces up to whole ones, and spoons, cups, ounces and pounds up to quarters. */
function roundUpQuantity(quantity: number, unit: string | null): number {
  if (isMetricUnit(unit)) return quantity;
  const step = isCountUnit(unit) ? 1 : 0.25;
  // `toFixed` keeps a floating-point error from adding a step.
  return Math.ceil(Number((quantity / step).toFixed(6))) * step;
}
