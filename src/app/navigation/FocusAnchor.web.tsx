import { useEffect, useRef } from 'react';

/**
 * Moves keyboard focus into its parent element when `isActive` becomes true or a dialog closes: to
 * the control that last had it, or else to the anchor, from which Tab reaches the first control.
 */
export function FocusAnchor({ isActive }: { isActive: boolean }) {
  const anchorRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const anchor = anchorRef.current;
    const screen = anchor?.parentElement;
    if (!isActive || !screen) return;

    const recordFocus = ({ target }: FocusEvent) => {
      if (target instanceof HTMLElement) lastFocusedRef.current = target;
    };
    const restoreFocus = () => {
      // `focus` does nothing on an element that has since been hidden or removed.
      for (const target of [lastFocusedRef.current, anchor]) {
        if (shouldTakeFocus(screen)) target?.focus({ preventScroll: true });
      }
    };
    // Dialogs are children of the body. One with an `autoFocus` field does not return focus itself.
    const dialogObserver = new MutationObserver((mutations) => {
      if (mutations.some(({ removedNodes }) => removedNodes.length > 0) && isFocusLost()) {
        restoreFocus();
      }
    });

    restoreFocus();
    screen.addEventListener('focusin', recordFocus);
    dialogObserver.observe(document.body, { childList: true });
    return () => {
      screen.removeEventListener('focusin', recordFocus);
      dialogObserver.disconnect();
    };
  }, [isActive]);

  return <div ref={anchorRef} tabIndex={-1} style={{ outline: 'none' }} />;
}

function isFocusLost(): boolean {
  return document.activeElement?.matches('body, [aria-hidden="true"] *') ?? true;
}

function shouldTakeFocus(screen: HTMLElement): boolean {
  // After a page load, Tab starts from the top of the window.
  if (!navigator.userActivation.hasBeenActive) return false;
  const { activeElement } = document;
  const keepsFocus = activeElement?.closest('[role="tab"], [aria-modal]');
  return isFocusLost() || (!screen.contains(activeElement) && !keepsFocus);
}
