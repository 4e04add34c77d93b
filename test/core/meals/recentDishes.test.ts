import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { deleteFood } from '@/core/foods/foods';
import { createFoodDish } from '@/core/meals/dish';
import { assignDishes } from '@/core/meals/mealDocument';
import { listDishSuggestions, searchSuggestions } from '@/core/meals/recentDishes';
import { OWNER_PERSON_ID } from '@/core/persons/persons';

import { createTestServices } from '../../fakes/testServices';
import {
  addMeal,
  addPerson,
  buildDish,
  buildNutrition,
  buildQuickDish,
  storeFood,
} from '../../support/meals';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function listBreakfastSuggestions(viewer = undefined) {
  const context = { slot: 'breakfast', personId: OWNER_PERSON_ID };
  return services.database.read((reader) => listDishSuggestions(reader, context), { viewer });
}

function listNames(suggestions) {
  return suggestions.map(({ dishes }) => dishes.map(({ values }) => values.name).join(' + '));
}

function addBreakfast(day, dishes, values = {}) {
  return addMeal(services, dishes, { day, slot: 'breakfast', ...values });
}

test("the slot's usual dish comes before later ones", async () => {
  await addBreakfast('2027-01-03', [buildQuickDish('Porridge', 300)]);
  await addBreakfast('2027-01-04', [buildQuickDish('Porridge', 300)]);
  await addBreakfast('2027-01-05', [buildQuickDish('Croissant', 250)]);
  await addMeal(services, [buildQuickDish('Stew', 600)], { day: '2027-01-06', slot: 'dinner' });

  expect(listNames(await listBreakfastSuggestions())).toEqual(['Porridge', 'Croissant', 'Stew']);
});

test('a meal of several dishes is offered whole, before its dishes', async () => {
  await addBreakfast('2027-01-06', [buildQuickDish('Eggs', 150), buildQuickDish('Toast', 200)]);

  expect(listNames(await listBreakfastSuggestions())).toEqual(['Eggs + Toast', 'Eggs', 'Toast']);
});

test('a suggestion has the latest amount and the current figures', async () => {
  const oats = await storeFood(services, { name: 'Oats', per100g: buildNutrition(400) });
  await addBreakfast('2027-01-05', [buildDish(createFoodDish(oats), 50)]);
  await addBreakfast('2027-01-06', [buildDish(createFoodDish(oats), 70)]);
  await storeFood(services, { ...oats, per100g: buildNutrition(380) });

  expect(await listBreakfastSuggestions()).toMatchObject([
    { dishes: [{ values: { kcal: 380 }, amounts: { [OWNER_PERSON_ID]: 70 } }] },
  ]);
});

test('a deleted food is not suggested', async () => {
  const oats = await storeFood(services, { name: 'Oats', per100g: buildNutrition(400) });
  await addBreakfast('2027-01-06', [buildDish(createFoodDish(oats), 50)]);
  await services.database.write((writer) => deleteFood(writer, oats.id));

  expect(await listBreakfastSuggestions()).toEqual([]);
});

test('blurred and hidden meals are not suggested, even while they are shown', async () => {
  await addBreakfast('2027-01-05', [buildQuickDish('Cake', 500)], { isBlurred: 1 });
  await addBreakfast('2027-01-06', [buildQuickDish('Crisps', 500)], { isHidden: 1 });

  expect(await listBreakfastSuggestions(UNRESTRICTED_VIEWER)).toEqual([]);
});

test('searching suggestions ignores case, accents and word order', async () => {
  await addBreakfast('2027-01-06', [
    buildQuickDish('Café au lait', 90),
    buildQuickDish('Toast', 200),
  ]);

  const matches = searchSuggestions(await listBreakfastSuggestions(), 'LAIT cafe');
  expect(listNames(matches)).toEqual(['Café au lait']);
});

describe('after a meal in which each person had their own dish', () => {
  let partnerId;
  beforeEach(async () => {
    partnerId = await addPerson(services, { name: 'Partner' });
    await addBreakfast('2027-01-06', [
      buildQuickDish('Oats', 300, { [OWNER_PERSON_ID]: 1, [partnerId]: 0 }),
      buildQuickDish('Fry-up', 900, { [partnerId]: 1 }),
    ]);
  });

  test('the whole meal gives a person only their own dish', async () => {
    const [wholeMeal] = await listBreakfastSuggestions();

    expect(assignDishes(wholeMeal.dishes, [OWNER_PERSON_ID])).toMatchObject([
      { values: { name: 'Oats' } },
    ]);
  });

  test('a single dish can go to a person who had none of it', async () => {
    const [, oats] = await listBreakfastSuggestions();

    expect(assignDishes(oats.dishes, [partnerId])).toMatchObject([{ amounts: { [partnerId]: 1 } }]);
  });
});
