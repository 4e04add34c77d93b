import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import type { PlannedMeal } from '@/core/meals/mealPlan';
import type { Day } from '@/core/time/days';

import { useCopyMeal, useMoveMeal } from '../queries';
import { DayPicker } from './DayPicker';
import { formatCopyLabel } from './formatDays';
import { SlotControl } from './SlotControl';

export type RescheduleMode = 'move' | 'copy';

type RescheduleMealDialogProps = {
  mode: RescheduleMode;
  meal: Pick<PlannedMeal, 'entryId' | 'day' | 'slot'>;
  onClose: () => void;
};

/** Moves a meal to one day, or copies it to several. */
export function RescheduleMealDialog({ mode, meal, onClose }: RescheduleMealDialogProps) {
  const isMove = mode === 'move';
  const moveMeal = useMoveMeal();
  const copyMeal = useCopyMeal();
  const [days, setDays] = useState<Day[]>(isMove ? [meal.day] : []);
  const [slot, setSlot] = useState(meal.slot);

  function submitChoice() {
    const { entryId } = meal;
    const [day = meal.day] = days;
    if (isMove) moveMeal.mutate({ entryId, day, slot }, { onSuccess: onClose });
    else copyMeal.mutate({ entryId, days, slot }, { onSuccess: onClose });
  }

  return (
    <Dialog
      title={isMove ? 'Move meal' : 'Copy meal'}
      onClose={onClose}
      actions={
        <Button
          label={isMove ? 'Move' : formatCopyLabel(days.length)}
          variant="primary"
          isFlexible
          isDisabled={days.length === 0 || copyMeal.isPending}
          onPress={submitChoice}
        />
      }
    >
      <DayPicker
        initialDay={meal.day}
        selectedDays={days}
        isSingleChoice={isMove}
        onChange={setDays}
      />
      <SlotControl value={slot} onChange={setSlot} />
    </Dialog>
  );
}
