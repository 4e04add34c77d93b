import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { Dialog, type DialogProps } from './Dialog';

/** A `Dialog` that asks before it is dismissed while `hasChanges` is true. */
export function FormDialog({
  hasChanges,
  onClose,
  children,
  ...props
}: DialogProps & { hasChanges: boolean }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Dialog {...props} onClose={hasChanges ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you changed here is not saved."
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Dialog>
  );
}
