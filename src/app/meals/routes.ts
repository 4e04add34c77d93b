import Utensils from 'lucide-react-native/icons/utensils';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { SectionTable } from '@/app/routing/routeTypes';

import type { MealsParams } from './plan/usePlanView';

export type MealSectionParams = { Meals: MealsParams | undefined };

export const MEAL_SECTIONS: SectionTable<MealSectionParams> = {
  Meals: {
    path: 'meals/:day?',
    title: 'Meals',
    icon: Utensils,
    component: createLazyScreen(() => import('./plan/MealsScreen'), 'MealsScreen'),
  },
};
