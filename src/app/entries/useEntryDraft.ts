import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/app/data/services';
import { useLifecycle } from '@/app/data/useLifecycle';
import type { EntryRow } from '@/core/database/schema/entries';
import type { OpenEdit } from '@/core/drafts/drafts';
import { createDraftSession } from '@/core/drafts/draftSession';

export type AutosavedDraft = ReturnType<typeof useEntryDraft>;

/** What a field needs to edit a document, whether it is an entry's or a template's. */
export type EntryDraft = Pick<AutosavedDraft, 'document' | 'updateDocument' | 'updateEntry'>;

/** The document being edited. It is saved as a draft on a timer, on leaving and on backgrounding. */
export function useEntryDraft(source: OpenEdit) {
  const services = useServices();
  const [session] = useState(() => createDraftSession(services, source));
  const { document, autosave } = useSyncExternalStore(session.subscribe, session.getState);

  useEffect(() => session.flushDraftBeforeExit, [session]);
  useLifecycle((state) => {
    if (state !== 'foreground') session.flushDraftBeforeExit();
  });

  function updateEntry(values: Partial<EntryRow>) {
    session.updateDocument((current) => ({ ...current, entry: { ...current.entry, ...values } }));
  }

  return {
    document,
    autosave,
    isNewEntry: source.isNewEntry,
    updateEntry,
    updateDocument: session.updateDocument,
    commitDocument: session.commitDocument,
    discardDraft: session.discardDraft,
  };
}
