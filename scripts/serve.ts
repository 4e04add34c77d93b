import { existsSync } from 'node:fs';

import { startStaticServer } from './staticServer';

// A browser keeps data for each origin, so a different port would show an empty journal.
const PORT = 8470;

if (!existsSync('dist/index.html')) {
  console.error('dist/index.html does not exist. Run `npm run build` first.');
  process.exit(1);
}

void startStaticServer('dist', PORT).then(({ origin }) => console.log(`Daystrand is at ${origin}`));
