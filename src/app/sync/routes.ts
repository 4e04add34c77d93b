import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { RouteTable } from '@/app/routing/routeTypes';

export type SyncRouteParams = { Sync: undefined };

export const SYNC_ROUTES: RouteTable<SyncRouteParams> = {
  Sync: {
    path: 'settings/sync',
    title: 'Cloud sync',
    section: 'Settings',
    component: createLazyScreen(() => import('./SyncScreen'), 'SyncScreen'),
  },
};
