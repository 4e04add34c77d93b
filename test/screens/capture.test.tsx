import { runInNewContext } from 'node:vm';

import { act, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { refreshWidgets } from '@/app/widgets/refreshWidgets';
import { updateLockSettings } from '@/core/lock/lockSettings';

import { createTestServices } from '../fakes/testServices';
import { queueAssistantRequest, queueShare } from '../support/capture';
import { addBlock } from '../support/entries';
import { pressButton, renderApp } from './support/renderApp';

const mockIosWidgets = [];

jest.mock('expo-widgets', () => ({
  createWidget: (_name, source) => ({
    updateTimeline: ([{ props }]) => mockIosWidgets.push({ source, props }),
    updateSnapshot: (props) => mockIosWidgets.push({ source, props }),
  }),
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const widgetHost = { grantLauncherAccess: jest.fn(), scheduleTodayUpdate: jest.fn() };
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'WidgetHost' ? widgetHost : expo.requireNativeModule(name),
  };
});

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function turnLockOn() {
  return services.database.write((writer) =>
    updateLockSettings(writer, { isLockOn: 1, credentialId: 'device' }),
  );
}

async function refreshPlatformWidgets() {
  const { homeWidgets } = await import('@/platform/widgets/homeWidgets');
  await refreshWidgets({ ...services, homeWidgets });
}

/** Evaluates each layout's source text as the extension does: with only @expo/ui in scope. */
async function renderIosWidgets() {
  await refreshPlatformWidgets();
  const createNode = (_type, props) => props;
  const scope = {
    ...jest.requireActual('@expo/ui/swift-ui'),
    ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
    _jsx: createNode,
    _jsxs: createNode,
  };
  return mockIosWidgets.map(({ source, props }) =>
    runInNewContext(`(${source})`, scope)(props, { widgetFamily: 'systemMedium' }),
  );
}

async function renderAndroidWidgets() {
  const trees = [];
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1, width: 320, height: 200 }],
    drawWidgetById: ({ dark }) => trees.push(dark),
  };
  await refreshPlatformWidgets();
  return trees;
}

test('a dictated note appears in the feed', async () => {
  renderApp(services, { path: 'inbox' });
  await screen.findByText(/Nothing yet/);
  await act(async () => queueAssistantRequest(services, 'entry', { text: 'Call Ana' }));

  expect(await screen.findByText('Call Ana')).toBeVisible();
});

test('a share that arrives while the app is locked opens after unlocking', async () => {
  await turnLockOn();
  queueShare(services, { title: 'Lentil soup' });
  services.authenticator.setResult('failed');
  renderApp(services);
  await screen.findByText(/did not confirm/);
  services.authenticator.setResult('passed');
  await pressButton('Use biometrics or device passcode');

  expect(await screen.findByDisplayValue('Lentil soup')).toBeVisible();
});

test('turning the lock on removes the titles from the widgets', async () => {
  const getWidgetTitle = () =>
    services.homeWidgets.updates.at(-1).timeline[0].content.rows[0].title;
  await addBlock(services, { title: 'Dentist', start: '14:00', end: '15:00' });
  renderApp(services);
  await waitFor(() => expect(getWidgetTitle()).toBe('Dentist'));
  await act(turnLockOn);

  await waitFor(() => expect(getWidgetTitle()).toBe('Time block'));
});

test('the platform’s widget layouts draw their rows with links', async () => {
  const { id } = await addBlock(services, { title: 'Dentist', start: '14:00', end: '15:00' });
  const renderWidgets = Platform.OS === 'ios' ? renderIosWidgets : renderAndroidWidgets;
  const [today, quickAdd] = (await renderWidgets()).map((tree) => JSON.stringify(tree));

  expect(today).toContain('"Dentist"');
  expect(today).toContain(`"daystrand://entry/${id}"`);
  expect(quickAdd).toContain('"daystrand://new/checklist"');
});
