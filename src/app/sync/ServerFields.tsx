import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { FormRow } from '@/components/common/FormRow';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { describeError, getFieldError, UserError } from '@/core/errors/userError';
import type { ServerLogin } from '@/core/sync/syncTarget';

type ServerFieldsProps = {
  login: ServerLogin;
  error: Error | null;
  onChange: (login: ServerLogin) => void;
  onSubmit: () => void;
};

const LITERAL_INPUT = { isFlexible: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function ServerFields({ login, error, onChange, onSubmit }: ServerFieldsProps) {
  const userNameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isFieldError = error instanceof UserError && error.field !== undefined;

  return (
    <Column>
      <FormRow label="Address" error={getFieldError(error, 'url')}>
        <TextField
          {...LITERAL_INPUT}
          label="Address"
          placeholder="https://example.com/dav/"
          inputMode="url"
          enterKeyHint="next"
          value={login.url}
          onChangeText={(url) => onChange({ ...login, url })}
          onSubmitEditing={() => userNameRef.current?.focus()}
        />
      </FormRow>
      <FormRow label="User name" error={getFieldError(error, 'userName')}>
        <TextField
          {...LITERAL_INPUT}
          ref={userNameRef}
          label="User name"
          autoComplete="username"
          enterKeyHint="next"
          value={login.userName}
          onChangeText={(userName) => onChange({ ...login, userName })}
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
      </FormRow>
      <FormRow label="Password" error={getFieldError(error, 'password')}>
        <TextField
          {...LITERAL_INPUT}
          ref={passwordRef}
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          secureTextEntry={!isPasswordVisible}
          value={login.password}
          onChangeText={(password) => onChange({ ...login, password })}
          onSubmitEditing={onSubmit}
        />
        <IconButton
          icon={isPasswordVisible ? EyeOff : Eye}
          label={isPasswordVisible ? 'Hide the password' : 'Show the password'}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
      </FormRow>
      {error && !isFieldError && (
        <Notice tone="red" icon={CloudAlert} message={describeError(error)} />
      )}
    </Column>
  );
}
