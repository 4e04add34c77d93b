import { REMINDER_DELAY_MS } from '@/core/backup/backupState';
import { deleteEntries } from '@/core/entries/deleteEntries';

import { captureScreen } from './capture';
import { getButton, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { chooseFiles } from '../e2e/support/media';
import { createMemoryFile } from '../fakes/fakeFiles';
import { addEntry } from '../support/entries';
import { createZipFile, saveBackupFile, toUpload } from '../support/transfer';

function createNotes(count) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`Note ${index}.md`, 'Text']),
  );
}

test('backup and restore', async ({ page, openApp }) => {
  const backup = await openApp({
    withSamples: true,
    async seed(services) {
      services.clock.advanceTime(-REMINDER_DELAY_MS);
      const entry = await addEntry(services);
      const file = await saveBackupFile(services);
      await services.database.write((writer) => deleteEntries(writer, [entry.id]));
      services.clock.advanceTime(REMINDER_DELAY_MS);
      return file;
    },
  });
  await getButton(page, 'Back up').waitFor();
  await captureScreen(page, 'backup-reminder');
  await pressButton(page, 'Back up');
  await getButton(page, 'Back up now').waitFor();
  await captureScreen(page, 'data');
  await chooseFiles(page, 'Restore a backup', await toUpload(backup));
  await getButton(page, 'Restore').waitFor();
  await captureScreen(page, 'data-restore');
});

test('import', async ({ page, openApp }) => {
  async function captureReport(name) {
    await getButton(page, 'Done').waitFor();
    await captureScreen(page, name);
    await pressButton(page, 'Done');
  }

  await openApp({ path: '/settings/data' });
  await getButton(page, 'Back up now').waitFor();
  await captureScreen(page, 'data-empty');
  await chooseFiles(
    page,
    'Restore a backup',
    await toUpload(createMemoryFile('Holiday.jpg', 'photo')),
  );
  await captureReport('data-refused');
  const vault = createZipFile({
    ...createNotes(119),
    'Trips/Lofoten.md': '![[harbour at dusk.jpg]] ![[ferry times.pdf]]',
    'Meetings/Kickoff.md': '---\ndate: 03/04/2025\n---',
  });
  await chooseFiles(page, 'Import', await toUpload(vault));
  await captureReport('data-imported');
  await pressButton(page, 'Back up now');
  await captureReport('data-backed-up');
  await chooseFiles(page, 'Import', await toUpload(createZipFile(createNotes(20_000))));
  await page.getByText(/^[1-9]\d%$/).waitFor();
  await captureScreen(page, 'data-progress');
});
