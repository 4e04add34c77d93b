import type { RouteTable } from '@/app/routing/routeTypes';

import { EntryScreen, type EntryParams } from './EntryScreen';

export type DetailRouteParams = { Entry: EntryParams };

export const DETAIL_ROUTES: RouteTable<DetailRouteParams> = {
  Entry: { path: 'entry/:entryId', title: 'Entry', component: EntryScreen },
};
