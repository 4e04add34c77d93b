import { useNavigation, type NavigationProp } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';

import type { ScreenProps } from '@/app/routing/routeTypes';
import { TableLoader } from '@/app/tables/TableLoader';
import { useTableNavigation, type TableParams } from '@/app/tables/useTableNavigation';
import { IconButton } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column } from '@/components/common/Stack';
import { BackButton } from '@/components/ui/BackButton';
import type { Table } from '@/core/tables/tables';
import { joinLabels } from '@/core/text/joinLabels';
import type { DaySpan } from '@/core/time/days';

import { formatBlurredCount } from '../labels';
import { useReport } from '../queries';
import { parseScopeParams } from '../scopeParams';
import { RangeButton } from './RangeButton';
import { ReportPanel } from './ReportPanel';

export type ReportParams = TableParams & Partial<DaySpan>;

export function ReportScreen({ route }: ScreenProps<ReportParams>) {
  const { tableId, firstDay, lastDay } = parseScopeParams(route.params);
  return (
    <TableLoader tableId={tableId}>
      {(table) => <TableReport table={table} range={{ firstDay, lastDay }} />}
    </TableLoader>
  );
}

function TableReport({ table, range }: { table: Table; range: Partial<DaySpan> }) {
  const navigation = useNavigation<NavigationProp<{ TableReport: ReportParams }>>();
  const { logRow } = useTableNavigation();
  const query = useReport(table, range);
  const blurredCount = query.data?.blurredCount ?? 0;
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={joinLabels(table.name, 'Report')}
          subtitle={joinLabels(
            'Tap any number to see its entries',
            blurredCount > 0 && formatBlurredCount(blurredCount),
          )}
        />
      }
      actions={
        <>
          <BackButton />
          <RangeButton
            range={range}
            onChange={({ firstDay, lastDay }) => navigation.setParams({ firstDay, lastDay })}
          />
          <IconButton
            icon={Plus}
            label="Log a row"
            variant="primary"
            onPress={() => logRow(table.id)}
          />
        </>
      }
    >
      <QueryView query={query}>
        {({ sections }) =>
          sections.length > 0 ? (
            <Column>
              {sections.map((section) => (
                <ReportPanel key={section.field?.id ?? table.id} section={section} />
              ))}
            </Column>
          ) : (
            <EmptyState
              icon={ChartLine}
              message="There are no rows on these dates. Choose others, or log a row."
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
