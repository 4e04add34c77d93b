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
  const [fromDay, setFromDay] = useState(hasMeals ? day : addDays(day, -DAYS_PER_WEEK));
  const [toDay, setToDay] = useState(addDays(fromDay, DAYS_PER_WEEK));

  const dayCopies = listWeekDays(fromDay, firstWeekday).map((sourceDay) => ({
    sourceDay,
    targetDay: addDays(sourceDay, countDaysBetween(fromDay, toDay)),
  }));
  return (
    <CopyDaysDialog {...props} title="Copy week" submitLabel="Copy" dayCopies={dayCopies}>
      <FormRow label="From">
        <WeekStepper label="From" day={fromDay} onChange={setFromDay} />
      </FormRow>
      <FormRow label="To">
        <WeekStepper label="To" day={toDay} onChange={setToDay} />
      </FormRow>
    </CopyDaysDialog>
  );
}
