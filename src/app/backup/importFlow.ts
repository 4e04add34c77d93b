import type { ReadableFile } from '@/core/files/file';
import { importFiles, type ImportAnswers, type ImportResult } from '@/core/importers/importFiles';
import type { Services } from '@/core/services/services';
import { formatCount } from '@/core/text/formatCount';

import { formatEntryCount } from './saveFlows';
import type { StartTransfer, TransferLabels, TransferReport } from './useTransferDialog';

const IMPORT_LABELS: TransferLabels = {
  runningTitle: 'Importing',
  stoppedTitle: 'Import stopped',
  stoppedMessage:
    'The entries imported so far are complete. Import the same files again to finish.',
};

/** Imports `files`. Answering a question in the report imports them again with that answer. */
export function startImportFlow(
  services: Services,
  startTransfer: StartTransfer,
  { files, ...answers }: ImportAnswers & { files: readonly ReadableFile[] },
): void {
  startTransfer(IMPORT_LABELS, async (options) => {
    const result = await importFiles(services, files, { ...options, ...answers });
    return describeResult(result, (answer) =>
      startImportFlow(services, startTransfer, { files, ...answers, ...answer }),
    );
  });
}

function describeResult(
  result: ImportResult,
  onAnswer: (answer: ImportAnswers) => void,
): TransferReport {
  const { importedCount, duplicateCount, addedFileCount, deletedCount, needsDateOrder, problems } =
    result;
  const hasFoundEntries = importedCount + duplicateCount + deletedCount > 0 || needsDateOrder;
  return {
    title: `Imported ${formatEntryCount(importedCount)}`,
    paragraphs: [
      importedCount > 0 && 'Each entry is in your feed under its own date.',
      duplicateCount > 0 &&
        `Skipped ${formatEntryCount(duplicateCount)} that your journal already has.`,
      addedFileCount > 0 && `Added ${formatCount(addedFileCount, 'file')} that they lacked.`,
      deletedCount > 0 &&
        `Skipped ${formatEntryCount(deletedCount)} that you deleted from your journal.`,
      !hasFoundEntries &&
        'Choose Markdown files or a zip of them, or an export from Day One or Google Keep.',
    ],
    warning: needsDateOrder && 'Some notes have dates like 02/01/2024. Choose how to read them.',
    problems,
    choices: listAnswers(result).map(({ label, ...answer }) => ({
      label,
      onPress: () => onAnswer(answer),
    })),
  };
}

function listAnswers(result: ImportResult): (ImportAnswers & { label: string })[] {
  if (result.needsDateOrder) {
    return [
      { label: 'Day first', dateOrder: 'dmy' },
      { label: 'Month first', dateOrder: 'mdy' },
    ];
  }
  return result.deletedCount > 0 ? [{ label: 'Bring back deleted', restoresDeleted: true }] : [];
}
