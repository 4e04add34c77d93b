import { createLazyScreen } from '@/app/routing/lazyScreen';

// The editor and the detail load at startup, and their meal parts only when a meal is opened.
export const MealDraftFields = createLazyScreen(() => import('./editor/MealForm'), 'MealForm');
export const MealDetailContent = createLazyScreen(
  () => import('./detail/MealDetail'),
  'MealDetail',
);
