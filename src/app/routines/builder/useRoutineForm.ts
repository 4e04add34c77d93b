import { useEffect, useEffectEvent, useState } from 'react';

import type { RoutineInput } from '@/core/routines/routines';

import { useDeleteRoutine, useSaveRoutine } from '../queries';

export type RoutineForm = ReturnType<typeof useRoutineForm>;

/** The builder's state. Call it above the queries, whose content unmounts while the app is locked. */
export function useRoutineForm(onFinish: () => void) {
  const save = useSaveRoutine();
  const deletion = useDeleteRoutine();
  const [changes, setChanges] = useState<Partial<RoutineInput> | null>(null);
  const isFinished = save.isSuccess || deletion.isSuccess;

  // An effect, so that the guard against unsaved changes is already off when the screen closes.
  const handleFinish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);

  function updateInput(values: Partial<RoutineInput>) {
    save.reset();
    setChanges((current) => ({ ...current, ...values }));
  }

  return {
    changes,
    hasChanges: changes !== null && !isFinished,
    updateInput,
    save,
    deleteRoutine: deletion.mutate,
  };
}
