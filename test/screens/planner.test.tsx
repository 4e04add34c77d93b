import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useLocalePreferences } from '@/stores/locale';

import { createTestServices } from '../fakes/testServices';
import { addBlock } from '../support/entries';
import { addDueItem } from '../support/planner';
import { pressButton, renderApp } from './support/renderApp';

const HOUR_HEIGHT = 76;

let services;
beforeEach(async () => {
  services = await createTestServices();
  useLocalePreferences.setState({ firstWeekday: null });
});

const addWalk = (values = {}) =>
  addBlock(services, { title: 'Walk', start: '13:00', end: '14:00', ...values });

test('a long press and drag moves a block', async () => {
  await addWalk();
  renderApp(services, { path: 'planner/day/2027-01-07' });
  fireEvent(await screen.findByTestId('timeGrid'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  await act(async () =>
    fireGestureHandler(getByGestureTestId('plannerTouchDrag'), [
      { state: State.BEGAN, x: 100, y: 13.5 * HOUR_HEIGHT },
      { state: State.ACTIVE, x: 100, y: 13.5 * HOUR_HEIGHT },
      { state: State.END, x: 100, y: 15.5 * HOUR_HEIGHT },
    ]),
  );

  expect(await screen.findByLabelText('Walk, 15:00 – 16:00')).toBeOnTheScreen();
});

test('a screen reader action moves a block to the next day, and the view follows', async () => {
  await addWalk();
  renderApp(services, { path: 'planner' });

  fireEvent(await screen.findByLabelText('Walk, 13:00 – 14:00'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move to the next day' },
  });

  await screen.findByText('Tomorrow | Fri 8 Jan');
  expect(await screen.findByLabelText('Walk, 13:00 – 14:00')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back returns from a day to the month that it was opened from', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderApp(services, { path: 'planner/month' });
    await pressButton(/ 12 January 2027/);
    await screen.findByText('Tue 12 Jan');

    const [, handleBack] = addListener.mock.lastCall;
    act(() => void handleBack());

    expect(await screen.findByText('January 2027')).toBeOnTheScreen();
  });
}

test('a hidden block holds its time without a name or a button', async () => {
  await addWalk({ isHidden: 1 });
  renderApp(services, { path: 'planner' });

  expect(await screen.findByLabelText('Private, 13:00 – 14:00')).toHaveProp('role', 'img');
  expect(screen.queryByText(/Walk/)).toBeNull();
});

test('an overdue item can be ticked under today', async () => {
  await addDueItem(services, 'Return the drill', '2026-12-20');
  renderApp(services, { path: 'planner' });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Return the drill' }));

  expect(
    await screen.findByRole('checkbox', { name: 'Return the drill', checked: true }),
  ).toBeOnTheScreen();
});

test('the week begins on the chosen weekday', async () => {
  renderApp(services, { path: 'settings' });
  await pressButton('Week starts: Same as this device');
  fireEvent.press(await screen.findByRole('radio', { name: 'Sunday' }));

  await openLink('daystrand://planner/week/2027-01-07');

  expect(await screen.findByText('3 – 9 Jan 2027')).toBeOnTheScreen();
});

test('a link opens its block while the app is running', async () => {
  const { id } = await addWalk();
  renderApp(services, { path: 'planner/month' });
  await screen.findByText('January 2027');

  await openLink(`daystrand://entry/${id}`);

  expect(await screen.findByRole('heading', { name: 'Walk' })).toBeVisible();
});

/** Delivers `url` to the running app, as the system does. */
function openLink(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(async () => listener({ url }));
}
