import { ZipWriter } from '@zip.js/zip.js/lib/zip-core-writer.js';

import { createFileNameAllocator } from '@/core/files/fileNames';

/** For the browser. Entries are not compressed, since photos and videos already are. */
export async function createZipFile(files: readonly File[], fileName: string): Promise<File> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const zipWriter = new ZipWriter(writable, { level: 0, useWebWorkers: false });
  const allocateName = createFileNameAllocator();

  async function writeEntries() {
    for (const file of files) {
      await zipWriter.add(allocateName(file.name), { readable: file.stream(), size: file.size });
    }
    await zipWriter.close();
  }

  const [archive] = await Promise.all([new Response(readable).blob(), writeEntries()]);
  return new File([archive], fileName, { type: 'application/zip' });
}
