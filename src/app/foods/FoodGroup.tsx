import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import type { Food } from '@/core/foods/food';

import { FoodRow } from './FoodRow';

const COLLAPSED_FOOD_COUNT = 5;

type FoodGroupProps = {
  title: string;
  foods: readonly Food[];
  onSelect: (food: Food) => void;
  /** Shown if there are no `foods`. Without it, an empty group renders nothing. */
  fallback?: ReactNode;
};

export function FoodGroup({ title, foods, onSelect, fallback }: FoodGroupProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isEmpty = foods.length === 0;
  if (isEmpty && !fallback) return null;

  const visibleFoods = isExpanded ? foods : foods.slice(0, COLLAPSED_FOOD_COUNT);
  const remainingCount = foods.length - visibleFoods.length;
  return (
    <Column role="group" aria-label={title}>
      <Row style={styles.header}>
        <Text variant="captionStrong" role="heading" aria-level={3} isFlexible>
          {title}
        </Text>
        {!isEmpty && <Caption>per 100 g</Caption>}
      </Row>
      {isEmpty && fallback}
      {visibleFoods.map((food) => (
        <FoodRow key={food.id} food={food} onPress={() => onSelect(food)} />
      ))}
      {remainingCount > 0 && (
        <Button
          label={`Show ${remainingCount} more`}
          icon={ChevronDown}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.medium, paddingHorizontal: SPACING.small },
});
