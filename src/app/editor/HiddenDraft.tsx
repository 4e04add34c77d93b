import EyeOff from 'lucide-react-native/icons/eye-off';

import { ShowHiddenSwitch } from '@/app/lock/ShowHiddenSwitch';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/Screen';
import { BackButton } from '@/components/ui/BackButton';

export function HiddenDraft() {
  return (
    <ScrollScreen footer={<ShowHiddenSwitch />} actions={<BackButton />}>
      <EmptyState
        icon={EyeOff}
        message="This draft is hidden. Show hidden entries to go on with it."
      />
    </ScrollScreen>
  );
}
