import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On phones, an active gesture already stops scrolling and cancels presses. */
export function useBrowserDragGuards(
  _gridRef: RefObject<View | null>,
  _isDragging: boolean,
  _onCancel: () => void,
): void {}
