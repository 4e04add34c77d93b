import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';

import { useServices } from '@/app/data/services';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { SyncCredentials } from '@/core/sync/syncDirectory';
import { enableSync } from '@/core/sync/syncSetup';
import { showErrorToast } from '@/stores/toast';

import { SetupStep } from './SetupStep';
import { RecoveryKeyCard } from '../RecoveryKeyCard';

type NewKeyStepProps = { credentials: SyncCredentials; onBack: () => void };

export function NewKeyStep({ credentials, onBack }: NewKeyStepProps) {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => enableSync(services, credentials),
    onError: showErrorToast,
  });

  return (
    <SetupStep
      title="Your recovery key"
      stepNumber={2}
      submitLabel="I have saved it"
      isPending={isPending}
      onSubmit={() => mutate()}
      onBack={onBack}
    >
      <Notice tone="green" icon={Check} message="Connected. The folder is ready." />
      <Text>
        Only this key opens what is on the server, and no one can reset it. You need it to add a
        device, or to replace a lost one. Keep it somewhere outside Daystrand.
      </Text>
      <RecoveryKeyCard credentials={credentials} />
    </SetupStep>
  );
}
