import type { AttachmentRow } from '@/core/database/schema/attachments';
import type { LocalFile } from '@/core/files/file';
import { splitFileName } from '@/core/files/fileNames';

import type { MediaPreview, MediaServices } from './mediaServices';
import { getAttachmentKind } from './mediaTypes';

type ThumbnailServices = Pick<MediaServices, 'fileStore' | 'thumbnailStore' | 'mediaProcessor'>;

export type MediaSource = Pick<AttachmentRow, 'fileId' | 'mimeType'>;

export type Size = { width: number; height: number };

/** `missing`: the original is not on this device. `undecodable`: this device cannot show it. */
export type UnavailableReason = 'missing' | 'undecodable';

export const PLACEHOLDER_SIZE: Size = { width: 4, height: 4 };
export const THUMBNAIL_QUALITY = 0.75;
export const SHARED_PHOTO_QUALITY = 0.92;

const THUMBNAIL_PIXEL_COUNT = 800 * 600;

// Only one full-size image is decoded at a time.
let decodeQueue: Promise<unknown> = Promise.resolve();

/** Limits the area and not the longest side, so that a cropped panorama stays sharp. */
export function getThumbnailSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(THUMBNAIL_PIXEL_COUNT / (width * height)));
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
}

export function getThumbnailId(fileId: string): string {
  return `${splitFileName(fileId).stem}.jpg`;
}

/** Stores the thumbnail of a stored file. Returns `null` unless this device can decode the file. */
export async function createThumbnail(
  { fileStore, thumbnailStore, mediaProcessor }: ThumbnailServices,
  source: MediaSource,
): Promise<Omit<MediaPreview, 'thumbnail'> | null> {
  const kind = getAttachmentKind(source);
  const original = await fileStore.getFile(source.fileId);
  if (kind === 'file' || !original) return null;

  const preview = await mediaProcessor.createPreview(original, kind).catch(() => null);
  if (!preview) return null;

  const { thumbnail, ...metadata } = preview;
  try {
    // A thumbnail must not outlive an original that was removed during decoding.
    if (await fileStore.hasFile(source.fileId)) {
      await thumbnailStore.copyFile(getThumbnailId(source.fileId), thumbnail);
    }
    return metadata;
  } finally {
    thumbnail.dispose();
  }
}

/**
 * Returns the thumbnail of `source`, creating it for a file that was imported or synced. Rejects
 * without decoding if `signal` aborts while the request is queued.
 */
export async function loadThumbnail(
  services: ThumbnailServices,
  source: MediaSource,
  signal?: AbortSignal,
): Promise<LocalFile | UnavailableReason> {
  const findThumbnail = () => services.thumbnailStore.getFile(getThumbnailId(source.fileId));
  const thumbnail = await findThumbnail();
  if (thumbnail) return thumbnail;
  if (!(await services.fileStore.hasFile(source.fileId))) return 'missing';

  const creation = decodeQueue.then(async () => {
    if (signal?.aborted) throw new Error('signal aborted before the thumbnail was created.');
    if (!(await findThumbnail())) await createThumbnail(services, source);
  });
  decodeQueue = creation.catch(() => undefined);
  await creation;
  return (await findThumbnail()) ?? 'undecodable';
}
