import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { listDisabledCalendarIds, setCalendarEnabled } from '@/core/calendar/calendarSelection';
import type { DeviceCalendarSource } from '@/core/calendar/calendarSource';
import { showErrorToast } from '@/stores/toast';

import { CALENDAR_SOURCE_KEY } from './useCalendarRange';

export function useDeviceCalendars(source: DeviceCalendarSource) {
  return useQuery({
    queryKey: [CALENDAR_SOURCE_KEY, 'calendars'],
    async queryFn() {
      const access = await source.getAccess();
      return { access, calendars: access === 'granted' ? await source.listCalendars() : [] };
    },
  });
}

export function useRequestCalendarAccess(source: DeviceCalendarSource) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => source.requestAccess(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [CALENDAR_SOURCE_KEY] }),
    onError: showErrorToast,
  });
}

export function useDisabledCalendarIds() {
  return useRead(['disabledCalendarIds'], listDisabledCalendarIds);
}

export function useSetCalendarEnabled() {
  return useWrite(setCalendarEnabled);
}
