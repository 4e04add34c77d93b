import { useRead } from '@/app/data/useRead';
import type { Entry } from '@/core/entries/entry';
import { getRowTexts } from '@/core/tables/rowText';
import { getRowSummaries } from '@/core/tables/rowValues';
import { listTables } from '@/core/tables/tables';

export function useTables() {
  return useRead(['tables'], listTables);
}

/** The data is `null` for an entry that is not an open row of an existing table. */
export function useRowSummary({ id, tableId, access }: Entry) {
  return useRead(['rowSummary', id, tableId, access], async (reader) => {
    const summaries = await getRowSummaries(reader, [{ id, tableId, access }]);
    return summaries.get(id) ?? null;
  });
}

/** The data is empty for an entry that is not an open table row. */
export function useRowText(entryId: string) {
  return useRead(
    ['rowText', entryId],
    async (reader) => (await getRowTexts(reader, [entryId])).get(entryId) ?? '',
  );
}
