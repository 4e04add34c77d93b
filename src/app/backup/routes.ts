import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { RouteTable } from '@/app/routing/routeTypes';

export type BackupRouteParams = { Data: undefined };

export const BACKUP_ROUTES: RouteTable<BackupRouteParams> = {
  Data: {
    path: 'settings/data',
    title: 'Your data',
    section: 'Settings',
    component: createLazyScreen(() => import('./DataScreen'), 'DataScreen'),
  },
};
