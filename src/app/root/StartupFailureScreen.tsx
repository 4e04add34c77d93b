import Database from 'lucide-react-native/icons/database';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { WindowFrame } from '@/components/common/WindowFrame';
import { SPACING } from '@/constants/layout';
import { UserError } from '@/core/errors/userError';

const GENERAL_ADVICE =
  'Check that this device has free space and that Daystrand may store data, then try again. Do not uninstall the app or clear its data: that would delete your journal.';

export function StartupFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <WindowFrame padding={SPACING.large}>
      <ScrollScreen
        header={
          <ScreenHeader title="Your journal did not open" subtitle="Nothing in it was changed" />
        }
        actions={<Button label="Try again" variant="primary" isFlexible onPress={onRetry} />}
      >
        <EmptyState
          icon={Database}
          message={error instanceof UserError ? error.message : GENERAL_ADVICE}
        />
      </ScrollScreen>
    </WindowFrame>
  );
}
