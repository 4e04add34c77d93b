import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { QueryView } from '@/components/common/QueryView';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { hasUnlockMethod } from '@/core/lock/lockSettings';

import { NewPasscodeForm } from './NewPasscodeForm';
import { useAuthenticatorSupport, useEnrollOwner, useLockSettings } from './queries';
import { VerifyOwnerForm } from './VerifyOwnerForm';

type OwnerCheckDialogProps = { title: string; onVerified: () => void; onClose: () => void };

/** Verifies the owner before a guarded action. The first time, it sets up the way to unlock. */
export function OwnerCheckDialog({ title, onVerified, onClose }: OwnerCheckDialogProps) {
  const [isSetUp] = useState(hasUnlockMethod(useLockSettings()));

  function completeCheck() {
    onClose();
    onVerified();
  }

  return (
    <Dialog title={isSetUp ? title : 'Set up unlocking'} onClose={onClose}>
      {isSetUp ? (
        <VerifyOwnerForm submitLabel="Confirm" onVerified={completeCheck} />
      ) : (
        <UnlockSetup onSaved={completeCheck} />
      )}
    </Dialog>
  );
}

function UnlockSetup({ onSaved }: { onSaved: () => void }) {
  const enrollOwner = useEnrollOwner();
  return (
    <QueryView query={useAuthenticatorSupport()}>
      {({ hasDevicePasscode }) =>
        hasDevicePasscode ? (
          <Column gap="medium">
            <Text>
              Your face, fingerprint or device passcode will open the lock and hidden entries.
            </Text>
            <Button
              label="Continue"
              icon={ScanFace}
              variant="primary"
              onPress={() => enrollOwner.mutate(undefined, { onSuccess: onSaved })}
            />
          </Column>
        ) : (
          <NewPasscodeForm onSaved={onSaved} />
        )
      }
    </QueryView>
  );
}
