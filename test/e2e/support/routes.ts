import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { RIDGE_ENTRY_ID } from '../../../dev/samples/writing';
import { TEST_DAY } from '../../fakes/fakeClock';

const APP_DIRECTORY = 'src/app';

/** Reads the route tables as text, since Node cannot import their React Native components. */
export function listRoutes() {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.basename(filePath) === 'routes.ts')
    .map((filePath) => readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\bpath: '(.*?)'.*?\btitle: '(.*?)'/gs)])
    .map(([, pattern, title]) => ({ pattern, title }));
}

/** A value for each route parameter, from the sample journal. */
export function getPathParameters({ connection }) {
  const selectFirstId = (tableName) =>
    connection.prepare(`select id from ${tableName}`).pluck().get();
  return {
    day: TEST_DAY,
    entryId: RIDGE_ENTRY_ID,
    foodId: selectFirstId('foods'),
    kind: 'meal',
    recipeId: selectFirstId('recipes'),
    routineId: selectFirstId('routines'),
    tab: 'dashboard',
    tableId: connection.prepare('select max(tableId) from entries').pluck().get(),
    templateId: selectFirstId('templates'),
    view: 'week',
  };
}

export function fillPathPattern(pattern, parameters) {
  return pattern.replace(/:(\w+)\??/g, (_placeholder, name) => {
    if (!parameters[name]) throw new Error(`parameters.${name} is missing.`);
    return parameters[name];
  });
}

/** Goes to `routePath` without reloading the app, and waits until nothing is loading. */
export async function navigateInPage(page, routePath) {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, `/${routePath}`);
  await page.waitForFunction(() => !document.querySelector('[aria-busy="true"]'));
}
