import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listItems } from '@/core/checklists/checklistItems';

import { createTestServices } from '../fakes/testServices';
import { addChecklist, formatLines } from '../support/checklists';
import { pressButton, renderApp } from './support/renderApp';

let services, entry;
beforeEach(async () => {
  services = await createTestServices();
  entry = await addChecklist(services, { lines: ['Pack', '  Socks', 'Leave'] });
  renderApp(services, { path: `entry/${entry.id}` });
  await screen.findByRole('checkbox', { name: 'Socks' });
});

function expectStoredLines(expected) {
  return waitFor(async () => {
    const items = await services.database.read((reader) => listItems(reader, entry.id));
    expect(formatLines(items)).toEqual(expected);
  });
}

function submitQuickAdd(text) {
  fireEvent.changeText(screen.getByLabelText('New items'), text);
  fireEvent(screen.getByLabelText('New items'), 'submitEditing');
}

test('the return key of the quick-add field adds its lines', async () => {
  submitQuickAdd('- Arrive\n  - Unpack');

  await expectStoredLines(['Pack', '  Socks', 'Leave', 'Arrive', '  Unpack']);
});

test('the return key in an item continues in a new item', async () => {
  await pressButton('Edit Socks');
  fireEvent.changeText(screen.getByLabelText('Item text'), 'Socks\n');
  fireEvent.changeText(screen.getByLabelText('Item text'), 'Torch');

  await expectStoredLines(['Pack', '  Socks', '  Torch', 'Leave']);
});

test('Backspace removes an item without text', async () => {
  await pressButton('Edit Socks');
  fireEvent.changeText(screen.getByLabelText('Item text'), '');
  fireEvent(screen.getByLabelText('Item text'), 'keyPress', {
    nativeEvent: { key: 'Backspace' },
    preventDefault: jest.fn(),
  });

  await expectStoredLines(['Pack', 'Leave']);
});

test('a screen reader action moves an item', async () => {
  fireEvent(screen.getByRole('button', { name: 'Edit Leave' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'indent' },
  });

  await expectStoredLines(['Pack', '  Socks', '  Leave']);
});

test('Undo reopens a ticked branch', async () => {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Pack' }));
  await expectStoredLines(['[x] Pack', '  [x] Socks', 'Leave']);
  await pressButton('Undo');

  await expectStoredLines(['Pack', '  Socks', 'Leave']);
});

test('an item whose write failed can be saved again', async () => {
  services.connection.pragma('query_only = on');
  submitQuickAdd('Arrive');
  const retryButton = await screen.findByRole('button', { name: 'Changes not saved. Try again' });
  services.connection.pragma('query_only = off');
  fireEvent.press(retryButton);

  await expectStoredLines(['Pack', '  Socks', 'Leave', 'Arrive']);
});

test('an item whose write failed is saved when its checklist is opened again', async () => {
  services.connection.pragma('query_only = on');
  submitQuickAdd('Arrive');
  await screen.findByRole('button', { name: 'Changes not saved. Try again' });
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Add' });
  screen.unmount();
  services.connection.pragma('query_only = off');
  renderApp(services, { path: `entry/${entry.id}` });

  await expectStoredLines(['Pack', '  Socks', 'Leave', 'Arrive']);
});

test('quick-add text is restored after the process ends in the background', async () => {
  fireEvent.changeText(screen.getByLabelText('New items'), 'Arrive');
  await act(async () => services.device.emitLifecycle('background'));
  // The first app stays mounted, because a killed process runs no cleanup.
  renderApp(services, { path: `entry/${entry.id}` });

  expect(await screen.findByDisplayValue('Arrive')).toBeVisible();
});
