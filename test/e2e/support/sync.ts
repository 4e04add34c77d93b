import { getTextbox, getVisibleText, openSection, pressButton } from './actions';
import { test as baseTest } from './fixtures';
import { RECOVERY_KEY } from '../../support/sync';
import { startApacheServer, startNodeServer } from '../../support/webDavServers';

export const test = baseTest.extend({
  /** An empty WebDAV directory. Set WEBDAV_SERVER=apache to serve it with Apache. */
  webDav: async ({ baseURL, expectedProblems }, provide) => {
    const isApache = process.env.WEBDAV_SERVER === 'apache';
    const server = await (isApache ? startApacheServer(baseURL) : startNodeServer());
    expectedProblems.push(new RegExp(server.login.url));
    await provide(server);
    await server.stopServer();
  },

  /** A page in a second browser profile. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export async function openSyncScreen(page) {
  await openSection(page, 'Settings');
  await pressButton(page, 'Cloud sync');
}

export async function submitLogin(page, { url, userName, password }) {
  await getTextbox(page, 'Address').fill(url);
  await getTextbox(page, 'User name').fill(userName);
  await getTextbox(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

export async function startSetup(page, login) {
  await pressButton(page, 'Set up sync');
  await submitLogin(page, login);
}

export function waitUntilSynced(page) {
  return getVisibleText(page, /^Up to date$/).waitFor();
}

/** Gives the page a camera that shows the PNG `image`. */
export function showToCamera(page, image) {
  return page.evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    setInterval(() => canvas.getContext('2d').drawImage(bitmap, 170, 90, 300, 300), 50);
    navigator.mediaDevices.enumerateDevices = async () => [
      { kind: 'videoinput', deviceId: 'camera', label: 'back' },
    ];
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, new Uint8Array(image));
}

export function getRecoveryKeyText(page) {
  return page.getByText(/^(\w{4}-){12}\w{4}$/);
}

/** Stores the secrets of a journal that was seeded with sync on. Call it before `openApp`. */
export function installCredentials(page, login) {
  return page.addInitScript(
    (secret) => localStorage.setItem('secrets/journal/sync', secret),
    JSON.stringify({ ...login, recoveryKey: RECOVERY_KEY }),
  );
}
