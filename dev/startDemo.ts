/** Starts the demo together with a WebDAV server to sync it to. */
import { spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { startWebDavServer } from './webDavServer';

const APP_PORT = 8472;
const WEBDAV_PORT = 8473;
const WEBDAV_DIRECTORY = path.resolve('.cache', 'demo-webdav');

async function startDemo(): Promise<void> {
  mkdirSync(WEBDAV_DIRECTORY, { recursive: true });
  const { login } = await startWebDavServer(WEBDAV_DIRECTORY, WEBDAV_PORT);
  console.log(`To try sync, open Settings > Cloud sync and enter:
  Address    ${login.url}
  User name  ${login.userName}
  Password   ${login.password}
Then join from another browser profile. The server's files are in ${WEBDAV_DIRECTORY}.\n`);

  const command = `npm run expo -- start dev --web --dev-client --port ${APP_PORT}`;
  spawn(command, { shell: true, stdio: 'inherit' }).on('exit', (code) => process.exit(code));
}

void startDemo();
