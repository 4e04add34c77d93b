import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../fakes/testServices';
import { addDalRecipe, buildJsonLdPage, DAL_RECIPE_DATA } from '../support/recipes';
import { pressButton, renderApp } from './support/renderApp';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function importPage(html) {
  services.pageFetcher.pages.set('https://recipes.example/dal', html);
  renderApp(services, { path: 'recipes/import' });
  fireEvent.changeText(await screen.findByLabelText('Recipe link'), 'recipes.example/dal');
  await pressButton('Import');
}

test('an imported recipe says that it uses the nutrition of its page', async () => {
  await importPage(buildJsonLdPage(DAL_RECIPE_DATA));
  await pressButton('Save');

  expect(await screen.findByText('Using the page’s own nutrition')).toBeVisible();
  expect(screen.getByText('410 kcal')).toBeVisible();
});

test('a page without a recipe leads to the editor, with its link kept', async () => {
  await importPage('<h1>About us</h1>');
  expect(
    await screen.findByText('No recipe found on that page — enter it manually.'),
  ).toBeVisible();

  await pressButton('Enter manually');
  expect(await screen.findByLabelText('Link')).toHaveDisplayValue('https://recipes.example/dal');
});

test('the recipe page scales with the servings', async () => {
  renderApp(services, { path: `recipe/${await addDalRecipe(services)}` });
  await pressButton('More servings');

  expect(screen.getByRole('checkbox', { name: '500 g red lentils' })).toBeVisible();
});

test('a weight that cannot be estimated is asked for', async () => {
  const recipeId = await addDalRecipe(services, { ingredients: ['1 bag red lentils'] });
  renderApp(services, { path: `recipe/${recipeId}/edit?tab=nutrition` });
  await pressButton('1 bag red lentils: Choose a food');
  await pressButton('Red lentils');
  expect(
    await screen.findByText('How many grams is this, for the whole recipe?'),
  ).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Weight'), '800');
  await pressButton('Done');
  expect(await screen.findByText('700 kcal')).toBeVisible();
});

test('saving from the Nutrition tab shows the invalid field of the other tab', async () => {
  renderApp(services, { path: 'recipe/new-id/edit?tab=nutrition' });
  await pressButton('Save');

  expect(await screen.findByText('Give the recipe a title.')).toBeVisible();
});
