import CookingPot from 'lucide-react-native/icons/cooking-pot';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';

import { useHasRouteParam } from '@/app/routing/useHasRouteParam';
import { Caption } from '@/components/common/Caption';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/cards/Card';
import { MacroLine } from '@/components/ui/MacroLine';
import { SPACING } from '@/constants/layout';
import { formatKcal } from '@/core/nutrition/formatNutrition';
import type { Recipe } from '@/core/recipes/recipe';
import type { RecipeDraft } from '@/core/recipes/recipeDrafts';
import { describeRecipeNutrition } from '@/core/recipes/recipeNutrition';
import { getSiteName } from '@/core/recipes/sourceUrl';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { useRecipeNavigation } from '../useRecipeNavigation';

export function RecipeCard({ recipe }: { recipe: Recipe }) {
  const { formatNumber } = useLocale();
  const { openRecipe } = useRecipeNavigation();
  const isOpen = useHasRouteParam('recipeId', recipe.id);
  const { perServing } = recipe.nutrition;
  return (
    <View style={styles.row}>
      <Card
        icon={CookingPot}
        name={recipe.title}
        caption={joinLabels(formatCount(recipe.servings, 'serving'), getSiteName(recipe.sourceUrl))}
        isSelected={isOpen}
        onPress={() => openRecipe(recipe.id)}
      >
        <Row gap="medium">
          <Text variant="heading" numberOfLines={2} isFlexible>
            {recipe.title}
          </Text>
          {perServing.kcal !== null && (
            <Text variant="labelStrong">{formatKcal(perServing, formatNumber)}</Text>
          )}
        </Row>
        {perServing.isIncomplete ? (
          <Caption color="amber">
            {joinLabels('Incomplete', describeRecipeNutrition(recipe.nutrition).detail)}
          </Caption>
        ) : (
          <MacroLine nutrition={perServing} />
        )}
      </Card>
    </View>
  );
}

export function RecipeDraftCard({ draft }: { draft: RecipeDraft }) {
  const { resumeDraft } = useRecipeNavigation();
  const title = draft.title.trim() || 'Untitled recipe';
  return (
    <View style={styles.row}>
      <Card
        icon={PenLine}
        name={`Draft: ${title}`}
        caption={joinLabels('Draft', draft.base ? 'Unsaved changes' : 'New recipe')}
        isDashed
        onPress={() => resumeDraft(draft.id)}
      >
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.small } });
