import { insertDocuments } from '@/core/entries/entryDocument';
import { createCustomFood } from '@/core/foods/food';
import { saveFood } from '@/core/foods/foods';
import { createQuickDish } from '@/core/meals/dish';
import { addDishes, createMealDocument } from '@/core/meals/mealDocument';
import { getMealPlan } from '@/core/meals/mealPlan';
import { NO_TARGETS, OWNER_PERSON_ID, savePerson } from '@/core/persons/persons';
import { getRecipe } from '@/core/recipes/recipes';

import { createRecipe } from '../../dev/samples/createRecipe';
import { TEST_DAY } from '../fakes/fakeClock';

export function buildNutrition(kcal, values = {}) {
  return { kcal, protein: 10, carbs: 20, fat: 5, ...values };
}

/** `amounts` is the owner's amount, or an amount for each person id. */
export function buildDish(values, amounts = 1) {
  return {
    values,
    amounts: typeof amounts === 'number' ? { [OWNER_PERSON_ID]: amounts } : amounts,
  };
}

export function buildQuickDish(name, kcal, amounts = 1) {
  return buildDish(createQuickDish(name, buildNutrition(kcal)), amounts);
}

/** Saves a person, and returns their id. */
export async function addPerson({ database, generateId }, { id = generateId(), name, ...targets }) {
  await database.write((writer) =>
    savePerson(writer, { id, name, targets: { ...NO_TARGETS, ...targets } }),
  );
  return id;
}

export function setOwnerTargets(services, targets) {
  return addPerson(services, { id: OWNER_PERSON_ID, name: 'Me', ...targets });
}

/** Inserts or updates a custom food, and returns it. */
export function storeFood({ database, generateId }, values) {
  return database.write((writer) =>
    saveFood(writer, createCustomFood({ id: generateId(), ...values })),
  );
}

export function addRecipe({ database }, values) {
  return database.write(async (writer) => getRecipe(writer, await createRecipe(writer, values)));
}

/** Inserts a meal, and returns its document. */
export async function addMeal(
  services,
  dishes,
  { day = TEST_DAY, slot = 'lunch', ...values } = {},
) {
  const { database, clock, generateId } = services;
  const meal = addDishes(
    createMealDocument(generateId(), clock.now(), { day, slot }),
    dishes,
    generateId,
  );
  const document = { ...meal, entry: { ...meal.entry, ...values } };
  await database.write((writer) => insertDocuments(writer, [document]));
  return document;
}

export async function getPersonDay({ database }, day = TEST_DAY, personId = OWNER_PERSON_ID) {
  const plans = await database.read((reader) => getMealPlan(reader, [day]));
  return plans.find(({ person }) => person.id === personId).days[0];
}

/** The person's rounded calories, or `null` on a day without meals. */
export async function getDayKcal(services, day, personId) {
  const { totals } = await getPersonDay(services, day, personId);
  return totals && totals.kcal.total;
}
