import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/common/EmptyState';
import { Column } from '@/components/common/Stack';
import { SPACING } from '@/constants/layout';
import { findRowIndex, getBranchEndIndex, type OutlineRow } from '@/core/checklists/outlineRows';

import { DragHandle } from './drag/DragHandle';
import { DragOverlay, type Viewport } from './drag/DragOverlay';
import { END_DROP_ZONE_HEIGHT } from './drag/useAutoScroll';
import { useItemDrag } from './drag/useItemDrag';
import { ItemRow } from './ItemRow';
import { getIndentWidth } from './rowLayout';
import type { Outline } from './useOutline';

type OutlineListProps = { outline: Outline; headerContent: ReactNode; footerContent: ReactNode };

/** The scrolling, draggable list of a checklist's items. */
export function OutlineList({ outline, headerContent, footerContent }: OutlineListProps) {
  const [viewport, setViewport] = useState<Viewport>(useWindowDimensions());
  const { rows, cursor, scrollRequest, runCommand, changeText } = outline;
  const listRef = useRef<FlashListRef<OutlineRow>>(null);
  const drag = useItemDrag(outline, listRef);
  const indentWidth = getIndentWidth(rows, viewport.width);
  const dragStartIndex = findRowIndex(rows, drag.draggedItemId);
  const draggedRow = rows[dragStartIndex];
  const dragEndIndex = draggedRow ? getBranchEndIndex(rows, dragStartIndex) : 0;

  const revealItem = useEffectEvent((itemId: string | undefined) => {
    if (listRef.current) revealRow(listRef.current, findRowIndex(rows, itemId));
  });
  const editedItemId = cursor?.itemId;
  useEffect(() => revealItem(scrollRequest?.itemId), [scrollRequest]);
  // The viewport shrinks when the on-screen keyboard opens.
  useEffect(() => revealItem(editedItemId), [editedItemId, viewport.height]);

  const emptyMessage =
    outline.items.length === 0
      ? 'No items yet. Type one below, or paste a whole list.'
      : 'Everything is done.';

  return (
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <FlashList
        ref={listRef}
        role="region"
        aria-label="Items"
        data={rows}
        keyExtractor={(row) => row.node.item.id}
        renderItem={({ item: row, index }) => (
          <ItemRow
            row={row}
            indentWidth={indentWidth}
            cursor={cursor}
            isDragged={index >= dragStartIndex && index < dragEndIndex}
            onCommand={runCommand}
            onChangeText={changeText}
            trailing={
              <DragHandle item={row.node.item} controls={drag.controls} onCommand={runCommand} />
            }
          />
        )}
        ListHeaderComponent={
          <Column gap="medium" style={styles.header}>
            {headerContent}
          </Column>
        }
        ListEmptyComponent={<EmptyState icon={ListChecks} message={emptyMessage} />}
        ListFooterComponent={
          <Column gap="large" style={styles.footer}>
            {footerContent}
          </Column>
        }
        keyboardShouldPersistTaps="handled"
        // The list must not follow its first visible row when that row is moved.
        maintainVisibleContentPosition={{ disabled: true }}
        onCommitLayoutEffect={drag.refreshGeometry}
      />
      {draggedRow && (
        <DragOverlay
          outline={outline}
          row={draggedRow}
          drag={drag}
          listRef={listRef}
          viewport={viewport}
          indentWidth={indentWidth}
        />
      )}
    </GestureHandlerRootView>
  );
}

/** Scrolls just far enough to show the whole row at `index`. */
function revealRow(list: FlashListRef<OutlineRow>, index: number): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const top = list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
  const isVisible = top >= 0 && top + layout.height <= list.getWindowSize().height;
  if (!isVisible) void list.scrollToIndex({ index, viewPosition: top < 0 ? 0 : 1 });
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.medium },
  footer: { minHeight: END_DROP_ZONE_HEIGHT, paddingTop: SPACING.medium },
});
