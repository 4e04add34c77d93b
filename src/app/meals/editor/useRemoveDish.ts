import { useEffect, useRef } from 'react';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import type { DishRow } from '@/core/database/schema/meals';
import { removeDish } from '@/core/meals/mealDocument';
import { dismissToast, showToast, useToastStore, type Toast } from '@/stores/toast';

/** Returns a function that removes a dish from the draft, with Undo until the next edit. */
export function useRemoveDish({ document, updateDocument }: EntryDraft) {
  const pendingToast = useRef<Toast | null>(null);

  useEffect(() => {
    const toast = pendingToast.current;
    if (!toast) return;
    pendingToast.current = null;
    showToast(toast);
    return () => {
      if (useToastStore.getState().toast === toast) dismissToast();
    };
  }, [document]);

  return (dish: DishRow) => {
    const action = { label: 'Undo', onPress: () => updateDocument(() => document) };
    pendingToast.current = { message: 'Dish removed', action };
    updateDocument((current) => removeDish(current, dish.id));
  };
}
