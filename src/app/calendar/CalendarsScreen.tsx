import { useServices } from '@/app/data/services';

import { DeviceCalendars } from './DeviceCalendars';
import { FileCalendars } from './FileCalendars';

export function CalendarsScreen() {
  const { calendarSource } = useServices();
  if (calendarSource.kind === 'files') return <FileCalendars />;
  return <DeviceCalendars source={calendarSource} />;
}
