import type { ReadableFile, WriteChunk } from '@/core/files/file';

import { FILES_DIRECTORY_NAME } from './directoryIndex';
import { assertRunIsCurrent, type SyncRun } from './syncRun';

/** Encrypted, a chunk stays under 1 MiB, which is nginx's default limit for an upload. */
export const CHUNK_BYTE_COUNT = 1_000_000;

/** Each chunk starts with the file's number of chunks, so a file cannot be cut short unnoticed. */
const HEADER_BYTE_COUNT = 4;

/** Skips the chunks that the directory has, so an interrupted upload resumes. */
export async function uploadChunks(
  run: SyncRun,
  fileId: string,
  file: ReadableFile,
): Promise<void> {
  const chunkCount = Math.max(1, Math.ceil(file.byteCount / CHUNK_BYTE_COUNT));
  const lastPath = getChunkPath(run, fileId, chunkCount - 1);
  if (await run.directory.target.hasObject(lastPath)) return;

  for (let index = 0; index < chunkCount; index++) {
    await run.database.read((reader) => assertRunIsCurrent(reader, run));
    const path = getChunkPath(run, fileId, index);
    if (path !== lastPath && (await run.directory.target.hasObject(path))) continue;

    const content = await file.readRange(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT);
    const chunk = new Uint8Array(HEADER_BYTE_COUNT + content.length);
    new DataView(chunk.buffer).setUint32(0, chunkCount);
    chunk.set(content, HEADER_BYTE_COUNT);
    await run.directory.pushEncrypted(path, chunk);
  }
}

export async function downloadChunks(
  run: SyncRun,
  fileId: string,
  writeChunk: WriteChunk,
): Promise<void> {
  let chunkCount = 1;
  for (let index = 0; index < chunkCount; index++) {
    await run.database.read((reader) => assertRunIsCurrent(reader, run));
    const chunk = await run.directory.pullDecrypted(getChunkPath(run, fileId, index));
    chunkCount = new DataView(chunk.buffer, chunk.byteOffset).getUint32(0);
    await writeChunk(chunk.slice(HEADER_BYTE_COUNT));
  }
}

function getChunkPath({ directory }: SyncRun, fileId: string, index: number): string {
  return `${FILES_DIRECTORY_NAME}/${directory.hashName(fileId)}.${index}`;
}
