import { captureScreen } from './capture';
import { seedMeals } from '../../dev/samples/meals';
import { seedRecipes } from '../../dev/samples/recipes';
import { getButton, getTextbox, openSection, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { toggleCheckbox } from '../e2e/support/meals';

async function seedSampleMeals({ database }) {
  await database.write(seedRecipes);
  await database.write(seedMeals);
}

test('empty meal plan', async ({ page, openApp }) => {
  await openApp({ path: '/meals' });
  await getButton(page, 'Plan actions').waitFor();
  await captureScreen(page, 'meals-empty');
  await pressButton(page, 'Add');
  await getButton(page, 'Quick meal').waitFor();
  await captureScreen(page, 'meal-editor-empty');
  await pressButton(page, 'Quick meal');
  await captureScreen(page, 'meal-quick');
  await page.goto('/persons');
  await getButton(page, 'Me').waitFor();
  await captureScreen(page, 'persons-empty');
});

test('meal day, editor and detail', async ({ page, openApp }) => {
  await openApp({ path: '/meals?view=day', seed: seedSampleMeals });
  await getButton(page, 'Add breakfast').waitFor();
  await captureScreen(page, 'meals-day');
  await page.getByRole('tab', { name: /Saturday/ }).click();
  await captureScreen(page, 'meals-day-incomplete');
  await pressButton(page, 'Fix');
  await getButton(page, 'Fill in').waitFor();
  await captureScreen(page, 'meal-detail');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add breakfast');
  await getButton(page, 'Eggs + Toast').waitFor();
  await captureScreen(page, 'meal-editor-recent');
  await pressButton(page, 'Eggs + Toast');
  await toggleCheckbox(page, 'Child');
  await captureScreen(page, 'meal-editor');
  await pressButton(page, 'Add food or recipe');
  await getTextbox(page, 'Search foods').fill('le');
  await captureScreen(page, 'meal-search');
});

test('week grid, copying, shopping and persons', async ({ page, openApp }) => {
  await openApp({ path: '/meals?view=week', seed: seedSampleMeals });
  await getButton(page, 'Plan actions').waitFor();
  await captureScreen(page, 'meals-week');
  await page
    .getByRole('button', { name: /^Salmon tray bake/ })
    .first()
    .click();
  await pressButton(page, 'Copy to other days');
  await toggleCheckbox(page, /Wednesday/);
  await captureScreen(page, 'meal-copy');
  await pressButton(page, 'Close');
  await pressButton(page, 'Shopping list');
  await captureScreen(page, 'meals-shopping');
  await pressButton(page, 'Close');
  await pressButton(page, 'Person: Everyone');
  await page.getByRole('radio', { name: 'Child' }).click();
  await captureScreen(page, 'meals-week-person');
  await pressButton(page, 'Plan actions');
  await pressButton(page.getByRole('dialog'), 'Copy week');
  await captureScreen(page, 'meals-copy-week');
  await pressButton(page, 'Close');
  await openSection(page, 'Persons');
  await pressButton(page, 'Child');
  await captureScreen(page, 'person-editor');
});
