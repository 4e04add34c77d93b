import { PALETTES } from '@/constants/palettes';
import { createFoodDish } from '@/core/meals/dish';

import {
  getButton,
  getCard,
  getTextbox,
  getVisibleText,
  openSection,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addQuickMeal, addSavedDish, fillFields, getGroup, toggleCheckbox } from './support/meals';
import {
  addMeal,
  addPerson,
  buildDish,
  buildNutrition,
  buildQuickDish,
  setOwnerTargets,
  storeFood,
} from '../support/meals';
import { buildJsonLdPage } from '../support/recipes';

function toCssColor(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  return `rgb(${channels.join(', ')})`;
}

function getMealButtons(page, namePattern) {
  return page.getByRole('button', { name: namePattern });
}

async function importRecipe(page, data) {
  const html = buildJsonLdPage({ '@type': 'Recipe', recipeInstructions: ['Cook.'], ...data });
  await page.goto('/recipes/import');
  await getTextbox(page, 'Page source').fill(html);
  await pressButton(page, 'Save');
  await getButton(page, 'Plan a meal').waitFor();
}

async function copyGridMeal(page, namePattern, weekdays) {
  await getMealButtons(page, namePattern).first().click();
  await pressButton(page, 'Copy to other days');
  for (const weekday of weekdays) await toggleCheckbox(page, weekday);
  await pressButton(page, `Copy to ${weekdays.length} days`);
}

test('acceptance 3: meals of 2300 kcal against a target of 2000 show amber @both', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openSection(page, 'Persons');
  await pressButton(page, 'Me');
  await getTextbox(page, 'Calories').fill('2000');
  await pressButton(page, 'Save person');

  await openSection(page, 'Meals');
  for (const [Name, Calories] of [
    ['Big lunch', '1500'],
    ['Pizza out', '800'],
  ]) {
    await pressButton(page, 'Add');
    await addQuickMeal(page, { Name, Calories });
    await pressButton(page, 'Save');
  }

  const dayTotal = page.getByRole('button', { name: /2,300.*15% over/ });
  await expect(dayTotal).toContainText('15% over');
  await expect(dayTotal).toHaveCSS('background-color', toCssColor(PALETTES.iris.light.amber.fill));
});

test('a newcomer makes a person and a food while adding a meal', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Meal');
  await pressButton(page, 'Add person');
  await fillFields(page, { Name: 'Child', Calories: '1500' });
  await pressButton(page, 'Save person');
  await pressButton(page, 'Add food or recipe');
  await pressButton(page, 'Add custom food');
  await pressButton(page, 'Add portion');
  await fillFields(page, { Name: 'Egg', Calories: '150', Protein: '12,5', Carbs: '1', Fat: '10' });
  await fillFields(page, { 'Portion 1 name': 'egg', 'Portion 1 weight': '60' });
  await pressButton(page, 'Save food');
  await pressButton(page, 'More for Me');
  await saveEntry(page);

  await expect(getGroup(page, 'Me')).toContainText('2 eggs');
  await pressButton(page, 'Back');
  await expect(getCard(page, 'Egg')).toContainText(
    /Lunch \| Me, Child.*Protein 15 g.*Me 180 kcal \| Child 90 kcal/,
  );
});

test('a usual breakfast takes three taps', async ({ page, openApp }) => {
  const dishes = [buildQuickDish('Eggs', 75, 2), buildQuickDish('Toast', 200)];
  await openApp({
    path: '/meals',
    seed: (services) => addMeal(services, dishes, { day: '2027-01-06', slot: 'breakfast' }),
  });

  await pressButton(page, 'Add breakfast');
  await pressButton(page, 'Eggs + Toast');
  await pressButton(page, 'Save');

  await expect(getGroup(page, 'Breakfast')).toContainText(/Eggs \+ Toast\s*350 kcal/);
});

test('another day is one tap away on a short phone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp({ path: '/meals' });

  await page.getByRole('tab', { name: /Saturday/ }).click();

  await expect(page.getByRole('heading', { name: 'Sat 9 Jan' })).toBeVisible();
});

test('a mistyped amount is refused and kept until it is corrected', async ({ page, openApp }) => {
  await openApp({
    seed: (services) => storeFood(services, { name: 'Rice', per100g: buildNutrition(200) }),
  });
  await startEntry(page, 'Meal');
  await addSavedDish(page, 'Rice');
  await getTextbox(page, 'Amount').fill('93x');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a number.',
    'Correct the amount of Rice.',
  ]);
  await expect(getTextbox(page, 'Amount')).toHaveValue('93x');

  await getTextbox(page, 'Amount').fill('93,5');
  await saveEntry(page);
  await expect(getGroup(page, 'Me')).toContainText(/187 kcal.*93\.5 g/);
});

test('an unsaved meal survives a reload', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Meal');
  await addQuickMeal(page, { Name: 'Pizza out, 800 kcal' });
  await getTextbox(page, 'Amount').fill('0.5');
  await page.reload();

  await expect(getGroup(page, 'Pizza out')).toContainText('400 kcal');
});

test('removing a dish can be undone', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Meal');
  await addQuickMeal(page, { Name: 'Pizza out, 800 kcal' });
  await pressButton(page, 'Remove Pizza out');
  await expect(getGroup(page, 'Pizza out')).toBeHidden();
  await pressButton(page, 'Undo');

  await expect(getGroup(page, 'Pizza out')).toContainText('800 kcal');
});

test('an incomplete past day leads to its food, and is updated on request', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/meals/2027-01-05',
    async seed(services) {
      const rice = await storeFood(services, {
        name: 'Rice',
        per100g: buildNutrition(200, { fat: null }),
      });
      await addMeal(services, [buildDish(createFoodDish(rice), 300)], { day: '2027-01-05' });
    },
  });
  await pressButton(page, 'Fix');
  await pressButton(page, 'Fill in');
  await getTextbox(page, 'Fat').fill('2');
  await pressButton(page, 'Save');
  await pressButton(page, 'Update 1 meal');

  await expect(getGroup(page, 'Me')).toContainText('Fat 6 g');
  await expect(getButton(page, 'Fill in')).toBeHidden();
});

test('moving a meal can be undone', async ({ page, openApp }) => {
  await openApp({
    path: '/meals?view=week',
    seed: (services) => addMeal(services, [buildQuickDish('Stew', 600)]),
  });
  await getMealButtons(page, /^Stew/).click();
  await pressButton(page, 'Move');
  await page.getByRole('radio', { name: 'Friday' }).click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await pressButton(page, 'Move');
  await expect(getMealButtons(page, /^Stew/)).toHaveAccessibleName(/dinner for Me on Fri/);

  await pressButton(page, 'Undo');
  await expect(getMealButtons(page, /^Stew/)).toHaveAccessibleName(/lunch for Me on Thu/);
});

test('an empty week is filled from the week before, with Undo @desktop', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/meals/2027-01-12',
    seed: (services) => addMeal(services, [buildQuickDish('Stew', 600)]),
  });
  await pressButton(page, 'Copy week');
  await pressButton(page, 'Copy');
  await expect(getMealButtons(page, /^Stew/)).toHaveAccessibleName(/lunch for Me on Thu,? 14 Jan/);

  await pressButton(page, 'Undo');
  await expect(getMealButtons(page, /^Stew/)).toBeHidden();
});

test('the T key returns the grid to this week @desktop', async ({ page, openApp }) => {
  await openApp({ path: '/meals/2027-03-02' });
  await getButton(page, 'Plan actions').waitFor();
  await page.keyboard.press('t');

  await expect(page.getByRole('heading', { name: 'Meals | 4 – 10 Jan' })).toBeVisible();
});

test('a week for four is planned from two imported recipes and shopped for @desktop', async ({
  page,
  openApp,
}) => {
  await openApp({
    async seed(services) {
      await setOwnerTargets(services, { kcal: 2000 });
      for (const name of ['Partner', 'Teenager', 'Toddler']) await addPerson(services, { name });
    },
  });
  const nutrition = {
    calories: '600 kcal',
    proteinContent: '30 g',
    carbohydrateContent: '70 g',
    fatContent: '20 g',
  };
  await importRecipe(page, {
    name: 'Dal',
    recipeYield: 4,
    recipeIngredient: ['400 g red lentils', '2 onions'],
    nutrition,
  });
  await importRecipe(page, {
    name: 'Risotto',
    recipeYield: 2,
    recipeIngredient: ['200 g rice', '1 onion'],
    nutrition,
  });

  await pressButton(page, 'Plan a meal');
  await page.getByRole('radio', { name: 'Lunch' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-11');
  await toggleCheckbox(page, 'Everyone');
  await saveEntry(page);

  await page.goto('/meals/2027-01-11');
  await getMealButtons(page, /^Add dinner for Me on Mon/).click();
  await addSavedDish(page, 'Dal');
  await toggleCheckbox(page, 'Everyone');
  await getTextbox(page, 'Amount for Toddler').fill('0.5');
  await pressButton(page, 'Save');

  const otherWeekdays = ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
  await copyGridMeal(page, /^Dal/, otherWeekdays);
  await copyGridMeal(page, /^Risotto/, otherWeekdays);
  await expect(getMealButtons(page, /^Total for Toddler.*: 900 kcal/)).toHaveCount(7);

  await pressButton(page, 'Shopping list');
  await pressButton(page, 'Create checklist');
  // 24.5 servings of dal and 28 of risotto.
  for (const line of ['Onion: 27', 'Red lentils: 2.45 kg', 'Rice: 2.8 kg']) {
    await expect(page.getByRole('checkbox', { name: line })).toBeVisible();
  }
  await expect(getVisibleText(page, 'Shopping for 11 – 17 Jan')).toBeVisible();
});
