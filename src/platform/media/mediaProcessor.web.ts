import type { MediaPreview, MediaProcessor } from '@/core/attachments/mediaServices';
import {
  getThumbnailSize,
  PLACEHOLDER_SIZE,
  SHARED_PHOTO_QUALITY,
  THUMBNAIL_QUALITY,
  type Size,
} from '@/core/attachments/thumbnails';
import { readBytes, withFileUri, type LocalFile, type PickedFile } from '@/core/files/file';
import { toBrowserFile, wrapBrowserFile } from '@/platform/files/browserFiles';

import { getPosterTime, toDurationMs, VIDEO_LOAD_TIMEOUT_MS } from './videoFrame';

/** Decodes `file` upright, off the main thread. The caller closes the result. */
async function decodePhoto(file: LocalFile): Promise<ImageBitmap> {
  return createImageBitmap(await toBrowserFile(file));
}

function drawImage(source: CanvasImageSource, size: Size, background: string): OffscreenCanvas {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${size.width} x ${size.height}.`);
  context.fillStyle = background;
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, 0, 0, size.width, size.height);
  return canvas;
}

async function encodeCanvas(
  canvas: OffscreenCanvas,
  type: string,
  quality?: number,
): Promise<PickedFile> {
  const blob = await canvas.convertToBlob({ type, quality });
  return wrapBrowserFile(new File([blob], 'image', { type }));
}

/** Closes `bitmap`. */
async function createBitmapPreview(bitmap: ImageBitmap): Promise<MediaPreview> {
  const aspectRatio = bitmap.width / bitmap.height;
  const canvas = drawImage(bitmap, getThumbnailSize(bitmap), 'white');
  bitmap.close();
  const placeholder = await encodeCanvas(drawImage(canvas, PLACEHOLDER_SIZE, 'white'), 'image/png');
  return {
    thumbnail: await encodeCanvas(canvas, 'image/jpeg', THUMBNAIL_QUALITY),
    aspectRatio,
    durationMs: null,
    placeholderPng: btoa(String.fromCharCode(...(await readBytes(placeholder)))),
  };
}

function waitForEvent(video: HTMLVideoElement, eventName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const rejectWithState = () =>
      reject(new Error(`No "${eventName}" event; readyState is ${video.readyState}.`));
    video.addEventListener(eventName, resolve);
    video.addEventListener('error', rejectWithState);
    setTimeout(rejectWithState, VIDEO_LOAD_TIMEOUT_MS);
  });
}

// expo-video cannot extract frames in a browser.
async function createVideoPreview(uri: string): Promise<MediaPreview> {
  const video = document.createElement('video');
  video.muted = true;
  video.preload = 'auto';
  video.src = uri;
  try {
    await waitForEvent(video, 'loadeddata');
    video.currentTime = getPosterTime(video.duration);
    await waitForEvent(video, 'seeked');
    const preview = await createBitmapPreview(await createImageBitmap(video));
    return { ...preview, durationMs: toDurationMs(video.duration) };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export const mediaProcessor: MediaProcessor = {
  async createPreview(file, kind) {
    if (kind === 'video') return withFileUri(file, createVideoPreview);
    return createBitmapPreview(await decodePhoto(file));
  },

  async reencodePhoto(file, mimeType) {
    const bitmap = await decodePhoto(file);
    const canvas = drawImage(bitmap, bitmap, mimeType === 'image/png' ? 'transparent' : 'white');
    bitmap.close();
    return encodeCanvas(canvas, mimeType, SHARED_PHOTO_QUALITY);
  },
};
