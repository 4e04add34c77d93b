import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { getDocument } from '@/core/entries/entryDocument';
import { createFoodDish, toDishUnit } from '@/core/meals/dish';
import { createRecipeDish } from '@/core/meals/dishSources';
import { getShoppingList, saveShoppingList } from '@/core/meals/shoppingList';
import { OWNER_PERSON_ID } from '@/core/persons/persons';

import { createTestServices } from '../../fakes/testServices';
import {
  addMeal,
  addPerson,
  addRecipe,
  buildDish,
  buildNutrition,
  buildQuickDish,
  storeFood,
} from '../../support/meals';

const CHOSEN_DAYS = ['2027-01-07', '2027-01-09'];

let services;
let dal;
beforeEach(async () => {
  services = await createTestServices();
  const ingredients = ['400 g lentils', '2 onions'];
  dal = createRecipeDish(await addRecipe(services, { title: 'Dal', servings: 4, ingredients }));
});

function readShoppingList(viewer = undefined) {
  return services.database.read((reader) => getShoppingList(reader, CHOSEN_DAYS), { viewer });
}

test("ingredients are scaled to everyone's servings on the chosen days", async () => {
  const childId = await addPerson(services, { name: 'Child' });
  for (const day of [...CHOSEN_DAYS, '2027-01-08']) {
    await addMeal(services, [buildDish(dal, { [OWNER_PERSON_ID]: 2, [childId]: 1 })], { day });
  }

  expect((await readShoppingList()).lines).toEqual(['Lentils: 600 g', 'Onions: 3']);
});

test('a food is added to the ingredient of the same name', async () => {
  const lentils = await storeFood(services, { name: 'Lentils', per100g: buildNutrition(350) });
  await addMeal(services, [buildDish(dal, 4), buildDish(createFoodDish(lentils), 50)]);

  expect((await readShoppingList()).lines).toContain('Lentils: 450 g');
});

test('a food logged by the piece is bought by the piece', async () => {
  const portion = { id: 'egg-portion', name: 'egg', grams: 60 };
  const eggs = await storeFood(services, {
    name: 'Eggs',
    per100g: buildNutrition(150),
    portions: [portion],
  });
  await addMeal(services, [buildDish(createFoodDish(eggs, toDishUnit(portion)), 2)]);

  expect((await readShoppingList()).lines).toEqual(['Eggs: 2']);
});

test('a quick meal is named as left out', async () => {
  await addMeal(services, [buildQuickDish('Pizza out', 800)]);

  expect(await readShoppingList()).toEqual({
    lines: [],
    omittedNames: ['Pizza out'],
    omittedMealCount: 0,
  });
});

test('blurred and hidden meals are left out, even while they are shown', async () => {
  await addMeal(services, [buildDish(dal)], { isBlurred: 1 });
  await addMeal(services, [buildDish(dal), buildQuickDish('Cake', 500)], { isHidden: 1 });

  expect(await readShoppingList(UNRESTRICTED_VIEWER)).toEqual({
    lines: [],
    omittedNames: [],
    omittedMealCount: 2,
  });
});

test('the list is saved as an ordinary checklist', async () => {
  const list = { title: 'Shopping', lines: ['Lentils: 600 g'] };
  const entryId = await services.database.write((writer) => saveShoppingList(writer, list));

  expect(await services.database.read((reader) => getDocument(reader, entryId))).toMatchObject({
    entry: { contentKind: 'checklist', title: 'Shopping' },
    checklistItems: [{ text: 'Lentils: 600 g', completedAt: null }],
  });
});
