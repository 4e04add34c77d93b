import { syncJournal } from '@/core/sync/syncJournal';

import { captureScreen } from './capture';
import { getButton, getTextbox, pressButton } from '../e2e/support/actions';
import { choosePasscode, enterPasscode } from '../e2e/support/lock';
import {
  installCredentials,
  startSetup,
  submitLogin,
  test,
  waitUntilSynced,
} from '../e2e/support/sync';
import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { joinServer, RECOVERY_KEY, seedConflict } from '../support/sync';

test('sync set-up', async ({ page, openApp, webDav }) => {
  await openApp({ path: '/settings/sync' });
  await getButton(page, 'Set up sync').waitFor();
  await captureScreen(page, 'sync-off');
  await startSetup(page, { ...webDav.login, password: 'wrong' });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sync-server');
  await submitLogin(page, webDav.login);
  await choosePasscode(page);
  await getButton(page, 'Copy the recovery key').waitFor();
  await captureScreen(page, 'sync-key');
  await pressButton(page, 'I have saved it');
  await waitUntilSynced(page);
  await captureScreen(page, 'sync-on');
  await pressButton(page, 'Add a device');
  await enterPasscode(page);
  await captureScreen(page, 'sync-add-device');
});

test('sync join', async ({ page, openApp, webDav }) => {
  await joinServer(await createTestServices(), webDav.login);
  await openApp({ path: '/settings/sync' });
  await startSetup(page, webDav.login);
  await getTextbox(page, 'Recovery key').fill(RECOVERY_KEY.replace('K', 'L'));
  await pressButton(page, 'Join');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sync-join');
});

test('sync conflict', async ({ page, openApp, webDav }) => {
  await installCredentials(page, webDav.login);
  await openApp({ withSamples: true, seed: (services) => seedConflict(services, webDav.login) });
  await getButton(page, 'Review').waitFor();
  await captureScreen(page, 'sync-conflict-notice');
  await pressButton(page, 'Review');
  await waitUntilSynced(page);
  await captureScreen(page, 'sync-conflicts');
});

test('sync failure', async ({ page, openApp, webDav }) => {
  await installCredentials(page, webDav.login);
  await openApp({
    async seed(services) {
      await syncJournal(await joinServer(services, webDav.login));
      await addEntry(services, { title: 'Call the dentist' });
      webDav.faults.isFull = true;
    },
  });
  await getButton(page, 'Details').waitFor();
  await captureScreen(page, 'sync-failure-notice');
  await pressButton(page, 'Details');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sync-failure');
});
