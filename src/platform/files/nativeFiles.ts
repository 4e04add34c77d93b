import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { Bytes, FileContent, LocalFile, PickedFile } from '@/core/files/file';
import { sanitizeFileName } from '@/core/files/fileNames';
import { generateId } from '@/platform/device/generateId';

const TEMPORARY_DIRECTORY_NAME = 'temporary-files';
// Where Expo's pickers and image manipulator leave their copies of the user's files.
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** expo-file-system's reads and writes block, so each waits for a turn of the event loop first. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function readRange(file: File, start: number, end: number): Promise<Bytes> {
  await yieldToEventLoop();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

export function deleteIfExists(item: File | Directory): void {
  if (item.exists) item.delete();
}

export function toLocalFile(file: File): LocalFile {
  return {
    name: file.name,
    mimeType: file.type || '',
    byteCount: file.size,
    readRange: (start, end) => readRange(file, start, end),
    acquireUri: () => ({ uri: file.uri, release: () => undefined }),
  };
}

type TemporaryCopy = { uri: string; name?: string | null; mimeType?: string | null };

/** Wraps a copy that a picker or another app made for this app. Disposing deletes the copy. */
export function toPickedFile({ uri, name, mimeType }: TemporaryCopy): PickedFile {
  const file = new File(uri);
  const localFile = toLocalFile(file);
  return {
    ...localFile,
    name: name ?? localFile.name,
    mimeType: mimeType ?? localFile.mimeType,
    dispose: () => deleteIfExists(file),
  };
}

function openForWriting(file: File): Pick<FileHandle, 'writeBytes' | 'close'> {
  if (!file.uri.startsWith('content:')) return file.open(FileMode.WriteOnly);
  // For an Android document, a handle does not retain its descriptor: garbage collection closes it.
  return { writeBytes: (bytes) => file.write(bytes, { append: true }), close: () => undefined };
}

/** Writes `content` to the existing, empty `file`, and deletes the file if that fails. */
export async function writeContent(file: File, content: FileContent): Promise<void> {
  const handle = openForWriting(file);
  try {
    await content(async (chunk) => {
      await yieldToEventLoop();
      handle.writeBytes(chunk);
    }).finally(() => handle.close());
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

/** Creates an empty file named `fileName` in a new temporary directory. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, generateId());
  directory.create({ intermediates: true });
  return directory.createFile(sanitizeFileName(fileName), null);
}

export async function removeTemporaryFiles(cutoff: number): Promise<void> {
  for (const directoryName of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    await yieldToEventLoop();
    const directory = new Directory(Paths.cache, directoryName);
    for (const item of directory.exists ? directory.list() : []) {
      if ((item.info().modificationTime ?? 0) < cutoff) item.delete();
    }
  }
}
