import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import type { DishSource } from '@/core/meals/refreshDishes';
import { formatCount } from '@/core/text/formatCount';

import { useOutdatedPastMealCount, useUpdatePastMeals } from './queries';

type UpdatePastMealsDialogProps = { source: DishSource; onClose: () => void };

/** Mount it after saving `source`. If no past meal is outdated, it calls `onClose` without showing. */
export function UpdatePastMealsDialog({ source, onClose }: UpdatePastMealsDialogProps) {
  const { data: mealCount, isError } = useOutdatedPastMealCount(source);
  const updatePastMeals = useUpdatePastMeals();
  const isFinished = mealCount === 0 || isError || updatePastMeals.isSuccess;

  const closeDialog = useEffectEvent(onClose);
  useEffect(() => {
    if (isFinished) closeDialog();
  }, [isFinished]);

  if (isFinished || mealCount === undefined) return null;
  return (
    <Dialog
      title="Update past meals too?"
      onClose={onClose}
      actions={
        <>
          <Button label="Keep as logged" isFlexible onPress={onClose} />
          <Button
            label={`Update ${formatCount(mealCount, 'meal')}`}
            variant="primary"
            isFlexible
            onPress={() => updatePastMeals.mutate(source)}
          />
        </>
      }
    >
      <Text style={styles.message}>
        Saved. Meals from today on use the new version.{' '}
        {formatCount(mealCount, 'earlier meal was', 'earlier meals were')} logged with an older one.
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ message: { padding: SPACING.small } });
