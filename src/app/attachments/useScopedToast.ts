import { useEffect, useRef } from 'react';

import { dismissToast, showToast, useToastStore, type Toast } from '@/stores/toast';

/** `showToast` for a toast whose action works only while the calling component is mounted. */
export function useScopedToast(): (toast: Toast) => void {
  const lastToastRef = useRef<Toast>(undefined);

  useEffect(
    () => () => {
      if (useToastStore.getState().toast === lastToastRef.current) dismissToast();
    },
    [],
  );

  return (toast) => {
    lastToastRef.current = toast;
    showToast(toast);
  };
}
