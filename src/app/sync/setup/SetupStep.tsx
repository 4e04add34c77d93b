import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/common/Button';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useHardwareBack } from '@/components/common/useHardwareBack';

type SetupStepProps = {
  title: string;
  stepNumber: 1 | 2;
  submitLabel: string;
  isPending: boolean;
  onSubmit: () => void;
  onBack: () => void;
  children: ReactNode;
};

export function SetupStep({
  title,
  stepNumber,
  submitLabel,
  isPending,
  onSubmit,
  onBack,
  children,
}: SetupStepProps) {
  useHardwareBack(onBack);
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} subtitle={`Cloud sync | Step ${stepNumber} of 2`} />}
      actions={
        <>
          <IconButton icon={ArrowLeft} label="Back" shortcut="close" onPress={onBack} />
          <Button
            label={submitLabel}
            variant="primary"
            isFlexible
            isDisabled={isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}
