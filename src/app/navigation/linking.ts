import type { LinkingOptions } from '@react-navigation/native';

import { APP_LINK_PREFIX } from '@/core/entries/entryLink';

import { ROUTES, SECTIONS, type StackParams } from './routes';

function getPaths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    // Back from a deep link then leads to the feed.
    initialRouteName: 'Sections',
    screens: {
      Sections: { screens: { ...getPaths(SECTIONS), More: 'more' } },
      ...getPaths(ROUTES),
    },
  },
};
