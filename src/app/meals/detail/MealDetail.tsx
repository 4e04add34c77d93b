import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import MoveRight from 'lucide-react-native/icons/move-right';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Column, Row } from '@/components/common/Stack';
import type { Entry } from '@/core/entries/entry';
import { formatAmount } from '@/core/meals/amounts';
import type { DishAmount } from '@/core/meals/mealParts';
import { getMealSlot } from '@/core/meals/mealSlots';
import { formatNumberInput } from '@/core/text/parseNumber';
import { useLocale } from '@/stores/locale';

import { useCurrentDishValues, useMealSummary } from '../queries';
import { IncompleteDishNotice } from './IncompleteDishNotice';
import { SharePanel } from './SharePanel';
import { RescheduleMealDialog, type RescheduleMode } from '../scheduling/RescheduleMealDialog';

export function MealDetail({ entry }: { entry: Entry }) {
  const summaryQuery = useMealSummary(entry.id);
  const [mode, setMode] = useState<RescheduleMode | null>(null);
  return (
    <QueryView query={summaryQuery}>
      {(summary) => (
        <Column>
          {summary?.dishes.map(({ dish }) => (
            <IncompleteDishNotice key={dish.id} dish={dish} />
          ))}
          {summary?.shares.map((share) => (
            <SharePanel key={share.person.id} share={share} day={entry.day} />
          ))}
          {summary?.dishes.map((total) => (
            <RecipeLink key={total.dish.id} {...total} />
          ))}
          <Row>
            <Button label="Move" icon={MoveRight} isFlexible onPress={() => setMode('move')} />
            <Button label="Copy" icon={Copy} isFlexible onPress={() => setMode('copy')} />
          </Row>
          {mode && (
            <RescheduleMealDialog
              mode={mode}
              meal={{ entryId: entry.id, day: entry.day, slot: getMealSlot(entry) }}
              onClose={() => setMode(null)}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}

/** Renders nothing unless `dish` is a recipe that still exists. */
function RecipeLink({ dish, amount }: DishAmount) {
  const navigation = useNavigation();
  const { formatNumber } = useLocale();
  const recipeId = useCurrentDishValues(dish).data?.recipeId;
  if (!recipeId) return null;
  return (
    <ListRow
      label={`Recipe: ${dish.name}`}
      description={`${formatAmount(amount, dish, formatNumber)} in all`}
      icon={BookOpen}
      onPress={() =>
        navigation.navigate('Recipe', { recipeId, servings: formatNumberInput(amount) })
      }
    />
  );
}
