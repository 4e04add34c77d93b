import { getTextbox, pressButton } from './actions';
import { test as baseTest } from './fixtures';
import { createProduct, createUsdaHit, OAT_NUTRIENTS } from '../../support/foodResponses';

export const USDA_SEARCH_URL = 'https://api.nal.usda.gov/fdc/v1/foods/search?*';
export const PRODUCT_SEARCH_URL = 'https://world.openfoodfacts.org/cgi/search.pl?*';
export const PRODUCT_URL = 'https://world.openfoodfacts.org/api/v2/product/*';

/** Answers the requests to `url`. A later call for the same `url` replaces the earlier one. */
export function routeJson(page, url, json, status = 200) {
  return page.route(url, (route) => route.fulfill({ status, json }));
}

export const test = baseTest.extend({
  /** Fakes both food services, and lists the URL of each request to them. */
  foodRequests: [
    async ({ page, expectedProblems }, provide) => {
      const hostPattern = /api\.nal\.usda\.gov|world\.openfoodfacts\.org/;
      const urls = [];
      expectedProblems.push(hostPattern);
      page.on('request', (request) => {
        if (hostPattern.test(request.url())) urls.push(request.url());
      });
      await routeJson(page, USDA_SEARCH_URL, { foods: [createUsdaHit(OAT_NUTRIENTS)] });
      await routeJson(page, PRODUCT_SEARCH_URL, { products: [createProduct()] });
      await routeJson(page, PRODUCT_URL, { status: 0 }, 404);
      await provide(urls);
    },
    { auto: true },
  ],

  /** Opens the food picker from the Foods screen, and returns its dialog. */
  openPicker: async ({ page, openApp }, provide) => {
    await provide(async (options) => {
      await openApp({ path: '/foods', ...options });
      await pressButton(page, 'Add food');
      return page.getByRole('dialog');
    });
  },
});

export async function searchOnline(scope, query) {
  await getTextbox(scope, 'Search foods').fill(query);
  await getTextbox(scope, 'Search foods').press('Enter');
}

export async function lookUpTypedBarcode(scope, barcode) {
  await pressButton(scope, 'Scan barcode');
  await getTextbox(scope, 'Barcode').fill(barcode);
  await pressButton(scope, 'Look up');
}
