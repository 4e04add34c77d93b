import {
  PointerType,
  type GestureStateManager,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

/** An `onTouchesDown` handler for a gesture that only fingers and pens make. */
export function rejectMouse(event: GestureTouchEvent, stateManager: GestureStateManager): void {
  'worklet';
  if (event.pointerType === PointerType.MOUSE) stateManager.fail();
}

/** An `onTouchesDown` handler for a gesture that only a mouse makes. */
export function requireMouse(event: GestureTouchEvent, stateManager: GestureStateManager): void {
  'worklet';
  if (event.pointerType !== PointerType.MOUSE) stateManager.fail();
}
