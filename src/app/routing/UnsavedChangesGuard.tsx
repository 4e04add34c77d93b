import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';

/** Asks before its screen closes, by any route, while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  // Reloading or closing a browser window bypasses the navigator.
  useEffect(() => {
    if (!hasChanges || Platform.OS !== 'web') return;
    const confirmUnload = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [hasChanges]);

  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you changed here is not saved."
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
