import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ScreenProps } from '@/app/routing/routeTypes';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Spacer } from '@/components/common/Spacer';
import { BackButton } from '@/components/ui/BackButton';
import { describeError } from '@/core/errors/userError';
import type { Table } from '@/core/tables/tables';

import { TableLoader } from '../TableLoader';
import type { TableParams } from '../useTableNavigation';
import { ImportForm } from './ImportForm';
import { usePickSheet } from './queries';

export function TableImportScreen({ route }: ScreenProps<TableParams>) {
  const { tableId } = route.params;
  return (
    <TableLoader tableId={tableId} newTable={{ id: tableId, name: '', fields: [] }}>
      {(table) => <SheetPicker key={table.id} table={table} />}
    </TableLoader>
  );
}

function SheetPicker({ table }: { table: Table }) {
  const { mutate: pickSheet, reset: resetSheet, data: sheet, error, isPending } = usePickSheet();
  if (sheet) return <ImportForm sheet={sheet} table={table} onCancel={resetSheet} />;

  return (
    <ScrollScreen
      header={<ScreenHeader title="Import CSV" subtitle={`Into ${table.name || 'a new table'}`} />}
      footer={error && <Notice tone="red" icon={TriangleAlert} message={describeError(error)} />}
      actions={
        <>
          <BackButton />
          <Spacer />
          <Button
            label="Choose a file"
            variant="primary"
            isDisabled={isPending}
            onPress={pickSheet}
          />
        </>
      }
    >
      <EmptyState
        icon={FileUp}
        message="Choose a CSV file from a spreadsheet or another app. You see a preview before anything is added."
      />
    </ScrollScreen>
  );
}
