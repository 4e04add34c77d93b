import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import {
  listCalendarFiles,
  removeCalendarFile,
  saveCalendarFile,
} from '@/core/calendar/files/calendarFiles';
import { findPreviousCopy } from '@/core/calendar/files/findPreviousCopy';
import type { PickedFile } from '@/core/files/file';

export function useCalendarFiles() {
  return useRead(['calendarFiles'], listCalendarFiles);
}

/** Parses a picked file and looks for an older copy of it. Stores nothing. */
export function useParseCalendarFile() {
  const { database } = useServices();
  return useMutation({
    async mutationFn(file: PickedFile) {
      const { parseCalendarFile } = await import('@/core/calendar/ics/parseCalendarFile');
      const calendar = await parseCalendarFile(file).finally(file.dispose);
      const previousCopy = await database.read((reader) => findPreviousCopy(reader, calendar));
      return { calendar, previousCopy };
    },
  });
}

export function useSaveCalendarFile() {
  return useWrite(saveCalendarFile);
}

export function useRemoveCalendarFile() {
  return useWrite(removeCalendarFile);
}
