import { useState } from 'react';

import { FormRow } from '@/components/common/FormRow';
import { addDays, countDaysBetween, DAYS_PER_WEEK, listWeekDays } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { useMealPlan } from '../queries';
import { CopyDaysDialog, type CopyDialogProps } from './CopyDaysDialog';
import { WeekStepper } from './WeekStepper';

/** Offers to copy the week of `day` forward or, if it is empty, to fill it from the week before. */
export function CopyWeekDialog({ day, ...props }: CopyDialogProps) {
  const { firstWeekday } = useLocale();
  const { data: plans = [] } = useMealPlan(listWeekDays(day, firstWeekday));
  const hasMeals = plans.some((plan) => plan.days.some(({ meals }) => meals.length > 0));
  const [sourceWeekDay, setSourceWeekDay] = useState(hasMeals ? day : addDays(day, -DAYS_PER_WEEK));
  const [targetWeekDay, setTargetWeekDay] = useState(addDays(sourceWeekDay, DAYS_PER_WEEK));

  const dayCopies = listWeekDays(sourceWeekDay, firstWeekday).map((sourceDay) => ({
    sourceDay,
    targetDay: addDays(sourceDay, countDaysBetween(sourceWeekDay, targetWeekDay)),
  }));
  return (
    <CopyDaysDialog {...props} title="Copy week" submitLabel="Copy" dayCopies={dayCopies}>
      <FormRow label="From">
        <WeekStepper label="From" day={sourceWeekDay} onChange={setSourceWeekDay} />
      </FormRow>
      <FormRow label="To">
        <WeekStepper label="To" day={targetWeekDay} onChange={setTargetWeekDay} />
      </FormRow>
    </CopyDaysDialog>
  );
}
