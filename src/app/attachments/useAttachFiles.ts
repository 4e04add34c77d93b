import { useIsMutating, useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useServices } from '@/app/data/services';
import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { attachFiles } from '@/core/attachments/attachFiles';
import { appendAttachment, type AttachmentFile } from '@/core/attachments/attachments';
import { PermissionError } from '@/core/attachments/mediaServices';
import type { PickedFile } from '@/core/files/file';
import { showErrorToast, showToast } from '@/stores/toast';

function getMutationKey(draft: EntryDraft) {
  return ['attachFiles', draft.document.entry.id];
}

function reportPickerError(error: unknown): void {
  if (!(error instanceof PermissionError)) return showErrorToast(error);
  const action = { label: 'Settings', onPress: () => void Linking.openSettings() };
  showToast({ message: error.message, isError: true, action });
}

/** Returns a function that attaches files, or the result of a picker, to `draft`. */
export function useAttachFiles(draft: EntryDraft) {
  const services = useServices();

  function appendToDraft(file: AttachmentFile) {
    draft.updateDocument((document) => appendAttachment(document, services.generateId(), file));
  }

  const { mutate } = useMutation({
    mutationKey: getMutationKey(draft),
    mutationFn: (files: PickedFile[]) =>
      attachFiles(services, files, {
        attachmentCount: draft.document.attachments.length,
        onStored: appendToDraft,
      }),
    onError: showErrorToast,
  });

  return (files: PickedFile[] | Promise<PickedFile[]>) => {
    Promise.resolve(files).then(mutate, reportPickerError);
  };
}

/** True while files are being copied for `draft`. Saving then would leave them out. */
export function useIsAttaching(draft: EntryDraft): boolean {
  return useIsMutating({ mutationKey: getMutationKey(draft) }) > 0;
}
