import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';

import { ListCell } from '@/components/common/ListCell';
import { Column } from '@/components/common/Stack';
import { useFeedLayout } from '@/stores/feedLayout';

import type { FeedRow } from './feedRows';
import { FeedRowView } from './FeedRowView';
import { useFeedShortcuts } from './useFeedShortcuts';

const WATERFALL_COLUMN_WIDTH = 280;

type FeedRowListProps = { rows: FeedRow[]; header: ReactElement; onEndReached: () => void };

export function FeedRowList({ rows, header, onEndReached }: FeedRowListProps) {
  const isWaterfall = useFeedLayout() === 'waterfall';
  const [fittingColumnCount, setFittingColumnCount] = useState(1);
  const columnCount = isWaterfall ? Math.max(fittingColumnCount, 2) : 1;
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useFeedShortcuts(rows, listRef);
  useScrollToTop(listRef);

  return (
    <Column
      role="region"
      aria-label="Feed"
      isFlexible
      onLayout={({ nativeEvent }) =>
        setFittingColumnCount(Math.floor(nativeEvent.layout.width / WATERFALL_COLUMN_WIDTH))
      }
    >
      <FlashList
        key={columnCount}
        ref={listRef}
        masonry={isWaterfall}
        numColumns={columnCount}
        overrideItemLayout={(layout, row) => {
          layout.span = row.type === 'heading' ? columnCount : 1;
        }}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={getRecyclingType}
        renderItem={({ item }) => <FeedRowView row={item} />}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        // A new entry must push the list down, and not appear above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        onEndReachedThreshold={1.5}
      />
    </Column>
  );
}

function getRecyclingType(row: FeedRow): string {
  return row.type === 'entry' ? row.item.entry.contentKind : row.type;
}
