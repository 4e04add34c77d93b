import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { useFood } from '@/app/foods/queries';
import { IconButton } from '@/components/common/Button';
import { Panel } from '@/components/common/Panel';
import { Select } from '@/components/common/Select';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { DishRow } from '@/core/database/schema/meals';
import { hasDishSource, isDishIncomplete, listDishUnits, type DishUnit } from '@/core/meals/dish';
import type { DishFigures } from '@/core/meals/dishFigures';
import { setDishUnit, setPortionAmount, updateDish } from '@/core/meals/mealDocument';
import { getPortionAmount } from '@/core/meals/mealParts';
import type { Person } from '@/core/persons/persons';
import { useLocale } from '@/stores/locale';

import { DishFiguresDialog } from '../DishFiguresDialog';
import { IncompleteMark } from '../MealFigures';
import { PortionField } from './PortionField';

type DishPanelProps = {
  draft: EntryDraft;
  dish: DishRow;
  persons: readonly Person[];
  onRemove: () => void;
};

export function DishPanel({
  draft: { document, updateDocument },
  dish,
  persons,
  onRemove,
}: DishPanelProps) {
  const [isEditingFigures, setIsEditingFigures] = useState(false);

  function applyFigures(figures: DishFigures) {
    setIsEditingFigures(false);
    updateDocument((current) => updateDish(current, dish.id, figures));
  }

  return (
    <Panel role="group" aria-label={dish.name}>
      <Row>
        <Text variant="heading" isFlexible numberOfLines={3}>
          {dish.name}
        </Text>
        {dish.foodId && (
          <UnitSelect
            foodId={dish.foodId}
            unit={dish}
            onChange={(unit) => updateDocument((current) => setDishUnit(current, dish, unit))}
          />
        )}
        {!hasDishSource(dish) && (
          <IconButton
            icon={Pencil}
            label={`Edit ${dish.name}`}
            variant="plain"
            onPress={() => setIsEditingFigures(true)}
          />
        )}
        <IconButton icon={X} label={`Remove ${dish.name}`} variant="plain" onPress={onRemove} />
      </Row>
      {isDishIncomplete(dish) && <IncompleteMark />}
      {persons.map(({ id: personId, name }) => (
        <PortionField
          key={personId}
          dish={dish}
          personName={persons.length > 1 ? name : undefined}
          amount={getPortionAmount(document, dish.id, personId)}
          onChange={(amount) =>
            updateDocument((current) => setPortionAmount(current, { dish, personId, amount }))
          }
        />
      ))}
      {isEditingFigures && (
        <DishFiguresDialog
          dish={dish}
          onSubmit={applyFigures}
          onClose={() => setIsEditingFigures(false)}
        />
      )}
    </Panel>
  );
}

type UnitSelectProps = { foodId: string; unit: DishUnit; onChange: (unit: DishUnit) => void };

/** Renders nothing for a food that has no named portion. */
function UnitSelect({ foodId, unit, onChange }: UnitSelectProps) {
  const { formatNumber } = useLocale();
  const units = listDishUnits(unit, useFood(foodId).data?.portions ?? []);
  if (units.length === 1) return null;

  const options = units.map(({ foodPortionId, unitName, unitGrams }) => ({
    value: foodPortionId,
    label: unitName === null ? 'Grams' : `${unitName} (${formatNumber(unitGrams ?? 0, 1)} g)`,
  }));
  return (
    <Row style={styles.unit}>
      <Select
        label="Unit"
        options={options}
        value={unit.foodPortionId}
        onChange={(id) => onChange(units.find((other) => other.foodPortionId === id) ?? unit)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ unit: { maxWidth: '48%' } });
