import { streamFile, type FileContent, type PickedFile } from '@/core/files/file';
import type { FileDialogs } from '@/core/files/fileDialogs';
import { assertValidFileId, type FileStore } from '@/core/files/fileStore';

export function createMemoryFile(
  name: string,
  content: string | Uint8Array,
  mimeType = '',
): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    mimeType,
    byteCount: bytes.length,
    readRange: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
    acquireUri: () => ({ uri: `file:///${name}`, release: () => undefined }),
    dispose: () => undefined,
  };
}

export async function collectBytes(content: FileContent) {
  const chunks: Uint8Array[] = [];
  await content(async (chunk) => void chunks.push(new Uint8Array(chunk)));
  return new Uint8Array(Buffer.concat(chunks));
}

export function createFakeFileStore() {
  const bytesByFileId = new Map<string, Uint8Array>();
  const fileStore: FileStore = {
    async writeFile(fileId, content) {
      assertValidFileId(fileId);
      if (!bytesByFileId.has(fileId)) bytesByFileId.set(fileId, await collectBytes(content));
    },
    copyFile: (fileId, source) => fileStore.writeFile(fileId, streamFile(source)),
    async getFile(fileId) {
      const bytes = bytesByFileId.get(fileId);
      return bytes ? createMemoryFile(fileId, bytes) : null;
    },
    hasFile: async (fileId) => bytesByFileId.has(fileId),
    listFileIds: async () => [...bytesByFileId.keys()],
    removeFile: async (fileId) => void bytesByFileId.delete(fileId),
    removeTemporaryFiles: async () => undefined,
  };
  return Object.assign(fileStore, { bytesByFileId });
}

/** The next `pickFiles` returns what was pushed to `filesToPick`, and cancels if that is empty. */
export function createFakeFileDialogs() {
  const filesToPick: PickedFile[] = [];
  const savedFiles: PickedFile[] = [];
  const fileDialogs: FileDialogs = {
    pickFiles: async () => filesToPick.splice(0),
    async saveFile({ name, mimeType, content }) {
      savedFiles.push(createMemoryFile(name, await collectBytes(content), mimeType));
      return true;
    },
    saveCopy: (file) => fileDialogs.saveFile({ ...file, content: streamFile(file) }),
  };
  return { ...fileDialogs, filesToPick, savedFiles };
}
