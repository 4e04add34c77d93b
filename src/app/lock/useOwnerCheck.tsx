import { useState } from 'react';

import { hasUnlockMethod } from '@/core/lock/lockSettings';

import { OwnerCheckDialog } from './OwnerCheckDialog';
import { useLockSettings } from './queries';

type OwnerCheck = { title: string; onVerified: () => void };

/** Guards the actions that give access to hidden entries. Render `ownerCheckDialog`. */
export function useOwnerCheck() {
  const canVerifyOwner = hasUnlockMethod(useLockSettings());
  const [check, setCheck] = useState<OwnerCheck | null>(null);

  /** Sets up a way to unlock if there is none. */
  function requireOwner(title: string, onVerified: () => void) {
    setCheck({ title, onVerified });
  }

  return {
    ownerCheckDialog: check && <OwnerCheckDialog {...check} onClose={() => setCheck(null)} />,
    requireOwner,
    /** Asks only if there is a way to unlock. */
    runAsOwner: (title: string, action: () => void) =>
      canVerifyOwner ? requireOwner(title, action) : action(),
  };
}
