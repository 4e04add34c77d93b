import ChartLine from 'lucide-react-native/icons/chart-line';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Table2 from 'lucide-react-native/icons/table-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import type { ScreenProps } from '@/app/routing/routeTypes';
import { Button, IconButton } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Spacer } from '@/components/common/Spacer';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { BackButton } from '@/components/ui/BackButton';
import { EMPTY_FILTER_INPUT, isFilterActive, parseFilterInput } from '@/core/tables/filterInput';
import { formatAggregate } from '@/core/tables/formatCell';
import type { RowFilter } from '@/core/tables/rowFilter';
import { NEWEST_FIRST } from '@/core/tables/rowPages';
import type { Table } from '@/core/tables/tables';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { useFilterTotals } from '../queries';
import { TableLoader } from '../TableLoader';
import { useTableNavigation, type TableParams } from '../useTableNavigation';
import { RowFilterDialog } from './RowFilterDialog';
import { RowList } from './RowList';
import { TableMenuButton } from './TableMenuButton';

export function TableScreen({ route: { params } }: ScreenProps<TableParams>) {
  return (
    <TableLoader tableId={params.tableId}>
      {(table) => <TableRows key={table.id} table={table} />}
    </TableLoader>
  );
}

function TableRows({ table }: { table: Table }) {
  const { decimalSeparator } = useLocale();
  const { openReport, importCsv, logRow } = useTableNavigation();
  const ActionButton = useWindowLayout().hasListPane ? Button : IconButton;
  const [sort, setSort] = useState(NEWEST_FIRST);
  const [filterInput, setFilterInput] = useState(EMPTY_FILTER_INPUT);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const filter = parseFilterInput(table, filterInput, decimalSeparator);
  const isFiltered = isFilterActive(filter);
  const clearFilters = () => setFilterInput(EMPTY_FILTER_INPUT);

  const emptyState = isFiltered ? (
    <EmptyState icon={ListFilter} message="No rows match these filters.">
      <Button label="Show all rows" onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Table2}
      message="No rows yet. Tap + to log the first, or bring in a spreadsheet."
    >
      <Button label="Import CSV" onPress={() => importCsv(table.id)} />
    </EmptyState>
  );

  return (
    <Screen
      isFullWidth
      header={
        <ScreenHeader
          title={table.name}
          subtitle={<FilterTotals table={table} filter={filter} />}
          trailing={
            isFiltered && (
              <Chip
                text="Filtered"
                label="Filtered, remove filters"
                trailingIcon={X}
                onPress={clearFilters}
              />
            )
          }
        />
      }
      actions={
        <>
          <BackButton />
          <ActionButton
            icon={ListFilter}
            label="Sort and filter"
            isActive={isFiltered}
            onPress={() => setIsDialogOpen(true)}
          />
          <ActionButton icon={ChartLine} label="Report" onPress={() => openReport(table.id)} />
          <Spacer />
          <TableMenuButton table={table} />
          <ActionButton
            icon={Plus}
            label="Log a row"
            variant="primary"
            onPress={() => logRow(table.id)}
          />
        </>
      }
    >
      <RowList table={table} filter={filter} sort={sort} emptyState={emptyState} onSort={setSort} />
      {isDialogOpen && (
        <RowFilterDialog
          table={table}
          sort={sort}
          input={filterInput}
          onSort={setSort}
          onChange={setFilterInput}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

/** The row count and, while a filter is on, the sum and average of the first number field. */
function FilterTotals({ table, filter }: { table: Table; filter: RowFilter }) {
  const locale = useLocale();
  const field = isFilterActive(filter)
    ? table.fields.find(({ type }) => type === 'number')
    : undefined;
  const { data: totals } = useFilterTotals(filter, field?.id);
  if (!totals) return 'Counting rows';

  const rowCount = formatCount(totals.rowCount, 'row');
  if (!field || totals.average === null) return rowCount;
  const [sum, average] = [totals.sum, totals.average].map((value) =>
    formatAggregate(value, field.unit, locale),
  );
  return joinLabels(rowCount, `${field.label}: sum ${sum}, average ${average}`);
}
