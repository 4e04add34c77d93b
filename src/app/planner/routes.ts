import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { SectionTable } from '@/app/routing/routeTypes';

import type { PlannerParams } from './usePeriodNavigation';

export type PlannerSectionParams = { Planner: PlannerParams | undefined };

export const PLANNER_SECTIONS: SectionTable<PlannerSectionParams> = {
  Planner: {
    path: 'planner/:view?/:day?',
    title: 'Planner',
    icon: CalendarDays,
    component: createLazyScreen(() => import('./PlannerScreen'), 'PlannerScreen'),
  },
};
