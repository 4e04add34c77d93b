import { useRef } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Plan } from '@/core/planner/plan';
import { toNewRange } from '@/core/planner/timeGrid';
import { MINUTES_PER_DAY } from '@/core/time/wallClock';

import { DragPreview } from './DragPreview';
import { toHitArea } from './hitTest';
import { useAdjustBlock } from './useAdjustBlock';
import { useBrowserDragGuards } from './useBrowserDragGuards';
import { useDragState } from './useDragState';
import { useGridGesture } from './useGridGesture';
import { useTimelineScroll } from './useTimelineScroll';
import { GRID_PADDING, useGridMetrics } from '../timeline/gridMetrics';
import { listGridTiles } from '../timeline/gridTiles';
import { TileLayer } from '../timeline/TileLayer';
import { TimeGrid } from '../timeline/TimeGrid';
import { useInitialScroll } from '../timeline/useInitialScroll';
import { useScrollToNewBlock } from '../timeline/useScrollToNewBlock';
import type { PeriodViewProps } from '../viewProps';

export type EditableTimelineProps = Pick<
  PeriodViewProps,
  'addedRange' | 'onCreate' | 'onShowDay'
> & {
  plan: Plan;
  width: number;
};

/** A timeline in which blocks are made, moved and resized. */
export function EditableTimeline({
  plan,
  width,
  addedRange,
  onCreate,
  onShowDay,
}: EditableTimelineProps) {
  const { firstDay, days, overlapsByItemId } = plan;
  const { minuteHeight, gutterWidth } = useGridMetrics();
  const { adjustBlock, focusRequest } = useAdjustBlock(plan, onShowDay);
  const { drag, liftBlock, dropBlock, endDrag } = useDragState(plan, onCreate);
  const gridRef = useRef<View>(null);
  const tiles = listGridTiles(plan, width - gutterWidth);

  const contentHeight = MINUTES_PER_DAY * minuteHeight + 2 * GRID_PADDING;
  const scroll = useTimelineScroll(drag !== null, contentHeight);
  const { scrollRef, onScroll, scrollOffset, viewportHeight, pointerY } = scroll;
  const handleFirstLayout = useInitialScroll(plan, scrollRef);
  useScrollToNewBlock(addedRange, plan, scroll);

  const { gesture, gridWidth, pressedDrag, activeDrag, draggedSpan } = useGridGesture({
    areas: tiles.map((tile) => toHitArea(tile, firstDay)),
    dayCount: days.length,
    scrollOffset,
    edgePointerY: pointerY,
    onLift: liftBlock,
    onDrop: dropBlock,
    onCancel: endDrag,
  });

  useBrowserDragGuards(gridRef, drag !== null, () => {
    activeDrag.set(null);
    endDrag();
  });

  function createAtPress() {
    const press = pressedDrag.get();
    if (press?.mode === 'create') onCreate(toNewRange(firstDay, press.span));
  }

  function handleViewportLayout(event: LayoutChangeEvent) {
    viewportHeight.set(event.nativeEvent.layout.height);
    handleFirstLayout(event);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      role="region"
      aria-label="Timeline"
      tabIndex={0}
      // A scroll bar would take width from the columns, which must line up with their header.
      showsVerticalScrollIndicator={false}
      onLayout={handleViewportLayout}
      onScroll={onScroll}
    >
      <TimeGrid plan={plan}>
        <View ref={gridRef} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              testID="timeGrid"
              collapsable={false}
              onLayout={(event) => gridWidth.set(event.nativeEvent.layout.width)}
              style={StyleSheet.absoluteFill}
            >
              {/* Keyboards and screen readers make a block with the Add button instead. */}
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={createAtPress}
                style={styles.emptyTime}
              />
              <TileLayer
                tiles={tiles}
                overlapsByItemId={overlapsByItemId}
                liftedItemId={drag?.itemId}
                focusRequest={focusRequest}
                onAdjust={adjustBlock}
              />
            </View>
          </GestureDetector>
          {drag && (
            <DragPreview
              plan={plan}
              drag={drag}
              draggedSpan={draggedSpan}
              scrollOffset={scrollOffset}
            />
          )}
        </View>
      </TimeGrid>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  emptyTime: { ...StyleSheet.absoluteFill, cursor: 'auto', outlineWidth: 0, outlineStyle: 'solid' },
});
