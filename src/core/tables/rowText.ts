import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectOpenEntries } from '@/core/entries/entryAccess';

import { formatPlainValue } from './formatCell';
import { getRowSummaries, listFilledFields, type RowSummary } from './rowValues';

/** The table's name, then a line such as "Weight: 72.5 kg" for each value. */
export function formatRowText(summary: RowSummary): string {
  const lines = listFilledFields(summary).map(({ field, value }) =>
    `${field.label}: ${formatPlainValue(field, value)} ${field.unit}`.trim(),
  );
  return [summary.table.name, ...lines].join('\n');
}

/** `formatRowText` for each of `entryIds` that is an open table row. */
export async function getRowTexts(
  reader: Reader,
  entryIds: readonly string[],
): Promise<Map<string, string>> {
  const entries = await selectOpenEntries(reader)
    .select(['entry.id', 'entry.tableId', 'entry.access'])
    .where('entry.id', 'in', toValueList(entryIds))
    .execute();
  const summaries = [...(await getRowSummaries(reader, entries))];
  return new Map(summaries.map(([entryId, summary]) => [entryId, formatRowText(summary)]));
}
