import { createCustomFood } from '@/core/foods/food';
import { formatAmount, parseAmount } from '@/core/meals/amounts';
import { createFoodDish, GRAM_UNIT, toDishUnit } from '@/core/meals/dish';
import { extractKcalFromName, parseDishFigures } from '@/core/meals/dishFigures';
import {
  addDishes,
  createMealDocument,
  setDishUnit,
  setMealPersons,
} from '@/core/meals/mealDocument';
import { prepareMealDocument } from '@/core/meals/prepareMeal';
import { OWNER_PERSON_ID } from '@/core/persons/persons';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import {
  addPerson,
  buildDish,
  buildNutrition,
  buildQuickDish,
  storeFood,
} from '../../support/meals';

const EMPTY_NUTRITION_INPUT = { kcal: '', protein: '', carbs: '', fat: '' };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function buildMeal(dishes, params = {}) {
  const { clock, generateId } = services;
  return addDishes(createMealDocument(generateId(), clock.now(), params), dishes, generateId);
}

function prepareMeal(meal) {
  return services.database.read((reader) => prepareMealDocument(reader, meal));
}

function buildUnit(name, grams = 50) {
  return toDishUnit({ id: name, name, grams });
}

function parseQuickMeal(name) {
  return parseDishFigures(extractKcalFromName({ name, nutrition: EMPTY_NUTRITION_INPUT }), '.');
}

test('a link with an invalid day and slot starts a meal for now', () => {
  const { entry } = buildMeal([], { day: '2027-02-31', slot: 'brunch' });

  expect(entry).toMatchObject({ day: TEST_DAY, mealSlot: 'lunch', time: '12:30' });
});

test.each(['93,5', '93.5', ' 93.50 '])('the amount %j is 93.5', (text) => {
  expect(parseAmount(text, '.')).toEqual({ amount: 93.5 });
});

test.each(['93x', '-2', '10001'])('a meal with the amount %j is refused', async (text) => {
  const meal = buildMeal([buildQuickDish('Soup', 300, parseAmount(text, '.').amount)]);

  await expect(prepareMeal(meal)).rejects.toThrow('Correct the amount of Soup.');
});

test('a meal without dishes is refused', async () => {
  await expect(prepareMeal(buildMeal([]))).rejects.toThrow('Add a food');
});

test('a dish that nobody has is refused', async () => {
  const meal = buildMeal([buildQuickDish('Soup', 300, 0)]);

  await expect(prepareMeal(meal)).rejects.toThrow('Enter an amount of Soup');
});

test('saving drops empty portions and those of deleted persons', async () => {
  const childId = await addPerson(services, { name: 'Child' });
  const amounts = { [OWNER_PERSON_ID]: 1, [childId]: 0, 'deleted-person': 1 };

  const { portions } = await prepareMeal(buildMeal([buildQuickDish('Wine', 120, amounts)]));
  expect(portions).toMatchObject([{ personId: OWNER_PERSON_ID }]);
});

test("saving today's draft uses a food's figures as they were edited meanwhile", async () => {
  const oats = await storeFood(services, { name: 'Oats', per100g: buildNutrition(400) });
  const meal = buildMeal([buildDish(createFoodDish(oats), 50)]);
  await storeFood(services, { ...oats, per100g: buildNutrition(380) });

  expect((await prepareMeal(meal)).dishes).toMatchObject([{ kcal: 380 }]);
});

test('an added person starts with the amounts of the first', () => {
  const meal = setMealPersons(buildMeal([buildQuickDish('Soup', 300, 1.5)]), [
    OWNER_PERSON_ID,
    'child',
  ]);

  expect(meal.portions).toMatchObject([{ amount: 1.5 }, { personId: 'child', amount: 1.5 }]);
});

test('an added person gets their own recent amount', () => {
  const meal = buildMeal([buildQuickDish('Soup', 300, 1.5)]);
  const recentDishes = [buildQuickDish('Soup', 300, { child: 0.5 })];

  const { portions } = setMealPersons(meal, [OWNER_PERSON_ID, 'child'], recentDishes);
  expect(portions).toMatchObject([{ amount: 1.5 }, { personId: 'child', amount: 0.5 }]);
});

test('changing the unit keeps the weight', () => {
  const egg = createCustomFood({ id: 'egg', name: 'Egg', per100g: buildNutrition(150) });
  const meal = buildMeal([buildDish(createFoodDish(egg), 150)]);

  expect(setDishUnit(meal, meal.dishes[0], buildUnit('egg')).portions).toMatchObject([
    { amount: 3 },
  ]);
});

test.each([
  ['150 g', 150, GRAM_UNIT],
  ['1 egg', 1, buildUnit('egg')],
  ['2 eggs', 2, buildUnit('egg')],
  ['2 thin slices', 2, buildUnit('thin slice')],
  ['2 × Scheibe', 2, buildUnit('Scheibe')],
  ['2 × 0.5 cup', 2, buildUnit('0.5 cup')],
])('an amount reads "%s"', (expected, amount, unit) => {
  expect(formatAmount(amount, unit, (value) => String(value))).toBe(expected);
});

test.each([
  ['Pizza out, 800 kcal', 'Pizza out', 800],
  ['Pizza out 800KCAL ', 'Pizza out', 800],
  ['Pizza out - 800 Calories', 'Pizza out', 800],
  ['Pizza out (800\u00a0kcal)', 'Pizza out', 800],
  ['Latte; 93,5 cal', 'Latte', 93.5],
  ['Buffet, 1 200 kcal', 'Buffet', 1200],
  ['Menu 12', 'Menu 12', null],
])('the quick meal %j is read', (text, name, kcal) => {
  expect(parseQuickMeal(text)).toMatchObject({ name, kcal, protein: null });
});

test.each([
  ['Buffet 1,200 kcal', '1,200 is unclear'],
  ['Menu 2 800 kcal', 'The calories in the name are unclear'],
  ['800 kcal', 'Enter a name'],
])('the quick meal %j is refused', (text, expectedMessage) => {
  expect(() => parseQuickMeal(text)).toThrow(expectedMessage);
});
