import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import {
  deleteRoutine,
  listRoutines,
  saveRoutine,
  setRoutinePaused,
  type RoutineInput,
} from '@/core/routines/routines';
import { listNextRuns } from '@/core/routines/runs';
import { addStarterRoutine } from '@/core/routines/starterRoutines';

export function useRoutines() {
  return useRead(['routines'], listRoutines);
}

/** The runs that `input` would make if it were saved now. */
export function useNextRuns(input: RoutineInput, runCount: number) {
  return useRead(
    ['nextRuns', input, runCount],
    (reader) => listNextRuns(reader, { ...input, activeSince: reader.now }, runCount),
    { keepsPreviousData: true, gcTime: 0 },
  );
}

export function useSaveRoutine() {
  return useWrite(saveRoutine, { inlineErrorFields: ['templateId', 'weekdays'] });
}

export function useSetRoutinePaused() {
  return useWrite(setRoutinePaused);
}

export function useDeleteRoutine() {
  return useWrite(deleteRoutine, { getUndoMessage: () => 'Routine deleted. Its entries stay.' });
}

export function useAddStarterRoutine() {
  return useWrite(addStarterRoutine, { getUndoMessage: ({ name }) => `“${name}” added` });
}
