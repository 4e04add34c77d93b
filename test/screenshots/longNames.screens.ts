import { captureScreen } from './capture';
import { test } from '../e2e/support/fixtures';
import {
  fillPathPattern,
  getPathParameters,
  listRoutes,
  navigateInPage,
} from '../e2e/support/routes';

const SUFFIX = ' at the Donaudampfschifffahrtsgesellschaft quay';

const NAME_COLUMNS = {
  checklistItems: 'text',
  customTables: 'name',
  dishes: 'name',
  entries: 'title',
  fieldChoices: 'label',
  foods: 'name',
  persons: 'name',
  recipeIngredients: 'line',
  recipes: 'title',
  tableFields: 'label',
  templates: 'name',
};

function lengthenNames(services) {
  for (const [tableName, column] of Object.entries(NAME_COLUMNS)) {
    services.connection
      .prepare(`update ${tableName} set ${column} = ${column} || ? where ${column} != ''`)
      .run(SUFFIX);
  }
  return getPathParameters(services);
}

test('every route with very long names', async ({ page, openApp }) => {
  test.slow();
  const parameters = await openApp({ withSamples: true, seed: lengthenNames });
  for (const { pattern } of listRoutes()) {
    await navigateInPage(page, fillPathPattern(pattern, parameters));
    await captureScreen(page, `long-${pattern.replace(/\W+/g, '-').replace(/-$/, '') || 'feed'}`);
  }
});
