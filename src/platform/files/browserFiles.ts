import {
  BINARY_MIME_TYPE,
  streamFile,
  type FileContent,
  type LocalFile,
  type ReadableFile,
  type PickedFile,
} from '@/core/files/file';
import { sanitizeFileName } from '@/core/files/fileNames';
import { generateId } from '@/platform/device/generateId';

const TEMPORARY_DIRECTORY_NAME = 'temporary-files';
const PASSIVE_MIME_TYPE_PATTERN = /^(image\/(jpeg|png|gif|webp|avif|bmp|hei[cf])|video\/[\w-]+)$/;
const DOWNLOAD_START_TIMEOUT_MS = 60_000;

/** An object URL has the app's origin, so it must never carry a type that can run scripts. */
function createPassiveUrl(blob: Blob): string {
  const type = PASSIVE_MIME_TYPE_PATTERN.test(blob.type) ? blob.type : BINARY_MIME_TYPE;
  return URL.createObjectURL(blob.slice(0, blob.size, type));
}

export function wrapBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    mimeType: file.type,
    byteCount: file.size,
    modifiedAt: file.lastModified,
    readRange: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    acquireUri() {
      const uri = createPassiveUrl(file);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    // A browser reads the user's own file, so there is no copy to delete.
    dispose: () => undefined,
  };
}

/** Each chunk becomes a blob of its own, which the browser can move from memory to disk. */
export async function toBrowserFile(file: ReadableFile): Promise<File> {
  const blobs: Blob[] = [];
  await streamFile(file)((chunk) => {
    blobs.push(new Blob([chunk as BufferSource]));
    return Promise.resolve();
  });
  return new File(blobs, file.name, { type: file.mimeType });
}

export function downloadFile(file: LocalFile): void {
  const { uri, release } = file.acquireUri();
  const link = document.createElement('a');
  link.href = uri;
  link.download = sanitizeFileName(file.name);
  link.click();
  setTimeout(release, DOWNLOAD_START_TIMEOUT_MS);
}

/** A rejection handler for a file that does not exist, or that another window just removed. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Opens a directory of the origin private file system, creating it if necessary. */
export async function openDirectory(name: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

export function findFile(directory: FileSystemDirectoryHandle, name: string): Promise<File | null> {
  return directory
    .getFileHandle(name)
    .then((handle) => handle.getFile())
    .catch(ignoreNotFound);
}

export async function listFileNames(directory: FileSystemDirectoryHandle): Promise<string[]> {
  const names = [];
  for await (const name of directory.keys()) names.push(name);
  return names;
}

/** Writes `content` to a new temporary file, and deletes the file if that fails. */
export async function writeTemporaryFile(content: FileContent): Promise<FileSystemFileHandle> {
  const directory = await openDirectory(TEMPORARY_DIRECTORY_NAME);
  const handle = await directory.getFileHandle(generateId(), { create: true });
  const stream = await handle.createWritable();
  try {
    await content((chunk) => stream.write(chunk as BufferSource));
    await stream.close();
    return handle;
  } catch (error) {
    await stream.abort();
    await directory.removeEntry(handle.name);
    throw error;
  }
}

export async function removeTemporaryFiles(cutoff: number): Promise<void> {
  const directory = await openDirectory(TEMPORARY_DIRECTORY_NAME);
  const removals = (await listFileNames(directory)).map(async (name) => {
    const file = await findFile(directory, name);
    if (file && file.lastModified < cutoff) await directory.removeEntry(name);
  });
  // The browser refuses to remove a file that a window is still writing.
  await Promise.allSettled(removals);
}
