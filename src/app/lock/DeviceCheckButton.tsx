import { useMutation } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/app/data/services';
import { useLifecycle } from '@/app/data/useLifecycle';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';

type DeviceCheckButtonProps = {
  credentialId: string;
  /** True if the app has no passcode of its own. The prompt then opens without a press. */
  isOnlyMethod: boolean;
  onVerified: () => void;
};

export function DeviceCheckButton({
  credentialId,
  isOnlyMethod,
  onVerified,
}: DeviceCheckButtonProps) {
  const { authenticator } = useServices();
  const { mutate, reset, isIdle, isPending, isError } = useMutation({
    async mutationFn() {
      const result = await authenticator.verifyOwner(credentialId);
      // Only the owner can remove the device's screen lock, and that must not lock them out.
      const hasPassed = result === 'passed' || (result === 'removed' && isOnlyMethod);
      if (!hasPassed) throw new Error(`verifyOwner returned "${result}".`);
    },
    onSuccess: onVerified,
  });

  // The app usually locks in the background, where no prompt can be shown.
  useEffect(() => {
    if (isOnlyMethod && AppState.currentState !== 'background') mutate();
  }, [isOnlyMethod, mutate]);
  useLifecycle((state) => {
    if (state === 'background' && !isPending) reset();
    if (state === 'foreground' && isOnlyMethod && isIdle) mutate();
  });

  return (
    <>
      <Button
        label={isOnlyMethod ? 'Use biometrics or device passcode' : 'Use biometrics'}
        icon={ScanFace}
        variant={isOnlyMethod ? 'primary' : 'outline'}
        onPress={mutate}
      />
      <FieldError
        message={isError ? 'The device did not confirm that it is you. Try again.' : undefined}
      />
    </>
  );
}
