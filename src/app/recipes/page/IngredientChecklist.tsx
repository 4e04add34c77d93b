import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { scaleLine } from '@/core/recipes/amounts/scaleLine';
import { isHeadingLine, MAX_SERVINGS, type Recipe } from '@/core/recipes/recipe';
import { formatCount } from '@/core/text/formatCount';
import { useLocale } from '@/stores/locale';

import { CookingHeading, CookingLine } from './CookingLine';

type IngredientChecklistProps = {
  recipe: Recipe;
  servings: number;
  onServingsChange: (servings: number) => void;
};

export function IngredientChecklist({
  recipe,
  servings,
  onServingsChange,
}: IngredientChecklistProps) {
  const { decimalSeparator } = useLocale();
  return (
    <Column>
      <Row isWrapping style={styles.header}>
        <Text variant="heading" role="heading" aria-level={2}>
          Ingredients
        </Text>
        <Row>
          <IconButton
            icon={Minus}
            label="Fewer servings"
            isDisabled={servings <= 1}
            onPress={() => onServingsChange(Math.ceil(servings) - 1)}
          />
          <Text aria-live="polite" isCentered style={styles.servings}>
            {formatCount(servings, 'serving')}
          </Text>
          <IconButton
            icon={Plus}
            label="More servings"
            isDisabled={servings >= MAX_SERVINGS}
            onPress={() => onServingsChange(Math.floor(servings) + 1)}
          />
        </Row>
      </Row>
      <Column gap="none">
        {recipe.ingredients.map(({ id, line }) =>
          isHeadingLine(line) ? (
            <CookingHeading key={id} line={line} />
          ) : (
            <CookingLine
              key={id}
              text={scaleLine(line, servings / recipe.servings, decimalSeparator)}
            />
          ),
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  servings: { minWidth: 86 },
});
