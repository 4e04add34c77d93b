import { act, fireEvent, screen } from '@testing-library/react-native';

import { listDrafts } from '@/core/drafts/drafts';

import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { pressButton, renderApp, TABLET_WINDOW } from './support/renderApp';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test('an empty feed says how to start', async () => {
  renderApp(services);

  expect(await screen.findByText('Nothing yet — tap + to write your first entry.')).toBeVisible();
});

test('saving a new note opens its detail', async () => {
  renderApp(services);
  await pressButton('Add');
  await pressButton('Note');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Boiler service');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Boiler service' })).toBeVisible();
});

test('going to the background stores the draft', async () => {
  renderApp(services, { path: 'entry/new-id/edit?kind=note' });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Half a thought');
  await act(async () => services.device.emitLifecycle('background'));

  const drafts = await act(() => services.database.read(listDrafts));
  expect(drafts).toMatchObject([{ entry: { title: 'Half a thought' } }]);
});

test('today becomes yesterday at midnight', async () => {
  await addEntry(services, { title: 'Late note' });
  renderApp(services);
  await screen.findByText('Today | Thu 7 Jan');

  services.clock.setTime('2027-01-08', '00:00');
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('Yesterday | Thu 7 Jan')).toBeVisible();
});

test('a link to a deleted entry says so', async () => {
  renderApp(services, { path: 'entry/deleted-id' });

  expect(await screen.findByText(/This entry was deleted/)).toBeVisible();
});

test('a tablet shows the feed beside the entry', async () => {
  const entry = await addEntry(services, { title: 'Boiler service' });
  renderApp(services, { path: `entry/${entry.id}`, window: TABLET_WINDOW });

  expect(await screen.findByRole('heading', { name: 'Boiler service' })).toBeVisible();
  expect(await screen.findByText('Today | Thu 7 Jan')).toBeVisible();
});
