import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { MacroLine } from '@/components/ui/MacroLine';
import { formatKcal } from '@/core/nutrition/formatNutrition';
import type { RecipeNutrition } from '@/core/recipes/recipe';
import { describeRecipeNutrition } from '@/core/recipes/recipeNutrition';
import { useLocale } from '@/stores/locale';

type NutritionPanelProps = { nutrition: RecipeNutrition; action?: ReactNode };

/** The figures of one serving, and where they come from. */
export function NutritionPanel({ nutrition, action }: NutritionPanelProps) {
  const { formatNumber } = useLocale();
  const { perServing, source } = nutrition;
  const isPartialSum = source === 'ingredients' && perServing.isIncomplete;
  return (
    <Panel role="group" aria-label="Nutrition per serving">
      {perServing.kcal === null ? (
        <Text variant="heading">Calories unknown</Text>
      ) : (
        <Row gap="medium" isWrapping style={styles.energy}>
          <Text variant="title">{formatKcal(perServing, formatNumber)}</Text>
          <Caption>{isPartialSum ? 'per serving so far' : 'per serving'}</Caption>
        </Row>
      )}
      <MacroLine nutrition={perServing} />
      <Notice
        {...describeRecipeNutrition(nutrition)}
        tone={perServing.isIncomplete ? 'amber' : undefined}
        icon={perServing.isIncomplete ? TriangleAlert : Info}
        action={action}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ energy: { alignItems: 'baseline', rowGap: 0 } });
