import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { usePagedRead, useRead } from '@/app/data/useRead';
import { countRowsToDelete, deleteTable } from '@/core/tables/deleteTable';
import type { RowFilter } from '@/core/tables/rowFilter';
import { getFilterTotals, getRowPage, type RowPage, type RowSort } from '@/core/tables/rowPages';
import { countBlurredRows } from '@/core/tables/rowTotals';
import { saveTable, type SaveTableInput } from '@/core/tables/saveTable';
import { getTable } from '@/core/tables/tables';
import { listTableSummaries } from '@/core/tables/tableSummaries';
import { showErrorToast } from '@/stores/toast';

const PAGE_SIZE = 50;

export function useTable(tableId: string) {
  return useRead(['table', tableId], (reader) => getTable(reader, tableId));
}

export function useTableSummaries() {
  return useRead(['tableSummaries'], listTableSummaries);
}

export function useRowPages(filter: RowFilter, sort: RowSort) {
  return usePagedRead<RowPage>(
    ['tableRows', filter, sort],
    (reader, cursor) => getRowPage(reader, { filter, sort, limit: PAGE_SIZE }, cursor),
    { keepsPreviousData: true },
  );
}

export function useFilterTotals(filter: RowFilter, numberFieldId: string | undefined) {
  return useRead(['filterTotals', filter, numberFieldId], (reader) =>
    getFilterTotals(reader, filter, numberFieldId),
  );
}

export function useBlurredRowCount(tableId: string) {
  return useRead(['blurredRowCount', tableId], (reader) => countBlurredRows(reader, { tableId }));
}

export function useRowCountToDelete(tableId: string) {
  return useRead(['rowCountToDelete', tableId], (reader) => countRowsToDelete(reader, tableId), {
    gcTime: 0,
  });
}

/** The editor shows every error itself. */
export function useSaveTable() {
  const { database } = useServices();
  return useMutation({
    mutationFn: (input: SaveTableInput) => database.write((writer) => saveTable(writer, input)),
  });
}

export function useDeleteTable() {
  const { database } = useServices();
  return useMutation({
    mutationFn: (tableId: string) => deleteTable(database, tableId),
    onError: showErrorToast,
  });
}
