import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/app/data/services';
import { useOwnerCheck } from '@/app/lock/useOwnerCheck';
import { createLazyScreen } from '@/app/routing/lazyScreen';
import { Button } from '@/components/common/Button';
import { playHapticTick } from '@/components/common/haptics';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { CONTROL_HEIGHT } from '@/constants/layout';
import { describeError } from '@/core/errors/userError';
import { parseRecoveryKey } from '@/core/sync/recoveryKey';
import type { SyncCredentials } from '@/core/sync/syncDirectory';
import { enableSync, verifyRecoveryKey } from '@/core/sync/syncSetup';
import type { ServerLogin } from '@/core/sync/syncTarget';
import { showErrorToast } from '@/stores/toast';

import { SetupStep } from './SetupStep';

const BarcodeCamera = createLazyScreen(
  () => import('@/app/foods/camera/BarcodeCamera'),
  'BarcodeCamera',
);

export function JoinStep({ login, onBack }: { login: ServerLogin; onBack: () => void }) {
  const services = useServices();
  const { ownerCheckDialog, requireOwner } = useOwnerCheck();
  const [keyText, setKeyText] = useState('');
  const [isScanning, setIsScanning] = useState(false);

  const joining = useMutation({
    mutationFn: (credentials: SyncCredentials) => enableSync(services, credentials),
    onError: showErrorToast,
  });
  const keyCheck = useMutation({
    async mutationFn(text: string) {
      const credentials = { ...login, recoveryKey: parseRecoveryKey(text) };
      await verifyRecoveryKey(services, credentials);
      return credentials;
    },
    // Hidden entries arrive hidden, so the way to unlock them must exist before they do.
    onSuccess: (credentials) => requireOwner('Join the journal', () => joining.mutate(credentials)),
  });

  function handleScan(text: string) {
    playHapticTick();
    setIsScanning(false);
    setKeyText(text);
    keyCheck.mutate(text);
  }

  return (
    <SetupStep
      title="Join your journal"
      stepNumber={2}
      submitLabel="Join"
      isPending={keyCheck.isPending || joining.isPending}
      onSubmit={() => keyCheck.mutate(keyText)}
      onBack={onBack}
    >
      <Notice tone="green" icon={Check} message="Connected. The folder holds a journal." />
      <Text>
        Enter its recovery key. Your other device shows it under Cloud sync, Add a device. What is
        already on this device is kept, and merged with it.
      </Text>
      <Column>
        {isScanning && (
          <BarcodeCamera
            codeKind="QR code"
            fallbackInstruction="Paste the key below."
            onScan={handleScan}
          />
        )}
        <TextField
          label="Recovery key"
          placeholder="Paste or type the recovery key"
          multiline
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          value={keyText}
          error={keyCheck.error ? describeError(keyCheck.error) : undefined}
          onChangeText={setKeyText}
          style={styles.keyField}
        />
        <Button
          label={isScanning ? 'Stop scanning' : 'Scan the QR code'}
          icon={ScanQrCode}
          onPress={() => setIsScanning(!isScanning)}
        />
      </Column>
      {ownerCheckDialog}
    </SetupStep>
  );
}

const styles = StyleSheet.create({ keyField: { minHeight: 2 * CONTROL_HEIGHT } });
