import { syncJournal } from '@/core/sync/syncJournal';

import {
  getButton,
  getCard,
  getTextbox,
  getVisibleText,
  openSection,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect } from './support/fixtures';
import { choosePasscode, enterPasscode, seedPasscode } from './support/lock';
import { chooseFiles, createJpeg } from './support/media';
import {
  getRecoveryKeyText,
  installCredentials,
  openSyncScreen,
  showToCamera,
  startSetup,
  submitLogin,
  test,
  waitUntilSynced,
} from './support/sync';
import { createTestServices } from '../fakes/testServices';
import { addChecklist } from '../support/checklists';
import { addEntry } from '../support/entries';
import { joinServer, listValues, RECOVERY_KEY, seedConflict } from '../support/sync';
import { findFreePort } from '../support/webDavServers';

async function createOtherDevice({ login }) {
  return joinServer(await createTestServices(), login);
}

async function addNote(page, title) {
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill(title);
  await saveEntry(page);
}

async function pullTitles(device) {
  await syncJournal(device);
  return listValues(device, 'entries', 'title').sort();
}

test('two profiles sync entries and photos through a WebDAV server @desktop', async ({
  page,
  secondPage,
  openApp,
  webDav,
}) => {
  await openApp({ seed: (services) => addEntry(services, { title: 'Secret', isHidden: 1 }) });
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill('Ridge');
  const buffer = await createJpeg(page, { width: 400, height: 300 });
  await chooseFiles(page, 'Attach photos', { name: 'ridge.jpg', mimeType: 'image/jpeg', buffer });
  await page.locator('img[src^="blob:"]').waitFor();
  await saveEntry(page);
  await openSyncScreen(page);
  await startSetup(page, webDav.login);
  await choosePasscode(page);
  const recoveryKey = await getRecoveryKeyText(page).textContent();
  await pressButton(page, 'I have saved it');
  await waitUntilSynced(page);

  await secondPage.goto('/');
  await addNote(secondPage, 'Groceries');
  await openSyncScreen(secondPage);
  await startSetup(secondPage, webDav.login);
  await getTextbox(secondPage, 'Recovery key').fill(recoveryKey);
  await pressButton(secondPage, 'Join');
  await choosePasscode(secondPage);
  await waitUntilSynced(secondPage);
  await openSection(secondPage, 'Feed');
  await expect(getCard(secondPage, 'Ridge').locator('img[src^="blob:"]')).toBeVisible();
  await expect(secondPage.getByRole('article')).toHaveCount(2);

  await pressButton(page, 'Sync now');
  await openSection(page, 'Feed');
  await expect(getCard(page, 'Groceries')).toBeVisible();
});

test('a wrong password gets its own message through a WebDAV server', async ({
  page,
  openApp,
  webDav,
}) => {
  await openApp({ path: '/settings/sync' });
  await startSetup(page, { ...webDav.login, password: 'wrong' });

  await expect(page.getByRole('alert')).toContainText('did not accept this user name and password');
});

test('each other set-up failure gets its own message', async ({
  page,
  openApp,
  webDav,
  expectedProblems,
}) => {
  const { login, faults } = webDav;
  const closedUrl = `http://127.0.0.1:${await findFreePort()}/`;
  expectedProblems.push(new RegExp(closedUrl));
  await createOtherDevice(webDav);
  await openApp({ path: '/settings/sync' });
  const alert = page.getByRole('alert');

  await startSetup(page, { ...login, url: closedUrl });
  await expect(alert).toContainText('could not be reached');

  faults.omitsCorsHeaders = true;
  await submitLogin(page, login);
  await expect(alert).toContainText('sends no CORS headers');

  Object.assign(faults, { omitsCorsHeaders: false, isFull: true });
  await submitLogin(page, login);
  await expect(alert).toContainText('out of space');

  faults.isFull = false;
  await submitLogin(page, login);
  await getTextbox(page, 'Recovery key').fill(RECOVERY_KEY.replace('K', 'L'));
  await pressButton(page, 'Join');
  await expect(alert).toContainText('does not open the journal');
});

test('a second profile joins by scanning the QR code', async ({
  page,
  secondPage,
  openApp,
  webDav,
}) => {
  await installCredentials(page, webDav.login);
  await openApp({ path: '/settings/sync', seed: (services) => joinServer(services, webDav.login) });
  await pressButton(page, 'Add a device');
  await choosePasscode(page);
  const qrCode = await page.getByRole('img', { name: 'QR code' }).screenshot();

  await secondPage.goto('/settings/sync');
  await startSetup(secondPage, webDav.login);
  await showToCamera(secondPage, qrCode);
  await pressButton(secondPage, 'Scan the QR code');
  await choosePasscode(secondPage);

  await expect(getVisibleText(secondPage, /^Up to date$/)).toBeVisible();
});

test('changes in two windows are sent by themselves @desktop', async ({
  page,
  context,
  openApp,
  webDav,
}) => {
  const otherDevice = await createOtherDevice(webDav);
  await installCredentials(page, webDav.login);
  await openApp({ seed: (services) => joinServer(services, webDav.login) });
  const otherWindow = await context.newPage();
  await otherWindow.goto('/');
  await Promise.all([addNote(page, 'First'), addNote(otherWindow, 'Second')]);
  await expect.poll(() => pullTitles(otherDevice)).toEqual(['First', 'Second']);
});

test('a change made offline is sent on reconnecting', async ({
  page,
  context,
  openApp,
  webDav,
  expectedProblems,
}) => {
  expectedProblems.push(/ERR_INTERNET_DISCONNECTED/);
  const otherDevice = await createOtherDevice(webDav);
  await addChecklist(otherDevice, { lines: ['Tent'] });
  await syncJournal(otherDevice);
  await installCredentials(page, webDav.login);
  await openApp({ seed: (services) => joinServer(services, webDav.login) });
  await openSyncScreen(page);
  await waitUntilSynced(page);
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await openSection(page, 'Feed');
  await page.getByRole('checkbox', { name: 'Tent' }).click();
  await openSection(page, 'Settings');
  await expect(getButton(page, 'Cloud sync')).toContainText('Offline');
  await context.setOffline(false);
  await expect(getButton(page, 'Cloud sync')).toContainText('Up to date');
  await syncJournal(otherDevice);
  expect(listValues(otherDevice, 'checklistItems', 'completedAt')).toEqual([expect.any(Number)]);
});

test('the feed leads to an entry that was edited on two devices', async ({
  page,
  openApp,
  webDav,
}) => {
  await installCredentials(page, webDav.login);
  await openApp({ seed: (services) => seedConflict(services, webDav.login) });
  await pressButton(page, 'Review');
  await pressButton(page, 'Island trip');

  await expect(getVisibleText(page, 'Take the train')).toBeVisible();
  await expect(getVisibleText(page, 'Take the ferry')).toBeVisible();
});

test('the recovery key is shown only after the passcode', async ({ page, openApp, webDav }) => {
  await openApp({ path: '/settings/sync', seed: seedPasscode });
  await startSetup(page, webDav.login);
  await getTextbox(page, 'Passcode').waitFor();
  await expect(getRecoveryKeyText(page)).toHaveCount(0);

  await enterPasscode(page);
  await expect(getRecoveryKeyText(page)).toBeVisible();
});
