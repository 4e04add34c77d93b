import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/app/data/services';
import { useLifecycle } from '@/app/data/useLifecycle';
import type { EntryRow } from '@/core/database/schema/entries';
import type { OpenEdit } from '@/core/drafts/drafts';
import { createDraftSession } from '@/core/drafts/draftSession';

export type EntryDraft = ReturnType<typeof useEntryDraft>;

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
