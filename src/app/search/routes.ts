import Search from 'lucide-react-native/icons/search';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { SectionTable } from '@/app/routing/routeTypes';

export type SearchSectionParams = { Search: undefined };

export const SEARCH_SECTIONS: SectionTable<SearchSectionParams> = {
  Search: {
    path: 'search',
    title: 'Search',
    description: 'By word and by meaning',
    icon: Search,
    component: createLazyScreen(() => import('./SearchScreen'), 'SearchScreen'),
    detailPlaceholder: 'The entry you choose opens here.',
  },
};
