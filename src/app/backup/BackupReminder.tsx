import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';

import { Button, IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Stack';

import { useDismissReminder, useIsReminderDue } from './queries';

export function BackupReminder() {
  const navigation = useNavigation();
  const dismissReminder = useDismissReminder();
  const isDue = useIsReminderDue();
  if (!isDue) return null;
  return (
    <Notice
      message="A month of your writing is only on this device."
      action={
        <Row gap="none">
          <Button label="Back up" onPress={() => navigation.navigate('Data')} />
          <IconButton
            icon={X}
            label="Remind me in a month"
            variant="plain"
            onPress={() => dismissReminder.mutate()}
          />
        </Row>
      }
    />
  );
}
