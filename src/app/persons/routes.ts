import Users from 'lucide-react-native/icons/users';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { SectionTable } from '@/app/routing/routeTypes';

export type PersonSectionParams = { Persons: undefined };

export const PERSON_SECTIONS: SectionTable<PersonSectionParams> = {
  Persons: {
    path: 'persons',
    title: 'Persons',
    description: 'Your household and their daily targets',
    icon: Users,
    component: createLazyScreen(() => import('./PersonsScreen'), 'PersonsScreen'),
  },
};
