import { useState } from 'react';

import { OwnerCheckDialog } from './OwnerCheckDialog';

type OwnerCheck = { title: string; onVerified: () => void };

/** Guards the actions that give access to hidden entries. Render `ownerCheckDialog`. */
export function useOwnerCheck() {
  const [check, setCheck] = useState<OwnerCheck | null>(null);

  /** Sets up a way to unlock if there is none. */
  function requireOwner(title: string, onVerified: () => void) {
    setCheck({ title, onVerified });
  }

  return {
    ownerCheckDialog: check && <OwnerCheckDialog {...check} onClose={() => setCheck(null)} />,
    requireOwner,
  };
}
