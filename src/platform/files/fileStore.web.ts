import { streamFile, type FileContent, type LocalFile } from '@/core/files/file';
import { assertValidFileId, isValidFileId, type FileStore } from '@/core/files/fileStore';

import {
  findFile,
  ignoreNotFound,
  listFileNames,
  openDirectory,
  removeTemporaryFiles,
  wrapBrowserFile,
  writeTemporaryFile,
} from './browserFiles';

declare global {
  // Browsers implement this for the origin private file system, but TypeScript does not declare it.
  interface FileSystemFileHandle {
    move: (directory: FileSystemDirectoryHandle, name: string) => Promise<void>;
  }
}

export function createFileStore(directoryName: string): FileStore {
  let directoryPromise: Promise<FileSystemDirectoryHandle> | undefined;
  const getDirectory = () => (directoryPromise ??= openDirectory(directoryName));

  async function getFile(fileId: string): Promise<LocalFile | null> {
    if (!isValidFileId(fileId)) return null;
    const file = await findFile(await getDirectory(), fileId);
    return file && wrapBrowserFile(file);
  }

  async function hasFile(fileId: string): Promise<boolean> {
    return (await getFile(fileId)) !== null;
  }

  async function writeFile(fileId: string, content: FileContent): Promise<void> {
    assertValidFileId(fileId);
    if (await hasFile(fileId)) return;
    const handle = await writeTemporaryFile(content);
    await handle.move(await getDirectory(), fileId);
  }

  async function removeFile(fileId: string): Promise<void> {
    if (!isValidFileId(fileId)) return;
    const directory = await getDirectory();
    await directory.removeEntry(fileId).catch(ignoreNotFound);
  }

  return {
    writeFile,
    copyFile: (fileId, source) => writeFile(fileId, streamFile(source)),
    getFile,
    hasFile,
    listFileIds: async () => listFileNames(await getDirectory()),
    removeFile,
    removeTemporaryFiles,
  };
}
