import { use, useLayoutEffect, useEffectEvent } from 'react';

import type { ShortcutName } from '@/core/shortcuts/shortcuts';
import { registerShortcut } from '@/stores/shortcutHandlers';

import { ScreenFocusContext } from './screenFocus';

/** Handles the keyboard shortcut `name` while the screen is shown. */
export function useShortcut(name: ShortcutName | undefined, handler: () => void): void {
  const isScreenFocused = use(ScreenFocusContext);
  const handleShortcut = useEffectEvent(handler);
  useLayoutEffect(() => {
    if (name && isScreenFocused)
      return registerShortcut({ name, runHandler: () => handleShortcut() });
  }, [name, isScreenFocused]);
}
