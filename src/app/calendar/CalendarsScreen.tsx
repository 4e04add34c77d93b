import { useServices } from '@/app/data/services';

import { DeviceCalendars } from './DeviceCalendars';

export function CalendarsScreen() {
  const { calendarSource } = useServices();
  return calendarSource.kind === 'device' ? <DeviceCalendars source={calendarSource} /> : null;
}
