import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/common/EmptyState';
import { ListCell } from '@/components/common/ListCell';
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
import { useRowVisibility } from './useRowVisibility';

type OutlineListProps = { outline: Outline; headerContent: ReactNode; footerContent: ReactNode };

/** The scrolling, draggable list of a checklist's items. */
export function OutlineList({ outline, headerContent, footerContent }: OutlineListProps) {
  const [viewport, setViewport] = useState<Viewport>(useWindowDimensions());
  const { rows, cursor, runCommand, changeText } = outline;
  const listRef = useRef<FlashListRef<OutlineRow>>(null);
  const drag = useItemDrag(outline, listRef);
  const handleScroll = useRowVisibility(outline, listRef, viewport.height);
  const indentWidth = getIndentWidth(rows, viewport.width);
  const dragStartIndex = findRowIndex(rows, drag.draggedItemId);
  const draggedRow = rows[dragStartIndex];
  const dragEndIndex = draggedRow ? getBranchEndIndex(rows, dragStartIndex) : 0;

  const emptyMessage =
    outline.items.length === 0
      ? 'No items yet.\nType or paste them in the bottom bar.'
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
            trailing={<DragHandle item={row.node.item} controls={drag.controls} />}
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
        CellRendererComponent={ListCell}
        onScroll={handleScroll}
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

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.medium },
  footer: { minHeight: END_DROP_ZONE_HEIGHT, paddingTop: SPACING.medium },
});
