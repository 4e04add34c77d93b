import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { startWebDavServer, TEST_LOGIN } from '../../dev/webDavServer';

const APACHE_MODULES =
  'mpm_event alias auth_basic authn_core authn_file authz_core authz_user dav dav_fs headers';
const STARTUP_TIMEOUT_MS = 10_000;

/** Starts the npm WebDAV server on an empty temporary directory. */
export async function startNodeServer() {
  const directory = mkdtempSync(path.join(tmpdir(), 'daystrand-webdav-'));
  const server = await startWebDavServer(directory);
  async function stopServer() {
    server.stopServer();
    rmSync(directory, { recursive: true, maxRetries: 3 });
  }
  return { ...server, directory, stopServer };
}

/** Starts a private instance of Debian's Apache with the configuration that docs/sync.md gives. */
export async function startApacheServer(appOrigin) {
  const root = mkdtempSync(path.join(tmpdir(), 'daystrand-apache-'));
  const directory = path.join(root, 'data');
  mkdirSync(directory);
  // Started as root, Apache switches to www-data.
  for (const writableDirectory of [root, directory]) chmodSync(writableDirectory, 0o777);
  const passwordPath = path.join(root, 'passwords');
  execFileSync('htpasswd', ['-bc', passwordPath, TEST_LOGIN.userName, TEST_LOGIN.password], {
    stdio: 'ignore',
  });

  const port = await findFreePort();
  const [, siteConfig] = /```apache\n(.*?)```/s.exec(readFileSync('docs/sync.md', 'utf8'));
  const config = [
    ...APACHE_MODULES.split(' ').map(
      (name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`,
    ),
    `Listen 127.0.0.1:${port}`,
    'ServerName 127.0.0.1',
    'User www-data',
    'Group www-data',
    `PidFile ${root}/pid`,
    `ErrorLog ${root}/error.log`,
    `DavLockDB ${root}/locks`,
    siteConfig
      .replaceAll('/srv/daystrand', directory)
      .replace('/etc/apache2/daystrand.htpasswd', passwordPath)
      .replace('http://localhost:8470', appOrigin),
  ];
  writeFileSync(path.join(root, 'apache.conf'), config.join('\n'));

  const apache = spawn('/usr/sbin/apache2', ['-d', root, '-f', 'apache.conf', '-DNO_DETACH'], {
    stdio: 'inherit',
  });
  const url = `http://127.0.0.1:${port}/dav/`;
  await waitForServer(url);

  async function stopServer() {
    apache.kill();
    await once(apache, 'exit');
    rmSync(root, { recursive: true });
  }
  return { login: { ...TEST_LOGIN, url }, directory, stopServer };
}

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitForServer(url) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url, { method: 'HEAD' }).catch(() => null))) {
    if (Date.now() > deadline)
      throw new Error(`${url} did not answer in ${STARTUP_TIMEOUT_MS} ms.`);
    await sleep(50);
  }
}
