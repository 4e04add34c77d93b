import type { PlannedMeal } from '@/core/meals/mealPlan';
import { formatKcal, formatMacros } from '@/core/nutrition/formatNutrition';
import type { Formatter } from '@/core/time/formatter';
import { showToast } from '@/stores/toast';

/** The accessible name of a meal in the plan. */
export function describeMeal(
  { name, nutrition }: PlannedMeal,
  formatNumber: Formatter['formatNumber'],
): string {
  const parts = [name, formatKcal(nutrition, formatNumber), formatMacros(nutrition, formatNumber)];
  return (nutrition.isIncomplete ? [...parts, 'incomplete'] : parts).join(', ');
}

export function showPrivateMealToast(): void {
  showToast({ message: 'This meal is hidden. “Show hidden” in Settings shows it.' });
}
