import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** In a browser, Space activates only buttons. Checkboxes, switches and tabs need this handler. */
export function getSpaceKeyProps(onPress: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      onPress();
    },
  };
}
