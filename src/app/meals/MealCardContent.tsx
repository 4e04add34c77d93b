import { Caption } from '@/components/common/Caption';
import type { Entry } from '@/core/entries/entry';
import { getMealSlot, MEAL_SLOT_LABELS } from '@/core/meals/mealSlots';
import type { MealShare, MealSummary } from '@/core/meals/mealSummaries';
import { formatKcal } from '@/core/nutrition/formatNutrition';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { MealFigures } from './MealFigures';

/** "Lunch | Me, Sam" */
export function getMealCaption(entry: Entry, summary: MealSummary | undefined): string {
  const personNames = summary?.shares.map(({ person }) => person.name).join(', ');
  return joinLabels(MEAL_SLOT_LABELS[getMealSlot(entry)], personNames);
}

/** Shows the figures of the first person, who is the owner if they have some of the meal. */
export function MealCardContent({ summary: { name, shares } }: { summary: MealSummary }) {
  const [firstShare] = shares;
  if (!firstShare) return <Caption>{name || 'No dishes'}</Caption>;
  return (
    <>
      <MealFigures name={name} nutrition={firstShare.nutrition} />
      {shares.length > 1 && <ShareLine shares={shares} />}
    </>
  );
}

function ShareLine({ shares }: { shares: readonly MealShare[] }) {
  const { formatNumber } = useLocale();
  const labels = shares.map(
    ({ person, nutrition }) => `${person.name} ${formatKcal(nutrition, formatNumber)}`,
  );
  return <Caption>{joinLabels(...labels)}</Caption>;
}
