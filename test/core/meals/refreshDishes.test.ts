import { deleteFood } from '@/core/foods/foods';
import { createFoodDish, toDishUnit } from '@/core/meals/dish';
import { createRecipeDish } from '@/core/meals/dishSources';
import { countOutdatedPastMeals, updatePastMeals } from '@/core/meals/refreshDishes';
import { deleteRecipe } from '@/core/recipes/recipes';
import { saveRecipe } from '@/core/recipes/saveRecipe';

import { createTestServices } from '../../fakes/testServices';
import {
  addMeal,
  addRecipe,
  buildDish,
  buildNutrition,
  getDayKcal,
  storeFood,
} from '../../support/meals';

const YESTERDAY = '2027-01-06';
const DAYS = [YESTERDAY, '2027-01-07', '2027-01-08'];
const PORTION = { id: 'bowl-portion', name: 'bowl', grams: 50 };

let services;
let oats;
let porridge;
beforeEach(async () => {
  services = await createTestServices();
  oats = await storeFood(services, {
    name: 'Oats',
    per100g: buildNutrition(400),
    portions: [PORTION],
  });
  const honey = await storeFood(services, { name: 'Honey', per100g: buildNutrition(300) });
  const ingredients = [
    { line: '200 g oats', food: oats },
    { line: '100 g honey', food: honey },
  ];
  porridge = await addRecipe(services, { title: 'Porridge', servings: 2, ingredients });
});

async function addDailyMeals(dish, values = {}) {
  for (const day of DAYS) await addMeal(services, [dish], { day, ...values });
}

function listDailyKcal() {
  return Promise.all(DAYS.map((day) => getDayKcal(services, day)));
}

function setOatsKcal(kcal) {
  return storeFood(services, { ...oats, per100g: buildNutrition(kcal) });
}

function editPorridge(values) {
  return services.database.write((writer) =>
    saveRecipe(writer, { base: porridge, recipe: { ...porridge, ...values } }),
  );
}

function countOutdatedOatMeals() {
  return services.database.read((reader) => countOutdatedPastMeals(reader, { foodId: oats.id }));
}

test('editing a food updates meals from today on', async () => {
  await addDailyMeals(buildDish(createFoodDish(oats), 100));
  await setOatsKcal(380);

  expect(await listDailyKcal()).toEqual([400, 380, 380]);
});

test('editing a food updates the meals of recipes that use it', async () => {
  await addDailyMeals(buildDish(createRecipeDish(porridge)));
  await setOatsKcal(380);

  expect(await listDailyKcal()).toEqual([550, 530, 530]);
});

test('editing a food updates upcoming hidden meals too', async () => {
  await addDailyMeals(buildDish(createFoodDish(oats), 100), { isHidden: 1 });
  await setOatsKcal(380);

  expect(await listDailyKcal()).toEqual([400, 380, 380]);
});

test("changing a portion's weight updates meals from today on", async () => {
  await addDailyMeals(buildDish(createFoodDish(oats, toDishUnit(PORTION)), 2));
  await storeFood(services, { ...oats, portions: [{ ...PORTION, grams: 60 }] });

  expect(await listDailyKcal()).toEqual([400, 480, 480]);
});

test('a dish keeps the weight of a portion that was removed from its food', async () => {
  await addDailyMeals(buildDish(createFoodDish(oats, toDishUnit(PORTION)), 2));
  await storeFood(services, { ...oats, name: 'Rolled oats', portions: [] });

  expect(await listDailyKcal()).toEqual([400, 400, 400]);
});

test("changing a recipe's servings updates meals from today on", async () => {
  await addDailyMeals(buildDish(createRecipeDish(porridge)));
  await editPorridge({ servings: 4 });

  expect(await listDailyKcal()).toEqual([550, 275, 275]);
});

test('removing an ingredient updates meals from today on', async () => {
  await addDailyMeals(buildDish(createRecipeDish(porridge)));
  await editPorridge({ ingredients: porridge.ingredients.slice(0, 1) });

  expect(await listDailyKcal()).toEqual([550, 400, 400]);
});

test('deleting a food changes no total', async () => {
  await addDailyMeals(buildDish(createFoodDish(oats), 100));
  await addDailyMeals(buildDish(createRecipeDish(porridge)));
  await services.database.write((writer) => deleteFood(writer, oats.id));

  expect(await listDailyKcal()).toEqual([950, 950, 950]);
});

test('deleting a recipe changes no total', async () => {
  await addDailyMeals(buildDish(createRecipeDish(porridge)));
  await services.database.write((writer) => deleteRecipe(writer, porridge.id));

  expect(await listDailyKcal()).toEqual([550, 550, 550]);
});

test('a past meal with two outdated dishes is counted once', async () => {
  const dishes = [buildDish(createFoodDish(oats), 100), buildDish(createRecipeDish(porridge))];
  await addMeal(services, dishes, { day: YESTERDAY });
  await setOatsKcal(380);

  expect(await countOutdatedOatMeals()).toBe(1);
});

test('past meals with the current figures are not counted', async () => {
  await addDailyMeals(buildDish(createFoodDish(oats), 100));

  expect(await countOutdatedOatMeals()).toBe(0);
});

test('hidden past meals are not counted', async () => {
  await addDailyMeals(buildDish(createFoodDish(oats), 100), { isHidden: 1 });
  await setOatsKcal(380);

  expect(await countOutdatedOatMeals()).toBe(0);
});

test('past meals are updated on request', async () => {
  await addDailyMeals(buildDish(createFoodDish(oats), 100));
  await setOatsKcal(380);
  await services.database.write((writer) => updatePastMeals(writer, { foodId: oats.id }));

  expect(await listDailyKcal()).toEqual([380, 380, 380]);
});
