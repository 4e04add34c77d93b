import { Platform } from 'react-native';

import type { FoodSources } from '@/core/foods/foodSource';
import type { Services } from '@/core/services/services';

import { createOpenFoodFactsSource } from './openFoodFactsSource';
import { createUsdaSource } from './usdaSource';
import { version } from '../../../package.json';

// A browser does not let a page set `User-Agent`.
const IDENTITY_HEADER_NAME = Platform.OS === 'web' ? 'X-User-Agent' : 'User-Agent';

export type FoodSourceDependencies = Pick<Services, 'clock' | 'device' | 'secrets'>;

export function createRemoteFoodSources(dependencies: FoodSourceDependencies): FoodSources {
  const { clock, device, secrets } = dependencies;
  return {
    usda: createUsdaSource({ clock, secrets }),
    openFoodFacts: createOpenFoodFactsSource({
      clock,
      getLanguage: () => device.getLocaleSettings().languageTag.replace(/-.*/, ''),
      identityHeaders: { [IDENTITY_HEADER_NAME]: `Daystrand/${version}` },
    }),
  };
}
