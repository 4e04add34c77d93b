import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import { PermissionError } from '@/core/attachments/mediaServices';
import { lockViewer } from '@/stores/viewer';

import { pressButton, renderApp } from './support/renderApp';
import { createMemoryFile } from '../fakes/fakeFiles';
import { createTestServices } from '../fakes/testServices';
import { addEntryWithFiles } from '../support/attachments';

jest.mock('expo-video', () => ({}));

const PHOTO = createMemoryFile('gate.jpg', 'photo');

let services;
let document;

beforeEach(async () => {
  services = await createTestServices();
  const files = [PHOTO, createMemoryFile('route.pdf', '%PDF', 'application/pdf')];
  document = await addEntryWithFiles(services, files, { title: 'Walk' });
});

function renderEntry() {
  renderApp(services, { path: `entry/${document.entry.id}` });
}

async function takePhoto() {
  await pressButton('Edit');
  await pressButton('Attach photos');
  const menuItem = await screen.findByRole('button', { name: 'Take a photo' });
  await act(async () => fireEvent.press(menuItem));
}

test('a photo from the camera is attached', async () => {
  services.mediaPicker.filesToCapture.push(createMemoryFile('new.jpg', 'photo'));
  renderEntry();
  await takePhoto();
  expect(await screen.findByRole('button', { name: 'Photo new.jpg' })).toBeOnTheScreen();
});

test('Save waits while a file is being copied', async () => {
  services.mediaPicker.filesToCapture.push({ ...PHOTO, readRange: () => new Promise(() => {}) });
  renderEntry();
  await takePhoto();
  await screen.findByLabelText('Adding files');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a denied camera permission leads to the system settings', async () => {
  const error = new PermissionError('Allow the camera.');
  jest.spyOn(services.mediaPicker, 'captureMedia').mockRejectedValue(error);
  renderEntry();
  await takePhoto();
  await screen.findByText('Allow the camera.');
  await pressButton('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('Undo brings back a removed attachment', async () => {
  renderEntry();
  await pressButton('Edit');
  await pressButton('Remove gate.jpg');
  expect(screen.queryByRole('button', { name: 'Remove gate.jpg' })).toBeNull();
  await pressButton('Undo');
  expect(await screen.findByRole('button', { name: 'Remove gate.jpg' })).toBeOnTheScreen();
});

test('an entry is shared with its files under their own names', async () => {
  renderEntry();
  await pressButton('More actions');
  await pressButton('Share with 2 files');
  await waitFor(() =>
    expect(services.shareSheet.sharedContents).toMatchObject([
      { title: 'Walk', files: [{ name: 'gate.jpg' }, { name: 'route.pdf' }] },
    ]),
  );
});

test('a photo that arrives later replaces its notice', async () => {
  services.fileStore.bytesByFileId.clear();
  services.thumbnailStore.bytesByFileId.clear();
  renderEntry();
  await screen.findByText('Not here yet');
  await services.fileStore.copyFile(document.attachments[0].fileId, PHOTO);
  await waitFor(() => expect(screen.queryByText('Not here yet')).not.toBeOnTheScreen());
});

test('locking closes the gallery', async () => {
  renderEntry();
  await pressButton('Photo gate.jpg');
  await screen.findByRole('heading', { name: 'gate.jpg' });
  await act(async () => lockViewer());
  expect(screen.queryByText('gate.jpg', { includeHiddenElements: true })).toBeNull();
});

test('the gallery gives the image library nothing that it would cache on disk', async () => {
  renderEntry();
  await pressButton('Photo gate.jpg');
  const getPageImage = () =>
    screen.UNSAFE_getAllByType(Image).find(({ props }) => props.accessibilityLabel === 'gate.jpg');
  await waitFor(() => expect(getPageImage().props.source).toBeTruthy());
  expect(getPageImage().props.cachePolicy).toBe('none');
  expect(getPageImage().props.placeholder).toBeUndefined();
});
