import { syncJournal } from '@/core/sync/syncJournal';

import { getTextbox, getVisibleText, pressButton, saveEntry, startEntry } from './support/actions';
import { expect } from './support/fixtures';
import { chooseFiles, countStoredFiles } from './support/media';
import { installCredentials, test, waitUntilSynced } from './support/sync';
import { createTestServices } from '../fakes/testServices';
import { addNotes, createLedger } from '../faults/support/ledger';
import { verifyStoredJournal } from '../faults/support/storedJournal';
import { joinServer } from '../support/sync';
import { saveBackupFile, saveExportFile, toUpload } from '../support/transfer';

const FREE_BYTE_COUNT = 1_000_000;

/** The first such file fits, and the second does not. */
const FILE_BYTE_COUNT = 700_000;

/** Leaves `FREE_BYTE_COUNT` for `run`, expects the app to say that it is full, and lifts the quota. */
async function exceedQuota(page, run) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: usage + FREE_BYTE_COUNT,
  });
  await run();
  await expect(getVisibleText(page, /out of storage/)).toBeVisible();
  await session.send('Storage.overrideQuotaForOrigin', { origin });
}

async function createUpload(notes, saveFile) {
  const otherDevice = await createTestServices();
  await addNotes(otherDevice, notes);
  return toUpload(await saveFile(otherDevice));
}

async function expectWholeNotes(page, notes) {
  ledger.recordSaved(notes);
  await verifyStoredJournal(page, ledger);
}

let ledger;
test.beforeEach(({ expectedProblems }) => {
  expectedProblems.push(/QuotaExceeded|No space/);
  ledger = createLedger();
});

test('a file that does not fit leaves nothing behind, and can be attached later', async ({
  page,
  openApp,
}) => {
  const note = ledger.createNote([3 * FREE_BYTE_COUNT]);
  const attachFile = () => chooseFiles(page, 'Attach files', note.files);
  await openApp();
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill(note.title);
  await getTextbox(page, 'Body').fill(note.body);

  await exceedQuota(page, attachFile);
  expect(await countStoredFiles(page)).toBe(0);
  await attachFile();
  await page.getByText(note.files[0].name, { exact: true }).waitFor();
  await saveEntry(page);

  await expectWholeNotes(page, [note]);
});

test('an import that fills the storage says so, and finishes later', async ({ page, openApp }) => {
  const notes = ledger.createNotes(30, FILE_BYTE_COUNT);
  const upload = await createUpload(notes, saveExportFile);
  const startImport = () => chooseFiles(page, 'Import', upload);
  await openApp({ path: '/settings/data' });

  await exceedQuota(page, startImport);
  await pressButton(page, 'Done');
  await startImport();
  await page.getByRole('dialog', { name: /^Imported/ }).waitFor();

  await expectWholeNotes(page, notes);
});

test('a restore that fills the storage says so, and finishes later', async ({ page, openApp }) => {
  const notes = ledger.createNotes(30, FILE_BYTE_COUNT);
  const upload = await createUpload(notes, saveBackupFile);
  async function startRestore() {
    await chooseFiles(page, 'Restore a backup', upload);
    await pressButton(page, 'Restore');
  }
  await openApp({ path: '/settings/data' });

  await exceedQuota(page, startRestore);
  await pressButton(page, 'Done');
  await startRestore();
  await page.getByRole('dialog', { name: /^Restored/ }).waitFor();

  await expectWholeNotes(page, notes);
});

test('a sync that fills the storage says so, and finishes later', async ({
  page,
  openApp,
  webDav,
}) => {
  const notes = ledger.createNotes(30, FILE_BYTE_COUNT);
  const otherDevice = await joinServer(await createTestServices(), webDav.login);
  const startSync = () => pressButton(page, 'Sync now');
  await installCredentials(page, webDav.login);
  await openApp({ path: '/settings/sync', seed: (services) => joinServer(services, webDav.login) });
  await waitUntilSynced(page);
  await addNotes(otherDevice, notes);
  await syncJournal(otherDevice);

  await exceedQuota(page, startSync);
  await startSync();
  await waitUntilSynced(page);

  await expectWholeNotes(page, notes);
});
