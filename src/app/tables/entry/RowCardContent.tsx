import { Caption } from '@/components/common/Caption';
import { TextCardContent } from '@/components/ui/cards/TextCardContent';
import type { Entry } from '@/core/entries/entry';
import { formatCell } from '@/core/tables/formatCell';
import { listFilledFields, type RowSummary } from '@/core/tables/rowValues';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { PendingRowPrompt } from './PendingRowPrompt';

export function getRowName(entry: Entry, { table }: RowSummary): string {
  return entry.title.trim() || table.name;
}

/** The title or else the first value as a heading, the entry's text, and the other values. */
export function RowCardContent({ entry, summary }: { entry: Entry; summary: RowSummary }) {
  const locale = useLocale();
  const valueLabels = listFilledFields(summary).map(({ field, value }) => {
    const text = formatCell(field, value, locale);
    const isSelfEvident = field === summary.table.fields[0] && field.type !== 'boolean';
    return isSelfEvident ? text : `${field.label}: ${text}`;
  });
  const [title = summary.table.name, ...otherLabels] = [entry.title.trim(), ...valueLabels].filter(
    Boolean,
  );
  return (
    <>
      <TextCardContent entry={{ ...entry, title }} />
      {otherLabels.length > 0 && <Caption numberOfLines={3}>{joinLabels(...otherLabels)}</Caption>}
      {entry.isPending === 1 && <PendingRowPrompt entryId={entry.id} />}
    </>
  );
}
