import type { FoodSourceName } from '@/core/database/schema/foods';

import type { Food } from './food';

/** A remote food database. Both methods reject with a `FoodSourceError`. */
export type FoodSource = {
  searchByText: (query: string) => Promise<Food[]>;
  /** `barcode` is normalized. Resolves to `null` if the source does not know it. */
  lookupByBarcode: (barcode: string) => Promise<Food | null>;
};

export type FoodSources = Record<FoodSourceName, FoodSource>;

export const FOOD_SOURCE_NAMES: readonly FoodSourceName[] = ['usda', 'openFoodFacts'];

export const FOOD_SOURCE_LABELS: Record<Food['source'], string> = {
  usda: 'USDA',
  openFoodFacts: 'Open Food Facts',
  custom: 'Custom',
};

export type FailureReason =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'badResponse'
  | 'rateLimited'
  | 'demoKeyLimit'
  | 'keyLimit'
  | 'invalidKey';

export type LookupFailure = { source: FoodSourceName; reason: FailureReason };

export class FoodSourceError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(`Food source request failed: ${reason}`);
    this.name = 'FoodSourceError';
    this.reason = reason;
  }
}

/** The cause of `failure` as a sentence for the user, or `null` if the device is simply offline. */
export function describeLookupFailure({ source, reason }: LookupFailure): string | null {
  const label = FOOD_SOURCE_LABELS[source];
  switch (reason) {
    case 'offline':
      return null;
    case 'unreachable':
      return `${label} could not be reached.`;
    case 'timeout':
      return `${label} took too long to answer.`;
    case 'badResponse':
      return `${label} is not working at the moment.`;
    case 'rateLimited':
      return `${label} allows only a few lookups a minute. Try again shortly.`;
    case 'demoKeyLimit':
      return `The shared ${label} demo key has reached its limit. Try again later, or add your own free key in Settings.`;
    case 'keyLimit':
      return `Your ${label} key has reached its limit for this hour.`;
    case 'invalidKey':
      return `${label} did not accept your key. Check it in Settings.`;
  }
}
