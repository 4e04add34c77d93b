import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { UserError } from '@/core/errors/userError';

import { applyItemEdit, type ItemEdit } from './itemEdits';

/** The edits of one user action. With `undoMessage`, the action can be undone. */
export type EditBatch = { edits: readonly ItemEdit[]; undoMessage?: string };

type EditQueueState = {
  /** Shown on screen, but not yet stored. */
  pendingBatches: readonly EditBatch[];
  /** Whether the last write failed. Its batches stay pending. */
  hasFailed: boolean;
};

export type EditQueue = ReturnType<typeof createEditQueue>;

/**
 * Writes batches in order, without delay. Those that arrive during a write, such as keystrokes,
 * share the next transaction. `writeBatch` reports its own errors to the user.
 */
export function createEditQueue(
  writeBatch: (batch: EditBatch) => Promise<void>,
  initialBatches: readonly EditBatch[] = [],
) {
  const listeners = new Set<() => void>();
  let state: EditQueueState = { pendingBatches: initialBatches, hasFailed: false };
  let isWriting = false;

  function publishState(nextState: EditQueueState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  /** Returns whether the queue can continue. */
  async function writeNextBatches(): Promise<boolean> {
    const batches = selectNextBatches(state.pendingBatches);
    try {
      await writeBatch({ ...batches[0], edits: batches.flatMap((batch) => batch.edits) });
    } catch (error) {
      // A `UserError` rejects the edit itself, so a retry could not succeed.
      if (!(error instanceof UserError)) {
        publishState({ ...state, hasFailed: true });
        return false;
      }
    }
    publishState({ pendingBatches: state.pendingBatches.slice(batches.length), hasFailed: false });
    return true;
  }

  async function flushBatches(): Promise<void> {
    if (isWriting) return;
    isWriting = true;
    let canContinue = true;
    while (canContinue && state.pendingBatches.length > 0) canContinue = await writeNextBatches();
    isWriting = false;
  }

  return {
    getState: () => state,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    enqueueBatch: (batch: EditBatch) => {
      publishState({ ...state, pendingBatches: [...state.pendingBatches, batch] });
      void flushBatches();
    },
    flushBatches,
  };
}

/** A batch that can be undone gets its own transaction, so that Undo reverts nothing else. */
function selectNextBatches(batches: readonly EditBatch[]): readonly EditBatch[] {
  const undoableIndex = batches.findIndex((batch) => batch.undoMessage !== undefined);
  return undoableIndex === -1 ? batches : batches.slice(0, Math.max(undoableIndex, 1));
}

/** `storedItems` with `batches` applied. Skips an edit that a concurrent change made invalid. */
export function applyPendingBatches(
  storedItems: readonly ChecklistItemRow[],
  batches: readonly EditBatch[],
): readonly ChecklistItemRow[] {
  let items = storedItems;
  for (const edit of batches.flatMap((batch) => batch.edits)) {
    try {
      items = applyItemEdit(items, edit);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
    }
  }
  return items;
}
