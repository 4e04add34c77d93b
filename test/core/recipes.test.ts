import fc from 'fast-check';

import { deleteFood, saveFood } from '@/core/foods/foods';
import { recallIngredients, rememberIngredient } from '@/core/recipes/ingredientAnswers';
import {
  commitRecipeDraft,
  listRecipeDrafts,
  openRecipeDraft,
  storeRecipeDraft,
} from '@/core/recipes/recipeDrafts';
import { getRecipe, searchRecipes } from '@/core/recipes/recipes';
import { buildShoppingItems } from '@/core/recipes/shoppingItems';

import { createTestServices } from '../fakes/testServices';
import { PROPERTY_OPTIONS } from '../support/properties';
import { addDalRecipe, LENTILS, OLIVE_OIL } from '../support/recipes';

const PUBLISHED = { kcal: 410, protein: 22, carbs: 58, fat: 10 };
const MATCHED_LENTILS = { line: '400 g red lentils', food: LENTILS };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function loadRecipe(recipeId) {
  return services.database.read((reader) => getRecipe(reader, recipeId));
}

async function addRecipe(values = {}) {
  return loadRecipe(await addDalRecipe(services, values));
}

async function openDraft(recipeId) {
  return (await services.database.read((reader) => openRecipeDraft(reader, recipeId, '.'))).draft;
}

async function commitDraft(draft) {
  await services.database.write((writer) => commitRecipeDraft(writer, draft, '.'));
  return loadRecipe(draft.id);
}

async function recallLine(line) {
  return (await services.database.read((reader) => recallIngredients(reader, [line])))[0];
}

describe('nutrition', () => {
  test('is the sum of the ingredients divided by the servings', async () => {
    const { nutrition } = await addRecipe();

    expect(nutrition.perServing).toEqual({
      kcal: 440,
      protein: 24,
      carbs: 60,
      fat: 12,
      isIncomplete: false,
    });
  });

  test.each([
    ['has no food', '1 onion'],
    ['has no weight', { line: 'A glug of oil', food: OLIVE_OIL, weight: null }],
  ])('is incomplete while an ingredient %s', async (_, ingredient) => {
    const { nutrition } = await addRecipe({ ingredients: [MATCHED_LENTILS, ingredient] });

    expect(nutrition).toMatchObject({
      unresolvedCount: 1,
      perServing: { kcal: 350, isIncomplete: true },
    });
  });

  test('is unknown, not zero, without ingredients', async () => {
    const { nutrition } = await addRecipe({ ingredients: [] });

    expect(nutrition.perServing).toMatchObject({ kcal: null, isIncomplete: true });
  });

  test('is the published one while an ingredient is unresolved', async () => {
    const { nutrition } = await addRecipe({
      publishedNutrition: PUBLISHED,
      ingredients: [MATCHED_LENTILS, 'Salt'],
    });

    expect(nutrition).toMatchObject({
      source: 'published',
      perServing: { ...PUBLISHED, isIncomplete: false },
    });
  });

  test('is calculated once every ingredient is matched or set aside', async () => {
    const ingredients = ['For the dal:', MATCHED_LENTILS, { line: 'Salt', isSetAside: true }];
    const { nutrition } = await addRecipe({ publishedNutrition: PUBLISHED, ingredients });

    expect(nutrition).toMatchObject({
      source: 'ingredients',
      perServing: { kcal: 350, isIncomplete: false },
    });
  });

  test('follows an edited food, and keeps its last values when it is deleted', async () => {
    const { id } = await addRecipe();
    const editedLentils = { ...LENTILS, per100g: { ...LENTILS.per100g, kcal: 300 } };

    await services.database.write((writer) => saveFood(writer, editedLentils));
    const { nutrition } = await loadRecipe(id);
    await services.database.write((writer) => deleteFood(writer, LENTILS.id));

    expect(nutrition.perServing.kcal).toBe(390);
    expect((await loadRecipe(id)).nutrition).toEqual(nutrition);
  });
});

describe('remembered answers', () => {
  test('a food is recalled for another amount and spelling', async () => {
    await addRecipe();

    expect(await recallLine('1 cup Red Lentil, rinsed')).toMatchObject({
      food: { id: LENTILS.id },
      weight: { source: 'estimate' },
    });
  });

  test('a typed weight is recalled per unit, as an estimate', async () => {
    await addRecipe({
      ingredients: [{ line: '2 bunches chard', weight: { grams: 600, source: 'user' } }],
    });

    expect((await recallLine('1 bunch chard')).weight).toEqual({ grams: 300, source: 'estimate' });
  });

  test('a typed weight never overrides the weight that another line states', async () => {
    await addRecipe({
      ingredients: [{ line: '500 g chard', weight: { grams: 400, source: 'user' } }],
    });

    expect((await recallLine('250 g chard')).weight).toEqual({ grams: 250, source: 'weight' });
  });

  test('setting aside is recalled only for the same line', async () => {
    await addRecipe({ ingredients: [{ line: 'Butter, for the tin', isSetAside: true }] });

    expect((await recallLine('butter, for the tin')).isSetAside).toBe(true);
    expect((await recallLine('200 g butter')).isSetAside).toBe(false);
  });

  test('a deleted food is not recalled', async () => {
    await addRecipe();
    await services.database.write((writer) => deleteFood(writer, LENTILS.id));

    expect((await recallLine('100 g red lentils')).food).toBeNull();
  });
});

describe('editing', () => {
  test('a changed amount keeps the row and its food, and changes the weight', async () => {
    const { id, ingredients } = await addRecipe();
    const recipe = await commitDraft({
      ...(await openDraft(id)),
      ingredientText: '0,2 kg red lentils',
    });

    expect(recipe.ingredients).toMatchObject([
      { id: ingredients[0].id, food: LENTILS, weight: { grams: 200 } },
    ]);
  });

  test('ingredients are saved in the order of their lines', async () => {
    const { id } = await addRecipe();
    const allLines = ['1 egg', '1 egg', '2 eggs', '1 onion', 'Salt', 'Sauce:'];
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(allLines), async (lines) => {
        const recipe = await commitDraft({
          ...(await openDraft(id)),
          ingredientText: lines.join('\n'),
        });
        expect(recipe.ingredients.map(({ line }) => line)).toEqual(lines);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('two concurrent edits are both kept', async () => {
    const draft = await openDraft((await addRecipe()).id);
    await commitDraft({ ...draft, title: 'Tarka dal', stepText: 'Boil.' });
    const recipe = await commitDraft({ ...draft, servings: '2', stepText: 'Steam.' });

    expect(recipe).toMatchObject({
      title: 'Tarka dal',
      servings: 2,
      steps: expect.arrayContaining(['Boil.', 'Steam.']),
    });
  });

  test.each([
    ['title', ' '],
    ['servings', ''],
    ['servings', '0'],
    ['servings', 'four'],
    ['sourceUrl', 'my notebook'],
    ['ingredientText', 'x\n'.repeat(201)],
    ['ingredientText', '1 '.repeat(600)],
  ])('an invalid %s is refused by name', async (field, value) => {
    const draft = await openDraft((await addRecipe()).id);

    await expect(commitDraft({ ...draft, [field]: value })).rejects.toMatchObject({ field });
  });

  test('a stored draft is resumed until it is saved', async () => {
    const draft = { ...(await openDraft('new-id')), title: 'Soup', servings: '2' };
    await services.database.write((writer) => storeRecipeDraft(writer, draft));
    expect(await openDraft('new-id')).toEqual(draft);

    await commitDraft(draft);
    expect(await services.database.read(listRecipeDrafts)).toEqual([]);
  });
});

test.each([
  ['', ['Crème brûlée', 'Dal', 'Lentil soup']],
  ['CREME', ['Crème brûlée']],
  ['lentil', ['Lentil soup', 'Dal']],
  ['oil dal', ['Dal']],
  ['%', []],
])('searching for %j finds %j', async (query, titles) => {
  await addRecipe({ title: 'Lentil soup', ingredients: [] });
  await addRecipe({ title: 'Dal' });
  await addRecipe({ title: 'Crème brûlée', ingredients: ['4 eggs'] });

  const recipes = await services.database.read((reader) => searchRecipes(reader, query));

  expect(recipes.map(({ title }) => title)).toEqual(titles);
});

describe('shopping items', () => {
  test.each([
    [['600 g flour', '1 lb flour'], 'Flour: 1.05 kg'],
    [['2 tbsp olive oil', '3 tsp olive oil'], 'Olive oil: 3 tbsp'],
    [['1 cup milk', '5 tbsp milk'], 'Milk: 1½ cups'],
    [['2 onions, diced', '½ large onion'], 'Onions: 3'],
    [['2 garlic cloves', '1 clove garlic'], 'Garlic: 3 cloves'],
    [
      ['2 x 400g cans tomatoes', '400 g can tomatoes', '2 tomatoes'],
      'Tomatoes: 3 × 400 g cans + 2',
    ],
    [['Seasoning:', 'Salt, to taste', '1 l cold water'], 'Salt'],
  ])('%j add up to %j', async (ingredients, text) => {
    const recipe = await addRecipe({ ingredients });

    expect(buildShoppingItems([{ recipe, servings: 4 }])).toMatchObject([{ text }]);
  });

  test.each([
    ['Eggs', 'egg', 'Eggs: 2'],
    ['Rye bread', 'slice', 'Rye bread: 2 slices'],
    ['Muesli', 'bowl', 'Muesli: 100 g'],
  ])('%s logged by the %s gives %j', (name, portionName, text) => {
    const need = { name, foodId: null, grams: 100, portion: { name: portionName, count: 2 } };

    expect(buildShoppingItems([need])).toMatchObject([{ text }]);
  });

  test('recipes are scaled, and a food joins the ingredient that is matched to it', async () => {
    const items = buildShoppingItems([
      { recipe: await addRecipe(), servings: 6 },
      { name: 'Lentils, raw', foodId: LENTILS.id, grams: 50 },
    ]);

    expect(items.map(({ text }) => text)).toEqual(['Olive oil: 60 g', 'Red lentils: 650 g']);
  });
});

test.each([
  '400 g lentils (canned)',
  '1 tin lentils',
  '200 g lentils, cooked',
  '200 g lentils (green)',
])('the food that was matched to plain lentils is not recalled for "%s"', async (line) => {
  await services.database.write(async (writer) => {
    const food = await saveFood(writer, LENTILS);
    await rememberIngredient(writer, {
      line: '200 g lentils',
      food,
      weight: null,
      isSetAside: false,
    });
  });

  expect([(await recallLine('1 kg lentils')).food?.id, (await recallLine(line)).food]).toEqual([
    LENTILS.id,
    null,
  ]);
});
