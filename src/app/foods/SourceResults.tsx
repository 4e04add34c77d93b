import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { Food } from '@/core/foods/food';
import { FOOD_SOURCE_LABELS } from '@/core/foods/foodSource';

import { FoodCredits } from './FoodCredits';
import { FoodGroup } from './FoodGroup';
import { OfflineNotice, PendingNotice } from './LookupStatus';
import { useSourceSearches } from './queries';

type SourceResultsProps = {
  query: string;
  /** These are listed above, so they are not repeated. */
  savedFoods: readonly Food[];
  onSelect: (food: Food) => void;
  onAddCustomFood: () => void;
};

/** Asks both sources for `query` when it mounts, and shows each answer as it arrives. */
export function SourceResults({
  query,
  savedFoods,
  onSelect,
  onAddCustomFood,
}: SourceResultsProps) {
  const { searches, retryFailedSearches } = useSourceSearches(query);
  const failures = searches.flatMap(({ result }) =>
    result?.status === 'failed' ? result.failure : [],
  );
  const foundFoods = searches.flatMap(({ result }) =>
    result?.status === 'found' ? result.foods : [],
  );
  const newFoods = foundFoods.filter((food) => !savedFoods.some(({ id }) => id === food.id));

  return (
    <>
      {searches.map(({ source, result }) =>
        result?.status === 'failed' ? null : (
          <FoodGroup
            key={source}
            title={FOOD_SOURCE_LABELS[source]}
            foods={newFoods.filter((food) => food.source === source)}
            fallback={
              result ? (
                <Notice message={result.foods.length > 0 ? 'No other matches.' : 'No matches.'} />
              ) : (
                <PendingNotice message="Searching…" />
              )
            }
            onSelect={onSelect}
          />
        ),
      )}
      <FoodCredits foods={[...savedFoods, ...newFoods]} />
      {failures.length > 0 ? (
        <OfflineNotice
          failures={failures}
          onRetry={retryFailedSearches}
          onAddCustomFood={onAddCustomFood}
        />
      ) : (
        <Button label="Add custom food" icon={Plus} onPress={onAddCustomFood} />
      )}
    </>
  );
}
