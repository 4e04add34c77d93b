import { createItemRows } from '@/core/checklists/createItemRows';
import { DEFAULT_VIEWER, type Reader, type Writer } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { buildShoppingItems, type ShoppingNeed } from '@/core/recipes/shoppingItems';
import type { Day } from '@/core/time/days';

import { getDishSources, type DishSources } from './dishSources';
import { countMeals, getMealDocuments } from './mealEntries';
import { listTotalAmounts, type DishAmount } from './mealParts';

export type ShoppingList = {
  lines: string[];
  /** The dishes without ingredients: quick meals and deleted recipes. */
  omittedNames: string[];
  /** The blurred and hidden meals on the days. */
  omittedMealCount: number;
};

/**
 * What everyone's meals on `days` need. The list is saved as an ordinary entry, so it omits blurred
 * and hidden meals even while they are shown.
 */
export async function getShoppingList(
  reader: Reader,
  days: readonly Day[],
  decimalSeparator = '.',
): Promise<ShoppingList> {
  const meals = await getMealDocuments({ ...reader, viewer: DEFAULT_VIEWER }, days);
  const dishes = meals.flatMap((meal) => meal.dishes);
  const sources = await getDishSources(reader, dishes);

  const needs: ShoppingNeed[] = [];
  const omittedNames = new Set<string>();
  for (const dishAmount of meals.flatMap(listTotalAmounts)) {
    const need = toShoppingNeed(dishAmount, sources);
    if (need) needs.push(need);
    else omittedNames.add(dishAmount.dish.name);
  }
  const lines = buildShoppingItems(needs, decimalSeparator).map((item) => item.text);
  const omittedMealCount = (await countMeals(reader, days)) - meals.length;
  return { lines, omittedNames: [...omittedNames], omittedMealCount };
}

/** Returns the id of the new checklist. */
export async function saveShoppingList(
  writer: Writer,
  { title, lines }: { title: string; lines: readonly string[] },
): Promise<string> {
  const entry = createEntryRow(writer.generateId(), writer.now, {
    contentKind: 'checklist',
    title,
  });
  const items = lines.map((text) => ({ text, depth: 0, isCompleted: false }));
  const checklistItems = createItemRows(writer, entry.id, items);
  await insertDocuments(writer, [createDocument(entry, { checklistItems })]);
  return entry.id;
}

function toShoppingNeed({ dish, amount }: DishAmount, sources: DishSources): ShoppingNeed | null {
  const { name, foodId, recipeId, unitName, unitGrams } = dish;
  if (unitGrams !== null) {
    const portion = unitName === null ? undefined : { name: unitName, count: amount };
    return { name, foodId, grams: amount * unitGrams, portion };
  }
  const recipe = sources.recipes.get(recipeId ?? '');
  return recipe ? { recipe, servings: amount } : null;
}
