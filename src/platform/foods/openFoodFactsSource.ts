import { FoodSourceError, type FoodSource } from '@/core/foods/foodSource';
import { MINUTE_MS, type Clock } from '@/core/time/clock';

import { sendRequest } from './httpRequest';
import { getProductFields, parseProduct, parseProductSearch } from './openFoodFactsResponse';
import { createRateLimiter, type RateLimiter } from './rateLimiter';

const SEARCH_LIMITS = [{ requestCount: 10, windowMs: MINUTE_MS }];
const PRODUCT_LIMITS = [{ requestCount: 15, windowMs: MINUTE_MS }];
const PAGE_SIZE = 20;

export type OpenFoodFactsOptions = {
  clock: Clock;
  /** Returns the two-letter code of the language in which product names are preferred. */
  getLanguage: () => string;
  /** The service requires each app to identify itself. */
  identityHeaders: Record<string, string>;
  baseUrl?: string;
  timeoutMs?: number;
};

export function createOpenFoodFactsSource(options: OpenFoodFactsOptions): FoodSource {
  const { clock, getLanguage, baseUrl = 'https://world.openfoodfacts.org' } = options;
  const searchLimiter = createRateLimiter(clock, SEARCH_LIMITS);
  const productLimiter = createRateLimiter(clock, PRODUCT_LIMITS);

  async function fetchBody(limiter: RateLimiter, path: string, params: object = {}) {
    if (!limiter.tryAcquire()) throw new FoodSourceError('rateLimited');
    const { status, data } = await sendRequest({
      url: baseUrl + path,
      params: { ...params, fields: getProductFields(getLanguage()) },
      headers: options.identityHeaders,
      timeout: options.timeoutMs,
    });
    if (status === 429) throw new FoodSourceError('rateLimited');
    // An unknown barcode is a 404 with a regular JSON body.
    if (status !== 200 && status !== 404) throw new FoodSourceError('badResponse');
    return data;
  }

  return {
    async searchByText(query) {
      const params = { search_terms: query, action: 'process', json: 1, page_size: PAGE_SIZE };
      const body = await fetchBody(searchLimiter, '/cgi/search.pl', params);
      return parseProductSearch(body, getLanguage());
    },

    async lookupByBarcode(barcode) {
      const body = await fetchBody(productLimiter, `/api/v2/product/${barcode}`);
      return parseProduct(body, barcode, getLanguage());
    },
  };
}
