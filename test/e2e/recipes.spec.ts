import { createRecipeDish } from '@/core/meals/dishSources';

import {
  getButton,
  getCard,
  getTextbox,
  getVisibleText,
  openCard,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addMeal, addRecipe, buildDish, buildNutrition } from '../support/meals';
import { addDalRecipe, addRecipeFoods, buildJsonLdPage, DAL_RECIPE_DATA } from '../support/recipes';

const DAL_URL = 'https://recipes.example/dal';
const DAL_PAGE = buildJsonLdPage(DAL_RECIPE_DATA);

function getNutritionPanel(page) {
  return page.getByRole('group', { name: 'Nutrition per serving' });
}

async function matchFood(page, line, foodName) {
  await pressButton(page, `${line}: Choose a food`);
  await pressButton(page.getByRole('dialog'), foodName);
}

async function saveRecipe(page) {
  await pressButton(page, 'Save');
  await getButton(page, 'Plan a meal').waitFor();
}

test('an imported recipe uses the page nutrition until every ingredient is resolved', async ({
  page,
  openApp,
  expectedProblems,
}) => {
  expectedProblems.push(/^Request to https:\/\/recipes\.example\/dal$/);
  await page.route(DAL_URL, (route) =>
    route.fulfill({ body: DAL_PAGE, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openApp({ path: '/recipes', seed: addRecipeFoods });
  await pressButton(page, 'Import a recipe');
  await getTextbox(page, 'Recipe link').fill(DAL_URL);
  await pressButton(page, 'Import');
  await saveRecipe(page);
  await expect(getNutritionPanel(page)).toContainText(/410 kcal.*Using the page’s own nutrition/);

  await pressButton(page, 'Match');
  await matchFood(page, '400 g red lentils', 'Red lentils');
  await matchFood(page, '40 g olive oil', 'Olive oil');
  await pressButton(page.getByRole('group', { name: 'Salt, to taste' }), 'Set aside');
  await saveRecipe(page);

  await expect(getNutritionPanel(page)).toContainText(/440 kcal.*Calculated from the ingredients/);
});

test('a link that the browser cannot fetch is explained, and the saved page is taken', async ({
  page,
  openApp,
  expectedProblems,
}) => {
  expectedProblems.push(/recipes\.example/);
  await page.route(DAL_URL, (route) => route.abort());
  await openApp({ path: '/recipes/import' });
  await getTextbox(page, 'Recipe link').fill(DAL_URL);
  await pressButton(page, 'Import');
  await expect(page.getByRole('alert')).toContainText('may not read that site');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a saved page');
  await (
    await fileChooser
  ).setFiles({ name: 'dal.html', mimeType: 'text/html', buffer: Buffer.from(DAL_PAGE) });

  await expect(getTextbox(page, 'Title')).toHaveValue('Weeknight dal');
  await expect(getTextbox(page, 'Link')).toHaveValue(DAL_URL);
});

test('pasted page source is imported with the matches remembered from another recipe', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/recipes/import', seed: addDalRecipe });
  await getTextbox(page, 'Page source').fill(DAL_PAGE);
  await page.getByRole('tab', { name: 'Nutrition' }).click();

  await expect(getVisibleText(page, 'Red lentils | 400 g | 1,400 kcal')).toBeVisible();
  await expect(getNutritionPanel(page)).toContainText('1 ingredient to match or set aside');
});

test('an estimated weight is marked and can be corrected', async ({ page, openApp }) => {
  await openApp({
    path: (recipeId) => `/recipe/${recipeId}/edit?tab=nutrition`,
    seed: (services) => addDalRecipe(services, { ingredients: ['1½ cups red lentils'] }),
  });
  await matchFood(page, '1½ cups red lentils', 'Red lentils');
  await expect(getTextbox(page, 'Weight')).toHaveValue('285');
  await expect(page.getByRole('dialog')).toContainText('An estimate');

  await getTextbox(page, 'Weight').fill('320');
  await pressButton(page, 'Done');
  await expect(getNutritionPanel(page)).toContainText('280 kcal');
});

test('typed text survives leaving the editor and a reload', async ({ page, openApp }) => {
  await openApp({ path: '/recipes' });
  await pressButton(page, 'Add recipe');
  await pressButton(page, 'Write or paste a recipe');
  await getTextbox(page, 'Ingredients').pressSequentially('2 leeks');
  await getTextbox(page, 'Title').fill('Leek soup');
  await page.goBack();
  await getCard(page, 'Draft: Leek soup').waitFor();
  await page.reload();
  await openCard(page, 'Draft: Leek soup');

  await expect(getTextbox(page, 'Ingredients')).toHaveValue('2 leeks');
});

test('discarding changes asks first and restores the saved recipe', async ({ page, openApp }) => {
  await openApp({ path: (recipeId) => `/recipe/${recipeId}`, seed: addDalRecipe });
  await pressButton(page, 'Edit');
  await getTextbox(page, 'Title').fill('Mistake');
  await pressButton(page, 'Discard');
  await pressButton(page.getByRole('dialog'), 'Discard');
  await pressButton(page, 'Edit');

  await expect(getTextbox(page, 'Title')).toHaveValue('Weeknight dal');
});

test('saving an edited recipe asks before it changes a past meal', async ({ page, openApp }) => {
  async function addPastMeal(services) {
    const recipe = await addRecipe(services, {
      title: 'Soup',
      servings: 2,
      publishedNutrition: buildNutrition(300),
    });
    await addMeal(services, [buildDish(createRecipeDish(recipe))], { day: '2026-12-01' });
    return recipe.id;
  }
  await openApp({
    path: (recipeId) => `/recipe/${recipeId}/edit?tab=nutrition`,
    seed: addPastMeal,
  });
  await getTextbox(page, 'Calories').fill('350');
  await pressButton(page, 'Save');
  await pressButton(page.getByRole('dialog', { name: 'Update past meals too?' }), 'Keep as logged');

  await expect(getCard(page, 'Soup')).toContainText('350 kcal');
});

test('the list is searched by ingredient', async ({ page, openApp }) => {
  await openApp({ path: '/recipes', withSamples: true });
  await getTextbox(page, 'Search recipes').fill('broccoli');

  await expect(page.getByRole('article')).toHaveText([/Salmon tray bake/]);
});

test('a deleted recipe leaves the list', async ({ page, openApp }) => {
  await openApp({ path: '/recipes', seed: addDalRecipe });
  await openCard(page, 'Weeknight dal');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete this recipe?' }), 'Delete');

  await expect(getVisibleText(page, /^No recipes yet/)).toBeVisible();
});
