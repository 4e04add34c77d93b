import type { Database } from '@/core/database/database';
import type { Writer } from '@/core/database/transaction';
import type { EntryDocument } from '@/core/entries/entryDocument';

import { removeRecoveryCopies, writeRecoveryCopy, type RecoveryStorage } from './draftRecovery';
import {
  commitDraft,
  deleteDrafts,
  hasUnsavedContent,
  storeDraft,
  type Draft,
  type OpenEdit,
} from './drafts';

const AUTOSAVE_INTERVAL_MS = 2_000;

export type AutosaveState =
  { status: 'unchanged' | 'pending' | 'saved' } | { status: 'failed'; error: unknown };

export type DraftSessionState = { document: EntryDocument; autosave: AutosaveState };

/** Validates or completes a document inside the transaction that saves it. */
export type PrepareDocument = (
  writer: Writer,
  document: EntryDocument,
) => EntryDocument | Promise<EntryDocument>;

type Dependencies = {
  database: Database;
  recoveryStorage: RecoveryStorage;
  generateId: () => string;
};

/** Holds the document of one open editor, and autosaves it until it is committed or discarded. */
export function createDraftSession(
  { database, recoveryStorage, generateId }: Dependencies,
  { edit: { base, document }, draftId }: OpenEdit,
) {
  const listeners = new Set<() => void>();
  let state: DraftSessionState = {
    document,
    autosave: { status: draftId ? 'saved' : 'unchanged' },
  };
  // Every draft of this session that may exist, in the database or as a recovery copy.
  let ownedDraftIds = draftId ? [draftId] : [];
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function setState(values: Partial<DraftSessionState>): void {
    state = { ...state, ...values };
    for (const listener of listeners) listener();
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function updateDocument(update: (current: EntryDocument) => EntryDocument): void {
    setState({ document: update(state.document), autosave: { status: 'pending' } });
    autosaveTimer ??= setTimeout(() => void flushDraft(), AUTOSAVE_INTERVAL_MS);
  }

  function createPendingDraft(): Draft | null {
    clearTimeout(autosaveTimer);
    autosaveTimer = undefined;
    const { status } = state.autosave;
    if (isClosed || status === 'unchanged' || status === 'saved') return null;

    const edit = { base, document: state.document };
    const draft = { id: generateId(), replacedIds: ownedDraftIds, edit };
    ownedDraftIds = [...ownedDraftIds, draft.id];
    return draft;
  }

  async function writeDraft(draft: Draft): Promise<void> {
    try {
      await database.write((writer) => storeDraft(writer, draft));
    } catch (error) {
      return setState({ autosave: { status: 'failed', error } });
    }
    removeRecoveryCopies(recoveryStorage, [draft.id, ...draft.replacedIds]);
    ownedDraftIds = ownedDraftIds.filter((id) => !draft.replacedIds.includes(id));
    if (state.document === draft.edit.document) {
      setState({ autosave: { status: hasUnsavedContent(draft.edit) ? 'saved' : 'unchanged' } });
    }
  }

  async function flushDraft(): Promise<void> {
    const draft = createPendingDraft();
    if (draft) await writeDraft(draft);
  }

  /** For when the process may end before an asynchronous write completes. */
  function flushDraftBeforeExit(): void {
    const draft = createPendingDraft();
    if (!draft) return;
    void writeDraft(draft);
    writeRecoveryCopy(recoveryStorage, draft);
  }

  async function closeSession(write: (writer: Writer) => Promise<void>): Promise<void> {
    isClosed = true;
    try {
      await database.write(write);
    } catch (error) {
      isClosed = false;
      await flushDraft();
      throw error;
    }
    clearTimeout(autosaveTimer);
    removeRecoveryCopies(recoveryStorage, ownedDraftIds);
    setState({ autosave: { status: 'unchanged' } });
  }

  function commitDocument(prepare: PrepareDocument = (_, current) => current): Promise<void> {
    return closeSession(async (writer) => {
      const edit = { base, document: await prepare(writer, state.document) };
      await commitDraft(writer, { replacedIds: ownedDraftIds, edit });
    });
  }

  function discardDraft(): Promise<void> {
    return closeSession((writer) => deleteDrafts(writer, ownedDraftIds));
  }

  return {
    getState: () => state,
    subscribe,
    updateDocument,
    flushDraft,
    flushDraftBeforeExit,
    commitDocument,
    discardDraft,
  };
}
