import { create } from 'zustand';

import type { FoodInput } from '@/core/foods/foodInput';

/** What was typed into the picker's form. It outlives the picker, whose dialog can close at any time. */
export const useUnsavedFoodStore = create<{ input: FoodInput | null }>(() => ({ input: null }));

export function setUnsavedFood(input: FoodInput): void {
  useUnsavedFoodStore.setState({ input });
}

/** Does nothing if the unsaved input belongs to a food other than `foodId`. */
export function clearUnsavedFood(foodId: string): void {
  useUnsavedFoodStore.setState(({ input }) => ({ input: input?.id === foodId ? null : input }));
}
