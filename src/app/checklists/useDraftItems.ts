import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/app/data/services';
import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import type { EditBatch } from '@/core/checklists/editQueue';
import { applyItemEdit } from '@/core/checklists/itemEdits';
import { getIds } from '@/core/collections/arrays';
import { dismissToast, showToast, useToastStore, type Toast } from '@/stores/toast';

import { runWithErrorToast } from './useOutline';

const EMPTY_QUICK_ADD = { text: '', itemIds: [] as string[] };

function dismissToastIfShown(toastRef: { current: Toast | null }): void {
  if (useToastStore.getState().toast === toastRef.current) dismissToast();
}

/**
 * The items of a draft. The lines in the quick-add field are in the document from the first
 * keystroke, so autosave and Save include them; they are listed as rows once submitted.
 */
export function useDraftItems({ document, updateDocument }: EntryDraft) {
  const { clock, generateId } = useServices();
  const [quickAdd, setQuickAdd] = useState(EMPTY_QUICK_ADD);
  const undoToastRef = useRef<Toast | null>(null);
  const { entry, checklistItems } = document;
  const unlistedIds = new Set(quickAdd.itemIds);

  // Undo restores a snapshot, so it is withdrawn on the next edit and when the editor closes.
  useEffect(() => () => dismissToastIfShown(undoToastRef), []);

  function applyBatch({ edits, undoMessage }: EditBatch) {
    updateDocument((current) => ({
      ...current,
      checklistItems: edits.reduce(applyItemEdit, current.checklistItems),
    }));
    dismissToastIfShown(undoToastRef);
    if (undoMessage === undefined) return;

    const restoreItems = () => updateDocument((current) => ({ ...current, checklistItems }));
    undoToastRef.current = {
      message: undoMessage,
      action: { label: 'Undo', onPress: restoreItems },
    };
    showToast(undoToastRef.current);
  }

  function changeQuickAddText(text: string) {
    runWithErrorToast(() => {
      const rows = createItemRowsFromText({ now: clock.now(), generateId }, entry.id, text);
      applyBatch({
        edits: [
          { type: 'remove', itemIds: quickAdd.itemIds },
          { type: 'insert', rows, position: 'end' },
        ],
      });
      setQuickAdd({ text, itemIds: getIds(rows) });
    });
  }

  return {
    source: {
      entryId: entry.id,
      items: checklistItems.filter((item) => !unlistedIds.has(item.id)),
      onEdit: applyBatch,
    },
    quickAddText: quickAdd.text,
    changeQuickAddText,
    submitQuickAdd: () => setQuickAdd(EMPTY_QUICK_ADD),
  };
}
