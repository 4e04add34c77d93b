import type { File } from 'expo-file-system';
import { Platform } from 'react-native';
// expo-sharing takes one file and no text.
import Share, { type ShareOptions } from 'react-native-share';

import type { ShareSheet } from '@/core/attachments/mediaServices';
import { streamFile, type ReadableFile } from '@/core/files/file';
import { createTemporaryFile, deleteIfExists, writeContent } from '@/platform/files/nativeFiles';
import { presentSystemScreen } from '@/platform/files/presentSystemScreen';

/** Presents the share sheet for copies of `files` that have the files' own names. */
async function shareCopies(
  files: readonly ReadableFile[],
  getOptions: (uris: string[]) => ShareOptions,
): Promise<void> {
  const copies: File[] = [];
  try {
    for (const file of files) {
      const copy = createTemporaryFile(file.name);
      copies.push(copy);
      await writeContent(copy, streamFile(file));
    }
    const options = getOptions(copies.map((copy) => copy.uri));
    await presentSystemScreen(() => Share.open({ ...options, failOnCancel: false }));
  } finally {
    // On Android the receiving app reads the copies later, so they stay until a later start.
    if (Platform.OS === 'ios') copies.forEach((copy) => deleteIfExists(copy.parentDirectory));
  }
}

export const shareSheet: ShareSheet = {
  async shareContent({ title, text, files }) {
    await shareCopies(files, (uris) => ({
      subject: title,
      ...(text !== '' && { message: text }),
      // Android offers more apps for a single `url` than for `urls`.
      ...(uris.length === 1 && { url: uris[0] }),
      ...(uris.length > 1 && { urls: uris }),
    }));
    return 'presented';
  },

  openFile: (file) =>
    shareCopies([file], ([url]) => ({ url, type: file.mimeType, showAppsToView: true })),
};
