import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { SyncProgress } from '@/core/sync/syncRun';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { useSyncState } from './queries';
import { useSyncActivity } from './useSyncScheduler';

type SyncStatus = { icon: LucideIcon; title: string; detail: string };

/** The status line. */
export function useSyncStatus(): SyncStatus {
  const { formatInstant } = useLocale();
  const { data: state } = useSyncState();
  const activity = useSyncActivity();
  if (!state) return { icon: Cloud, title: 'Off', detail: 'Your journal stays on this device' };

  const { lastSyncedAt } = state;
  const detail =
    lastSyncedAt === null ? 'Not synced yet' : `Last synced ${formatInstant(lastSyncedAt)}`;
  switch (activity.status) {
    case 'failed':
      return { icon: CloudAlert, title: 'Could not sync', detail };
    case 'offline':
      return { icon: CloudOff, title: 'Offline', detail };
    case 'syncing': {
      const { progress } = activity;
      return {
        icon: RefreshCw,
        title: 'Syncing…',
        detail: progress ? formatProgress(progress) : detail,
      };
    }
    case 'idle':
      return lastSyncedAt === null
        ? { icon: RefreshCw, title: 'Syncing…', detail }
        : { icon: CloudCheck, title: 'Up to date', detail };
  }
}

function formatProgress({ step, doneCount, totalCount }: SyncProgress): string {
  const percentage = doneCount > 0 && `${Math.floor((100 * doneCount) / totalCount)}%`;
  const remainingFiles = formatCount(totalCount - doneCount, 'file');
  switch (step) {
    case 'downloadChanges':
      return joinLabels('Receiving changes', percentage);
    case 'applyChanges':
      return joinLabels('Merging changes', percentage);
    case 'pushChanges':
      return joinLabels('Sending changes', percentage);
    case 'pullFiles':
      return `Receiving ${remainingFiles}`;
    case 'pushFiles':
      return `Sending ${remainingFiles}`;
  }
}
