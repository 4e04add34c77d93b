import type { SecretStore } from '@/core/device/secretStore';
import { FoodSourceError, type FoodSource } from '@/core/foods/foodSource';
import { getUsdaKey } from '@/core/foods/usdaKey';
import { DAY_MS, HOUR_MS, type Clock } from '@/core/time/clock';

import { sendRequest } from './httpRequest';
import { createRateLimiter } from './rateLimiter';
import { parseUsdaSearch } from './usdaResponse';

/** USDA publishes this key for use without registration. */
const DEMO_KEY = 'DEMO_KEY';
const DEMO_KEY_LIMITS = [
  { requestCount: 30, windowMs: HOUR_MS },
  { requestCount: 50, windowMs: DAY_MS },
];
const OWN_KEY_LIMITS = [{ requestCount: 1000, windowMs: HOUR_MS }];

// Branded foods would outnumber these in a text search, so they are found by barcode only.
const GENERIC_DATA_TYPES = ['Foundation', 'SR Legacy', 'Survey (FNDDS)'];
const PAGE_SIZE = 20;
const QUERY_OPERATOR_PATTERN = /[\s/\\:"()[\]{}+!^~*?&|<>=-]+/g;
const STORED_BARCODE_LENGTHS = [8, 11, 12, 13, 14];

export type UsdaOptions = {
  clock: Clock;
  secrets: SecretStore;
  baseUrl?: string;
  timeoutMs?: number;
};

export function createUsdaSource(options: UsdaOptions): FoodSource {
  const { clock, secrets, baseUrl = 'https://api.nal.usda.gov', timeoutMs } = options;
  const demoKeyLimiter = createRateLimiter(clock, DEMO_KEY_LIMITS);
  const ownKeyLimiter = createRateLimiter(clock, OWN_KEY_LIMITS);

  async function searchFoods(query: string, dataType: string[]) {
    const ownKey = await getUsdaKey(secrets);
    const limiter = ownKey ? ownKeyLimiter : demoKeyLimiter;
    const limitReason = ownKey ? 'keyLimit' : 'demoKeyLimit';
    if (!limiter.tryAcquire()) throw new FoodSourceError(limitReason);

    const { status, data } = await sendRequest({
      method: 'POST',
      url: `${baseUrl}/fdc/v1/foods/search`,
      // In a header, the key would be missing from a browser's preflight request.
      params: { api_key: ownKey ?? DEMO_KEY },
      data: { query, dataType, pageSize: PAGE_SIZE },
      timeout: timeoutMs,
    });
    if (status === 429) throw new FoodSourceError(limitReason);
    if (status === 403 && ownKey) throw new FoodSourceError('invalidKey');
    if (status !== 200) throw new FoodSourceError('badResponse');
    return parseUsdaSearch(data);
  }

  return {
    async searchByText(query) {
      // Lowercasing disables the AND, OR and NOT operators. An empty query would match everything.
      const words = query.toLowerCase().replace(QUERY_OPERATOR_PATTERN, ' ').trim();
      return words === '' ? [] : searchFoods(words, GENERIC_DATA_TYPES);
    },

    async lookupByBarcode(barcode) {
      const digits = barcode.replace(/^0+/, '');
      const terms = STORED_BARCODE_LENGTHS.map(
        (length) => `gtinUpc:${digits.padStart(length, '0')}`,
      );
      const foods = await searchFoods([...new Set(terms)].join(' OR '), ['Branded']);
      // Each revision of a label is a separate record with a higher id.
      const [newestFood] = foods
        .filter((food) => food.barcode === barcode)
        .sort((left, right) => Number(right.sourceRef) - Number(left.sourceRef));
      return newestFood ?? null;
    },
  };
}
