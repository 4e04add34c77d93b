import { useEffect } from 'react';

const PRELOAD_DELAY_MS = 1_000;

/** The lazy screens that people open most. */
const SCREEN_LOADERS = [
  () => import('@/app/search/SearchScreen'),
  () => import('@/app/planner/PlannerScreen'),
  () => import('@/app/meals/plan/MealsScreen'),
  () => import('@/app/checklists/ChecklistDetail'),
];

async function preloadScreens(): Promise<void> {
  for (const loadScreen of SCREEN_LOADERS) {
    await new Promise((resolve) => requestIdleCallback(resolve));
    await loadScreen();
  }
}

/** Loads the main screens while the app is idle, so that their first opening is as quick as later ones. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    // A screen that fails to load here reports it when it is opened.
    const timer = setTimeout(() => void preloadScreens().catch(() => undefined), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
