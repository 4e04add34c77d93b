import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/app/data/services';
import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import type { StarterName } from '@/core/tables/starters';

export type TableParams = { tableId: string };

export type TableEditorParams = TableParams & {
  /** Set for a new table: a `StarterName`, or "blank". */
  starter?: string;
  /** "back" returns to the previous screen on Save, instead of opening the table. */
  afterSave?: string;
};

export function useTableNavigation() {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { createEntry } = useEntryNavigation();
  return {
    openTable: (tableId: string) => navigation.navigate('Table', { tableId }),
    openReport: (tableId: string) => navigation.navigate('TableReport', { tableId }),
    editTable: (tableId: string) => navigation.navigate('TableEditor', { tableId }),
    createTable: (starter: StarterName | 'blank', afterSave?: 'back') =>
      navigation.navigate('TableEditor', { tableId: generateId(), starter, afterSave }),
    /** Without `tableId`, the import creates a table. */
    importCsv: (tableId = generateId()) => navigation.navigate('TableImport', { tableId }),
    logRow: (tableId: string) => createEntry('row', { tableId, afterSave: 'back' }),
  };
}
