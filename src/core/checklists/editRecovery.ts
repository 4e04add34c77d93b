import type { Database } from '@/core/database/database';
import type { RecoveryStorage } from '@/core/drafts/draftRecovery';
import { UserError } from '@/core/errors/userError';

import { editChecklist } from './checklistItems';
import type { EditBatch, EditQueue } from './editQueue';
import type { ItemEdit } from './itemEdits';

const KEY_PREFIX = 'checklist-recovery/';

/** By entry id, the copies that `storage` rejected too, as it does on a full disk. */
const rejectedCopies = new Map<string, readonly ItemEdit[]>();

function readRecoveryCopy(storage: RecoveryStorage, entryId: string): readonly ItemEdit[] {
  const json = storage.getItem(KEY_PREFIX + entryId) ?? '[]';
  return rejectedCopies.get(entryId) ?? (JSON.parse(json) as ItemEdit[]);
}

function writeRecoveryCopy(storage: RecoveryStorage, entryId: string, edits: readonly ItemEdit[]) {
  try {
    if (edits.length === 0) storage.removeItem(KEY_PREFIX + entryId);
    else storage.setItem(KEY_PREFIX + entryId, JSON.stringify(edits));
    rejectedCopies.delete(entryId);
  } catch {
    rejectedCopies.set(entryId, edits);
  }
}

/** Copies the pending edits of `queue` to `storage` after a failed write, and while exiting. */
export function createEditRecovery(storage: RecoveryStorage, entryId: string, queue: EditQueue) {
  let isExiting = false;
  let hasCopy = queue.getState().pendingBatches.length > 0;

  function updateCopy(): void {
    const { pendingBatches, hasFailed } = queue.getState();
    const edits = pendingBatches.flatMap((batch) => batch.edits);
    const isCopyNeeded = edits.length > 0 && (hasFailed || isExiting);
    if (!isCopyNeeded && !hasCopy) return;
    writeRecoveryCopy(storage, entryId, edits);
    hasCopy = edits.length > 0;
  }

  /** Set `value` while the screen is closed or the process may end. */
  function setExiting(value: boolean): void {
    isExiting = value;
    updateCopy();
  }

  queue.subscribe(updateCopy);
  return { setExiting };
}

/** What an earlier screen of this checklist left unsaved. Edits are safe to apply twice. */
export function listUnsavedBatches(storage: RecoveryStorage, entryId: string): EditBatch[] {
  const edits = readRecoveryCopy(storage, entryId);
  return edits.length > 0 ? [{ edits }] : [];
}

/** Stores the edits that were unsaved when the app last closed. */
export async function recoverChecklistEdits(
  database: Database,
  storage: RecoveryStorage,
): Promise<void> {
  const keys = storage.listKeys().filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of keys) {
    const entryId = key.slice(KEY_PREFIX.length);
    const edits = readRecoveryCopy(storage, entryId);
    try {
      await database.write((writer) => editChecklist(writer, { entryId, edits }));
    } catch (error) {
      // A `UserError`, such as for a deleted checklist, would repeat at every start.
      if (!(error instanceof UserError)) throw error;
    }
    storage.removeItem(key);
  }
}
