import { requireNativeModule, type NativeModule } from 'expo';

import { SHORTCUTS, type HardwareKeyboard, type KeyBinding } from '@/core/shortcuts/shortcuts';

/** Implemented in native/modules/KeyboardShortcuts.swift and KeyboardShortcuts.kt. */
declare class KeyboardShortcutsModule extends NativeModule<{
  onKey: (binding: KeyBinding) => void;
}> {
  setBindings(bindings: KeyBinding[]): Promise<void>;
}

export const hardwareKeyboard: HardwareKeyboard = {
  subscribe(handleKey) {
    const nativeModule = requireNativeModule<KeyboardShortcutsModule>('KeyboardShortcuts');
    const subscription = nativeModule.addListener('onKey', handleKey);
    void nativeModule.setBindings(Object.values(SHORTCUTS));
    return () => subscription.remove();
  },
};
