import { useWrite } from '@/app/data/useWrite';
import { updateEntryTask } from '@/core/markdown/entryTasks';

export function useUpdateEntryTask() {
  return useWrite(updateEntryTask);
}
