import { useState } from 'react';

import { useServices } from '@/app/data/services';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { BLANK_STARTER, createTable, STARTER_NAMES, STARTERS } from '@/core/tables/starters';

import { TableLoader } from '../TableLoader';
import type { TableEditorParams } from '../useTableNavigation';
import { TableEditor } from './TableEditor';

export function TableEditorScreen({ route: { params } }: ScreenProps<TableEditorParams>) {
  const { generateId } = useServices();
  const { tableId, starter } = params;
  const [newTable] = useState(() => {
    const starterName = STARTER_NAMES.find((name) => name === starter);
    return createTable(tableId, starterName ? STARTERS[starterName] : BLANK_STARTER, generateId);
  });
  return (
    <TableLoader tableId={tableId} newTable={starter ? newTable : undefined}>
      {(table) => <TableEditor key={table.id} source={table} params={params} />}
    </TableLoader>
  );
}
