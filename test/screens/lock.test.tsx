import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateLockSettings } from '@/core/lock/lockSettings';
import { useViewerStore } from '@/stores/viewer';

import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { pressButton, renderApp } from './support/renderApp';

const UNLOCK_BUTTON = 'Use biometrics or device passcode';

let services, entry;
beforeEach(async () => {
  services = await createTestServices();
  entry = await addEntry(services, { title: 'Diary' });
  await services.database.write((writer) =>
    updateLockSettings(writer, { isLockOn: 1, credentialId: 'device' }),
  );
});

test('nothing is rendered behind the lock while the check fails', async () => {
  services.authenticator.setResult('failed');
  renderApp(services);
  await screen.findByText(/did not confirm/);

  expect(screen.queryByText('Diary', { includeHiddenElements: true })).toBeNull();
});

test('unlocking goes on to the linked entry', async () => {
  renderApp(services, { path: `entry/${entry.id}` });

  expect(await screen.findByRole('heading', { name: 'Diary' })).toBeVisible();
});

test('a device whose screen lock was removed lets its owner in', async () => {
  services.authenticator.setResult('removed');
  renderApp(services);

  expect(await screen.findByText('Diary')).toBeVisible();
});

test('the app locks when its root unmounts while the process continues', async () => {
  renderApp(services);
  await screen.findByText('Diary');
  screen.unmount();

  expect(useViewerStore.getState().isLocked).toBe(true);
});

test('locking keeps what was being typed', async () => {
  renderApp(services, { path: `entry/${entry.id}/edit` });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Dear diary');
  services.authenticator.setResult('failed');
  await act(async () => services.device.emitPresence('away'));
  services.authenticator.setResult('passed');
  await pressButton(UNLOCK_BUTTON);

  expect(await screen.findByDisplayValue('Dear diary')).toBeVisible();
});
