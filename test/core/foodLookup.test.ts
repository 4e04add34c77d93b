import { parseBarcode } from '@/core/foods/barcode';
import { createCustomFood } from '@/core/foods/food';
import { CACHE_LIFETIME_MS, clearFoodCache, searchCachedFoods } from '@/core/foods/foodCache';
import { lookUpBarcode, searchFoodSource } from '@/core/foods/foodLookup';
import { countFoods, saveFood } from '@/core/foods/foods';
import { UNKNOWN_NUTRITION } from '@/core/nutrition/nutrition';

import { createTestServices } from '../fakes/testServices';

const LISTED_BARCODE = '2000000000015';
const UNLISTED_BARCODE = '2000000000992';

let services;
let usda;
let openFoodFacts;
beforeEach(async () => {
  services = await createTestServices();
  ({ usda, openFoodFacts } = services.foodSources);
});

function searchUsda(query) {
  return searchFoodSource(services, { source: 'usda', query });
}

function searchCache(query) {
  return services.database.read((reader) => searchCachedFoods(reader, query));
}

describe('a text search', () => {
  test('sends no request while offline', async () => {
    services.network.setOnline(false);

    expect(await searchUsda('apple')).toEqual({
      status: 'failed',
      failure: { source: 'usda', reason: 'offline' },
    });
    expect(usda.requests).toEqual([]);
  });

  test('is answered from the cache when repeated, whatever its case', async () => {
    const firstResult = await searchUsda('raw');

    expect(await searchUsda(' RAW')).toEqual(firstResult);
    expect(usda.requests).toEqual(['raw']);
  });

  test('is sent again once the cache has expired', async () => {
    await searchUsda('raw');
    services.clock.advanceTime(CACHE_LIFETIME_MS);
    await searchUsda('raw');

    expect(usda.requests).toHaveLength(2);
  });

  test('does not cache a failure', async () => {
    usda.setMode('refusing');
    await searchUsda('raw');
    usda.setMode('normal');

    expect(await searchUsda('raw')).toEqual({ status: 'found', foods: usda.foods });
  });

  test('leaves out results without any nutrition', async () => {
    usda.foods[0].per100g = UNKNOWN_NUTRITION;

    expect((await searchUsda('raw')).foods).toEqual([usda.foods[1]]);
  });
});

describe('the cache', () => {
  test('matches earlier results by other words', async () => {
    await searchUsda('raw');

    expect(await searchCache('hazel')).toEqual([usda.foods[0]]);
  });

  test('adds nothing to the saved foods', async () => {
    await searchUsda('raw');

    expect(await services.database.read(countFoods)).toBe(0);
  });

  test('can be cleared', async () => {
    await searchUsda('raw');
    await services.database.write(clearFoodCache);

    expect(await searchCache('raw')).toEqual([]);
  });
});

describe('a barcode lookup', () => {
  test('finds one food for the 12- and 13-digit forms, with one request', async () => {
    const upcResult = await lookUpBarcode(services, parseBarcode('400000000015'));
    const eanResult = await lookUpBarcode(services, parseBarcode('0400000000015'));

    expect(upcResult.food.name).toBe('Apple juice');
    expect(eanResult).toEqual(upcResult);
    expect(openFoodFacts.requests).toHaveLength(1);
  });

  test('finds a custom food offline', async () => {
    const food = createCustomFood({
      id: 'a',
      name: 'Jam',
      per100g: UNKNOWN_NUTRITION,
      barcode: UNLISTED_BARCODE,
    });
    await services.database.write((writer) => saveFood(writer, food));
    services.network.setOnline(false);

    expect(await lookUpBarcode(services, UNLISTED_BARCODE)).toEqual({ status: 'found', food });
  });

  test('does not ask USDA about a barcode that Open Food Facts knows', async () => {
    await lookUpBarcode(services, LISTED_BARCODE);

    expect(usda.requests).toEqual([]);
  });

  test('uses USDA when Open Food Facts is unreachable', async () => {
    openFoodFacts.setMode('unreachable');
    usda.foods[0].barcode = LISTED_BARCODE;

    expect((await lookUpBarcode(services, LISTED_BARCODE)).food).toEqual(usda.foods[0]);
  });

  test('is unknown when Open Food Facts says so, even if USDA refuses', async () => {
    usda.setMode('refusing');

    expect(await lookUpBarcode(services, UNLISTED_BARCODE)).toEqual({ status: 'unknown' });
  });

  test('fails, and is not unknown, when Open Food Facts cannot be asked', async () => {
    openFoodFacts.setMode('unreachable');

    expect((await lookUpBarcode(services, LISTED_BARCODE)).status).toBe('failed');
  });

  test('retries a UPC-E miss with the expanded code', async () => {
    await lookUpBarcode(services, '04252614');

    expect(openFoodFacts.requests).toEqual(['04252614', '0042100005264']);
  });
});
