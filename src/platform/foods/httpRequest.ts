import type { AxiosRequestConfig } from 'axios';

import { FoodSourceError } from '@/core/foods/foodSource';

const REQUEST_TIMEOUT_MS = 10_000;

export type HttpResponse = { status: number; data: unknown };

/** Resolves for any HTTP status. Rejects with a `FoodSourceError` if there is no response. */
export async function sendRequest(config: AxiosRequestConfig): Promise<HttpResponse> {
  const { default: axios, isAxiosError } = await import('axios');
  try {
    return await axios.request<unknown>({
      ...config,
      timeout: config.timeout ?? REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
      // React Native stores and sends cookies unless this is false.
      withCredentials: false,
    });
  } catch (error) {
    // The original error is not attached, because its config holds the API key.
    const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT';
    throw new FoodSourceError(isTimeout ? 'timeout' : 'unreachable');
  }
}
