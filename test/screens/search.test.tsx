import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { resetViewer, revealEntry } from '@/stores/viewer';

import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { pressButton, renderApp } from './support/renderApp';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function enterQuery(query) {
  renderApp(services, { path: 'search' });
  fireEvent.changeText(await screen.findByPlaceholderText('Search everything'), query);
}

test('related entries follow the exact matches, and are marked', async () => {
  await addEntry(services, { title: 'Otter and badger' });
  await addEntry(services, { title: 'Otter' });

  await enterQuery('otter badger');

  expect(await screen.findByText('1 match | 1 related')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^Otter/ })).toEqual([
    screen.getByRole('button', { name: 'Otter and badger, Thu 7 Jan | Note' }),
    screen.getByRole('button', { name: 'Otter, Thu 7 Jan | Note | Related' }),
  ]);
});

test('the kind filter narrows the results', async () => {
  await addEntry(services, { title: 'Otter note' });
  await addEntry(services, { title: 'Otter diary', contentKind: 'journal' });
  await enterQuery('otter');

  await pressButton('Filter results');
  await pressButton('Kind: Everything');
  fireEvent.press(screen.getByRole('radio', { name: 'Journal entries' }));
  await pressButton('Done');

  expect(await screen.findByText('1 match')).toBeVisible();
  expect(screen.getByText('Otter diary')).toBeVisible();
});

test('the query is cleared when a revealed entry is blurred again', async () => {
  const { id } = await addEntry(services, { title: 'Confession', isBlurred: 1 });
  await enterQuery('confession');
  await screen.findByText('No exact matches');
  act(() => revealEntry(id));
  await screen.findByText('Confession');

  act(resetViewer);

  await waitFor(() => expect(screen.queryByDisplayValue('confession')).toBeNull());
  expect(screen.queryByText('Confession')).toBeNull();
});

test('an overlong query is refused', async () => {
  await enterQuery('a '.repeat(101));

  expect(await screen.findByText('Search for up to 200 characters.')).toBeVisible();
});
