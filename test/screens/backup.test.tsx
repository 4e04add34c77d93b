import { screen } from '@testing-library/react-native';

import { REMINDER_DELAY_MS } from '@/core/backup/backupState';
import { updateLockSettings } from '@/core/lock/lockSettings';

import { createMemoryFile } from '../fakes/fakeFiles';
import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { saveBackupFile } from '../support/transfer';
import { pressButton, renderApp } from './support/renderApp';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test('the reminder in the feed leads to a backup', async () => {
  await addEntry(services, { title: 'Diary' });
  services.clock.advanceTime(REMINDER_DELAY_MS);
  renderApp(services);

  await pressButton('Back up');
  await pressButton('Back up now');

  expect(await screen.findByText('Backed up 1 entry')).toBeOnTheScreen();
});

test('hidden entries are not exported when the device check fails', async () => {
  await addEntry(services, { isHidden: 1 });
  await services.database.write((writer) => updateLockSettings(writer, { credentialId: 'device' }));
  services.authenticator.setResult('failed');
  renderApp(services, { path: 'settings/data' });

  await pressButton('Export');
  await screen.findByText(/did not confirm/);

  expect(services.fileDialogs.savedFiles).toEqual([]);
});

test('a backup is restored after a confirmation', async () => {
  const otherDevice = await createTestServices();
  await addEntry(otherDevice, { body: 'Café '.repeat(2_000) });
  services.fileDialogs.filesToPick.push(await saveBackupFile(otherDevice));
  renderApp(services, { path: 'settings/data' });

  await pressButton('Restore a backup');
  await pressButton('Restore');

  expect(await screen.findByText('Restored 1 entry')).toBeOnTheScreen();
});

test('the picker’s copy of an imported file is deleted afterwards', async () => {
  const file = { ...createMemoryFile('Walk.md', 'Cold.'), dispose: jest.fn() };
  services.fileDialogs.filesToPick.push(file);
  renderApp(services, { path: 'settings/data' });

  await pressButton('Import');
  await screen.findByText('Imported 1 entry');
  await pressButton('Done');

  expect(file.dispose).toHaveBeenCalledTimes(1);
});
