import { use, useLayoutEffect, useEffectEvent } from 'react';

import type { ShortcutName } from '@/core/shortcuts/shortcuts';
import { registerShortcut } from '@/stores/shortcutHandlers';

import { ScreenFocusContext } from './screenFocus';

/** Handles the keyboard shortcut `name` while the screen is shown. */
export function useShortcut(name: ShortcutName | undefined, handler: () => void): void {
  // Most buttons have no shortcut, and must not render again when their screen is covered.
  const isScreenFocused = name !== undefined && use(ScreenFocusContext);
  const handleShortcut = useEffectEvent(handler);
  useLayoutEffect(() => {
    if (name && isScreenFocused)
      return registerShortcut({ name, runHandler: () => handleShortcut() });
  }, [name, isScreenFocused]);
}
