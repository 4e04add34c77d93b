import type {
  MediaPicker,
  MediaProcessor,
  MediaServices,
  ShareContent,
  ShareSheet,
} from '@/core/attachments/mediaServices';
import { readText, type LocalFile, type PickedFile } from '@/core/files/file';
import { createInMemoryFileLocks } from '@/core/files/fileLocks';

import { createFakeFileDialogs, createFakeFileStore, createMemoryFile } from './fakeFiles';

/** The fake processor rejects a file with this content. */
export const UNDECODABLE_CONTENT = 'undecodable';
export const REENCODED_CONTENT = 'pixels only';

async function assertDecodable(file: LocalFile): Promise<void> {
  const isUndecodable =
    file.byteCount === UNDECODABLE_CONTENT.length && (await readText(file)) === UNDECODABLE_CONTENT;
  if (isUndecodable) throw new Error(`${file.name} cannot be decoded.`);
}

function createFakeMediaProcessor(): MediaProcessor {
  return {
    async createPreview(file, kind) {
      await assertDecodable(file);
      return {
        thumbnail: createMemoryFile('thumbnail.jpg', 'thumbnail'),
        aspectRatio: 4 / 3,
        durationMs: kind === 'video' ? 65_000 : null,
        placeholderPng: null,
      };
    },
    async reencodePhoto(file, mimeType) {
      await assertDecodable(file);
      return createMemoryFile('image', REENCODED_CONTENT, mimeType);
    },
  };
}

/** The library returns what was pushed to `filesToPick`, and the camera `filesToCapture`. */
function createFakeMediaPicker() {
  const filesToPick: PickedFile[] = [];
  const filesToCapture: PickedFile[] = [];
  const mediaPicker: MediaPicker = {
    pickMedia: async () => filesToPick.splice(0),
    captureMedia: async () => filesToCapture.splice(0),
  };
  return { ...mediaPicker, filesToPick, filesToCapture };
}

function createFakeShareSheet() {
  const sharedContents: ShareContent[] = [];
  const openedFiles: LocalFile[] = [];
  const shareSheet: ShareSheet = {
    async shareContent(content) {
      sharedContents.push(content);
      return 'presented';
    },
    openFile: async (file) => void openedFiles.push(file),
  };
  return { ...shareSheet, sharedContents, openedFiles };
}

export function createFakeMediaServices() {
  return {
    fileDialogs: createFakeFileDialogs(),
    fileLocks: createInMemoryFileLocks(),
    fileStore: createFakeFileStore(),
    thumbnailStore: createFakeFileStore(),
    mediaPicker: createFakeMediaPicker(),
    mediaProcessor: createFakeMediaProcessor(),
    shareSheet: createFakeShareSheet(),
  } satisfies MediaServices;
}
