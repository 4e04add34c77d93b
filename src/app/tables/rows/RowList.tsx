import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { ListCell } from '@/components/common/ListCell';
import { QueryView } from '@/components/common/QueryView';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { SPACING } from '@/constants/layout';
import type { RowFilter } from '@/core/tables/rowFilter';
import type { TableRow } from '@/core/tables/rowPages';
import type { Table } from '@/core/tables/tables';
import { revealEntry } from '@/stores/viewer';

import { useRowPages } from '../queries';
import { RowCard } from './RowCard';
import { GridRow, RowGrid, type SortProps } from './RowGrid';

type RowListProps = SortProps & { table: Table; filter: RowFilter; emptyState: ReactElement };

/** The rows that match `filter`: cards on a phone, and a grid on a wide screen. */
export function RowList({ table, filter, emptyState, sort, onSort }: RowListProps) {
  const { isWide } = useWindowLayout();
  const { openEntry } = useEntryNavigation();
  const query = useRowPages(filter, sort);

  function renderRow(row: TableRow) {
    const { id, access } = row.entry;
    const props = {
      table,
      row,
      onPress: () => (access === 'blurred' ? revealEntry(id) : openEntry(id)),
    };
    if (isWide) return <GridRow {...props} />;
    return (
      <View style={styles.card}>
        <RowCard {...props} />
      </View>
    );
  }

  return (
    <QueryView query={query}>
      {({ pages }) => {
        const rows = pages.flatMap((page) => page.rows);
        if (rows.length === 0) return emptyState;
        const list = (
          <FlashList
            // Another order or filter starts at the top.
            key={JSON.stringify([filter, sort])}
            data={rows}
            keyExtractor={({ entry }) => entry.id}
            renderItem={({ item }) => renderRow(item)}
            CellRendererComponent={ListCell}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={query.loadNextPage}
            onEndReachedThreshold={1}
          />
        );
        if (!isWide) return list;
        return (
          <RowGrid table={table} sort={sort} onSort={onSort}>
            {list}
          </RowGrid>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.small } });
