import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { PermissionError, type MediaPicker } from '@/core/attachments/mediaServices';
import type { MediaKind } from '@/core/attachments/mediaTypes';
import type { PickedFile } from '@/core/files/file';
import { splitFileName } from '@/core/files/fileNames';
import { toDay, toLocalTime } from '@/core/time/days';
import { runSystemPrompt } from '@/platform/device/systemPrompt';
import { toPickedFile } from '@/platform/files/nativeFiles';
import { presentSystemScreen } from '@/platform/files/presentSystemScreen';

const OPTIONS_BY_KIND: Record<MediaKind, ImagePickerOptions> = {
  photo: { mediaTypes: 'images' },
  video: { mediaTypes: 'videos' },
};

const LIBRARY_OPTIONS: ImagePickerOptions = {
  allowsMultipleSelection: true,
  orderedSelection: true,
  shouldDownloadFromNetwork: true,
  // JPEG and H.264, which the user's other devices can show too.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map((asset) => toPickedFile({ ...asset, name: asset.fileName }));
}

/** The system's photo picker needs no permission. */
async function pickMedia(kind: MediaKind): Promise<PickedFile[]> {
  const options = { ...OPTIONS_BY_KIND[kind], ...LIBRARY_OPTIONS };
  return toPickedFiles(await presentSystemScreen(() => launchImageLibraryAsync(options)));
}

/** Replaces the random name of a capture: "2027-01-07 08.12.jpg". */
function renameCapture(file: PickedFile): PickedFile {
  const now = Date.now();
  const stem = `${toDay(now)} ${toLocalTime(now).replace(':', '.')}`;
  return { ...file, name: stem + splitFileName(file.name).extension };
}

async function captureMedia(kind: MediaKind): Promise<PickedFile[]> {
  const { granted } = await runSystemPrompt(requestCameraPermissionsAsync);
  if (!granted) {
    throw new PermissionError('Daystrand may not use the camera. Allow it in Settings.');
  }
  const result = await presentSystemScreen(() => launchCameraAsync(OPTIONS_BY_KIND[kind]));
  return toPickedFiles(result).map(renameCapture);
}

export const mediaPicker: MediaPicker = { pickMedia, captureMedia };
