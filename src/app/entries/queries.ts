import { useId } from 'react';

import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { getEditorSource } from '@/core/drafts/drafts';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { getEntry } from '@/core/entries/entryAccess';

export function useEntry(entryId: string) {
  return useRead(['entry', entryId], (reader) => getEntry(reader, entryId));
}

/** Read anew by each editor, and not again once it is open: the editor then owns the document. */
export function useEditorSource(entryId: string) {
  return useRead(['editorSource', entryId, useId()], (reader) => getEditorSource(reader, entryId), {
    enabled: ({ state }) => state.data?.status !== 'open' && state.data?.status !== 'missing',
    isAlwaysSubscribed: true,
    gcTime: 0,
  });
}

export function useDeleteEntries() {
  return useWrite(deleteEntries);
}
