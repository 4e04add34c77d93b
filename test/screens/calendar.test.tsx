import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ExpoCalendar from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { listCalendarEvents } from '@/core/calendar/calendarEvents';
import { getDayRange } from '@/core/time/days';
import { createCalendarSource } from '@/platform/calendar/calendarSource';

import { TEST_DAY } from '../fakes/fakeClock';
import { createTestServices } from '../fakes/testServices';
import { createOccurrence, setDeviceEvents } from '../support/calendars';
import { pressButton, renderApp } from './support/renderApp';

jest.mock('expo-calendar', () => ({
  Availability: { FREE: 'free' },
  EventStatus: { CANCELED: 'canceled' },
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
}));

let services;
beforeEach(async () => {
  services = await createTestServices();
  setDeviceEvents(services, [createOccurrence()]);
});

function waitForEventCount(expectedCount) {
  const listEvents = (reader) => listCalendarEvents(reader, getDayRange(TEST_DAY));
  return waitFor(async () => {
    expect(await services.database.read(listEvents)).toHaveLength(expectedCount);
  });
}

describe('settings', () => {
  test('allowing access loads the events', async () => {
    services.calendarSource.state.access = 'requestable';
    renderApp(services, { path: 'settings/calendars' });
    await pressButton('Allow calendar access');

    expect(await screen.findByRole('switch', { name: 'Work' })).toBeChecked();
    await waitForEventCount(1);
  });

  test('denied access leads to the system settings', async () => {
    Object.assign(services.calendarSource.state, { access: 'requestable', promptResult: 'denied' });
    renderApp(services, { path: 'settings/calendars' });
    await pressButton('Allow calendar access');
    await pressButton('Open system settings');

    expect(screen.getByText(Platform.OS === 'ios' ? /Full Access/ : /Permissions/)).toBeVisible();
    expect(services.calendarSource.state.settingsOpenCount).toBe(1);
  });

  test('switching a calendar off removes its events', async () => {
    renderApp(services, { path: 'settings/calendars' });
    await waitForEventCount(1);
    fireEvent.press(await screen.findByRole('switch', { name: 'Work' }));

    await waitForEventCount(0);
  });

  test('access withdrawn in the background removes the events on return', async () => {
    renderApp(services);
    await waitForEventCount(1);
    services.calendarSource.state.access = 'denied';
    await act(async () => services.device.emitLifecycle('foreground'));

    await waitForEventCount(0);
  });
});

describe('the expo-calendar adapter', () => {
  const source = createCalendarSource();
  const summerDay = getDayRange('2027-07-07');

  function listOccurrences(systemEvents) {
    const defaults = { id: '7', startDate: '2027-07-07T09:00Z', endDate: '2027-07-07T10:00Z' };
    ExpoCalendar.listEvents.mockResolvedValue(
      systemEvents.map((event) => ({ ...defaults, ...event })),
    );
    return source.listOccurrences('work', summerDay);
  }

  test('an all-day event stays on its own day', async () => {
    const dates = Platform.select({
      ios: { startDate: new Date(summerDay.startAt), endDate: new Date(summerDay.endAt - 1000) },
      android: { startDate: '2027-07-07T00:00Z', endDate: '2027-07-08T00:00Z' },
    });

    expect(await listOccurrences([{ allDay: true, ...dates }])).toMatchObject([
      { isAllDay: true, firstDay: '2027-07-07', lastDay: '2027-07-07' },
    ]);
  });

  test('an edited occurrence belongs to its series', async () => {
    expect(await listOccurrences([{ id: '8', originalId: '7' }])).toMatchObject([
      { externalEventId: '7', occurrenceKey: expect.any(String) },
    ]);
  });

  test('a cancelled event is left out', async () => {
    expect(await listOccurrences([{ status: 'canceled' }])).toEqual([]);
  });

  test('Android is asked for read access only', async () => {
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

    expect(await source.requestAccess()).toBe('granted');
    expect(request.mock.calls).toEqual(
      Platform.OS === 'android' ? [['android.permission.READ_CALENDAR']] : [],
    );
  });
});
