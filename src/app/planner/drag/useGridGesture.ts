import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getDraggedSpan, type GridSpan } from '@/core/planner/timeGrid';
import { MINUTES_PER_DAY } from '@/core/time/wallClock';

import { findDrag, type Drag, type GridPoint, type HitArea } from './hitTest';
import { rejectMouse, requireMouse } from './pointerFilters';
import { GRID_PADDING, useGridMetrics } from '../timeline/gridMetrics';
import { MOUSE_EDGE_SIZE } from '../timeline/ResizeHandles';

const LONG_PRESS_MS = 300;
const MIN_DRAG_DISTANCE = 4;
const TOUCH_EDGE_SIZE = 18;

type GridGestureOptions = {
  areas: readonly HitArea[];
  dayCount: number;
  scrollOffset: SharedValue<number>;
  /** Receives the pointer's position in the viewport while it drags. */
  edgePointerY: SharedValue<number | null>;
  onLift: (drag: Drag) => void;
  onDrop: (drag: Drag, span: GridSpan) => void;
  onCancel: () => void;
};

/** One gesture for the whole grid. Hit testing and snapping run on the UI thread. */
export function useGridGesture({
  areas,
  dayCount,
  scrollOffset,
  edgePointerY,
  onLift,
  onDrop,
  onCancel,
}: GridGestureOptions) {
  const { minuteHeight } = useGridMetrics();
  const gridWidth = useSharedValue(0);
  /** The drag that the latest press would begin. A tap reads its position from here. */
  const pressedDrag = useSharedValue<Drag | null>(null);
  const activeDrag = useSharedValue<Drag | null>(null);
  /** Excludes the scroll offset, so that a still pointer follows the grid as it scrolls. */
  const pointer = useSharedValue({ x: 0, y: 0 });

  function toGridPoint(x: number, y: number): GridPoint {
    'worklet';
    const fraction = x / gridWidth.get();
    const dayIndex = clamp(Math.floor(fraction * dayCount), 0, dayCount - 1);
    return {
      fraction,
      minute: dayIndex * MINUTES_PER_DAY + clamp(y / minuteHeight, 0, MINUTES_PER_DAY),
    };
  }

  const draggedSpan = useDerivedValue(() => {
    const drag = activeDrag.get();
    const { x, y } = pointer.get();
    return drag && getDraggedSpan(drag, toGridPoint(x, y + scrollOffset.get()).minute);
  });

  function addDragHandlers(pan: PanGesture): PanGesture {
    return pan
      .maxPointers(1)
      .onBegin(({ x, y, pointerType }) => {
        'worklet';
        const edgeSize = pointerType === PointerType.MOUSE ? MOUSE_EDGE_SIZE + 2 : TOUCH_EDGE_SIZE;
        pressedDrag.set(findDrag(areas, toGridPoint(x, y), edgeSize / minuteHeight));
      })
      .onStart(({ x, y }) => {
        'worklet';
        const drag = pressedDrag.get();
        pointer.set({ x, y: y - scrollOffset.get() });
        activeDrag.set(drag);
        if (drag) scheduleOnRN(onLift, drag);
      })
      .onUpdate(({ x, y, translationY }) => {
        'worklet';
        pointer.set({ x, y: y - scrollOffset.get() });
        // A block that is lifted near an edge scrolls only once it is moved vertically.
        const hasMoved = Math.abs(translationY) > TOUCH_EDGE_SIZE;
        edgePointerY.set(hasMoved ? GRID_PADDING + y - scrollOffset.get() : null);
      })
      .onEnd(({ x, y }, isCompleted) => {
        'worklet';
        const drag = activeDrag.get();
        edgePointerY.set(null);
        if (drag && isCompleted)
          scheduleOnRN(onDrop, drag, getDraggedSpan(drag, toGridPoint(x, y).minute));
        else scheduleOnRN(onCancel);
      });
  }

  const touchPan = Gesture.Pan()
    .withTestId('plannerTouchDrag')
    .activateAfterLongPress(LONG_PRESS_MS)
    .onTouchesDown(rejectMouse);
  const mousePan = Gesture.Pan().minDistance(MIN_DRAG_DISTANCE).onTouchesDown(requireMouse);
  const gesture = Gesture.Race(addDragHandlers(touchPan), addDragHandlers(mousePan));

  return { gesture, gridWidth, pressedDrag, activeDrag, draggedSpan };
}
