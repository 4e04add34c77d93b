import { useFileCleanup } from '@/app/attachments/useFileCleanup';
import { useCalendarRefresh } from '@/app/calendar/useCalendarRefresh';
import { useBackgroundEmbedding } from '@/app/search/useBackgroundEmbedding';

/** The work that continues for as long as the app is open, whichever screen is shown. */
export function BackgroundTasks() {
  useBackgroundEmbedding();
  useCalendarRefresh();
  useFileCleanup();
  return null;
}
