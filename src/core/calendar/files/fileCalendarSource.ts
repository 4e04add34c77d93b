import type { FileCalendarSource } from '@/core/calendar/calendarSource';
import type { Database } from '@/core/database/database';

import { listCalendarFiles } from './calendarFiles';
import { listFileOccurrences } from './fileOccurrences';

export function createFileCalendarSource(database: Database): FileCalendarSource {
  return {
    kind: 'files',
    getAccess: () => Promise.resolve('granted'),
    listCalendars: () => database.read(listCalendarFiles),
    listOccurrences: (fileId, range) =>
      database.read((reader) => listFileOccurrences(reader, fileId, range)),
  };
}
