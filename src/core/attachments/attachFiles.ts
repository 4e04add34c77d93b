import { describeCause, UserError } from '@/core/errors/userError';
import type { LocalFile, PickedFile } from '@/core/files/file';
import { sanitizeFileName } from '@/core/files/fileNames';
import { formatCount } from '@/core/text/formatCount';

import type { AttachmentFile } from './attachments';
import type { MediaServices } from './mediaServices';
import { getMediaExtension, resolveMimeType } from './mediaTypes';
import { createThumbnail } from './thumbnails';

export const MAX_ATTACHMENT_COUNT = 200;
const MAX_FILE_GIGABYTES = 4;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_GIGABYTES * 1e9;

type AttachServices = MediaServices & { generateId: () => string };

type AttachOptions = {
  /** The number of attachments that the entry has now. */
  attachmentCount: number;
  /** Called for each file in order, as soon as it is stored. */
  onStored: (file: AttachmentFile) => void;
};

/** The columns for a new attachment of `file`. Write the file under `fileId` before the row. */
export function createAttachmentFile(
  uuid: string,
  file: Pick<LocalFile, 'name' | 'mimeType' | 'byteCount'>,
): AttachmentFile {
  const mimeType = resolveMimeType(file);
  return {
    fileId: uuid + getMediaExtension(mimeType),
    fileName: sanitizeFileName(file.name),
    mimeType,
    byteCount: file.byteCount,
    aspectRatio: null,
    durationMs: null,
    placeholderPng: null,
  };
}

/** Copies `source` into the file store, and creates its thumbnail. */
export async function storeAttachmentFile(
  services: AttachServices,
  source: LocalFile,
): Promise<AttachmentFile> {
  if (source.byteCount > MAX_FILE_BYTE_COUNT) {
    throw new UserError(`A file can be up to ${MAX_FILE_GIGABYTES} GB.`);
  }
  const file = createAttachmentFile(services.generateId(), source);
  await services.fileStore.copyFile(file.fileId, source);
  try {
    return { ...file, ...(await createThumbnail(services, file)) };
  } catch (error) {
    await services.fileStore.removeFile(file.fileId);
    throw error;
  }
}

/** Stores and disposes every file. If any fails, the rest are stored and a `UserError` follows. */
export async function attachFiles(
  services: AttachServices,
  files: readonly PickedFile[],
  { attachmentCount, onStored }: AttachOptions,
): Promise<void> {
  const failures: Failure[] = [];
  let remainingCount = MAX_ATTACHMENT_COUNT - attachmentCount;
  for (const file of files) {
    try {
      if (remainingCount <= 0) {
        throw new UserError(`An entry can have up to ${MAX_ATTACHMENT_COUNT} attachments.`);
      }
      onStored(await storeAttachmentFile(services, file));
      remainingCount--;
    } catch (error) {
      failures.push({ fileName: file.name, error });
    } finally {
      file.dispose();
    }
  }

  const [firstFailure] = failures;
  if (firstFailure) throw createFailureError(firstFailure, failures.length - 1);
}

type Failure = { fileName: string; error: unknown };

function createFailureError({ fileName, error }: Failure, otherCount: number): UserError {
  const subject =
    otherCount === 0
      ? `“${fileName}” was`
      : `“${fileName}” and ${formatCount(otherCount, 'other file')} were`;
  const reason = describeCause(
    error,
    'Check that it is a file that opens on this device, and try again.',
  );
  return new UserError(`${subject} not added. ${reason}`, { cause: error });
}
