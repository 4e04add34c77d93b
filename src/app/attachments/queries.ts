import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { useRead } from '@/app/data/useRead';
import { listAttachments, type AttachmentFile } from '@/core/attachments/attachments';
import type { ShareOutcome } from '@/core/attachments/mediaServices';
import {
  getOriginalFile,
  shareAttachments,
  type ShareRequest,
} from '@/core/attachments/shareAttachments';
import { getDocument } from '@/core/entries/entryDocument';
import { dismissToast, showErrorToast, showToast } from '@/stores/toast';

const SYSTEM_SHEET_KEY = ['systemSheet'];

export function useAttachments(entryId: string) {
  return useRead(['attachments', entryId], (reader) => listAttachments(reader, entryId));
}

export function useEntryDocument(entryId: string) {
  return useRead(['entryDocument', entryId], (reader) => getDocument(reader, entryId));
}

/** True from the start of saving a copy or sharing until its sheet has closed. */
export function useIsSystemSheetOpen(): boolean {
  return useIsMutating({ mutationKey: SYSTEM_SHEET_KEY }) > 0;
}

export function useSaveAttachment() {
  const services = useServices();
  return useMutation({
    mutationKey: SYSTEM_SHEET_KEY,
    mutationFn: async (attachment: AttachmentFile) =>
      services.fileDialogs.saveCopy(await getOriginalFile(services, attachment)),
    onSuccess(isSaved) {
      if (isSaved) showToast({ message: 'Copy saved' });
    },
    onError: showErrorToast,
  });
}

/** Hands the file to another app, or downloads it in a browser. It never opens inside this app. */
export function useOpenAttachment() {
  const services = useServices();
  const openFile = services.shareSheet.openFile ?? services.fileDialogs.saveCopy;
  return useMutation({
    mutationFn: async (attachment: AttachmentFile) =>
      openFile(await getOriginalFile(services, attachment)),
    onError: showErrorToast,
  });
}

function reportShareOutcome(outcome: ShareOutcome): void {
  switch (outcome) {
    case 'presented':
      return dismissToast();
    case 'copied':
      return showToast({ message: 'Text copied, ready to paste' });
    case 'downloaded':
      return showToast({ message: 'Saved to your downloads, ready to send' });
  }
}

export function useShare() {
  const services = useServices();
  return useMutation({
    mutationKey: SYSTEM_SHEET_KEY,
    mutationFn: (request: ShareRequest) => shareAttachments(services, request),
    onMutate({ attachments }) {
      if (attachments.length > 0) showToast({ message: 'Getting ready to share…' });
    },
    onSuccess: reportShareOutcome,
    onError: showErrorToast,
  });
}
