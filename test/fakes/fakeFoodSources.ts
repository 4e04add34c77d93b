import type { FoodSourceName } from '@/core/database/schema/foods';
import { FoodSourceError, type FoodSource } from '@/core/foods/foodSource';
import { getFoodSearchText, normalizeFoodText } from '@/core/foods/searchText';
import { createSourcedFood, type FoodRecord } from '@/core/foods/sourcedFood';

export const SLOW_RESPONSE_MS = 3_000;

const RECORDS: FoodRecord[] = [
  {
    source: 'usda',
    sourceRef: '1',
    name: 'Hazelnuts, raw',
    per100g: { kcal: 628, protein: 15, carbs: 16.7, fat: 60.8 },
    portions: [{ name: 'cup', grams: 135 }],
  },
  {
    source: 'usda',
    sourceRef: '2',
    name: 'Apples, raw, with skin',
    per100g: { kcal: 52, protein: 0.3, carbs: 13.8, fat: 0.2 },
    portions: [{ name: 'medium', grams: 182 }],
  },
  {
    source: 'openFoodFacts',
    sourceRef: '2000000000015',
    name: 'Hazelnut spread',
    barcode: '2000000000015',
    per100g: { kcal: 539, protein: 6.3, carbs: 57.5, fat: 30.9 },
    portions: [{ name: 'serving', grams: 15 }],
  },
  {
    source: 'openFoodFacts',
    sourceRef: '0400000000015',
    name: 'Apple juice',
    barcode: '0400000000015',
    per100g: { kcal: 46, protein: null, carbs: 11.3, fat: null },
    portions: [],
  },
];

type FakeMode = 'normal' | 'slow' | 'unreachable' | 'refusing';

/** Both sources on fixed records. Each logs its `requests`, and `setMode` makes it slow or fail. */
export function createFakeFoodSources() {
  return { usda: createFakeSource('usda'), openFoodFacts: createFakeSource('openFoodFacts') };
}

function createFakeSource(sourceName: FoodSourceName) {
  const foods = RECORDS.filter(({ source }) => source === sourceName).map(createSourcedFood);
  const requests: string[] = [];
  let mode: FakeMode = 'normal';

  async function simulateRequest(request: string): Promise<void> {
    requests.push(request);
    if (mode === 'unreachable') throw new FoodSourceError('unreachable');
    if (mode === 'refusing') throw new FoodSourceError('rateLimited');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  const foodSource: FoodSource = {
    async searchByText(query) {
      await simulateRequest(query);
      return foods.filter((food) => getFoodSearchText(food).includes(normalizeFoodText(query)));
    },
    async lookupByBarcode(barcode) {
      await simulateRequest(barcode);
      return foods.find((food) => food.barcode === barcode) ?? null;
    },
  };

  function setMode(nextMode: FakeMode): void {
    mode = nextMode;
  }

  return { ...foodSource, foods, requests, setMode };
}
