import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { withFileUri } from '@/core/files/file';
import { assertValidFileId, isValidFileId, type FileStore } from '@/core/files/fileStore';

import {
  createTemporaryFile,
  deleteIfExists,
  removeTemporaryFiles,
  toLocalFile,
  writeContent,
} from './nativeFiles';

export function createFileStore(directoryName: string): FileStore {
  // Resolved at each start, because iOS moves the app's directory on update.
  const directory = new Directory(Paths.document, directoryName);
  directory.create({ idempotent: true });

  function findFile(fileId: string): File | null {
    if (!isValidFileId(fileId)) return null;
    const file = new File(directory, fileId);
    return file.exists ? file : null;
  }

  async function addFile(fileId: string, fillFile: (file: File) => Promise<void>): Promise<void> {
    assertValidFileId(fileId);
    if (findFile(fileId)) return;
    const partialFile = createTemporaryFile(fileId);
    const temporaryDirectory = partialFile.parentDirectory;
    try {
      await fillFile(partialFile);
      await partialFile.move(new File(directory, fileId), { overwrite: true });
    } finally {
      deleteIfExists(temporaryDirectory);
    }
  }

  return {
    writeFile: (fileId, content) => addFile(fileId, (file) => writeContent(file, content)),
    copyFile: (fileId, source) =>
      addFile(fileId, (file) =>
        withFileUri(source, (uri) => new File(uri).copy(file, { overwrite: true })),
      ),
    getFile(fileId) {
      const file = findFile(fileId);
      return Promise.resolve(file && toLocalFile(file));
    },
    hasFile: (fileId) => Promise.resolve(findFile(fileId) !== null),
    // `Directory.list` blocks, and creates a native object for every file.
    listFileIds: () => readDirectoryAsync(directory.uri),
    removeFile: (fileId) => Promise.resolve(findFile(fileId)?.delete()),
    removeTemporaryFiles,
  };
}
