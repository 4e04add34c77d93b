import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, TextInput } from 'react-native';

import { FONTS } from '@/constants/typography';

import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { pressButton, renderApp } from './support/renderApp';

let services;
beforeEach(async () => {
  services = await createTestServices();
  // React Native's mock lacks this method of the real input.
  TextInput.prototype.setSelection = jest.fn();
});

const getBodyInput = () => screen.getByLabelText('Body');
const expectBody = (text) => expect(getBodyInput()).toHaveTextContent(text, { normalizer: String });

async function openEditor(body) {
  const entry = await addEntry(services, { body });
  renderApp(services, { path: `entry/${entry.id}/edit` });
  fireEvent(await screen.findByLabelText('Body'), 'focus');
}

test('the format bar styles the selection', async () => {
  await openEditor('a big day');
  fireEvent(getBodyInput(), 'selectionChange', {
    nativeEvent: { selection: { start: 2, end: 5 } },
  });
  await pressButton('More formats');
  await pressButton('Bold');

  expectBody('a **big** day');
  expect(screen.getByText('big')).toHaveStyle({ fontFamily: FONTS.proseBold });
});

test('Enter continues a list', async () => {
  await openEditor('1. Milk');
  fireEvent.changeText(getBodyInput(), '1. Milk\n');

  expectBody('1. Milk\n2. ');
  await waitFor(() => expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(11, 11));
});

test('undo restores deleted text', async () => {
  await openEditor('A long thought');
  fireEvent.changeText(getBodyInput(), '');
  await pressButton('More formats');
  await pressButton('Undo typing');

  expectBody('A long thought');
});

test('a suggestion completes the tag that is being typed', async () => {
  await addEntry(services, { body: '#work/career' });
  await openEditor('At ');
  fireEvent.changeText(getBodyInput(), 'At #car');
  await pressButton('#work/career');

  expectBody('At #work/career ');
});

test('a phone link is handed to the system', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const entry = await addEntry(services, { body: '[Plumber](tel:+441632960000)' });
  renderApp(services, { path: `entry/${entry.id}` });
  fireEvent.press(await screen.findByRole('link', { name: 'Plumber' }), { preventDefault() {} });

  expect(openUrl).toHaveBeenCalledWith('tel:+441632960000');
});

test('a sent reply can be edited', async () => {
  const entry = await addEntry(services, { title: 'Ridge' });
  renderApp(services, { path: `entry/${entry.id}` });
  fireEvent.changeText(await screen.findByLabelText('Write a reply'), 'Take a flsk');
  await pressButton('Send reply');
  await pressButton('Reply actions');
  await pressButton('Edit reply');
  fireEvent.changeText(await screen.findByLabelText('Reply text'), 'Take a flask');
  await pressButton('Save reply');

  expect(await screen.findByText('Take a flask')).toBeVisible();
});
