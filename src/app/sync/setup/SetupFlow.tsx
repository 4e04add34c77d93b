import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { UnsavedChangesGuard } from '@/app/routing/UnsavedChangesGuard';
import { generateRecoveryKey } from '@/core/sync/recoveryKey';
import type { ServerLogin } from '@/core/sync/syncTarget';

import { IntroStep } from './IntroStep';
import { JoinStep } from './JoinStep';
import { NewKeyStep } from './NewKeyStep';
import { ServerStep } from './ServerStep';

export function SetupFlow() {
  const { device } = useServices();
  const [step, setStep] = useState<'intro' | 'server' | 'newKey' | 'join'>('intro');
  const [login, setLogin] = useState<ServerLogin>({ url: '', userName: '', password: '' });
  // Generated once, so that a key that was saved stays valid after a step back.
  const [recoveryKey] = useState(() => generateRecoveryKey(device));
  const showServerStep = () => setStep('server');

  return (
    <>
      {step === 'intro' && <IntroStep onStart={showServerStep} />}
      {step === 'server' && (
        <ServerStep
          login={login}
          onChange={setLogin}
          onConnected={({ hasJournal }) => setStep(hasJournal ? 'join' : 'newKey')}
          onBack={() => setStep('intro')}
        />
      )}
      {step === 'newKey' && (
        <NewKeyStep credentials={{ ...login, recoveryKey }} onBack={showServerStep} />
      )}
      {step === 'join' && <JoinStep login={login} onBack={showServerStep} />}
      <UnsavedChangesGuard hasChanges={Object.values(login).some(Boolean)} />
    </>
  );
}
