import { useEffect, useState } from 'react';

import { useServices } from '@/app/data/services';
import { useLockSettings } from '@/app/lock/queries';
import { useOwnerCheck } from '@/app/lock/useOwnerCheck';
import type { PickedFile } from '@/core/files/file';
import { hasUnlockMethod } from '@/core/lock/lockSettings';
import { hasHiddenContent } from '@/core/transfer/hiddenContent';
import { useLocale } from '@/stores/locale';
import { showErrorToast, showToast } from '@/stores/toast';

import { startImportFlow } from './importFlow';
import { startRestoreFlow } from './restoreFlow';
import { startSaveFlow, type SaveFlow } from './saveFlows';
import { useTransferDialog } from './useTransferDialog';

/** The actions of the data screen, and the state of the dialogs that they open. */
export function useDataActions() {
  const services = useServices();
  const formatter = useLocale();
  const canUnlock = hasUnlockMethod(useLockSettings());
  const { view, startTransfer, closeDialog } = useTransferDialog();
  const { ownerCheckDialog, requireOwner } = useOwnerCheck();
  const [pickedFiles, setPickedFiles] = useState<PickedFile[]>([]);

  useEffect(() => () => pickedFiles.forEach((file) => file.dispose()), [pickedFiles]);

  async function saveJournal(flow: SaveFlow) {
    const startSaving = (isOwnerVerified: boolean) =>
      startSaveFlow(services, startTransfer, { flow, isOwnerVerified });
    if (await services.database.read(hasHiddenContent)) {
      requireOwner(flow.ownerCheckTitle, () => startSaving(true));
    } else {
      startSaving(false);
    }
  }

  async function pickBackup() {
    const [file] = await services.fileDialogs.pickFiles();
    if (!file) return;
    setPickedFiles([file]);
    startRestoreFlow(services, startTransfer, { file, formatter });
  }

  async function pickImportFiles() {
    const files = await services.fileDialogs.pickFiles({ allowsMultiple: true });
    if (files.length === 0) return;
    setPickedFiles(files);
    startImportFlow(services, startTransfer, { files });
  }

  async function finishTransfer() {
    closeDialog();
    setPickedFiles([]);
    if (canUnlock || !(await services.database.read(hasHiddenContent))) return;
    // The owner chooses the way to unlock now, so that whoever comes next cannot.
    requireOwner('Protect hidden entries', () =>
      showToast({ message: 'Turn on “Show hidden” to see your hidden entries.' }),
    );
  }

  return {
    saveJournal: (flow: SaveFlow) => void saveJournal(flow).catch(showErrorToast),
    pickBackup: () => void pickBackup().catch(showErrorToast),
    pickImportFiles: () => void pickImportFiles().catch(showErrorToast),
    transferDialog: view && { view, onClose: () => void finishTransfer().catch(showErrorToast) },
    ownerCheckDialog,
  };
}
