import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { pressButton, renderApp } from './support/renderApp';

beforeEach(async () => {
  const services = await createTestServices();
  await addEntry(services, { body: 'The #house/roof' });
  renderApp(services, { path: 'tags' });
});

test('a created tag is listed under its kind', async () => {
  await pressButton('New tag');
  fireEvent.changeText(await screen.findByLabelText('Tag name'), '@Anna Berg');
  await pressButton('Create');

  expect(await screen.findByRole('button', { name: '@Anna-Berg, 0 entries' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
});

test('a rename into the same branch is refused beside the field', async () => {
  await pressButton('Actions for #house');
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Tag name'), '#house/roof/old');
  await pressButton('Rename');

  expect(screen.getByText('A tag cannot be moved inside itself.')).toBeOnTheScreen();
});

test('deleting the last tags shows the empty state', async () => {
  await pressButton('Actions for #house');
  await pressButton('Delete');
  await screen.findByText('Delete #house and the tags inside it?');
  await pressButton('Delete');

  expect(await screen.findByText(/No tags yet/)).toBeOnTheScreen();
});
