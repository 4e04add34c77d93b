import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { StyleSheet } from 'react-native';

import { StrandDrawing } from '@/components/art/StrandDrawing';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { BackButton } from '@/components/ui/BackButton';

import { ConflictList } from './ConflictList';
import { SyncControls } from './SyncControls';
import { syncNow, useSyncActivity } from './useSyncScheduler';
import { useSyncStatus } from './useSyncStatus';

export function SyncOverview() {
  const activity = useSyncActivity();
  const { icon, title, detail } = useSyncStatus();
  return (
    <ScrollScreen
      header={<ScreenHeader title="Cloud sync" subtitle="On | End-to-end encrypted" />}
      actions={
        <>
          <BackButton />
          <Button label="Sync now" variant="primary" isFlexible onPress={syncNow} />
        </>
      }
    >
      <Column gap="medium" style={styles.status}>
        <StrandDrawing icon={icon} />
        <Column gap="none">
          <Text variant="heading" role="status" isCentered>
            {title}
          </Text>
          <Caption isCentered>{detail}</Caption>
        </Column>
      </Column>
      {activity.status === 'failed' && (
        <Notice
          tone={activity.isTransient ? 'amber' : 'red'}
          icon={CloudAlert}
          message={activity.message}
          detail="Everything is safe on this device, and sync keeps trying."
        />
      )}
      <ConflictList />
      <SyncControls />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center' } });
