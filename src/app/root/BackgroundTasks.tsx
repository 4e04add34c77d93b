import { useFileCleanup } from '@/app/attachments/useFileCleanup';
import { useCalendarRefresh } from '@/app/calendar/useCalendarRefresh';
import { useRoutineRunner } from '@/app/routines/useRoutineRunner';
import { useBackgroundIndexing } from '@/app/search/useBackgroundIndexing';
import { useSyncScheduler } from '@/app/sync/useSyncScheduler';
import { useWidgetRefresh } from '@/app/widgets/useWidgetRefresh';

/** The work that continues for as long as the app is open, whichever screen is shown. */
export function BackgroundTasks() {
  useBackgroundIndexing();
  useCalendarRefresh();
  useFileCleanup();
  useWidgetRefresh();
  useRoutineRunner();
  useSyncScheduler();
  return null;
}
