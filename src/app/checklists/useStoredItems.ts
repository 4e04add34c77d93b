import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/app/data/services';
import { useLifecycle } from '@/app/data/useLifecycle';
import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { editChecklist, listItems, type ChecklistEdit } from '@/core/checklists/checklistItems';
import { applyPendingBatches, createEditQueue, type EditBatch } from '@/core/checklists/editQueue';
import { createEditRecovery, listUnsavedBatches } from '@/core/checklists/editRecovery';

/** The items of a stored checklist. An edit shows at once, and is written in the background. */
export function useStoredItems(entryId: string) {
  const { recoveryStorage } = useServices();
  const { data, isError, refetch } = useRead(['checklistItems', entryId], (reader) =>
    listItems(reader, entryId),
  );
  const { mutateAsync: writeEdits } = useWrite(editChecklist);
  const { mutateAsync: writeUndoableEdits } = useWrite<ChecklistEdit & { undoMessage: string }>(
    editChecklist,
    { getUndoMessage: ({ undoMessage }) => undoMessage },
  );

  async function writeBatch({ edits, undoMessage }: EditBatch) {
    if (undoMessage === undefined) await writeEdits({ entryId, edits });
    else await writeUndoableEdits({ entryId, edits, undoMessage });
    // Joins the read that the commit started, so that `edits` stay pending until `data` has them.
    await refetch({ cancelRefetch: false });
  }

  const [queue] = useState(() =>
    createEditQueue(writeBatch, listUnsavedBatches(recoveryStorage, entryId)),
  );
  const [recovery] = useState(() => createEditRecovery(recoveryStorage, entryId, queue));
  const { pendingBatches, hasFailed } = useSyncExternalStore(queue.subscribe, queue.getState);

  useLifecycle((state) => recovery.setExiting(state !== 'foreground'));
  useEffect(() => {
    void queue.flushBatches();
    return () => {
      recovery.setExiting(true);
      void queue.flushBatches();
    };
  }, [queue, recovery]);

  const items = data && applyPendingBatches(data, pendingBatches);
  return {
    query: { data: items, isError, refetch },
    hasFailed,
    enqueueBatch: queue.enqueueBatch,
    retryWrite: () => void queue.flushBatches(),
  };
}
