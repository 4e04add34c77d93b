import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Stack';
import { verifyPasscode, verifyRecoveryCode } from '@/core/lock/passcode';

import { DeviceCheckButton } from './DeviceCheckButton';
import { NewPasscodeForm } from './NewPasscodeForm';
import { useLockSettings } from './queries';
import { SecretForm } from './SecretForm';

type VerifyOwnerFormProps = { submitLabel: string; onVerified: () => void };

export function VerifyOwnerForm({ submitLabel, onVerified }: VerifyOwnerFormProps) {
  const { database } = useServices();
  const { credentialId, passcodeHash } = useLockSettings();
  const [step, setStep] = useState<'verify' | 'recover' | 'replacePasscode'>('verify');
  const hasPasscode = passcodeHash !== null;

  if (step === 'replacePasscode') return <NewPasscodeForm onSaved={onVerified} />;

  if (step === 'recover') {
    return (
      <Column key={step}>
        <SecretForm
          label="Recovery code"
          submitLabel="Continue"
          verifySecret={(code) => verifyRecoveryCode(database, code)}
          onVerified={() => setStep('replacePasscode')}
        />
        <Button label="Use the passcode" variant="plain" onPress={() => setStep('verify')} />
      </Column>
    );
  }

  return (
    <Column key={step}>
      {credentialId !== null && (
        <DeviceCheckButton
          credentialId={credentialId}
          isOnlyMethod={!hasPasscode}
          onVerified={onVerified}
        />
      )}
      {hasPasscode && (
        <>
          <SecretForm
            label="Passcode"
            isMasked
            submitLabel={submitLabel}
            verifySecret={(passcode) => verifyPasscode(database, passcode)}
            onVerified={onVerified}
          />
          <Button label="Forgot the passcode?" variant="plain" onPress={() => setStep('recover')} />
        </>
      )}
    </Column>
  );
}
