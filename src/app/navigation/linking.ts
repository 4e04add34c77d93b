import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { APP_LINK_PREFIX } from '@/core/entries/entryLink';

import { ROUTES, SECTIONS, type StackParams } from './routes';

function getPaths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

/** Puts a linked screen on top of its own section. */
const getStateWithSection: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const linkedRoute = state?.routes.at(-1);
  const section = Object.entries(ROUTES).find(([name]) => name === linkedRoute?.name)?.[1].section;
  if (!linkedRoute || !section) return state;
  return {
    index: 1,
    routes: [{ name: 'Sections', state: { routes: [{ name: section }] } }, linkedRoute],
  };
};

export const LINKING: LinkingOptions<StackParams> = {
  getStateFromPath: getStateWithSection,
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
