import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/app/data/services';
import { useLifecycle } from '@/app/data/useLifecycle';

import { runWithErrorToast, type Outline } from './useOutline';

/** The quick-add text of a stored checklist. Leaving adds it, and a restart restores it. */
export function useQuickAdd({ entryId, appendText }: Outline) {
  const { recoveryStorage } = useServices();
  const storageKey = `checklist-quick-add/${entryId}`;
  const [quickAddText, setQuickAddText] = useState(() => recoveryStorage.getItem(storageKey) ?? '');

  function changeQuickAddText(text: string) {
    setQuickAddText(text);
    if (text.trim() === '') runWithErrorToast(() => recoveryStorage.removeItem(storageKey));
  }

  function submitQuickAdd() {
    if (quickAddText.trim() !== '' && appendText(quickAddText)) changeQuickAddText('');
  }

  useLifecycle((state) => {
    if (state === 'foreground' || quickAddText.trim() === '') return;
    runWithErrorToast(() => recoveryStorage.setItem(storageKey, quickAddText));
  });

  const submitOnUnmount = useEffectEvent(submitQuickAdd);
  useEffect(() => () => submitOnUnmount(), []);

  return { quickAddText, changeQuickAddText, submitQuickAdd };
}
