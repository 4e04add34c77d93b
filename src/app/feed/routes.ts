import Rows3 from 'lucide-react-native/icons/rows-3';

import type { SectionTable } from '@/app/routing/routeTypes';

import type { FeedParams } from './feedParams';
import { FeedScreen } from './FeedScreen';

export type FeedSectionParams = { Feed: FeedParams | undefined };

export const FEED_SECTIONS: SectionTable<FeedSectionParams> = {
  Feed: {
    path: '',
    title: 'Feed',
    icon: Rows3,
    component: FeedScreen,
    detailPlaceholder: 'The entry you choose opens here.',
  },
};
