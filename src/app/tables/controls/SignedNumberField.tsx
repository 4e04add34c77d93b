import type { ComponentProps } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { NumberField } from '@/components/common/NumberField';

// The decimal pad has no minus key on either platform.
const KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

export function SignedNumberField(props: ComponentProps<typeof NumberField>) {
  return (
    <NumberField
      inputMode={undefined}
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      isFlexible
      {...props}
    />
  );
}
