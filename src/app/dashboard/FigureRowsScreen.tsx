import Table2 from 'lucide-react-native/icons/table-2';
import { useState } from 'react';

import type { ScreenProps } from '@/app/routing/routeTypes';
import { RowList } from '@/app/tables/rows/RowList';
import { TableLoader } from '@/app/tables/TableLoader';
import { useTableNavigation } from '@/app/tables/useTableNavigation';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Spacer } from '@/components/common/Spacer';
import { BackButton } from '@/components/ui/BackButton';
import { formatPlainValue } from '@/core/tables/formatCell';
import { toRowFilter, type RowScope } from '@/core/tables/rowFilter';
import { NEWEST_FIRST } from '@/core/tables/rowPages';
import type { Table } from '@/core/tables/tables';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { formatDayRange, formatFigure, OPERATION_LABELS, ROW_COUNT } from './labels';
import { useFigure } from './queries';
import { parseScopeParams } from './scopeParams';

/** Lists exactly the rows behind one number, bar or point. */
export function FigureRowsScreen({ route }: ScreenProps<RowScope>) {
  const { openTable } = useTableNavigation();
  const [sort, setSort] = useState(NEWEST_FIRST);
  const scope = parseScopeParams(route.params);
  return (
    <TableLoader tableId={scope.tableId}>
      {(table) => (
        <Screen
          isFullWidth
          header={<FigureHeader table={table} scope={scope} />}
          actions={
            <>
              <BackButton />
              <Spacer />
              <Button
                label="Open table"
                icon={Table2}
                variant="primary"
                onPress={() => openTable(table.id)}
              />
            </>
          }
        >
          <RowList
            table={table}
            filter={toRowFilter(scope)}
            sort={sort}
            emptyState={<EmptyState icon={Table2} message="There are no rows in this period." />}
            onSort={setSort}
          />
        </Screen>
      )}
    </TableLoader>
  );
}

function FigureHeader({ table, scope }: { table: Table; scope: RowScope }) {
  const locale = useLocale();
  const { data: figure } = useFigure(scope);
  const field = table.fields.find(({ id }) => id === scope.fieldId);
  const statistics =
    field?.type === 'number' && figure && figure.rowCount > 1
      ? (['sum', 'average'] as const).map(
          (statistic) =>
            `${OPERATION_LABELS[statistic]} ${formatFigure(figure, { statistic, unit: field.unit }, locale)}`,
        )
      : [];
  return (
    <ScreenHeader
      title={joinLabels(
        table.name,
        field?.label !== table.name && field?.label,
        field && scope.category && formatPlainValue(field, scope.category),
      )}
      subtitle={joinLabels(
        formatDayRange(scope, locale),
        figure && formatFigure(figure, ROW_COUNT, locale),
        ...statistics,
      )}
    />
  );
}
