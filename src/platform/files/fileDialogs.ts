import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { streamFile, type PickedFile } from '@/core/files/file';
import type { FileDialogs, OutgoingFile, PickOptions } from '@/core/files/fileDialogs';
import { sanitizeFileName } from '@/core/files/fileNames';

import { createTemporaryFile, deleteIfExists, toPickedFile, writeContent } from './nativeFiles';
import { presentSystemScreen } from './presentSystemScreen';

async function pickFiles(options: PickOptions = {}): Promise<PickedFile[]> {
  const { mimeTypes = ['*/*'], allowsMultiple = false } = options;
  const { assets } = await presentSystemScreen(() =>
    getDocumentAsync({ type: [...mimeTypes], multiple: allowsMultiple }),
  );
  return (assets ?? []).map((asset) => ({
    ...toPickedFile(asset),
    modifiedAt: asset.lastModified,
  }));
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await presentSystemScreen(() => Directory.pickDirectoryAsync());
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? error.code : undefined;
    if (code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

async function saveToDirectory({ name, mimeType, content }: OutgoingFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;
  await writeContent(directory.createFile(sanitizeFileName(name), mimeType), content);
  return true;
}

async function saveThroughShareSheet({ name, content }: OutgoingFile): Promise<boolean> {
  const file = createTemporaryFile(name);
  try {
    await writeContent(file, content);
    // Unlike expo-sharing, this reports whether the user dismissed the sheet.
    const { action } = await presentSystemScreen(() => Share.share({ url: file.uri }));
    return action === Share.sharedAction;
  } finally {
    deleteIfExists(file.parentDirectory);
  }
}

function saveFile(file: OutgoingFile): Promise<boolean> {
  // The share sheet has "Save to Files" on iOS, and no equivalent on Android.
  return Platform.OS === 'ios' ? saveThroughShareSheet(file) : saveToDirectory(file);
}

export const fileDialogs: FileDialogs = {
  pickFiles,
  saveFile,
  saveCopy: (file) => saveFile({ ...file, content: streamFile(file) }),
};
