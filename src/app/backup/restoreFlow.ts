import { openBackup, type Backup } from '@/core/backup/openBackup';
import { restoreBackup, type RestoreResult } from '@/core/backup/restoreBackup';
import type { ReadableFile } from '@/core/files/file';
import type { Services } from '@/core/services/services';
import { formatCount } from '@/core/text/formatCount';
import type { Formatter } from '@/core/time/formatter';

import { formatEntryCount } from './saveFlows';
import type { StartTransfer, TransferLabels, TransferReport } from './useTransferDialog';

const CHECK_LABELS: TransferLabels = {
  runningTitle: 'Opening the backup',
  stoppedTitle: 'Backup not restored',
  stoppedMessage: 'Your journal is unchanged.',
};

const RESTORE_LABELS: TransferLabels = {
  runningTitle: 'Restoring',
  stoppedTitle: 'Restore stopped',
  stoppedMessage:
    'The entries restored so far are complete. Restore the same file again to finish.',
};

/** Checks `file`, asks for confirmation, and then restores it. */
export function startRestoreFlow(
  services: Services,
  startTransfer: StartTransfer,
  { file, formatter }: { file: ReadableFile; formatter: Formatter },
): void {
  startTransfer(CHECK_LABELS, async (checkOptions) => {
    const backup = await openBackup(services, file, checkOptions);
    return describeBackup(backup, formatter, (restoresDeleted) =>
      startTransfer(RESTORE_LABELS, (options) =>
        restoreBackup(services, backup, { ...options, restoresDeleted }).then(describeResult),
      ),
    );
  });
}

function describeBackup(
  { manifest, files, deletedEntryCount }: Backup,
  { formatInstant }: Formatter,
  onConfirm: (restoresDeleted: boolean) => void,
): TransferReport {
  const contents = `${formatEntryCount(manifest.entryCount)} and ${formatCount(files.length, 'file')}`;
  return {
    title: 'Restore this backup?',
    paragraphs: [
      `It was made ${formatInstant(manifest.createdAt)}, and holds ${contents}.`,
      'It is merged into your journal, so anything you wrote since stays.',
      deletedEntryCount > 0 &&
        `It can also bring back ${formatEntryCount(deletedEntryCount)} that you have deleted since.`,
    ],
    choices:
      deletedEntryCount > 0
        ? [{ label: 'Restore with deleted', onPress: () => onConfirm(true) }]
        : [],
    primaryChoice: { label: 'Restore', onPress: () => onConfirm(false) },
  };
}

function describeResult({
  entryCounts,
  hasChanges,
  conflictCount,
  damagedFileCount,
}: RestoreResult): TransferReport {
  return {
    title: `Restored ${formatEntryCount(entryCounts.insert + entryCounts.update)}`,
    paragraphs: [
      hasChanges
        ? 'The backup is merged into your journal.'
        : 'Your journal was already up to date.',
      conflictCount > 0 &&
        `Both versions of ${formatCount(conflictCount, 'text')} were kept. To review them, search for “the other version”.`,
      entryCounts.delete > 0 &&
        `Removed: ${formatEntryCount(entryCounts.delete)} that you deleted before making the backup.`,
    ],
    warning:
      damagedFileCount > 0 && `Left out: ${formatCount(damagedFileCount, 'damaged attachment')}.`,
  };
}
