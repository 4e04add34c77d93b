import { useState } from 'react';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { PersonDialog } from '@/app/persons/PersonDialog';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { PersonDay, PersonPlan, PlannedMeal } from '@/core/meals/mealPlan';
import type { Person } from '@/core/persons/persons';

import { MealMenu } from './MealMenu';
import { showPrivateMealToast } from './plannedMeals';
import { useAddMeal } from './useAddMeal';
import { useUpdatePlanParams } from './usePlanView';
import type { GridActions } from './weekGridTypes';
import { WeekList } from './WeekList';
import { WeekTable } from './WeekTable';
import { RescheduleMealDialog, type RescheduleMode } from '../scheduling/RescheduleMealDialog';

type MealDialog = { type: 'menu' | RescheduleMode; personDay: PersonDay; meal: PlannedMeal };

/** Takes nothing from the address, so a change of week renders it once, when the new plans arrive. */
export function WeekGrid({ plans }: { plans: readonly PersonPlan[] }) {
  const updateParams = useUpdatePlanParams();
  const { hasTodayPane: hasRoomForTable } = useWindowLayout();
  const { openEntry } = useEntryNavigation();
  const addMeal = useAddMeal();
  const [dialog, setDialog] = useState<MealDialog | null>(null);
  const [editedPerson, setEditedPerson] = useState<Person | null>(null);
  const closeDialog = () => setDialog(null);
  const Layout = hasRoomForTable ? WeekTable : WeekList;

  const actions: GridActions = {
    addMeal: ({ day, person }, slot) => addMeal({ day, slot, personId: person.id }),
    selectMeal(personDay, meal) {
      if (meal.access === 'private') showPrivateMealToast();
      else if (meal.access === 'blurred') openEntry(meal.entryId);
      else setDialog({ type: 'menu', personDay, meal });
    },
    openDay: ({ day, person }) => updateParams({ day, personId: person.id, view: 'day' }),
    editPerson: setEditedPerson,
  };

  return (
    <>
      <Layout plans={plans} actions={actions} />
      {editedPerson && <PersonDialog person={editedPerson} onClose={() => setEditedPerson(null)} />}
      {dialog?.type === 'menu' && (
        <MealMenu
          meal={dialog.meal}
          onReschedule={(mode) => setDialog({ ...dialog, type: mode })}
          onAddAnother={() => actions.addMeal(dialog.personDay, dialog.meal.slot)}
          onClose={closeDialog}
        />
      )}
      {dialog && dialog.type !== 'menu' && (
        <RescheduleMealDialog mode={dialog.type} meal={dialog.meal} onClose={closeDialog} />
      )}
    </>
  );
}
