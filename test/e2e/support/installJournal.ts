import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

let cachedWorkerSource;

function getWorkerSource() {
  cachedWorkerSource ??= buildSync({
    entryPoints: [path.join(__dirname, 'importDatabase.worker.ts')],
    bundle: true,
    format: 'esm',
    minify: true,
    write: false,
  }).outputFiles[0].text;
  return cachedWorkerSource;
}

/** Copies a journal built in Node into the browser's storage, where the production build opens it. */
export async function installJournal(page, origin, services) {
  const directory = mkdtempSync(path.join(tmpdir(), 'daystrand-'));
  const databasePath = path.join(directory, 'journal.db');
  await services.connection.backup(databasePath);

  const setupUrl = `${origin}/journal-setup`;
  const body = '<link rel="icon" href="data:,"><input type="file">';
  await page.route(setupUrl, (route) => route.fulfill({ contentType: 'text/html', body }), {
    times: 1,
  });
  await page.goto(setupUrl);
  await page.locator('input').setInputFiles(databasePath);
  await page.locator('input').evaluate(runImportWorker, getWorkerSource());
  await installFiles(page, services.fileStore, path.join(directory, 'journal-files'));
  await installFiles(page, services.thumbnailStore, path.join(directory, 'journal-thumbnails'));
  rmSync(directory, { recursive: true });
}

/** Sends the files of a fake store as one archive, whose name is that of the real store. */
async function installFiles(page, { bytesByFileId }, archivePath) {
  if (bytesByFileId.size === 0) return;
  const files = [];
  for (const [fileId, bytes] of bytesByFileId) {
    const start = files.at(-1)?.end ?? 0;
    files.push({ fileId, start, end: start + bytes.length });
    appendFileSync(archivePath, bytes);
  }
  await page.locator('input').setInputFiles(archivePath);
  await page.locator('input').evaluate(extractArchive, files);
}

async function extractArchive(input, files) {
  const [archive] = input.files;
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(archive.name, { create: true });
  for (const { fileId, start, end } of files) {
    const handle = await directory.getFileHandle(fileId, { create: true });
    const stream = await handle.createWritable();
    await stream.write(archive.slice(start, end));
    await stream.close();
  }
}

async function runImportWorker(input, workerSource) {
  const workerUrl = URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' }));
  const worker = new Worker(workerUrl, { type: 'module' });
  await new Promise((resolve, reject) => {
    worker.onmessage = resolve;
    worker.onerror = reject;
    worker.postMessage(input.files[0]);
  });
  worker.terminate();
}
