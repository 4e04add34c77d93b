import type { HardwareKeyboard, KeyBinding } from '@/core/shortcuts/shortcuts';

export function createFakeHardwareKeyboard() {
  const handlers = new Set<(binding: KeyBinding) => boolean>();
  const keyboard: HardwareKeyboard = {
    subscribe(handleKey) {
      handlers.add(handleKey);
      return () => handlers.delete(handleKey);
    },
  };
  return {
    ...keyboard,
    pressKey: (binding: KeyBinding) => handlers.forEach((handleKey) => handleKey(binding)),
  };
}
