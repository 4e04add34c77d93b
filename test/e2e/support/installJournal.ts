import { mkdtempSync, rmSync } from 'node:fs';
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
  rmSync(directory, { recursive: true });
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
