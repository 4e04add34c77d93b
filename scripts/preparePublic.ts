/** Generates the files under public/ that Metro cannot bundle: workers and WebAssembly. */
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = 'public/generated';

const WASM_MODULES = [
  '@sqlite.org/sqlite-wasm/sqlite3.wasm',
  'zxing-wasm/reader/zxing_reader.wasm',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
];

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

buildSync({
  entryPoints: [
    'src/platform/database/worker/sqlite.worker.ts',
    'src/platform/database/worker/preloadWorker.ts',
  ],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  minify: true,
  format: 'esm',
});

for (const wasmModule of WASM_MODULES) {
  cpSync(require.resolve(wasmModule), path.join(OUTPUT_DIRECTORY, path.basename(wasmModule)));
}

// Expo does not follow a symbolic link to the public directory.
cpSync('public', 'dev/public', { recursive: true });
