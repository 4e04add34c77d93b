import { createFoodDish, createQuickDish, toDishUnit } from '@/core/meals/dish';
import { createRecipeDish } from '@/core/meals/dishSources';
import { getMealSummaries } from '@/core/meals/mealSummaries';
import { UNKNOWN_NUTRITION } from '@/core/nutrition/nutrition';
import { OWNER_PERSON_ID } from '@/core/persons/persons';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import {
  addMeal,
  addPerson,
  addRecipe,
  buildDish,
  buildNutrition,
  buildQuickDish,
  getDayKcal,
  getPersonDay,
  setOwnerTargets,
  storeFood,
} from '../../support/meals';

let services;
beforeEach(async () => {
  services = await createTestServices();
  await setOwnerTargets(services, { kcal: 2000, protein: 100 });
});

test('a day without meals has no totals', async () => {
  await addMeal(services, [buildQuickDish('Soup', 300)], { day: '2027-01-06' });

  expect(await getPersonDay(services)).toMatchObject({ meals: [], totals: null });
});

test('a food in grams is scaled from its values per 100 g', async () => {
  const rice = await storeFood(services, { name: 'Rice', per100g: buildNutrition(130) });
  await addMeal(services, [buildDish(createFoodDish(rice), 250)]);

  const { meals } = await getPersonDay(services);
  expect(meals[0].nutrition).toEqual({
    kcal: 325,
    protein: 25,
    carbs: 50,
    fat: 12.5,
    isIncomplete: false,
  });
});

test('a named portion counts by its weight', async () => {
  const portion = { id: 'egg-portion', name: 'egg', grams: 60 };
  const egg = await storeFood(services, {
    name: 'Egg',
    per100g: buildNutrition(150),
    portions: [portion],
  });
  await addMeal(services, [buildDish(createFoodDish(egg, toDishUnit(portion)), 2)]);

  expect(await getDayKcal(services)).toBe(180);
});

test('each person gets their own servings of a shared recipe', async () => {
  const childId = await addPerson(services, { name: 'Child' });
  const food = await storeFood(services, { name: 'Lentils', per100g: buildNutrition(350) });
  const recipe = await addRecipe(services, {
    title: 'Dal',
    servings: 4,
    ingredients: [{ line: '400 g lentils', food }],
  });
  await addMeal(services, [
    buildDish(createRecipeDish(recipe), { [OWNER_PERSON_ID]: 1.5, [childId]: 0.5 }),
  ]);

  expect(await getDayKcal(services)).toBe(525);
  expect(await getDayKcal(services, TEST_DAY, childId)).toBe(175);
});

test('meals are summed before rounding', async () => {
  for (const slot of ['breakfast', 'lunch', 'dinner']) {
    await addMeal(services, [buildQuickDish('Plate', 599.4)], { slot });
  }
  await addMeal(services, [buildQuickDish('Mint', 1.4)], { slot: 'snack' });

  const { totals } = await getPersonDay(services);
  expect(totals.kcal).toMatchObject({ total: 1800, band: 'green' });
});

test('each nutrient is banded against its own target', async () => {
  await addMeal(services, [buildQuickDish('Feast', 2000)]);

  const { totals } = await getPersonDay(services);
  expect(totals).toMatchObject({
    kcal: { band: 'green' },
    protein: { band: 'red' },
    fat: { band: null },
  });
});

test('an unknown macro makes the day incomplete, and leaves its calories banded', async () => {
  await addMeal(services, [buildQuickDish('Stew', 1500)]);
  await addMeal(services, [
    buildDish(createQuickDish('Pizza', { ...UNKNOWN_NUTRITION, kcal: 800 })),
  ]);

  const { totals } = await getPersonDay(services);
  expect(totals).toMatchObject({
    isIncomplete: true,
    kcal: { total: 2300, isLowerBound: false, band: 'amber' },
    protein: { total: 10, isLowerBound: true, band: null },
  });
});

test('an unmatched ingredient makes every total a lower bound', async () => {
  const food = await storeFood(services, { name: 'Lentils', per100g: buildNutrition(350) });
  const ingredients = [{ line: '100 g lentils', food }, '50 g ghee'];
  const recipe = await addRecipe(services, { title: 'Dal', servings: 1, ingredients });
  await addMeal(services, [buildDish(createRecipeDish(recipe))]);

  const { meals, totals } = await getPersonDay(services);
  expect(meals[0].nutrition.isIncomplete).toBe(true);
  expect(totals.kcal).toMatchObject({ total: 350, isLowerBound: true, band: null });
});

test("an ingredient without a macro leaves the recipe's calories exact", async () => {
  const lentils = await storeFood(services, { name: 'Lentils', per100g: buildNutrition(350) });
  const ghee = await storeFood(services, {
    name: 'Ghee',
    per100g: buildNutrition(900, { protein: null }),
  });
  const ingredients = [
    { line: '400 g lentils', food: lentils },
    { line: '50 g ghee', food: ghee },
  ];
  const recipe = await addRecipe(services, { title: 'Dal', servings: 1, ingredients });
  await addMeal(services, [buildDish(createRecipeDish(recipe))]);

  const { totals } = await getPersonDay(services);
  expect(totals).toMatchObject({
    kcal: { total: 1850, band: 'green' },
    protein: { total: 40, isLowerBound: true },
  });
});

test.each([
  [{ isHidden: 1 }, 'Private'],
  [{ isBlurred: 1 }, 'Blurred'],
])('a meal with %j counts without its names', async (flags, expectedName) => {
  await addMeal(services, [buildQuickDish('Secret cake', 700)], {
    title: 'Secret party',
    ...flags,
  });

  const personDay = await getPersonDay(services);
  expect(personDay).toMatchObject({
    meals: [{ name: expectedName }],
    totals: { kcal: { total: 700 } },
  });
  expect(JSON.stringify(personDay)).not.toContain('Secret');
});

test('only open meals have a card summary', async () => {
  const dishes = [buildQuickDish('Soup', 300), buildQuickDish('Bread', 200)];
  const meals = [
    await addMeal(services, dishes),
    await addMeal(services, dishes, { isBlurred: 1 }),
    await addMeal(services, dishes, { isHidden: 1 }),
  ];
  const entryIds = meals.map(({ entry }) => entry.id);

  const summaries = await services.database.read((reader) => getMealSummaries(reader, entryIds));
  expect([...summaries]).toMatchObject([
    [entryIds[0], { name: 'Soup + Bread', shares: [{ nutrition: { kcal: 500 } }] }],
  ]);
});
