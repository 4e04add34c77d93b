import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { RouteTable } from '@/app/routing/routeTypes';

export type FoodRouteParams = { Foods: undefined; FoodEditor: { foodId: string } };

export const FOOD_ROUTES: RouteTable<FoodRouteParams> = {
  Foods: {
    path: 'foods',
    section: 'Recipes',
    title: 'Foods',
    component: createLazyScreen(() => import('./FoodsScreen'), 'FoodsScreen'),
  },
  FoodEditor: {
    path: 'foods/:foodId',
    title: 'Edit food',
    component: createLazyScreen(() => import('./FoodEditorScreen'), 'FoodEditorScreen'),
  },
};
