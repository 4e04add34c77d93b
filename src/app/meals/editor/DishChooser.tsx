import Search from 'lucide-react-native/icons/search';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { FieldButton } from '@/components/common/FieldButton';
import { Row } from '@/components/common/Stack';
import { createQuickDish, getDishKey, type DishValues } from '@/core/meals/dish';
import type { NewDish } from '@/core/meals/mealDocument';
import type { DishSuggestion } from '@/core/meals/recentDishes';
import { UNKNOWN_NUTRITION } from '@/core/nutrition/nutrition';

import { DishFiguresDialog } from '../DishFiguresDialog';
import { DishSearchDialog } from './DishSearchDialog';
import { ListHeading } from './ListHeading';
import { SuggestionRow } from './SuggestionRow';

type DishChooserProps = {
  suggestions: readonly DishSuggestion[];
  /** Suggestions show this person's amounts. */
  personId: string;
  addedDishes: readonly DishValues[];
  onAdd: (dishes: readonly NewDish[]) => void;
};

type ChooserDialog = { type: 'search' } | { type: 'quick'; dish: DishValues };

const MAX_SHOWN_SUGGESTIONS = 6;

/** The ways to add a dish: search, a quick meal, and one tap on a recent dish. */
export function DishChooser({ suggestions, personId, addedDishes, onAdd }: DishChooserProps) {
  const [dialog, setDialog] = useState<ChooserDialog | null>(null);
  const closeDialog = () => setDialog(null);

  const addedKeys = addedDishes.map(getDishKey);
  const shownSuggestions = suggestions
    .filter(({ dishes }) => !dishes.some(({ values }) => addedKeys.includes(getDishKey(values))))
    .slice(0, MAX_SHOWN_SUGGESTIONS);

  function openQuickMeal(name: string) {
    setDialog({ type: 'quick', dish: createQuickDish(name, UNKNOWN_NUTRITION) });
  }

  function addFromDialog(dishes: readonly NewDish[]) {
    closeDialog();
    onAdd(dishes);
  }

  return (
    <>
      <Row isWrapping>
        <FieldButton
          label="Add food or recipe"
          icon={Search}
          onPress={() => setDialog({ type: 'search' })}
          style={styles.search}
        />
        <Button
          label="Quick meal"
          icon={Zap}
          onPress={() => openQuickMeal('')}
          style={styles.quickMeal}
        />
      </Row>
      {shownSuggestions.length > 0 && <ListHeading title="Recent" />}
      {shownSuggestions.map(({ key, dishes }) => (
        <SuggestionRow key={key} dishes={dishes} personId={personId} onAdd={onAdd} />
      ))}
      {dialog?.type === 'search' && (
        <DishSearchDialog
          suggestions={suggestions}
          personId={personId}
          onAdd={addFromDialog}
          onQuickMeal={openQuickMeal}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'quick' && (
        <DishFiguresDialog
          dish={dialog.dish}
          onSubmit={(figures) =>
            addFromDialog([{ values: { ...dialog.dish, ...figures }, amounts: {} }])
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 5 }, quickMeal: { flexGrow: 1 } });
