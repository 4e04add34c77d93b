import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { updateLockSettings } from '@/core/lock/lockSettings';
import { syncJournal } from '@/core/sync/syncJournal';

import { PHONE_WINDOW, pressButton, renderApp } from './support/renderApp';
import {
  createFakeSyncPlatform,
  createFakeSyncTarget,
  FAKE_LOGIN,
} from '../fakes/fakeSyncPlatform';
import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { createDevice, listValues, RECOVERY_KEY } from '../support/sync';

let target, services;
beforeEach(async () => {
  target = createFakeSyncTarget();
  services = { ...(await createTestServices()), syncPlatform: createFakeSyncPlatform(target) };
});

async function submitLogin() {
  renderApp(services, { path: 'settings/sync' });
  await pressButton('Set up sync');
  fireEvent.changeText(screen.getByLabelText('Address'), FAKE_LOGIN.url);
  fireEvent.changeText(screen.getByLabelText('User name'), FAKE_LOGIN.userName);
  fireEvent.changeText(screen.getByLabelText('Password'), FAKE_LOGIN.password);
  await pressButton('Test the connection');
}

test('setting up stores the key that was shown among the device’s secrets', async () => {
  await submitLogin();
  await pressButton('Continue');
  await pressButton('Copy the recovery key');
  await pressButton('I have saved it');
  await screen.findByText('Up to date');

  const [recoveryKey] = services.device.copiedTexts;
  expect(JSON.parse(await services.secrets.getSecret('sync'))).toEqual({
    ...FAKE_LOGIN,
    recoveryKey,
  });
});

test('setting up asks for a way to unlock before it shows the key', async () => {
  await submitLogin();
  await screen.findByText('Set up unlocking');

  expect(screen.queryByRole('button', { name: 'Copy the recovery key' })).toBeNull();
});

test('turning a phone sideways keeps what was typed', async () => {
  renderApp(services, { path: 'settings/sync' });
  await pressButton('Set up sync');
  fireEvent.changeText(screen.getByLabelText('Address'), FAKE_LOGIN.url);
  const window = { ...PHONE_WINDOW, width: PHONE_WINDOW.height, height: PHONE_WINDOW.width };
  act(() => Dimensions.set({ window, screen: window }));

  expect(screen.getByLabelText('Address')).toHaveDisplayValue(FAKE_LOGIN.url);
});

test('joining sets up the way to unlock before any entry arrives', async () => {
  const otherDevice = await createDevice(target);
  await addEntry(otherDevice, { title: 'Secret', isHidden: 1 });
  await syncJournal(otherDevice);
  await submitLogin();
  fireEvent.changeText(await screen.findByLabelText('Recovery key'), RECOVERY_KEY);
  await pressButton('Join');
  await screen.findByText('Set up unlocking');
  expect(listValues(services, 'entries', 'title')).toEqual([]);

  await pressButton('Continue');
  await screen.findByText('Up to date');
  expect(listValues(services, 'entries', 'title')).toEqual(['Secret']);
});

test('adding a device asks for the passcode instead of showing the key', async () => {
  const device = await createDevice(target);
  await device.database.write((writer) =>
    updateLockSettings(writer, { passcodeHash: 'salt:hash' }),
  );
  renderApp(device, { path: 'settings/sync' });
  await pressButton('Add a device');

  expect(await screen.findByLabelText('Passcode')).toBeTruthy();
  expect(screen.queryByText(RECOVERY_KEY)).toBeNull();
});

test('turning sync off keeps the journal', async () => {
  const device = await createDevice(target);
  await addEntry(device, { title: 'Kept' });
  renderApp(device, { path: 'settings/sync' });
  await pressButton('Turn off sync');
  await pressButton('Turn off');
  await screen.findByRole('button', { name: 'Set up sync' });

  expect(listValues(device, 'entries', 'title')).toEqual(['Kept']);
});
