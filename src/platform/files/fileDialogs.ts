import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import type { PickedFile } from '@/core/files/file';
import type { FileDialogs, OutgoingFile, PickOptions } from '@/core/files/fileDialogs';
import { sanitizeFileName } from '@/core/files/fileNames';
import { runSystemPrompt } from '@/platform/device/systemPrompt';

import { createTemporaryFile, deleteIfExists, toPickedFile, writeContent } from './nativeFiles';

async function pickFiles(options: PickOptions = {}): Promise<PickedFile[]> {
  const { mimeTypes = ['*/*'], allowsMultiple = false } = options;
  const { assets } = await runSystemPrompt(() =>
    getDocumentAsync({ type: [...mimeTypes], multiple: allowsMultiple }),
  );
  return (assets ?? []).map(toPickedFile);
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await runSystemPrompt(() => Directory.pickDirectoryAsync());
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
    const { action } = await runSystemPrompt(() => Share.share({ url: file.uri }));
    return action === Share.sharedAction;
  } finally {
    deleteIfExists(file.parentDirectory);
  }
}

export const fileDialogs: FileDialogs = {
  pickFiles,
  // The share sheet has "Save to Files" on iOS, and no equivalent on Android.
  saveFile: Platform.OS === 'ios' ? saveThroughShareSheet : saveToDirectory,
};
