/** Fails if an export with source maps, in the directory given as argument, includes dev/ or test/. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const [exportDirectory = 'dist'] = process.argv.slice(2);

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

for (const platform of ['ios', 'android', 'web']) {
  const sources = listBundledSources(platform);
  assert(sources.includes('/index.ts'), `The ${platform} source maps do not list /index.ts.`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
