import { listCalendarEvents, selectEventRows } from '@/core/calendar/calendarEvents';
import { setCalendarEnabled } from '@/core/calendar/calendarSelection';
import { listMonthRanges } from '@/core/calendar/monthRanges';
import { getOverride, listOverrides, removeOverride, setOverride } from '@/core/calendar/overrides';
import { refreshCalendarEvents } from '@/core/calendar/refreshEvents';
import { getDayRange, toInstant } from '@/core/time/days';

import { listEvents, refreshAndList, TEST_RANGE } from './support';
import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import { createOccurrence, setDeviceEvents } from '../../support/calendars';

const SERIES_DAYS = ['2027-01-07', '2027-01-14', '2027-01-21'];
const SERIES = SERIES_DAYS.map((day) => createOccurrence({ day, occurrenceKey: day }));

let services;
let events;
beforeEach(async () => {
  services = await createTestServices();
  setDeviceEvents(services, SERIES);
  events = await refreshAndList(services);
});

function disableCalendar() {
  return services.database.write((writer) =>
    setCalendarEnabled(writer, { calendarId: 'work', isEnabled: false }),
  );
}

describe('listing', () => {
  test('several ranges return each event once', async () => {
    const ranges = [TEST_DAY, TEST_DAY, '2027-01-21'].map((day) => getDayRange(day));
    const listedEvents = await services.database.read((reader) =>
      listCalendarEvents(reader, ...ranges),
    );

    expect(listedEvents).toEqual([events[0], events[2]]);
  });

  test('an event that ends where a range starts is outside it', async () => {
    const range = { startAt: events[0].endAt, endAt: events[1].startAt };

    expect(await listEvents(services, range)).toEqual([]);
  });

  test('an event without duration at midnight is listed as free on its day', async () => {
    setDeviceEvents(services, [createOccurrence({ start: '00:00', end: '00:00' })]);

    expect(await refreshAndList(services, getDayRange(TEST_DAY))).toMatchObject([
      { isBusy: false },
    ]);
  });

  test('an all-day event is free, whatever its calendar says', async () => {
    setDeviceEvents(services, [
      createOccurrence({ isAllDay: true, firstDay: TEST_DAY, lastDay: TEST_DAY, isBusy: true }),
    ]);

    expect(await refreshAndList(services)).toMatchObject([{ isAllDay: true, isBusy: false }]);
  });

  test('the query does not scan the table', async () => {
    const { sql, parameters } = await services.database.read(async (reader) =>
      selectEventRows(reader, listMonthRanges(TEST_RANGE)).compile(),
    );
    const plan = services.connection.prepare(`explain query plan ${sql}`).all(parameters);

    expect(plan.filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
  });
});

describe('refreshing', () => {
  test('an unchanged calendar causes no commit', async () => {
    const listener = jest.fn();
    services.database.subscribe(listener);
    await refreshCalendarEvents(services, TEST_RANGE);

    expect(listener).not.toHaveBeenCalled();
  });

  test('edited and deleted events are updated', async () => {
    setDeviceEvents(services, [{ ...SERIES[0], location: 'Room 2' }]);

    expect(await refreshAndList(services)).toMatchObject([{ location: 'Room 2' }]);
  });

  test('events outside the refreshed range are kept', async () => {
    await refreshCalendarEvents(services, getDayRange('2027-06-01'));

    expect(await listEvents(services)).toEqual(events);
  });

  test('an event that spans two months is stored once', async () => {
    setDeviceEvents(services, [createOccurrence({ endAt: toInstant('2027-02-03') })]);
    for (const range of listMonthRanges(TEST_RANGE)) await refreshCalendarEvents(services, range);

    expect(await listEvents(services)).toHaveLength(1);
  });

  test('withdrawn access clears every range', async () => {
    services.calendarSource.state.access = 'denied';
    await refreshCalendarEvents(services, getDayRange('2027-06-01'));

    expect(await listEvents(services)).toEqual([]);
  });

  test('a disabled calendar has no events', async () => {
    await disableCalendar();

    expect(await refreshAndList(services)).toEqual([]);
  });

  test('a calendar that is disabled during a refresh stays empty', async () => {
    jest.spyOn(services.calendarSource, 'listOccurrences').mockImplementation(async () => {
      await disableCalendar();
      return SERIES;
    });

    expect(await refreshAndList(services)).toEqual([]);
  });

  test('a failed read keeps the cached events', async () => {
    jest.spyOn(services.calendarSource, 'listOccurrences').mockRejectedValue(new Error('Timeout'));

    await expect(refreshCalendarEvents(services, TEST_RANGE)).rejects.toThrow('Timeout');
    expect(await listEvents(services)).toEqual(events);
  });
});

describe('overrides', () => {
  function applyOverride(event, scope, mode) {
    return services.database.write((writer) => setOverride(writer, { event, scope, mode }));
  }

  async function listAvailability() {
    const listedEvents = await listEvents(services);
    return events.map(({ id }) => {
      const event = listedEvents.find((listedEvent) => listedEvent.id === id);
      if (!event) return 'hidden';
      return event.isBusy ? 'busy' : 'free';
    });
  }

  test.each([
    ['occurrence', 'hide', ['busy', 'hidden', 'busy']],
    ['occurrence', 'free', ['busy', 'free', 'busy']],
    ['series', 'hide', ['hidden', 'hidden', 'hidden']],
    ['series', 'free', ['free', 'free', 'free']],
  ])('scope %s with mode %s', async (scope, mode, expectedAvailability) => {
    await applyOverride(events[1], scope, mode);

    expect(await listAvailability()).toEqual(expectedAvailability);
  });

  test("an occurrence's override takes precedence over that of its series", async () => {
    await applyOverride(events[0], 'series', 'free');
    await applyOverride(events[1], 'occurrence', 'busy');

    expect(await listAvailability()).toEqual(['free', 'busy', 'free']);
  });

  test('a series override replaces earlier ones, except hidden occurrences', async () => {
    await applyOverride(events[0], 'occurrence', 'hide');
    await applyOverride(events[1], 'occurrence', 'busy');
    await applyOverride(events[2], 'series', 'free');

    expect(await listAvailability()).toEqual(['hidden', 'free', 'free']);
  });

  test('overriding an event twice keeps one row', async () => {
    await applyOverride(events[0], 'occurrence', 'free');
    await applyOverride(events[0], 'occurrence', 'hide');

    const overrides = await services.database.read(listOverrides);
    expect(overrides).toMatchObject([{ title: 'Team call', mode: 'hide', day: TEST_DAY }]);
  });

  test("removing an override restores the event's own availability", async () => {
    await applyOverride(events[0], 'series', 'hide');
    await services.database.write(async (writer) =>
      removeOverride(writer, await getOverride(writer, events[2])),
    );

    expect(await listAvailability()).toEqual(['busy', 'busy', 'busy']);
  });

  test("another phone's override does not affect an event with the same system id", async () => {
    const otherPhone = await createTestServices();
    setDeviceEvents(otherPhone, SERIES);
    const [otherEvent] = await refreshAndList(otherPhone);
    await applyOverride(otherEvent, 'series', 'hide');

    expect(await listAvailability()).toEqual(['busy', 'busy', 'busy']);
  });
});
