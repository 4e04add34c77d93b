import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { RouteTable } from '@/app/routing/routeTypes';

export type CalendarRouteParams = { Calendars: undefined; CalendarOverrides: undefined };

export const CALENDAR_ROUTES: RouteTable<CalendarRouteParams> = {
  Calendars: {
    path: 'settings/calendars',
    title: 'Calendars',
    section: 'Settings',
    component: createLazyScreen(() => import('./CalendarsScreen'), 'CalendarsScreen'),
  },
  CalendarOverrides: {
    path: 'settings/calendar-overrides',
    title: 'Calendar overrides',
    section: 'Settings',
    component: createLazyScreen(() => import('./OverridesScreen'), 'OverridesScreen'),
  },
};
