import type {
  Calendar,
  CalendarAccess,
  DeviceCalendarSource,
  Occurrence,
} from '@/core/calendar/calendarSource';

type FakeCalendarState = {
  access: CalendarAccess;
  /** The user's answer to the system's permission prompt. */
  promptResult: CalendarAccess;
  calendars: (Calendar & { occurrences: Occurrence[] })[];
  settingsOpenCount: number;
};

/** A phone's calendars. A test sets them up through `state`. */
export function createFakeCalendarSource() {
  const state: FakeCalendarState = {
    access: 'requestable',
    promptResult: 'granted',
    calendars: [],
    settingsOpenCount: 0,
  };

  const source: DeviceCalendarSource = {
    kind: 'device',
    getAccess: async () => state.access,
    async requestAccess() {
      state.access = state.promptResult;
      return state.access;
    },
    async openSystemSettings() {
      state.settingsOpenCount += 1;
    },
    listCalendars: async () =>
      state.calendars.map(({ id, name, accountName }) => ({ id, name, accountName })),
    listOccurrences: async (calendarId) =>
      state.calendars.find(({ id }) => id === calendarId)?.occurrences ?? [],
  };
  return { ...source, state };
}
