import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';

import { getDetailsLabel } from '../itemLabels';
import type { ItemDrag } from './useItemDrag';

type DragHandleProps = {
  item: ChecklistItemRow;
  controls: ItemDrag['controls'];
};

// Less than the distance at which the list starts to scroll, so that the drag wins.
const ACTIVATION_DISTANCE = 5;

/** Dragging the handle moves the item, and pressing it opens the item's details. */
export function DragHandle({ item, controls }: DragHandleProps) {
  const { pointerOrigin, translation, startDrag, endDrag, openDetails } = controls;
  const itemId = item.id;

  // Window coordinates stay valid when the list recycles this row during the drag.
  const pan = Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    .activeCursor('grabbing')
    .onBegin(({ absoluteX, absoluteY, y }) => {
      pointerOrigin.set({ x: absoluteX, y: absoluteY, rowY: y });
      translation.set({ x: 0, y: 0 });
    })
    .onStart(() => {
      scheduleOnRN(startDrag, itemId, pointerOrigin.get().rowY);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const origin = pointerOrigin.get();
      translation.set({ x: absoluteX - origin.x, y: absoluteY - origin.y });
    })
    .onEnd((_, isDropped) => scheduleOnRN(endDrag, isDropped));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.container}>
        <Touchable
          label={getDetailsLabel(item)}
          onPress={() => openDetails(itemId)}
          style={styles.handle}
        >
          <Icon icon={GripVertical} size={20} color="secondaryText" />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  handle: { flex: 1, width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
