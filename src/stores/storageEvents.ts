import { Platform } from 'react-native';

/** Calls `listener` when another window writes `key`. Phones have only one window. */
export function subscribeToStorageKey(key: string, listener: () => void): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
}
