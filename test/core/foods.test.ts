import { createCustomFood } from '@/core/foods/food';
import { formatFoodInput, parseFoodInput } from '@/core/foods/foodInput';
import {
  deleteFood,
  FOOD_PAGE_SIZE,
  getFood,
  getFoodPage,
  saveFood,
  savePickedFood,
  searchSavedFoods,
} from '@/core/foods/foods';

import { createTestServices } from '../fakes/testServices';

const EGG = createCustomFood({
  id: 'egg',
  name: 'Egg',
  per100g: { kcal: 143, protein: 12.6, carbs: 0, fat: null },
  portions: [
    { id: 'small', name: 'small egg', grams: 38 },
    { id: 'large', name: 'large egg', grams: 50.5 },
  ],
});

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function storeFood(food) {
  return services.database.write((writer) => saveFood(writer, food));
}

function readFood(foodId) {
  return services.database.read((reader) => getFood(reader, foodId));
}

function pickFood(food) {
  return services.database.write((writer) => savePickedFood(writer, food));
}

async function storeNamedFoods(names) {
  for (const name of names)
    await storeFood({ ...EGG, id: services.generateId(), name, portions: [] });
}

async function searchNames(query) {
  const foods = await services.database.read((reader) => searchSavedFoods(reader, query));
  return foods.map((food) => food.name);
}

async function submitForm(values) {
  return storeFood(parseFoodInput({ ...formatFoodInput(EGG, '.'), ...values }, '.'));
}

describe('saved foods', () => {
  test('a food is read back with its portions, zeros and unknown values', async () => {
    await storeFood(EGG);

    expect(await readFood(EGG.id)).toEqual(EGG);
  });

  test('saving again updates, adds and removes portions', async () => {
    const portions = [
      { id: 'yolk', name: 'yolk', grams: 17 },
      { id: 'large', name: 'egg', grams: 55 },
    ];
    await storeFood(EGG);
    await storeFood({ ...EGG, portions });

    expect((await readFood(EGG.id)).portions).toEqual(portions);
  });

  test('deleting a food deletes its portions', async () => {
    await storeFood(EGG);
    await services.database.write((writer) => deleteFood(writer, EGG.id));

    expect(await readFood(EGG.id)).toBeNull();
    expect(services.connection.prepare('select * from foodPortions').all()).toEqual([]);
  });

  test('a barcode belongs to one food, in either of its forms', async () => {
    await submitForm({ barcode: '036000291452' });

    await expect(
      submitForm({ id: 'other', portions: [], barcode: '0036000291452' }),
    ).rejects.toThrow('“Egg” already has this barcode.');
  });

  test('pages list each food once when names repeat', async () => {
    await storeNamedFoods(Array(FOOD_PAGE_SIZE + 3).fill('Rice'));

    const first = await services.database.read((reader) => getFoodPage(reader, '', null));
    const second = await services.database.read((reader) =>
      getFoodPage(reader, '', first.nextCursor),
    );

    expect(new Set([...first.foods, ...second.foods].map((food) => food.id)).size).toBe(
      FOOD_PAGE_SIZE + 3,
    );
    expect(second).toMatchObject({ foods: { length: 3 }, nextCursor: null });
  });
});

describe('search', () => {
  test.each(['creme', 'FRAÎCHE', 'half crème', 'half-fat'])(
    '%j finds "Crème fraîche, half fat"',
    async (query) => {
      await storeNamedFoods(['Crème fraîche, half fat', 'Milk']);

      expect(await searchNames(query)).toEqual(['Crème fraîche, half fat']);
    },
  );

  test.each([
    ['eggs', 'Egg'],
    ['tomatoes', 'Tomato'],
    ['cherries', 'Cherry'],
    ['cherry', 'Cherries'],
  ])('%j finds %j', async (query, name) => {
    await storeNamedFoods([name, 'Milk']);

    expect(await searchNames(query)).toEqual([name]);
  });

  test('names that start with the query come first', async () => {
    await storeNamedFoods(['Goat cheese', 'Rolled oats', 'Oat drink', 'Oats']);

    expect(await searchNames('oat')).toEqual(['Oats', 'Oat drink', 'Rolled oats', 'Goat cheese']);
  });

  test('SQL wildcards are plain text', async () => {
    await storeNamedFoods(['Milk 2%', 'Milk']);

    expect(await searchNames('%')).toEqual(['Milk 2%']);
  });
});

describe('picking a result', () => {
  test('saves it', async () => {
    const [result] = services.foodSources.usda.foods;
    await pickFood(result);

    expect(await readFood(result.id)).toEqual(result);
  });

  test('keeps the corrections that the user made to it', async () => {
    const [result] = services.foodSources.usda.foods;
    await storeFood({ ...result, per100g: { ...result.per100g, kcal: 600 } });

    expect((await pickFood(result)).per100g.kcal).toBe(600);
  });

  test('prefers a custom food with the same barcode', async () => {
    const [result] = services.foodSources.openFoodFacts.foods;
    await storeFood({ ...EGG, barcode: result.barcode });

    expect((await pickFood(result)).id).toBe(EGG.id);
  });

  test('does not save one without calories', async () => {
    const [result] = services.foodSources.usda.foods;

    expect(await pickFood({ ...result, per100g: { ...result.per100g, kcal: null } })).toBeNull();
    expect(await readFood(result.id)).toBeNull();
  });
});

describe('the form', () => {
  const EMPTY_NUTRITION = { kcal: '', protein: '', carbs: '', fat: '' };

  test.each(['.', ','])('leaves an untouched food unchanged with the separator %j', (separator) => {
    expect(parseFoodInput(formatFoodInput(EGG, separator), separator)).toEqual(EGG);
  });

  test('converts the values of a serving to 100 g', async () => {
    const food = await submitForm({
      basisGrams: '40',
      nutrition: { ...EMPTY_NUTRITION, kcal: '150', fat: '2,5' },
    });

    expect(food.per100g).toEqual({ kcal: 375, protein: null, carbs: null, fat: 6.25 });
  });

  test('skips an empty portion row', async () => {
    const food = await submitForm({ portions: [{ id: 'a', name: ' ', grams: '' }] });

    expect(food.portions).toEqual([]);
  });

  test.each([
    ['name', { name: '  ' }],
    ['brand', { brand: 'x'.repeat(201) }],
    ['barcode', { barcode: '123' }],
    ['basisGrams', { basisGrams: '0' }],
    ['kcal', { nutrition: { ...EMPTY_NUTRITION, kcal: '1590' } }],
    ['fat', { basisGrams: '30', nutrition: { ...EMPTY_NUTRITION, fat: '31' } }],
    ['portions.a.name', { portions: [{ id: 'a', name: '', grams: '50' }] }],
    ['portions.a.grams', { portions: [{ id: 'a', name: 'egg', grams: '' }] }],
    [
      'portions.b.name',
      {
        portions: [
          { id: 'a', name: 'egg', grams: '50' },
          { id: 'b', name: 'Egg', grams: '60' },
        ],
      },
    ],
  ])('names a mistake in %s and saves nothing', async (field, values) => {
    await expect(submitForm(values)).rejects.toMatchObject({ field });
    expect(await readFood(EGG.id)).toBeNull();
  });
});
