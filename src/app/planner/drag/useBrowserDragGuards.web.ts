import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Keeps a browser from scrolling under a drag or clicking at its end. Escape cancels the drag. */
export function useBrowserDragGuards(
  gridRef: RefObject<View | null>,
  isDragging: boolean,
  onCancel: () => void,
): void {
  const hasDraggedRef = useRef(false);
  const cancelDrag = useEffectEvent(onCancel);

  useEffect(() => {
    if (!isDragging) return;
    hasDraggedRef.current = true;
    function handleKeyDown(event: KeyboardEvent) {
      if (event.key === 'Escape') cancelDrag();
    }
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [isDragging]);

  useEffect(() => {
    const grid: unknown = gridRef.current;
    if (!(grid instanceof HTMLElement)) return;

    function resetDrag() {
      hasDraggedRef.current = false;
    }
    function preventTouchDefault(event: TouchEvent) {
      if (hasDraggedRef.current && event.cancelable) event.preventDefault();
    }
    function suppressPointerClick(event: MouseEvent) {
      // A click from a keyboard or screen reader has a `detail` of 0.
      if (hasDraggedRef.current && event.detail > 0) event.stopPropagation();
    }

    // A browser only waits for a `touchmove` listener that was there when the touch began.
    const controller = new AbortController();
    const options = { capture: true, passive: false, signal: controller.signal };
    grid.addEventListener('pointerdown', resetDrag, options);
    grid.addEventListener('touchmove', preventTouchDefault, options);
    grid.addEventListener('touchend', preventTouchDefault, options);
    grid.addEventListener('click', suppressPointerClick, options);
    return () => controller.abort();
  }, [gridRef]);
}
