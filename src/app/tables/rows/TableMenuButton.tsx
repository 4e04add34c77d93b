import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { IconButton } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import type { Table } from '@/core/tables/tables';
import { formatCount } from '@/core/text/formatCount';

import { useExportCsv } from '../csv/queries';
import { useBlurredRowCount, useDeleteTable, useRowCountToDelete } from '../queries';
import { useTableNavigation } from '../useTableNavigation';

export function TableMenuButton({ table }: { table: Table }) {
  const { editTable, importCsv } = useTableNavigation();
  const { mutate: exportCsv } = useExportCsv(table);
  const { data: blurredCount = 0 } = useBlurredRowCount(table.id);
  const [openDialog, setOpenDialog] = useState<'menu' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const blurredRows = formatCount(blurredCount, 'blurred row');
  const exportWithBlurred = {
    label: `Export CSV with ${blurredRows}`,
    icon: FileDown,
    onPress: () => exportCsv({ isBlurredIncluded: true }),
  };
  const items: MenuItem[] = [
    { label: 'Edit table', icon: Pencil, onPress: () => editTable(table.id) },
    { label: 'Import CSV', icon: FileUp, onPress: () => importCsv(table.id) },
    {
      label: 'Export CSV',
      description: blurredCount > 0 ? `Leaves out ${blurredRows}` : undefined,
      icon: FileDown,
      onPress: () => exportCsv({ isBlurredIncluded: false }),
    },
    ...(blurredCount > 0 ? [exportWithBlurred] : []),
    {
      label: 'Delete table',
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenDialog('delete'),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Table actions" onPress={() => setOpenDialog('menu')} />
      {openDialog === 'menu' && (
        <MenuDialog title={table.name} items={items} onClose={closeDialog} />
      )}
      {openDialog === 'delete' && <DeleteTableDialog table={table} onClose={closeDialog} />}
    </>
  );
}

function DeleteTableDialog({ table, onClose }: { table: Table; onClose: () => void }) {
  const navigation = useNavigation();
  const { data: rowCount } = useRowCountToDelete(table.id);
  const deleteTable = useDeleteTable();

  function confirmDeletion() {
    deleteTable.mutate(table.id);
    navigation.goBack();
  }

  if (rowCount === undefined) return null;
  return (
    <ConfirmDialog
      title={`Delete “${table.name}”?`}
      message={`This also deletes its widgets and ${formatCount(rowCount, 'row')}, counting any hidden ones. It cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
