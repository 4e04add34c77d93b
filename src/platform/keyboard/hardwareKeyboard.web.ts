import type { HardwareKeyboard } from '@/core/shortcuts/shortcuts';

function isTextInput(target: EventTarget | null): boolean {
  return (
    target instanceof HTMLElement && (target.isContentEditable || target.matches('input, textarea'))
  );
}

export const hardwareKeyboard: HardwareKeyboard = {
  subscribe(handleKey) {
    function handleKeyDown(event: KeyboardEvent) {
      if (event.defaultPrevented || event.isComposing || document.querySelector('[aria-modal]'))
        return;
      const hasModifier = (event.metaKey || event.ctrlKey) && !event.altKey;
      const isTyping = isTextInput(event.target) && !hasModifier && event.key !== 'Escape';
      if (!isTyping && handleKey({ key: event.key, hasModifier })) event.preventDefault();
    }

    // React Native's text inputs stop key events at the React root, so that has a listener too.
    const subscription = new AbortController();
    for (const target of [document.getElementById('root'), document.body]) {
      target?.addEventListener('keydown', handleKeyDown, { signal: subscription.signal });
    }
    return () => subscription.abort();
  },
};
