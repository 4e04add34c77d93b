import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';

import { parseRecoveryKey } from '@/core/sync/recoveryKey';
import { parseServerLogin } from '@/core/sync/serverLogin';
import { syncJournal } from '@/core/sync/syncJournal';
import { changeServerLogin, testConnection } from '@/core/sync/syncSetup';

import { createTestServices } from '../../fakes/testServices';
import { addEntry } from '../../support/entries';
import { joinServer, listValues, RECOVERY_KEY } from '../../support/sync';
import { findFreePort, startNodeServer } from '../../support/webDavServers';

describe('typed input', () => {
  const parseUrl = (url) => parseServerLogin({ url, userName: 'me', password: 'secret' }).url;

  test.each([
    [' example.com/dav ', 'https://example.com/dav/'],
    ['HTTPS://Example.com:8443/My Files//?a=1#b', 'https://example.com:8443/My%20Files/'],
    ['https://example.com/dav/daystrand-sync/', 'https://example.com/dav/'],
    ['localhost:8473', 'http://localhost:8473/'],
    ['http://127.0.0.1:8473', 'http://127.0.0.1:8473/'],
  ])('the address "%s" is read as %s', (input, expected) => {
    expect(parseUrl(input)).toBe(expected);
  });

  test.each([
    ['', /Enter the folder’s address/],
    ['http://example.com/dav', /must start with https/],
    ['http://localhost.example.com', /must start with https/],
    ['ftp://localhost', /must start with https/],
    ['https://me:secret@example.com', /out of the address/],
  ])('the address "%s" is refused', (input, message) => {
    expect(() => parseUrl(input)).toThrow(message);
  });

  test.each([
    RECOVERY_KEY.toLowerCase(),
    RECOVERY_KEY.replaceAll('-', ''),
    ` ${RECOVERY_KEY.replaceAll('-', ' –\n')} `,
    `Daystrand recovery key\n\n${RECOVERY_KEY}\n\nServer: https://example.com/`,
  ])('the key is read from %j', (input) => {
    expect(parseRecoveryKey(input)).toBe(RECOVERY_KEY);
  });

  test('a key that is cut short is refused with its length', () => {
    expect(() => parseRecoveryKey(RECOVERY_KEY.slice(0, -2))).toThrow('This has 50.');
  });
});

describe('a WebDAV server', () => {
  let server, device;
  beforeEach(async () => {
    server = await startNodeServer();
    device = await joinServer(await createTestServices(), server.login);
  });
  afterEach(() => server.stopServer());

  const getFailure = (login = {}) =>
    testConnection(device, { ...server.login, ...login }).catch((error) => error.failure);
  const listServerFiles = () => readdirSync(server.directory, { recursive: true });

  test('the connection test finds the journal and leaves nothing behind', async () => {
    const filesBefore = listServerFiles();

    expect(await testConnection(device, server.login)).toEqual({ hasJournal: true });
    expect(listServerFiles()).toEqual(filesBefore);
  });

  test('an object is never overwritten', async () => {
    const target = await device.syncPlatform.openTarget(server.login);
    await target.pushObject('object', Uint8Array.of(1));

    expect(await target.pushObject('object', Uint8Array.of(2))).toBe(false);
    expect(await target.pullObject('object')).toEqual(Uint8Array.of(1));
  });

  test('a wrong password is named', async () => {
    expect(await getFailure({ password: 'pässwörd €' })).toBe('wrongPassword');
  });

  test('a full disk is named', async () => {
    server.faults.isFull = true;

    expect(await getFailure()).toBe('serverFull');
  });

  test('a missing folder is named', async () => {
    expect(await getFailure({ url: `${server.login.url}missing/` })).toBe('notWebDav');
  });

  test('an unreachable server is named', async () => {
    expect(await getFailure({ url: `http://127.0.0.1:${await findFreePort()}/` })).toBe(
      'unreachable',
    );
  });

  test.each([
    [200, 'notWebDav'],
    [302, 'redirected'],
    [403, 'forbidden'],
    [503, 'serverFailure'],
  ])('a web server that answers %i is reported as %s', async (status, expected) => {
    const webServer = createServer((_, response) =>
      response.writeHead(status, { Location: '/login' }).end(),
    );
    await once(webServer.listen(0, '127.0.0.1'), 'listening');
    const failure = await getFailure({ url: `http://127.0.0.1:${webServer.address().port}/` });
    webServer.close();

    expect(failure).toBe(expected);
  });

  test('the journal moves to a new server', async () => {
    await addEntry(device, { title: 'Moved' });
    await syncJournal(device);
    await server.stopServer();
    server = await startNodeServer();
    await changeServerLogin(device, server.login);
    await syncJournal(device);

    const newDevice = await joinServer(await createTestServices(), server.login);
    await syncJournal(newDevice);
    expect(listValues(newDevice, 'entries', 'title')).toEqual(['Moved']);
  });
});
