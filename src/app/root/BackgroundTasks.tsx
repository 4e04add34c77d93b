import { useFileCleanup } from '@/app/attachments/useFileCleanup';
import { useCalendarRefresh } from '@/app/calendar/useCalendarRefresh';
/** The work that continues for as long as the app is open, whichever screen is shown. */
export function BackgroundTasks() {
  useCalendarRefresh();
  useFileCleanup();
  return null;
}
