import { captureScreen } from './capture';
import { SAMPLE_RECIPE_IDS } from '../../dev/samples/recipes';
import { getButton, getCard, getTextbox, openCard, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';

test('empty recipe list and import', async ({ page, openApp }) => {
  await openApp({ path: '/recipes' });
  await getButton(page, 'Import a recipe').waitFor();
  await captureScreen(page, 'recipes-empty');
  await pressButton(page, 'Import a recipe');
  await getTextbox(page, 'Page source').fill('<h1>About us</h1>');
  await captureScreen(page, 'recipe-import');
  await pressButton(page, 'Enter manually');
  await getTextbox(page, 'Title').waitFor();
  await captureScreen(page, 'recipe-editor-empty');
});

test('recipe list and page', async ({ page, openApp }) => {
  await openApp({ path: '/recipes', withSamples: true });
  await getCard(page, 'Bean chilli').waitFor();
  await captureScreen(page, 'recipes');
  await openCard(page, 'Lentil and feta bowl');
  await pressButton(page, 'More servings');
  await pressButton(page, 'More servings');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'recipe');
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'recipe-steps');
});

test('recipe editor', async ({ page, openApp }) => {
  await openApp({ path: `/recipe/${SAMPLE_RECIPE_IDS.beanChilli}`, withSamples: true });
  await getButton(page, 'Match').waitFor();
  await captureScreen(page, 'recipe-imported');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'recipe-editor');
  await page.getByRole('tab', { name: 'Nutrition' }).click();
  await captureScreen(page, 'recipe-matching');
  await page.getByRole('button', { name: /^2 tbsp olive oil/ }).click();
  await captureScreen(page, 'recipe-ingredient');
});
