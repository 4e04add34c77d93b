import type { IncomingFileListener, MediaPicker } from '@/core/attachments/mediaServices';
import { wrapBrowserFile } from '@/platform/files/browserFiles';
import { fileDialogs } from '@/platform/files/fileDialogs';

const MIME_TYPES_BY_KIND = { photo: ['image/*'], video: ['video/*'] };

function hasFiles(transfer: DataTransfer | null): transfer is DataTransfer {
  return transfer?.types.includes('Files') ?? false;
}

/** Office programs put a picture of copied text on the clipboard, beside the text itself. */
function isRichText({ types }: DataTransfer): boolean {
  return types.includes('text/plain') && types.includes('text/html');
}

function subscribeToIncomingFiles({ onFiles, onDragChange }: IncomingFileListener): () => void {
  function acceptFiles(event: Event, transfer: DataTransfer) {
    event.preventDefault();
    // Otherwise the text editor would also insert the contents of a text file.
    event.stopPropagation();
    onFiles([...transfer.files].map(wrapBrowserFile));
  }

  function handleDragOver(event: DragEvent) {
    if (!hasFiles(event.dataTransfer)) return;
    event.preventDefault();
    onDragChange(true);
  }

  function handleDragLeave(event: DragEvent) {
    const hasLeftWindow = event.relatedTarget === null;
    if (hasLeftWindow) onDragChange(false);
  }

  function handleDrop(event: DragEvent) {
    onDragChange(false);
    if (hasFiles(event.dataTransfer)) acceptFiles(event, event.dataTransfer);
  }

  function handlePaste(event: ClipboardEvent) {
    const transfer = event.clipboardData;
    if (hasFiles(transfer) && !isRichText(transfer)) acceptFiles(event, transfer);
  }

  const subscription = new AbortController();
  const options = { capture: true, signal: subscription.signal };
  window.addEventListener('dragover', handleDragOver, options);
  window.addEventListener('dragleave', handleDragLeave, options);
  window.addEventListener('drop', handleDrop, options);
  window.addEventListener('paste', handlePaste, options);
  return () => subscription.abort();
}

export const mediaPicker: MediaPicker = {
  pickMedia: (kind) =>
    fileDialogs.pickFiles({ mimeTypes: MIME_TYPES_BY_KIND[kind], allowsMultiple: true }),
  subscribeToIncomingFiles,
};
