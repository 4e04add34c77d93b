import { UserError } from '@/core/errors/userError';
import type { LocalFile, ReadableFile } from '@/core/files/file';
import { splitFileName } from '@/core/files/fileNames';

import type { AttachmentFile } from './attachments';
import type { MediaServices, ShareOutcome } from './mediaServices';
import { getAttachmentKind, getMediaExtension } from './mediaTypes';
import { eraseVideoMetadata } from './videoMetadata';

export type ShareRequest = { title: string; text: string; attachments: readonly AttachmentFile[] };

type ShareableFile = ReadableFile & { dispose?: () => void };

const GIF_SIGNATURE = 'GIF8';

/** The unchanged file of `attachment`, under its own name. */
export async function getOriginalFile(
  { fileStore }: MediaServices,
  { fileId, fileName, mimeType }: AttachmentFile,
): Promise<LocalFile> {
  const file = await fileStore.getFile(fileId);
  if (!file) throw new UserError(`“${fileName}” is not on this device yet.`);
  return { ...file, name: fileName, mimeType };
}

async function isGif(file: ReadableFile): Promise<boolean> {
  return String.fromCharCode(...(await file.readRange(0, GIF_SIGNATURE.length))) === GIF_SIGNATURE;
}

async function preparePhoto(services: MediaServices, original: LocalFile): Promise<ShareableFile> {
  // A GIF has no Exif data, and re-encoding would drop its animation.
  if (await isGif(original)) return original;

  const mimeType = original.mimeType === 'image/png' ? 'image/png' : 'image/jpeg';
  const name =
    mimeType === original.mimeType
      ? original.name
      : splitFileName(original.name).stem + getMediaExtension(mimeType);
  try {
    return { ...(await services.mediaProcessor.reencodePhoto(original, mimeType)), name, mimeType };
  } catch (error) {
    throw new UserError(
      `Nothing was shared: this device cannot open “${original.name}” to remove its location.`,
      { cause: error },
    );
  }
}

async function prepareFile(
  services: MediaServices,
  attachment: AttachmentFile,
): Promise<ShareableFile> {
  const original = await getOriginalFile(services, attachment);
  switch (getAttachmentKind(attachment)) {
    case 'photo':
      return preparePhoto(services, original);
    case 'video':
      return eraseVideoMetadata(original);
    case 'file':
      return original;
  }
}

/** Shares `request.text` with copies of the attachments that have lost their location. */
export async function shareAttachments(
  services: MediaServices,
  { title, text, attachments }: ShareRequest,
): Promise<ShareOutcome> {
  const files: ShareableFile[] = [];
  try {
    for (const attachment of attachments) files.push(await prepareFile(services, attachment));
    return await services.shareSheet.shareContent({ title, text, files });
  } finally {
    for (const file of files) file.dispose?.();
  }
}
