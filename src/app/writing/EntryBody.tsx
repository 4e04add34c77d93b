import type { Entry } from '@/core/entries/entry';

import { Markdown } from './Markdown';
import { useUpdateEntryTask } from './queries';

export function EntryBody({ entry: { id: entryId, body } }: { entry: Entry }) {
  const { mutate: updateTask } = useUpdateEntryTask();
  if (body.trim() === '') return null;
  return <Markdown source={body} onChangeTask={(task) => updateTask({ entryId, task })} />;
}
