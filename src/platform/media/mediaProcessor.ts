import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { MediaPreview, MediaProcessor } from '@/core/attachments/mediaServices';
import {
  getThumbnailSize,
  PLACEHOLDER_SIZE,
  SHARED_PHOTO_QUALITY,
  THUMBNAIL_QUALITY,
  type Size,
} from '@/core/attachments/thumbnails';
import { withFileUri } from '@/core/files/file';
import { toPickedFile } from '@/platform/files/nativeFiles';

import { getPosterTime, toDurationMs, VIDEO_LOAD_TIMEOUT_MS } from './videoFrame';

type Bitmap = ImageRef | VideoThumbnail;

/** Decodes `source` upright. The caller releases the result, whose pixels are in native memory. */
async function renderImage(source: string | Bitmap, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeImage(source: string | Bitmap, options: SaveOptions, size?: Size) {
  const image = await renderImage(source, size);
  return image.saveAsync(options).finally(() => image.release());
}

/** Releases `bitmap`. */
async function createBitmapPreview(bitmap: Bitmap): Promise<MediaPreview> {
  try {
    const pngOptions = { format: SaveFormat.PNG, base64: true };
    const placeholder = await encodeImage(bitmap, pngOptions, PLACEHOLDER_SIZE);
    toPickedFile(placeholder).dispose();

    const jpegOptions = { format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY };
    return {
      thumbnail: toPickedFile(await encodeImage(bitmap, jpegOptions, getThumbnailSize(bitmap))),
      aspectRatio: bitmap.width / bitmap.height,
      durationMs: null,
      placeholderPng: placeholder.base64 ?? null,
    };
  } finally {
    bitmap.release();
  }
}

function waitUntilReady(player: VideoPlayer): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    const rejectWithStatus = () => reject(new Error(`player.status is "${player.status}".`));
    function checkStatus() {
      if (player.status === 'readyToPlay') resolve();
      if (player.status === 'error') rejectWithStatus();
    }
    timer = setTimeout(rejectWithStatus, VIDEO_LOAD_TIMEOUT_MS);
    player.addListener('statusChange', checkStatus);
    checkStatus();
  }).finally(() => clearTimeout(timer));
}

async function createVideoPreview(uri: string): Promise<MediaPreview> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilReady(player);
    const [frame] = await player.generateThumbnailsAsync([getPosterTime(player.duration)]);
    if (!frame) throw new Error('generateThumbnailsAsync returned no frame.');
    return { ...(await createBitmapPreview(frame)), durationMs: toDurationMs(player.duration) };
  } finally {
    player.release();
  }
}

async function createPhotoPreview(uri: string): Promise<MediaPreview> {
  return createBitmapPreview(await renderImage(uri));
}

export const mediaProcessor: MediaProcessor = {
  createPreview: (file, kind) =>
    withFileUri(file, kind === 'video' ? createVideoPreview : createPhotoPreview),

  async reencodePhoto(file, mimeType) {
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const options = { format, compress: SHARED_PHOTO_QUALITY };
    return toPickedFile(await withFileUri(file, (uri) => encodeImage(uri, options)));
  },
};
