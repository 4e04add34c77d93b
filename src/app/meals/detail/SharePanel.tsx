import { Caption } from '@/components/common/Caption';
import { Panel } from '@/components/common/Panel';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { formatAmount } from '@/core/meals/amounts';
import { getDishNutrition } from '@/core/meals/dish';
import type { DishAmount } from '@/core/meals/mealParts';
import type { MealShare } from '@/core/meals/mealSummaries';
import { formatKcal, formatShortMacros } from '@/core/nutrition/formatNutrition';
import { joinLabels } from '@/core/text/joinLabels';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { DayTotalLink } from '../DayTotalLink';
import { MealFigures } from '../MealFigures';

/** What one person has of a meal, and where that leaves their day. */
export function SharePanel({ share, day }: { share: MealShare; day?: Day }) {
  const { person, dishes, nutrition } = share;
  return (
    <Panel gap="medium" role="group" aria-label={person.name}>
      <MealFigures name={person.name} nutrition={nutrition} />
      {dishes.map((dishAmount) => (
        <DishLine key={dishAmount.dish.id} {...dishAmount} />
      ))}
      {day !== undefined && <DayTotalLink day={day} personId={person.id} caption="Whole day" />}
    </Panel>
  );
}

function DishLine({ dish, amount }: DishAmount) {
  const styles = useStyles();
  const { formatNumber } = useLocale();
  const nutrition = getDishNutrition(dish, amount);
  return (
    <Row gap="medium" style={styles.dish}>
      <Column gap="none" isFlexible>
        <Text>{dish.name}</Text>
        <Caption>
          {joinLabels(
            formatAmount(amount, dish, formatNumber),
            formatShortMacros(nutrition, formatNumber),
          )}
        </Caption>
      </Column>
      <Text variant="caption">{formatKcal(nutrition, formatNumber)}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dish: { paddingTop: SPACING.medium, borderTopWidth: 1, borderColor: colors.hairline },
}));
