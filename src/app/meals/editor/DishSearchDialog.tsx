import BookOpen from 'lucide-react-native/icons/book-open';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';

import { FoodPicker } from '@/app/foods/FoodPicker';
import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { createRecipeDish } from '@/core/meals/dishSources';
import type { NewDish } from '@/core/meals/mealDocument';
import { searchSuggestions, suggestFoodDish, type DishSuggestion } from '@/core/meals/recentDishes';

import { useRecipeMatches } from '../queries';
import { ListHeading } from './ListHeading';
import { SuggestionRow } from './SuggestionRow';

type DishResultsProps = {
  suggestions: readonly DishSuggestion[];
  personId: string;
  onAdd: (dishes: readonly NewDish[]) => void;
  onQuickMeal: (name: string) => void;
};

/** One search over recent dishes, recipes and foods, in that order. */
export function DishSearchDialog({
  onClose,
  ...props
}: DishResultsProps & { onClose: () => void }) {
  return (
    <Dialog title="Add food or recipe" onClose={onClose}>
      <View style={styles.picker}>
        <FoodPicker
          placeholder="Food or recipe"
          renderLeadingResults={(query) => <DishResults {...props} query={query} />}
          onPick={(food) => props.onAdd([suggestFoodDish(food, props.suggestions)])}
        />
      </View>
    </Dialog>
  );
}

function DishResults({
  query,
  suggestions,
  onQuickMeal,
  ...rowProps
}: DishResultsProps & { query: string }) {
  const recentMatches = searchSuggestions(suggestions, query);
  const { data: recipes = [] } = useRecipeMatches(query);
  const otherRecipes = recipes.filter(({ id }) => !recentMatches.some(({ key }) => key === id));
  return (
    <>
      {recentMatches.length > 0 && <ListHeading title="Recent" />}
      {recentMatches.map(({ key, dishes }) => (
        <SuggestionRow key={key} {...rowProps} dishes={dishes} />
      ))}
      {otherRecipes.length > 0 && <ListHeading title="Recipes" />}
      {otherRecipes.map((recipe) => (
        <SuggestionRow
          key={recipe.id}
          {...rowProps}
          dishes={[{ values: createRecipeDish(recipe), amounts: {} }]}
          icon={BookOpen}
        />
      ))}
      {query !== '' && (
        <ListRow label={`Quick meal: ${query}`} icon={Zap} onPress={() => onQuickMeal(query)} />
      )}
    </>
  );
}

// A steady height keeps the search field from moving as its results change.
const styles = StyleSheet.create({ picker: { minHeight: 720 } });
