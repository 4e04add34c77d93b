import type { Database } from '@/core/database/database';

import type { FileCalendarSource } from './calendarSource';

export function createFileCalendarSource(database: Database): FileCalendarSource {
  return {
    kind: 'files',
    getAccess: () => Promise.resolve('granted'),
    listCalendars: () =>
      database.read(({ db }) => db.selectFrom('calendarFiles').select(['id', 'name']).execute()),
    listOccurrences: () => Promise.resolve([]),
  };
}
