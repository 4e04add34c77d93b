// A browser has no access to the system's calendars.
export { createFileCalendarSource as createCalendarSource } from '@/core/calendar/files/fileCalendarSource';
