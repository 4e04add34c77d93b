import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { RouteTable } from '@/app/routing/routeTypes';

import { NewEntryScreen } from './NewEntryScreen';

export type CaptureRouteParams = { Automations: undefined; NewEntry: { kind: string } };

export const CAPTURE_ROUTES: RouteTable<CaptureRouteParams> = {
  Automations: {
    path: 'settings/automations',
    title: 'Automations',
    section: 'Settings',
    component: createLazyScreen(() => import('./AutomationsScreen'), 'AutomationsScreen'),
  },
  NewEntry: { path: 'new/:kind', title: 'Editor', component: NewEntryScreen },
};
