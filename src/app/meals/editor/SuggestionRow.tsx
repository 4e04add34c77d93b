import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { formatAmount } from '@/core/meals/amounts';
import { getSuggestedAmount, type NewDish } from '@/core/meals/mealDocument';
import { getMealName, sumDishAmounts } from '@/core/meals/mealParts';
import { formatKcal } from '@/core/nutrition/formatNutrition';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

type SuggestionRowProps = {
  dishes: readonly NewDish[];
  /** The row shows this person's amounts. */
  personId: string;
  icon?: LucideIcon;
  onAdd: (dishes: readonly NewDish[]) => void;
};

export function SuggestionRow({ dishes, personId, icon, onAdd }: SuggestionRowProps) {
  const { formatNumber } = useLocale();
  const dishAmounts = dishes
    .map((dish) => ({ dish: dish.values, amount: getSuggestedAmount(dish, personId) }))
    .filter(({ amount }) => amount > 0);
  const amountLabels = dishAmounts.map(({ dish, amount }) =>
    formatAmount(amount, dish, formatNumber),
  );
  const kcalLabel = formatKcal(sumDishAmounts(dishAmounts), formatNumber);
  const dishValues = dishAmounts.map(({ dish }) => dish);
  return (
    <ListRow
      label={getMealName('', dishValues)}
      description={joinLabels(amountLabels.join(' + '), kcalLabel)}
      icon={icon}
      trailing={<Icon icon={Plus} />}
      onPress={() => onAdd(dishes)}
    />
  );
}
