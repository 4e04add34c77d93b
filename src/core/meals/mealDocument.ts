import { generateKeyBetween } from 'fractional-indexing';

import type { DishRow, PortionRow } from '@/core/database/schema/meals';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, type EntryDocument } from '@/core/entries/entryDocument';
import { deriveUuid } from '@/core/text/deriveUuid';
import { isValidDay, toDay, toLocalTime } from '@/core/time/days';

import { getDefaultAmount } from './amounts';
import { getDishKey, type DishUnit, type DishValues } from './dish';
import { sortDishes } from './mealParts';
import { getSlotForTime, getSlotValues, MEAL_SLOTS } from './mealSlots';

/** A dish to add, with the amount of each person id. */
export type NewDish = { values: DishValues; amounts: Record<string, number> };

const PORTION_NAMESPACE = '7b0c1f4e-52d3-4a86-9e17-3c5a8d2f6b90';

/** A meal without dishes. An absent or invalid `day` or `slot` falls back to that of `now`. */
export function createMealDocument(
  entryId: string,
  now: number,
  params: { day?: string; slot?: string } = {},
): EntryDocument {
  const day = params.day && isValidDay(params.day) ? params.day : toDay(now);
  const slot = MEAL_SLOTS.find((name) => name === params.slot) ?? getSlotForTime(toLocalTime(now));
  const values = { contentKind: 'meal', day, ...getSlotValues(slot) } as const;
  return createDocument(createEntryRow(entryId, now, values));
}

/** The person's own amount, or else that of anyone, or else the default of the unit. */
export function getSuggestedAmount({ values, amounts }: NewDish, personId: string): number {
  const otherAmount = Object.values(amounts).find((amount) => amount > 0);
  return amounts[personId] ?? otherAmount ?? getDefaultAmount(values);
}

/** Returns `dish` with an amount for exactly `personIds`. */
export function assignPersons(dish: NewDish, personIds: readonly string[]): NewDish {
  const amountEntries = personIds.map((id) => [id, getSuggestedAmount(dish, id)] as const);
  return { values: dish.values, amounts: Object.fromEntries(amountEntries) };
}

/** The `dishes` of which any of `personIds` has some, with an amount for exactly those persons. */
export function assignDishes(dishes: readonly NewDish[], personIds: readonly string[]): NewDish[] {
  return dishes
    .map((dish) => assignPersons(dish, personIds))
    .filter(({ amounts }) => Object.values(amounts).some((amount) => amount > 0));
}

export function addDishes(
  document: EntryDocument,
  newDishes: readonly NewDish[],
  generateId: () => string,
): EntryDocument {
  const dishes = sortDishes(document.dishes);
  const portions = [...document.portions];
  for (const { values, amounts } of newDishes) {
    const sortKey = generateKeyBetween(dishes.at(-1)?.sortKey, null);
    const dish = { ...values, id: generateId(), entryId: document.entry.id, sortKey };
    dishes.push(dish);
    for (const [personId, amount] of Object.entries(amounts)) {
      portions.push(createPortion(dish, personId, amount));
    }
  }
  return { ...document, dishes, portions };
}

export function updateDish(
  document: EntryDocument,
  dishId: string,
  values: Partial<DishValues>,
): EntryDocument {
  const dishes = document.dishes.map((dish) =>
    dish.id === dishId ? { ...dish, ...values } : dish,
  );
  return { ...document, dishes };
}

export function removeDish(document: EntryDocument, dishId: string): EntryDocument {
  return {
    ...document,
    dishes: document.dishes.filter((dish) => dish.id !== dishId),
    portions: document.portions.filter((portion) => portion.dishId !== dishId),
  };
}

/** Converts the amounts of `dish` to `unit`, so that each person keeps the same weight. */
export function setDishUnit(document: EntryDocument, dish: DishRow, unit: DishUnit): EntryDocument {
  const factor = (dish.unitGrams ?? 1) / (unit.unitGrams ?? 1);
  const portions = document.portions.map((portion) =>
    portion.dishId === dish.id && portion.amount > 0
      ? { ...portion, amount: Number((portion.amount * factor).toPrecision(4)) }
      : portion,
  );
  return { ...updateDish(document, dish.id, unit), portions };
}

export function setPortionAmount(
  document: EntryDocument,
  { dish, personId, amount }: { dish: DishRow; personId: string; amount: number },
): EntryDocument {
  const current = document.portions.find(
    (portion) => portion.dishId === dish.id && portion.personId === personId,
  );
  const portions = current
    ? document.portions.map((portion) => (portion === current ? { ...portion, amount } : portion))
    : [...document.portions, createPortion(dish, personId, amount)];
  return { ...document, portions };
}

/**
 * Keeps the portions of `personIds` only. An added person gets their own amount from `recentDishes`,
 * or else as much as the first person has.
 */
export function setMealPersons(
  document: EntryDocument,
  personIds: readonly string[],
  recentDishes: readonly NewDish[] = [],
): EntryDocument {
  const { dishes, portions } = document;
  const keptPortions = portions.filter(({ personId }) => personIds.includes(personId));
  const newIds = personIds.filter((id) => !portions.some(({ personId }) => personId === id));
  const addedPortions = dishes.flatMap((dish) => {
    const firstPortion = portions.find(({ dishId, amount }) => dishId === dish.id && amount > 0);
    const amount = firstPortion?.amount ?? getDefaultAmount(dish);
    const recent = recentDishes.find(
      ({ values }) =>
        getDishKey(values) === getDishKey(dish) && values.unitGrams === dish.unitGrams,
    );
    return newIds.map((id) => createPortion(dish, id, recent?.amounts[id] ?? amount));
  });
  return { ...document, portions: [...keptPortions, ...addedPortions] };
}

/** Removes the dishes of which nobody has a portion. */
export function removeUnusedDishes(document: EntryDocument): EntryDocument {
  const usedIds = new Set(document.portions.map((portion) => portion.dishId));
  return { ...document, dishes: document.dishes.filter((dish) => usedIds.has(dish.id)) };
}

// The id is derived, so two devices that add the same person to a dish create one portion.
function createPortion(dish: DishRow, personId: string, amount: number): PortionRow {
  const id = deriveUuid(`${dish.id}/${personId}`, PORTION_NAMESPACE);
  return { id, entryId: dish.entryId, dishId: dish.id, personId, amount };
}
