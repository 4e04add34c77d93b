import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Hexagon } from '@/components/art/Hexagon';
import { Icon } from '@/components/common/Icon';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { clampNumber, findDropTarget } from '@/core/checklists/dragGeometry';
import { findNode, type ItemPosition, type ItemTree } from '@/core/checklists/itemTree';
import { getDropPosition, type DropTarget } from '@/core/checklists/movePositions';
import type { OutlineRow } from '@/core/checklists/outlineRows';
import { createThemedStyles, useColors } from '@/stores/theme';

import { getItemName } from '../itemLabels';
import { ItemText } from '../ItemText';
import { ROW_GAP } from '../rowLayout';
import type { Outline } from '../useOutline';
import { useAutoScroll } from './useAutoScroll';
import type { ItemDrag, ListRef } from './useItemDrag';

export type Viewport = { width: number; height: number };

type DragOverlayProps = {
  outline: Outline;
  row: OutlineRow;
  drag: ItemDrag;
  listRef: ListRef;
  viewport: Viewport;
  indentWidth: number;
};

const MARKER_SIZE = 13;

/** The preview leaves this share of the width free, so that it does not cover the drop marker. */
const PREVIEW_INSET_RATIO = 0.4;

/** The lifted item under the pointer, and a line where it will land. Mounted only during a drag. */
export function DragOverlay({
  outline,
  row,
  drag,
  listRef,
  viewport,
  indentWidth,
}: DragOverlayProps) {
  const { geometry, scrollOffset } = drag;
  const { translation } = drag.controls;
  const colors = useColors();
  const styles = useStyles();
  const [renderedTarget, setRenderedTarget] = useState<DropTarget | null>(null);
  const previewInset = viewport.width * PREVIEW_INSET_RATIO;
  const maxPreviewY = viewport.height - CONTROL_HEIGHT;
  useAutoScroll(drag, listRef, viewport.height);

  const target = useDerivedValue(() => {
    const layout = geometry.get();
    return layout && findDropTarget(layout, translation.get(), scrollOffset.get());
  });

  useAnimatedReaction(
    () => target.get(),
    (current, previous) => {
      const hasGapChanged = current?.gapIndex !== previous?.gapIndex;
      const hasDepthChanged = current?.depth !== previous?.depth;
      if (hasGapChanged || hasDepthChanged) scheduleOnRN(setRenderedTarget, current);
    },
  );

  const markerStyle = useAnimatedStyle(() => {
    const { gapIndex, depth } = target.get() ?? { gapIndex: 0, depth: 0 };
    const layout = geometry.get();
    const gapY = (layout?.rowOffsets[gapIndex] ?? 0) - ROW_GAP / 2 - scrollOffset.get();
    return {
      transform: [{ translateX: depth * indentWidth }, { translateY: gapY - MARKER_SIZE / 2 }],
    };
  });

  const previewStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    const layout = geometry.get();
    const top = (layout?.originY ?? 0) + y - CONTROL_HEIGHT / 2;
    return {
      transform: [
        { translateX: clampNumber(x, -previewInset / 2, 0) },
        { translateY: clampNumber(top, 0, maxPreviewY) },
      ],
    };
  });

  const position = renderedTarget && getDropPosition(outline.rows, row.node, renderedTarget);

  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.marker, markerStyle]}>
        <Hexagon size={MARKER_SIZE} fill={colors.link} />
        <View style={styles.markerLine} />
      </Animated.View>
      <Animated.View style={[styles.preview, { left: previewInset }, previewStyle]}>
        <Column gap="none" isFlexible>
          <ItemText item={row.node.item} numberOfLines={1} />
          <Text variant="small" color="secondaryText" numberOfLines={1}>
            {position && describePosition(outline.tree, position)}
          </Text>
        </Column>
        {row.totalCount > 0 && <Text variant="captionStrong">{`+${row.totalCount}`}</Text>}
        <Icon icon={GripVertical} size={20} />
      </Animated.View>
    </View>
  );
}

function describePosition(tree: ItemTree, position: ItemPosition): string {
  const parent = findNode(tree, position.parentItemId);
  if (parent) return `Drop inside ${getItemName(parent.item)}`;
  const previous = findNode(tree, position.previousItemId);
  return previous ? `Drop after ${getItemName(previous.item)}` : 'Drop at the top';
}

const useStyles = createThemedStyles((colors) => ({
  // It also takes pointer events, so that a wheel or second finger cannot scroll the list.
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  marker: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  markerLine: { flex: 1, height: 2, backgroundColor: colors.link },
  preview: {
    position: 'absolute',
    right: 0,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px ${colors.scrim}`,
  },
}));
