import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import { saveFood } from '@/core/foods/foods';

import { createTestServices } from '../fakes/testServices';
import { pressButton, renderApp } from './support/renderApp';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function setCameraPermission(granted) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
}

async function openPicker() {
  renderApp(services, { path: 'foods' });
  await pressButton('Add food');
}

test('a denied camera leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  setCameraPermission(false);
  await openPicker();
  await pressButton('Scan barcode');
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('the camera starts on returning from the settings with permission', async () => {
  setCameraPermission(false);
  await openPicker();
  await pressButton('Scan barcode');
  await screen.findByText(/The camera is not allowed/);

  setCameraPermission(true);
  act(() => services.device.emitLifecycle('foreground'));

  expect(await screen.findByLabelText('Camera view')).toBeOnTheScreen();
});

test('a barcode seen in several frames is looked up once', async () => {
  setCameraPermission(true);
  await openPicker();
  await pressButton('Scan barcode');
  const { onBarcodeScanned } = (await screen.findByLabelText('Camera view')).findByType(
    'CameraView',
  ).props;

  act(() => {
    onBarcodeScanned({ data: '2000000000015' });
    onBarcodeScanned({ data: '2000000000015' });
  });

  expect(await screen.findByRole('button', { name: 'Hazelnut spread' })).toBeOnTheScreen();
  expect(services.foodSources.openFoodFacts.requests).toHaveLength(1);
});

test('a slow source does not delay the other', async () => {
  services.foodSources.usda.setMode('slow');
  await openPicker();
  fireEvent.changeText(await screen.findByLabelText('Search foods'), 'hazelnut');
  await pressButton('Search online');

  expect(await screen.findByRole('button', { name: 'Hazelnut spread' })).toBeOnTheScreen();
  expect(screen.getByText('Searching…')).toBeOnTheScreen();
});

test('a half-typed food is offered again after its sheet was closed', async () => {
  await openPicker();
  await pressButton('Add custom food');
  fireEvent.changeText(await screen.findByLabelText('Calories'), '412');
  await pressButton('Close');
  await pressButton('Add food');
  await pressButton('Continue your unsaved food');

  expect(await screen.findByLabelText('Calories')).toHaveDisplayValue('412');
});

test('leaving the editor with changes asks first', async () => {
  const [food] = services.foodSources.usda.foods;
  await services.database.write((writer) => saveFood(writer, food));
  renderApp(services, { path: `foods/${food.id}` });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Cobnuts');
  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
