import Hash from 'lucide-react-native/icons/hash';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { SectionTable } from '@/app/routing/routeTypes';

export type TagSectionParams = { Tags: undefined };

export const TAG_SECTIONS: SectionTable<TagSectionParams> = {
  Tags: {
    path: 'tags',
    title: 'Tags',
    description: 'Topics, people and events',
    icon: Hash,
    component: createLazyScreen(() => import('./TagsScreen'), 'TagsScreen'),
  },
};
