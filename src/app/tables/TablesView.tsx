import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import { QueryView } from '@/components/common/QueryView';
import { Row } from '@/components/common/Stack';
import { SPACING } from '@/constants/layout';
import { STARTER_NAMES, STARTERS } from '@/core/tables/starters';
import type { TableSummary } from '@/core/tables/tableSummaries';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { NoTables, STARTER_ICONS } from './NoTables';
import { useTableSummaries } from './queries';
import { useTableNavigation } from './useTableNavigation';

export function TablesView() {
  const styles = useStyles();
  const { importCsv } = useTableNavigation();
  return (
    <QueryView query={useTableSummaries()}>
      {(summaries) => (
        <ScrollView contentContainerStyle={styles.list}>
          {summaries.map((summary) => (
            <TableListRow key={summary.table.id} summary={summary} />
          ))}
          {summaries.length === 0 && (
            <NoTables>
              <Button label="Import CSV" icon={FileUp} onPress={() => importCsv()} />
            </NoTables>
          )}
        </ScrollView>
      )}
    </QueryView>
  );
}

function TableListRow({ summary: { table, rowCount, lastDay } }: { summary: TableSummary }) {
  const styles = useStyles();
  const { formatRelativeDay } = useLocale();
  const { openTable, logRow } = useTableNavigation();
  return (
    <Row style={styles.row}>
      <ListRow
        label={table.name}
        icon={Table2}
        description={
          lastDay
            ? joinLabels(formatCount(rowCount, 'row'), `Latest ${formatRelativeDay(lastDay)}`)
            : 'No rows yet'
        }
        trailing={null}
        onPress={() => openTable(table.id)}
        style={styles.link}
      />
      <IconButton
        icon={Plus}
        label={`Log a row in ${table.name}`}
        variant="plain"
        onPress={() => logRow(table.id)}
        style={styles.logButton}
      />
    </Row>
  );
}

export function AddTableButton() {
  const { createTable, importCsv } = useTableNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items: MenuItem[] = [
    { label: 'Blank table', icon: Plus, onPress: () => createTable('blank') },
    ...STARTER_NAMES.map((name) => ({
      label: STARTERS[name].name,
      icon: STARTER_ICONS[name],
      onPress: () => createTable(name),
    })),
    { label: 'Import CSV', icon: FileUp, onPress: () => importCsv() },
  ];
  return (
    <>
      <IconButton
        icon={Plus}
        label="New table"
        variant="primary"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuDialog title="New table" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 1, gap: SPACING.small },
  row: { alignItems: 'stretch' },
  link: { flex: 1 },
  logButton: { width: 54, backgroundColor: colors.panel },
}));
