import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { createCsvFile } from '@/core/tables/csv/exportCsv';
import type { ImportPlan } from '@/core/tables/csv/planImport';
import { readSheet } from '@/core/tables/csv/readSheet';
import { runImport, type ImportResult } from '@/core/tables/csv/runImport';
import type { Table } from '@/core/tables/tables';
import { formatCount } from '@/core/text/formatCount';
import { useLocale } from '@/stores/locale';
import { showErrorToast, showToast } from '@/stores/toast';
import { useViewerStore } from '@/stores/viewer';

// Android file providers disagree on the type of a CSV file.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export function useExportCsv(table: Table) {
  const { database, fileDialogs } = useServices();
  const { decimalSeparator } = useLocale();
  return useMutation({
    mutationFn({ isBlurredIncluded }: { isBlurredIncluded: boolean }) {
      const { canSeeHidden, revealedEntryIds } = useViewerStore.getState();
      const viewer = {
        canSeeHidden,
        revealedEntryIds: isBlurredIncluded ? ('all' as const) : revealedEntryIds,
      };
      return fileDialogs.saveFile(createCsvFile(database, { table, viewer, decimalSeparator }));
    },
    onError: showErrorToast,
  });
}

/** Resolves to `null` if the user cancels. */
export function usePickSheet() {
  const { fileDialogs } = useServices();
  return useMutation({
    async mutationFn() {
      const [file] = await fileDialogs.pickFiles({
        mimeTypes: CSV_MIME_TYPES,
        extensions: ['.csv', '.tsv'],
      });
      return file ? readSheet(file).finally(file.dispose) : null;
    },
  });
}

/** `progress` runs from 0 to 1. */
export function useRunImport() {
  const { database } = useServices();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (plan: Pick<ImportPlan, 'table' | 'rows'>) =>
      runImport(database, plan, setProgress),
    onSuccess: (result) => showToast({ message: formatImportResult(result) }),
  });
  return { ...mutation, progress };
}

function formatImportResult({ addedCount, duplicateCount }: ImportResult): string {
  const added = `Added ${formatCount(addedCount, 'row')}.`;
  return duplicateCount > 0
    ? `${added} Skipped ${formatCount(duplicateCount, 'row')} that the table already had.`
    : added;
}
