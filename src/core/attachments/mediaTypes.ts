import { BINARY_MIME_TYPE } from '@/core/files/file';
import { splitFileName } from '@/core/files/fileNames';

export type MediaKind = 'photo' | 'video';
export type AttachmentKind = MediaKind | 'file';

/** The types that a gallery shows. SVG is absent on purpose: it can contain scripts. */
const MEDIA_TYPES: { mimeType: string; kind: MediaKind; extensions: string[] }[] = [
  { mimeType: 'image/jpeg', kind: 'photo', extensions: ['.jpg', '.jpeg'] },
  { mimeType: 'image/png', kind: 'photo', extensions: ['.png'] },
  { mimeType: 'image/gif', kind: 'photo', extensions: ['.gif'] },
  { mimeType: 'image/webp', kind: 'photo', extensions: ['.webp'] },
  { mimeType: 'image/avif', kind: 'photo', extensions: ['.avif'] },
  { mimeType: 'image/heic', kind: 'photo', extensions: ['.heic'] },
  { mimeType: 'image/heif', kind: 'photo', extensions: ['.heif'] },
  { mimeType: 'image/bmp', kind: 'photo', extensions: ['.bmp'] },
  { mimeType: 'image/tiff', kind: 'photo', extensions: ['.tiff', '.tif'] },
  { mimeType: 'image/x-adobe-dng', kind: 'photo', extensions: ['.dng'] },
  { mimeType: 'video/mp4', kind: 'video', extensions: ['.mp4', '.m4v'] },
  { mimeType: 'video/quicktime', kind: 'video', extensions: ['.mov'] },
  { mimeType: 'video/webm', kind: 'video', extensions: ['.webm'] },
  { mimeType: 'video/x-matroska', kind: 'video', extensions: ['.mkv'] },
  { mimeType: 'video/3gpp', kind: 'video', extensions: ['.3gp'] },
];

function findMediaType(mimeType: string) {
  return MEDIA_TYPES.find((type) => type.mimeType === mimeType);
}

/** Pickers report no type, or a nonstandard one, for some media. The extension then decides. */
export function resolveMimeType(file: { name: string; mimeType: string }): string {
  const mimeType = file.mimeType.toLowerCase() || BINARY_MIME_TYPE;
  if (findMediaType(mimeType)) return mimeType;
  const extension = splitFileName(file.name).extension.toLowerCase();
  return MEDIA_TYPES.find((type) => type.extensions.includes(extension))?.mimeType ?? mimeType;
}

export function getAttachmentKind({ mimeType }: { mimeType: string }): AttachmentKind {
  return findMediaType(mimeType)?.kind ?? 'file';
}

export function isMedia(attachment: { mimeType: string }): boolean {
  return getAttachmentKind(attachment) !== 'file';
}

/** Empty unless `mimeType` is that of a photo or video. */
export function getMediaExtension(mimeType: string): string {
  return findMediaType(mimeType)?.extensions[0] ?? '';
}
