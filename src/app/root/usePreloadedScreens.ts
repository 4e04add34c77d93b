import { useEffect, useState } from 'react';

import { defineDashboardRead } from '@/app/dashboard/queries';
import { usePrefetch } from '@/app/data/usePrefetch';
import { defineMealPlanRead } from '@/app/meals/queries';
import { definePeriodPlanRead } from '@/app/planner/queries';
import { useDefaultPeriod } from '@/app/planner/usePeriodNavigation';
import { listWeekDays } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

const PRELOAD_DELAY_MS = 1_000;

/** The lazy screens that people open most. */
const SCREEN_LOADERS = [
  () => import('@/app/search/SearchScreen'),
  () => import('@/app/planner/PlannerScreen'),
  () => import('@/app/meals/plan/MealsScreen'),
  () => import('@/app/track/screens'),
  () => import('@/app/checklists/ChecklistDetail'),
];

async function preloadScreens(): Promise<void> {
  for (const loadScreen of SCREEN_LOADERS) {
    await new Promise((resolve) => requestIdleCallback(resolve));
    await loadScreen();
  }
}

/** Loads the main screens and their data while the app is idle, to speed up their first opening. */
export function usePreloadedScreens(): void {
  const { today, firstWeekday } = useLocale();
  const period = useDefaultPeriod();
  const [isCodeLoaded, setIsCodeLoaded] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      // A screen that fails to load here reports it when it is opened.
      preloadScreens().then(
        () => setIsCodeLoaded(true),
        () => undefined,
      );
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const firstReads = [
    definePeriodPlanRead(period, firstWeekday),
    defineMealPlanRead(listWeekDays(today, firstWeekday)),
    defineDashboardRead({ today, firstWeekday }),
  ];
  usePrefetch(isCodeLoaded ? firstReads : []);
}
