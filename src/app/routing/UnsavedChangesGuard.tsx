import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';

/** Asks before its screen closes, by any route, while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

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
