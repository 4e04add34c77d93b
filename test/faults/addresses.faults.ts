import { v7 as createUuid } from 'uuid';

import { expect, test } from '../e2e/support/fixtures';
import { addDalRecipe } from '../support/recipes';
import { addTable } from '../support/tables';

const DAMAGED_VALUES = ['constructor', '2027-02-30', '0000-01-01', '9999-12-31', '9e15', '%E0%A4'];

/** Lets a screen's first reads finish and render. */
const SETTLE_DELAY_MS = 300;

/** The addresses that take parameters, with `value` for each of them. */
function listAddresses(value, { recipeId, tableId }) {
  const formatQuery = (names) => names.replace(/\w+/g, (name) => `${name}=${value}`);
  return [
    `/?${formatQuery('kind&day&tag')}`,
    `/${value}`,
    `/entry/${value}`,
    `/entry/${createUuid()}/edit?kind=block&${formatQuery('day&startAt&endAt')}`,
    `/entry/${createUuid()}/edit?kind=meal&${formatQuery('day&slot&personId&recipeId')}`,
    `/new/${value}`,
    `/planner/month/${value}`,
    `/planner/${value}/${value}`,
    `/meals/${value}?${formatQuery('view&personId')}`,
    `/recipe/${recipeId}?${formatQuery('servings')}`,
    `/recipe/${recipeId}/edit?${formatQuery('tab')}`,
    `/table/${createUuid()}/edit?${formatQuery('starter')}`,
    `/table/${tableId}/rows?${formatQuery('fieldId&firstDay&lastDay')}`,
    `/template/${createUuid()}/edit?${formatQuery('kind')}`,
  ];
}

for (const value of DAMAGED_VALUES) {
  test(`every address with ${value} for its parameters opens a screen`, async ({
    page,
    openApp,
  }) => {
    const ids = await openApp({
      seed: async (services) => ({
        recipeId: await addDalRecipe(services),
        tableId: (await addTable(services)).id,
      }),
    });
    const faults = [];
    page.on('pageerror', (error) => faults.push(`${page.url()}: ${error.message}`));

    for (const address of listAddresses(value, ids)) {
      await page.goto(address);
      await expect.soft(page.getByRole('button').first(), address).toBeVisible({ timeout: 5_000 });
      await page.waitForTimeout(SETTLE_DELAY_MS);
    }

    expect(faults).toEqual([]);
  });
}
