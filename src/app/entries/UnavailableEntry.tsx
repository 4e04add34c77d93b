import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/Screen';
import { BackButton } from '@/components/ui/BackButton';
import { revealEntry } from '@/stores/viewer';

export function MissingEntry() {
  return (
    <ScrollScreen actions={<BackButton />}>
      <EmptyState icon={FileX} message="This entry was deleted, or is not available here." />
    </ScrollScreen>
  );
}

export function BlurredEntry({ entryId }: { entryId: string }) {
  return (
    <ScrollScreen actions={<BackButton />}>
      <EmptyState icon={EyeOff} message="This entry is blurred.">
        <Button label="Show entry" variant="primary" onPress={() => revealEntry(entryId)} />
      </EmptyState>
    </ScrollScreen>
  );
}
