import { useNavigation } from '@react-navigation/native';
import GitMerge from 'lucide-react-native/icons/git-merge';

import { useServices } from '@/app/data/services';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { formatCount } from '@/core/text/formatCount';
import { DAY_MS } from '@/core/time/clock';

import { useConflicts, useSyncState } from './queries';
import { useSyncActivity } from './useSyncScheduler';
import { useSyncStatus } from './useSyncStatus';

/** An unreachable server is worth a notice only after this long. */
const OVERDUE_MS = DAY_MS;

/** For the feed. It appears only during a first sync, or when sync needs the user. */
export function SyncNotice() {
  const { data: state } = useSyncState();
  return state ? <ActiveSyncNotice lastSyncedAt={state.lastSyncedAt} /> : null;
}

function ActiveSyncNotice({ lastSyncedAt }: { lastSyncedAt: number | null }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const activity = useSyncActivity();
  const { icon, title, detail } = useSyncStatus();
  const conflictCount = useConflicts().data?.length ?? 0;
  const renderAction = (label: string) => (
    <Button label={label} onPress={() => navigation.navigate('Sync')} />
  );

  const isOverdue = lastSyncedAt === null || clock.now() - lastSyncedAt > OVERDUE_MS;
  const needsAttention = activity.status === 'failed' && (isOverdue || !activity.isTransient);
  if (needsAttention || lastSyncedAt === null) {
    const tone = needsAttention ? 'amber' : undefined;
    return (
      <Notice
        tone={tone}
        icon={icon}
        message={title}
        detail={detail}
        action={renderAction('Details')}
      />
    );
  }
  if (conflictCount === 0) return null;
  return (
    <Notice
      icon={GitMerge}
      message={`${formatCount(conflictCount, 'text was', 'texts were')} edited on two devices.`}
      detail="Both versions were kept."
      action={renderAction('Review')}
    />
  );
}
