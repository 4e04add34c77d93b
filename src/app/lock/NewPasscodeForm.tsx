import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { useCopyText } from '@/app/data/useCopyText';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { FormRow } from '@/components/common/FormRow';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { CodePanel } from '@/components/ui/CodePanel';
import { describeError, getFieldError } from '@/core/errors/userError';
import { MIN_PASSCODE_LENGTH, savePasscode, validateNewPasscode } from '@/core/lock/passcode';
import { generateRecoveryCode } from '@/core/lock/recoveryCode';

const MASKED_INPUT = {
  isFlexible: true,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
} as const;

/** Asks for a passcode, shows its recovery code, and saves both only after that. */
export function NewPasscodeForm({ onSaved }: { onSaved: () => void }) {
  const [passcode, setPasscode] = useState('');
  const [repeatedPasscode, setRepeatedPasscode] = useState('');
  const [isAccepted, setIsAccepted] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function submitPasscode() {
    try {
      validateNewPasscode(passcode, repeatedPasscode);
      setIsAccepted(true);
    } catch (validationError) {
      setError(validationError);
    }
  }

  if (isAccepted) return <RecoveryCodeStep passcode={passcode} onSaved={onSaved} />;
  return (
    <Column gap="medium">
      <Text>
        Choose a passcode of at least {MIN_PASSCODE_LENGTH} characters. It opens the lock and hidden
        entries on this device.
      </Text>
      <Column>
        <FormRow label="Passcode" error={getFieldError(error, 'passcode')}>
          <TextField
            {...MASKED_INPUT}
            label="New passcode"
            autoFocus
            value={passcode}
            onChangeText={setPasscode}
          />
        </FormRow>
        <FormRow label="Again" error={getFieldError(error, 'repeatedPasscode')}>
          <TextField
            {...MASKED_INPUT}
            label="Repeat the passcode"
            value={repeatedPasscode}
            onChangeText={setRepeatedPasscode}
            onSubmitEditing={submitPasscode}
          />
        </FormRow>
      </Column>
      <Button label="Continue" variant="primary" onPress={submitPasscode} />
    </Column>
  );
}

function RecoveryCodeStep({ passcode, onSaved }: { passcode: string; onSaved: () => void }) {
  const services = useServices();
  const copyText = useCopyText();
  const [recoveryCode] = useState(() => generateRecoveryCode(services.device));
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => savePasscode(services, { passcode, recoveryCode }),
    onSuccess: onSaved,
  });

  return (
    <Column gap="medium">
      <Text>
        If you forget the passcode, this recovery code is the only way back in. Keep it somewhere
        outside Daystrand.
      </Text>
      <CodePanel
        label="Recovery code"
        code={recoveryCode}
        onCopy={() => copyText(recoveryCode, 'Recovery code copied')}
      />
      <FieldError message={error ? describeError(error) : undefined} />
      <Button label="I have saved it" variant="primary" isDisabled={isPending} onPress={mutate} />
    </Column>
  );
}
