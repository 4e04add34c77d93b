import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { BackButton } from '@/components/ui/BackButton';
import type { Table } from '@/core/tables/tables';

import { useTable } from './queries';

type TableLoaderProps = {
  tableId: string;
  /** Used until a table with `tableId` is stored. */
  newTable?: Table;
  children: (table: Table) => ReactNode;
};

export function TableLoader({ tableId, newTable, children }: TableLoaderProps) {
  const query = useTable(tableId);
  return (
    <QueryView query={query}>
      {(storedTable) => {
        const table = storedTable ?? newTable;
        if (table) return children(table);
        // Just after a table is created, the cache still holds `null` for it.
        if (query.isFetching) return <LoadingIndicator />;
        return (
          <ScrollScreen actions={<BackButton />}>
            <EmptyState icon={Table2} message="This table was deleted, or is not available here." />
          </ScrollScreen>
        );
      }}
    </QueryView>
  );
}
