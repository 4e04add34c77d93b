import { test } from '@playwright/test';

import { syncJournal } from '@/core/sync/syncJournal';

import { runKillLoop } from './support/killLoop';
import { addNotes, createLedger, hashBytes } from './support/ledger';
import { clearStoredJournal, verifyStoredJournal } from './support/storedJournal';
import { withProfile } from '../../bench/support/profile';
import {
  getButton,
  getTextbox,
  getVisibleText,
  pressButton,
  saveEntry,
  startEntry,
} from '../e2e/support/actions';
import { installJournal } from '../e2e/support/installJournal';
import { chooseFiles } from '../e2e/support/media';
import { installCredentials, openSyncScreen, waitUntilSynced } from '../e2e/support/sync';
import { createTestServices } from '../fakes/testServices';
import { joinServer } from '../support/sync';
import { saveBackupFile, toUpload } from '../support/transfer';
import { startNodeServer } from '../support/webDavServers';

const NOTES_PER_TRANSFER = 60;

async function openFeed(page) {
  await page.goto('/');
  await getButton(page, 'Add').waitFor();
}

async function typeNote(page, { title, body }) {
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill(title);
  await getTextbox(page, 'Body').fill(body);
}

async function openFileChooser(page) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Attach files'),
  ]);
  return fileChooser;
}

async function attachFiles(fileChooser, { files }) {
  await fileChooser.setFiles(files);
  await getVisibleText(fileChooser.page(), files.at(-1).name).waitFor();
}

async function saveNote(page, ledger, note) {
  await saveEntry(page);
  ledger.recordSaved([note]);
}

async function writeLastNote(page, ledger) {
  const note = ledger.createNote();
  await openFeed(page);
  await typeNote(page, note);
  await saveNote(page, ledger, note);
}

test('kills while saving lose nothing', async () => {
  const ledger = createLedger();

  await withProfile('dist', (withBrowser) =>
    runKillLoop(withBrowser, {
      async prepareOperation(page) {
        const note = ledger.createNote();
        await openFeed(page);
        await typeNote(page, note);
        await getButton(page, 'Save').hover();
        return () => saveNote(page, ledger, note);
      },
      verifyStorage: (page) => verifyStoredJournal(page, ledger),
      finishWork: (page) => writeLastNote(page, ledger),
    }),
  );
});

test('kills while attaching lose nothing', async () => {
  const ledger = createLedger();

  await withProfile('dist', (withBrowser) =>
    runKillLoop(withBrowser, {
      async prepareOperation(page) {
        const note = ledger.createNote([2_000_000, 1_000, 500_000]);
        await openFeed(page);
        await typeNote(page, note);
        const fileChooser = await openFileChooser(page);
        return async () => {
          await attachFiles(fileChooser, note);
          await getVisibleText(page, 'Draft saved').waitFor();
          ledger.recordDraftSaved(note);
          await saveNote(page, ledger, note);
        };
      },
      verifyStorage: (page) => verifyStoredJournal(page, ledger),
      finishWork: (page) => writeLastNote(page, ledger),
    }),
  );
});

test('kills while migrating on the first start leave a journal that opens', async () => {
  const ledger = createLedger();

  await withProfile('dist', (withBrowser) =>
    runKillLoop(withBrowser, {
      async prepareOperation(page) {
        await clearStoredJournal(page);
        await Promise.all([page.waitForEvent('worker'), page.goto('/', { waitUntil: 'commit' })]);
        return () => getButton(page, 'Add').waitFor();
      },
      async verifyStorage(page) {
        await openFeed(page);
        await verifyStoredJournal(page, ledger);
      },
      finishWork: (page) => writeLastNote(page, ledger),
    }),
  );
});

test('kills while restoring leave whole entries, and restoring again finishes', async () => {
  const ledger = createLedger();
  const unfinishedBackups = new Set();

  async function chooseBackup(page, { upload }) {
    await chooseFiles(page, 'Restore a backup', upload);
    await getButton(page, 'Restore').hover();
  }

  async function restoreBackup(page, backup) {
    await pressButton(page, 'Restore');
    await page.getByRole('dialog', { name: /^Restored/ }).waitFor();
    ledger.recordSaved(backup.notes);
    unfinishedBackups.delete(backup);
  }

  await withProfile('dist', (withBrowser) =>
    runKillLoop(withBrowser, {
      async prepareOperation(page) {
        const otherDevice = await createTestServices();
        const notes = ledger.createNotes(NOTES_PER_TRANSFER);
        await addNotes(otherDevice, notes);
        const backup = { notes, upload: await toUpload(await saveBackupFile(otherDevice)) };
        unfinishedBackups.add(backup);
        await page.goto('/settings/data');
        await chooseBackup(page, backup);
        return () => restoreBackup(page, backup);
      },
      verifyStorage: (page) => verifyStoredJournal(page, ledger),
      async finishWork(page) {
        await page.goto('/settings/data');
        for (const backup of unfinishedBackups) {
          await chooseBackup(page, backup);
          await restoreBackup(page, backup);
          await pressButton(page, 'Done');
        }
      },
    }),
  );
});

test('kills while syncing lose nothing on either device', async () => {
  const ledger = createLedger();
  const { login, stopServer } = await startNodeServer();
  const otherDevice = await joinServer(await createTestServices(), login);
  const remoteNotes = [];

  async function syncNow(page) {
    await pressButton(page, 'Sync now');
    await waitUntilSynced(page);
  }

  await withProfile('dist', async (withBrowser) => {
    const journal = await joinServer(await createTestServices(), login);
    await withBrowser((page, origin) => installJournal(page, origin, journal));
    await runKillLoop(withBrowser, {
      async prepareOperation(page) {
        const notes = ledger.createNotes(NOTES_PER_TRANSFER);
        await addNotes(otherDevice, notes);
        ledger.recordRemote(notes);
        remoteNotes.push(...notes);

        const localNote = ledger.createNote([500_000]);
        await installCredentials(page, login);
        await openFeed(page);
        await typeNote(page, localNote);
        await attachFiles(await openFileChooser(page), localNote);
        await saveNote(page, ledger, localNote);
        await openSyncScreen(page);
        await syncJournal(otherDevice);
        return () => syncNow(page);
      },
      verifyStorage: (page) => verifyStoredJournal(page, ledger),
      async finishWork(page) {
        await installCredentials(page, login);
        await page.goto('/settings/sync');
        await syncNow(page);
        ledger.recordSaved(remoteNotes);
        await syncJournal(otherDevice);
      },
    });
  }).finally(stopServer);

  const hashes = [...otherDevice.fileStore.bytesByFileId].map(([id, bytes]) => [
    id,
    hashBytes(bytes),
  ]);
  ledger.verifyJournal(otherDevice.connection, Object.fromEntries(hashes));
});
