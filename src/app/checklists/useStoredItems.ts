import { useEffect, useState, useSyncExternalStore } from 'react';

import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { editChecklist, listItems, type ChecklistEdit } from '@/core/checklists/checklistItems';
import { applyPendingBatches, createEditQueue } from '@/core/checklists/editQueue';

/** The items of a stored checklist. An edit shows at once, and is written in the background. */
export function useStoredItems(entryId: string) {
  const { data, isError, refetch } = useRead(['checklistItems', entryId], (reader) =>
    listItems(reader, entryId),
  );
  const { mutateAsync: writeEdits } = useWrite(editChecklist);
  const { mutateAsync: writeUndoableEdits } = useWrite<ChecklistEdit & { undoMessage: string }>(
    editChecklist,
    { getUndoMessage: ({ undoMessage }) => undoMessage },
  );

  const [queue] = useState(() =>
    createEditQueue(async ({ edits, undoMessage }) => {
      if (undoMessage === undefined) await writeEdits({ entryId, edits });
      else await writeUndoableEdits({ entryId, edits, undoMessage });
      // Joins the read that the commit started, so that `edits` stay pending until `data` has them.
      await refetch({ cancelRefetch: false });
    }),
  );
  const { pendingBatches, hasFailed } = useSyncExternalStore(queue.subscribe, queue.getState);
  useEffect(() => () => void queue.flushBatches(), [queue]);

  const items = data && applyPendingBatches(data, pendingBatches);
  return {
    query: { data: items, isError, refetch },
    hasFailed,
    enqueueBatch: queue.enqueueBatch,
    retryWrite: () => void queue.flushBatches(),
  };
}
