import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { saveUsdaKey } from '@/core/foods/usdaKey';
import { MINUTE_MS } from '@/core/time/clock';
import { createOpenFoodFactsSource } from '@/platform/foods/openFoodFactsSource';
import { createUsdaSource } from '@/platform/foods/usdaSource';

import { createFakeClock } from '../fakes/fakeClock';
import { createFakeSecretStore } from '../fakes/fakeSecretStore';
import { createProduct, createUsdaHit, OAT_NUTRIENTS } from '../support/foodResponses';

const OWN_KEY = 'k'.repeat(40);
const BARCODE = '2000000000015';

let handleRequest;
let requests;
let options;
let usda;
let openFoodFacts;

const server = createServer(async (request, response) => {
  const { pathname, searchParams } = new URL(request.url, options.baseUrl);
  const body = JSON.parse((await readText(request)) || 'null');
  requests.push({
    pathname,
    params: Object.fromEntries(searchParams),
    headers: request.headers,
    body,
  });
  handleRequest(response);
});

function respondWith(body, status = 200) {
  handleRequest = (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

beforeEach(() => {
  requests = [];
  options = {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    clock: createFakeClock(),
    secrets: createFakeSecretStore(),
    getLanguage: () => 'de',
    identityHeaders: { 'User-Agent': 'Daystrand/1.0.0' },
  };
  usda = createUsdaSource(options);
  openFoodFacts = createOpenFoodFactsSource(options);
});

describe.each([
  ['USDA', createUsdaSource],
  ['Open Food Facts', createOpenFoodFactsSource],
])('%s reports', (_name, createSource) => {
  test('a timeout', async () => {
    handleRequest = () => undefined;

    await expect(
      createSource({ ...options, timeoutMs: 100 }).searchByText('oats'),
    ).rejects.toMatchObject({ reason: 'timeout' });
  });

  test('a dropped connection', async () => {
    handleRequest = (response) => response.destroy();

    await expect(createSource(options).searchByText('oats')).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  test.each([200, 404, 503])('an HTML page with status %i as a bad response', async (status) => {
    respondWith('<html>Sign in to this network</html>', status);

    await expect(createSource(options).lookupByBarcode(BARCODE)).rejects.toMatchObject({
      reason: 'badResponse',
    });
  });
});

describe('USDA', () => {
  async function readHit(nutrients, values) {
    respondWith({ foods: [createUsdaHit(nutrients, values)] });
    const [food] = await usda.searchByText('oats');
    return food;
  }

  test('a hit has its four values per 100 g', async () => {
    expect(await readHit(OAT_NUTRIENTS)).toMatchObject({
      source: 'usda',
      name: 'Oats, raw',
      per100g: { kcal: 379, protein: 13.2, carbs: 67.7, fat: 6.5 },
    });
  });

  test.each([
    [
      'kcal listed after kJ',
      [
        [1062, 1060],
        [1008, 254],
      ],
      254,
    ],
    [
      'specific Atwater factors',
      [
        [2047, 64.7],
        [2048, 58.2],
      ],
      58.2,
    ],
    ['general Atwater factors', [[2047, 64.7]], 64.7],
    ['kJ alone', [[1062, 418.4]], 100],
    [
      'a true zero',
      [
        [1008, 0],
        [1062, 2],
      ],
      0,
    ],
    ['a nutrient without a value', [[1008, undefined]], null],
  ])('energy is read from %s', async (_name, nutrients, expected) => {
    expect((await readHit(nutrients)).per100g.kcal).toBe(expected);
  });

  test('negative carbohydrate by difference is zero', async () => {
    expect((await readHit([[1005, -0.43]])).per100g.carbs).toBe(0);
  });

  test('measures of one unit become portions', async () => {
    const foodMeasures = [
      { disseminationText: '1 cup', gramWeight: 80 },
      { disseminationText: '1 1/2 cups', gramWeight: 120 },
      { disseminationText: 'Quantity not specified', gramWeight: 10 },
    ];

    expect((await readHit([], { foodMeasures })).portions).toMatchObject([
      { name: 'cup', grams: 80 },
    ]);
  });

  test('the demo key is used until the user saves a key', async () => {
    respondWith({ foods: [] });
    await usda.searchByText('oats');
    await saveUsdaKey(options.secrets, ` ${OWN_KEY}\n`);
    await usda.searchByText('oats');

    expect(requests.map(({ params }) => params.api_key)).toEqual(['DEMO_KEY', OWN_KEY]);
  });

  test('query operators are sent as plain words', async () => {
    respondWith({ foods: [] });
    await usda.searchByText('Beef 80/20: "raw" AND (lean)*');

    expect(requests[0].body.query).toBe('beef 80 20 raw and lean');
  });

  test('a query of only operators is not sent', async () => {
    expect(await usda.searchByText('*?')).toEqual([]);
    expect(requests).toEqual([]);
  });

  test.each([
    [429, null, 'demoKeyLimit'],
    [429, OWN_KEY, 'keyLimit'],
    [403, OWN_KEY, 'invalidKey'],
  ])('status %i with the key %s is reported as %s', async (status, key, reason) => {
    if (key) await saveUsdaKey(options.secrets, key);
    respondWith({ error: {} }, status);

    await expect(usda.searchByText('oats')).rejects.toMatchObject({ reason });
  });

  test('a barcode finds the newest hit with that code, ignoring leading zeros', async () => {
    respondWith({
      foods: [
        createUsdaHit([], { fdcId: 9, gtinUpc: '036000291469' }),
        createUsdaHit([], { fdcId: 2, gtinUpc: '00036000291452' }),
        createUsdaHit([], { fdcId: 3, gtinUpc: '36000291452', description: "BAKER'S OATS" }),
      ],
    });

    expect(await usda.lookupByBarcode('0036000291452')).toMatchObject({
      sourceRef: '3',
      name: "Baker's Oats",
    });
  });
});

describe('Open Food Facts', () => {
  function readProduct(values) {
    respondWith({ status: 1, product: createProduct(values) });
    return openFoodFacts.lookupByBarcode(BARCODE);
  }

  test('a product has its values, brand, barcode and serving', async () => {
    expect(await readProduct({ brands: 'Northfield,Other' })).toMatchObject({
      name: 'Oat drink',
      brand: 'Northfield',
      barcode: BARCODE,
      per100g: { kcal: 46, protein: 1, carbs: 6.7, fat: 1.5 },
      portions: [{ name: 'serving', grams: 250 }],
    });
  });

  test.each([
    ['a numeric string', { 'energy-kcal_100g': '46.5' }, 46.5],
    ['kJ', { 'energy-kj_100g': 418.4 }, 100],
    ['plain energy, which is kJ', { energy_100g: '418.4' }, 100],
    ['a serving', { 'energy-kcal_serving': 115 }, 46],
    ['a serving in kJ', { energy_serving: 1046 }, 100],
    ['kJ if the kcal are impossible', { 'energy-kcal_100g': 2092, energy_100g: 2092 }, 500],
    ['a true zero', { 'energy-kcal_100g': 0 }, 0],
  ])('energy is read from %s', async (_name, nutriments, expected) => {
    expect((await readProduct({ nutriments })).per100g.kcal).toBe(expected);
  });

  test.each([
    ['an empty string', { nutriments: { 'energy-kcal_100g': '' } }],
    ['null', { nutriments: { 'energy-kcal_100g': null } }],
    ['only the prepared dish', { nutriments: { 'energy-kcal_prepared_100g': 70 } }],
    [
      'a serving without a weight',
      { nutriments: { 'energy-kcal_serving': 1 }, serving_quantity: 0 },
    ],
    ['no nutriments', { nutriments: undefined }],
  ])('energy is unknown given %s', async (_name, values) => {
    expect((await readProduct(values)).per100g.kcal).toBeNull();
  });

  test.each([
    [{ product_name_de: 'Haferdrink' }, 'Haferdrink'],
    [{ product_name: '' }, 'Northfield'],
    [{ product_name: undefined, brands: undefined }, BARCODE],
  ])('a product with %j is named %s', async (values, expected) => {
    expect((await readProduct(values)).name).toBe(expected);
  });

  test.each([404, 200])('status 0 with HTTP %i is an unknown barcode', async (status) => {
    respondWith({ status: 0 }, status);

    expect(await openFoodFacts.lookupByBarcode(BARCODE)).toBeNull();
  });

  test('a search and a scan give the same food', async () => {
    const scannedFood = await readProduct();
    respondWith({ products: [createProduct()] });

    expect(await openFoodFacts.searchByText('oat')).toEqual([scannedFood]);
  });

  test('a search identifies the app and sends the text as one parameter', async () => {
    respondWith({ products: [] });
    await openFoodFacts.searchByText('salt & vinegar #1');

    expect(requests).toMatchObject([
      {
        pathname: '/cgi/search.pl',
        params: { search_terms: 'salt & vinegar #1' },
        headers: { 'user-agent': 'Daystrand/1.0.0' },
      },
    ]);
  });

  test('at most ten searches are sent in a minute', async () => {
    respondWith({ products: [] });
    for (let index = 0; index < 10; index++) await openFoodFacts.searchByText('oat');

    await expect(openFoodFacts.searchByText('oat')).rejects.toMatchObject({
      reason: 'rateLimited',
    });
    expect(requests).toHaveLength(10);
    options.clock.advanceTime(MINUTE_MS);
    expect(await openFoodFacts.searchByText('oat')).toEqual([]);
  });
});
