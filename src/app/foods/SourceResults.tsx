import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Spacer } from '@/components/common/Spacer';
import { getIds } from '@/core/collections/arrays';
import type { Food } from '@/core/foods/food';
import type { SearchResult } from '@/core/foods/foodLookup';
import { FOOD_SOURCE_LABELS } from '@/core/foods/foodSource';

import { FoodCredits } from './FoodCredits';
import { FoodGroup } from './FoodGroup';
import { OfflineNotice, PendingNotice } from './LookupStatus';
import { useSourceSearches } from './queries';

type SourceResultsProps = {
  query: string;
  /** These are listed above, so they are not repeated. */
  savedFoods: readonly Food[];
  /** Earlier results. They are listed for a source that fails. */
  cachedFoods: readonly Food[];
  onSelect: (food: Food) => void;
  onAddCustomFood: () => void;
};

/** Asks both sources for `query` when it mounts, and shows each answer as it arrives. */
export function SourceResults({
  query,
  savedFoods,
  cachedFoods,
  onSelect,
  onAddCustomFood,
}: SourceResultsProps) {
  const { searches, retryFailedSearches } = useSourceSearches(query);
  const failures = searches.flatMap(({ result }) =>
    result?.status === 'failed' ? result.failure : [],
  );
  const groups = searches.map(({ source, result }) => {
    const foods =
      result?.status === 'failed'
        ? cachedFoods.filter((food) => food.source === source)
        : (result?.foods ?? []);
    return { source, result, foods: foods.filter((food) => !getIds(savedFoods).includes(food.id)) };
  });

  return (
    <>
      {groups.map(({ source, result, foods }) => (
        <FoodGroup
          key={source}
          title={FOOD_SOURCE_LABELS[source]}
          foods={foods}
          fallback={renderFallback(result)}
          onSelect={onSelect}
        />
      ))}
      <FoodCredits foods={[...savedFoods, ...groups.flatMap((group) => group.foods)]} />
      {failures.length > 0 ? (
        <OfflineNotice
          failures={failures}
          onRetry={retryFailedSearches}
          onAddCustomFood={onAddCustomFood}
        />
      ) : (
        <>
          <Spacer />
          <Button label="Add custom food" icon={Plus} onPress={onAddCustomFood} />
        </>
      )}
    </>
  );
}

function renderFallback(result: SearchResult | undefined) {
  if (!result) return <PendingNotice message="Searching…" />;
  if (result.status === 'failed') return null;
  return <Notice message={result.foods.length > 0 ? 'No other matches.' : 'No matches.'} />;
}
