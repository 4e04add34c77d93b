import type { Database } from '@/core/database/database';

import { storeDraft, type Draft } from './drafts';

/** Synchronous key-value storage, which completes a write even while the app is closing. */
export type RecoveryStorage = {
  listKeys: () => string[];
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
};

const KEY_PREFIX = 'draft-recovery/';

export function writeRecoveryCopy(storage: RecoveryStorage, draft: Draft): void {
  storage.setItem(KEY_PREFIX + draft.id, JSON.stringify(draft));
}

export function removeRecoveryCopies(storage: RecoveryStorage, draftIds: readonly string[]): void {
  for (const draftId of draftIds) storage.removeItem(KEY_PREFIX + draftId);
}

/** Stores the drafts whose database write was interrupted when the app last closed. */
export async function recoverDrafts(database: Database, storage: RecoveryStorage): Promise<void> {
  const keys = storage.listKeys().filter((key) => key.startsWith(KEY_PREFIX));
  // Draft ids sort by creation time, so each draft is stored after those that it replaces.
  for (const key of keys.sort()) {
    const json = storage.getItem(key);
    if (json) await database.write((writer) => storeDraft(writer, JSON.parse(json) as Draft));
    storage.removeItem(key);
  }
}
