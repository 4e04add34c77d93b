import { fireEvent, screen } from '@testing-library/react-native';

import { OWNER_PERSON_ID } from '@/core/persons/persons';

import { createTestServices } from '../fakes/testServices';
import { addMeal, addPerson, buildQuickDish, setOwnerTargets } from '../support/meals';
import { pressButton, renderApp, TABLET_WINDOW } from './support/renderApp';

let services;
let childId;
beforeEach(async () => {
  services = await createTestServices();
  await setOwnerTargets(services, { kcal: 2000 });
  childId = await addPerson(services, { name: 'Child', kcal: 1000 });
});

test('a quick meal counts towards what is left today', async () => {
  renderApp(services, { path: 'meals' });
  await pressButton('Add dinner');
  await pressButton('Quick meal');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Pizza out, 1480 kcal');
  await pressButton('Done');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: '1,480 of 2,000 kcal, 520 left' }),
  ).toBeVisible();
});

test("the tablet grid bands each person's share of a dinner", async () => {
  const stew = buildQuickDish('Stew', 1000, { [OWNER_PERSON_ID]: 2, [childId]: 0.6 });
  await addMeal(services, [stew], { day: '2027-01-05', slot: 'dinner' });
  renderApp(services, { path: 'meals', window: TABLET_WINDOW });

  expect(await screen.findByLabelText(/^Total for Me.*2,000 kcal, On target/)).toBeVisible();
  expect(screen.getByLabelText(/^Total for Child.*600 kcal, 40% under/)).toBeVisible();
});

test('a hidden meal is shown without its name', async () => {
  await addMeal(services, [buildQuickDish('Secret cake', 700)], { isHidden: 1 });
  renderApp(services, { path: 'meals/2027-01-07' });

  expect(await screen.findByLabelText(/^Private, 700 kcal/)).toBeVisible();
  expect(screen.queryByText(/Secret/, { includeHiddenElements: true })).toBeNull();
});

test('a target past the limit is named beside its field', async () => {
  renderApp(services, { path: 'persons' });
  await pressButton('Child');
  fireEvent.changeText(await screen.findByLabelText('Calories'), '10001');
  await pressButton('Save person');

  expect(await screen.findByText('Enter a target from 0 to 10000.')).toBeOnTheScreen();
});

test('closing an edited person asks first', async () => {
  renderApp(services, { path: 'persons' });
  await pressButton('Child');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Teenager');
  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('deleting a person says how many meals go with them', async () => {
  const milk = buildQuickDish('Milk', 120, { [childId]: 1 });
  for (const slot of ['breakfast', 'snack']) await addMeal(services, [milk], { slot });
  renderApp(services, { path: 'persons' });
  await pressButton('Child');
  await pressButton('Delete person');

  expect(await screen.findByText(/also deletes 2 meals/)).toBeOnTheScreen();
});
