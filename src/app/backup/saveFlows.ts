import { createBackup } from '@/core/backup/createBackup';
import type { Services } from '@/core/services/services';
import { formatCount } from '@/core/text/formatCount';
import { exportMarkdown, type ExportResult } from '@/core/transfer/exportMarkdown';

import type { StartTransfer, TransferReport } from './useTransferDialog';

export type SaveFlow = typeof BACKUP_FLOW;

const STOPPED_MESSAGE = 'No file was saved, and your journal is unchanged.';

export const BACKUP_FLOW = {
  saveJournal: createBackup,
  ownerCheckTitle: 'Unlock to back up',
  labels: {
    runningTitle: 'Backing up',
    stoppedTitle: 'Backup not made',
    stoppedMessage: STOPPED_MESSAGE,
  },
  resultVerb: 'Backed up',
  advice: 'Keep a copy somewhere private, away from this device.',
};

export const EXPORT_FLOW: SaveFlow = {
  saveJournal: exportMarkdown,
  ownerCheckTitle: 'Unlock to export',
  labels: {
    runningTitle: 'Exporting',
    stoppedTitle: 'Export not made',
    stoppedMessage: STOPPED_MESSAGE,
  },
  resultVerb: 'Exported',
  advice: 'Unzip it to read your entries in any Markdown app.',
};

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

export function startSaveFlow(
  services: Services,
  startTransfer: StartTransfer,
  { flow, isOwnerVerified }: { flow: SaveFlow; isOwnerVerified: boolean },
): void {
  startTransfer(flow.labels, async (options) => {
    const result = await flow.saveJournal(services, { ...options, isOwnerVerified });
    return result && describeResult(flow, result);
  });
}

function describeResult(flow: SaveFlow, result: ExportResult): TransferReport {
  const { fileName, entryCount, missingFileCount } = result;
  return {
    title: `${flow.resultVerb} ${formatEntryCount(entryCount)}`,
    paragraphs: [`The file is “${fileName}”.`, `${flow.advice} It is not encrypted.`],
    warning:
      missingFileCount > 0 &&
      `Left out: ${formatCount(missingFileCount, 'attachment')} that this device does not have yet.`,
  };
}
