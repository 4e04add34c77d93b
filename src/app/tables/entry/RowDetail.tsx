import Table2 from 'lucide-react-native/icons/table-2';

import { EntryHeader } from '@/app/entries/EntryHeader';
import { Caption } from '@/components/common/Caption';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { QueryView } from '@/components/common/QueryView';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Entry } from '@/core/entries/entry';
import { formatCell } from '@/core/tables/formatCell';
import type { RowSummary } from '@/core/tables/rowValues';
import { useLocale } from '@/stores/locale';

import { useTableNavigation } from '../useTableNavigation';
import { PendingRowPrompt } from './PendingRowPrompt';
import { useRowSummary } from './queries';
import { getRowName } from './RowCardContent';

export function RowHeader({ entry }: { entry: Entry }) {
  const { data: summary } = useRowSummary(entry);
  return <EntryHeader entry={summary ? { ...entry, title: getRowName(entry, summary) } : entry} />;
}

export function RowDetail({ entry }: { entry: Entry }) {
  const { openTable } = useTableNavigation();
  return (
    <QueryView query={useRowSummary(entry)}>
      {(summary) =>
        summary ? (
          <Column>
            <RowValueList summary={summary} />
            {entry.isPending === 1 && <PendingRowPrompt entryId={entry.id} />}
            <ListRow
              label={`All rows of ${summary.table.name}`}
              icon={Table2}
              onPress={() => openTable(summary.table.id)}
            />
          </Column>
        ) : (
          <Notice icon={Table2} message="The table of this row was deleted." />
        )
      }
    </QueryView>
  );
}

export function RowValueList({ summary: { table, values } }: { summary: RowSummary }) {
  const locale = useLocale();
  return (
    <Panel gap="medium">
      {table.fields.map((field) => {
        const value = values[field.id];
        return (
          <Column key={field.id} gap="none">
            <Caption>{field.label}</Caption>
            {value === undefined ? (
              <Text color="secondaryText">Blank</Text>
            ) : (
              <Text variant={field.type === 'text' ? 'prose' : 'heading'} selectable>
                {formatCell(field, value, locale)}
              </Text>
            )}
          </Column>
        );
      })}
    </Panel>
  );
}
