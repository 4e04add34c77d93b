import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Column, Row } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { describeError } from '@/core/errors/userError';

type SecretFormProps = {
  label: string;
  submitLabel: string;
  isMasked?: boolean;
  /** Rejects if the secret is wrong. */
  verifySecret: (secret: string) => Promise<void>;
  onVerified: () => void;
};

export function SecretForm({
  label,
  submitLabel,
  isMasked,
  verifySecret,
  onVerified,
}: SecretFormProps) {
  const [secret, setSecret] = useState('');
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => verifySecret(secret),
    onSuccess: onVerified,
  });
  const canSubmit = secret !== '' && !isPending;

  return (
    <Column>
      <Row>
        <TextField
          label={label}
          placeholder={label}
          icon={KeyRound}
          isFlexible
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          secureTextEntry={isMasked}
          selectTextOnFocus
          value={secret}
          onChangeText={setSecret}
          onSubmitEditing={() => canSubmit && mutate()}
        />
        <Button label={submitLabel} variant="primary" isDisabled={!canSubmit} onPress={mutate} />
      </Row>
      <FieldError message={error ? describeError(error) : undefined} />
    </Column>
  );
}
