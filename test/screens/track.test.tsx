import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { addRow, addTable, addWidget } from '../support/tables';
import { pressButton, renderApp } from './support/renderApp';

let services, table;
beforeEach(async () => {
  services = await createTestServices();
  table = await addTable(services);
});

test("a trend's point opens the rows of its day", async () => {
  await addRow(services, table, { weight: '70' }, { day: '2027-01-05' });
  await addRow(services, table, { weight: '71' });
  await addRow(services, table, { weight: '74' });
  await addWidget(services, table, { operation: 'trend', period: 'day' });
  renderApp(services, { path: 'track' });
  await pressButton('Thu 7 Jan: 72.5 kg');

  expect(await screen.findAllByRole('button', { name: /^Weight, / })).toHaveLength(2);
});

test('a number field has a keypad with a minus', async () => {
  renderApp(services, { path: `table/${table.id}` });
  await pressButton('Log a row');
  const { keyboardType, inputMode } = (await screen.findByLabelText('Weight')).props;

  expect(keyboardType).toBe(Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric');
  expect(inputMode).toBeUndefined();
});

test('a pending row is filled in from its card', async () => {
  await addEntry(services, { contentKind: 'row', tableId: table.id, isPending: 1 });
  renderApp(services);
  await pressButton('Fill in');
  await screen.findByText('Logged');
  fireEvent.changeText(screen.getByLabelText('Weight'), '72');
  await pressButton('Save');

  expect(await screen.findByText('72 kg')).toBeOnTheScreen();
  expect(screen.queryByText('Fill in')).toBeNull();
});

test("a blurred row's value is listed only once it is tapped", async () => {
  await addRow(services, table, { weight: '72' }, { isBlurred: 1 });
  renderApp(services, { path: `table/${table.id}` });
  await screen.findByText(/Tap to show/);
  expect(screen.queryByText('72 kg', { includeHiddenElements: true })).toBeNull();

  await pressButton(/Tap to show/);
  expect(await screen.findByText('72 kg')).toBeOnTheScreen();
});
