import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import { SPACING } from '@/constants/layout';
import { describeLookupFailure, type LookupFailure } from '@/core/foods/foodSource';
import { useColors } from '@/stores/theme';

export function PendingNotice({ message }: { message: string }) {
  const colors = useColors();
  return (
    <Notice
      message={message}
      action={<ActivityIndicator aria-hidden color={colors.outline} style={styles.spinner} />}
    />
  );
}

type OfflineNoticeProps = {
  failures: readonly LookupFailure[];
  onRetry: () => void;
  onAddCustomFood: () => void;
};

export function OfflineNotice({ failures, onRetry, onAddCustomFood }: OfflineNoticeProps) {
  return (
    <Column>
      <Notice
        tone="amber"
        icon={WifiOff}
        message="Offline — add a custom food."
        detail={failures.flatMap((failure) => describeLookupFailure(failure) ?? []).join('\n')}
      />
      <Row>
        <Button label="Try again" onPress={onRetry} />
        <Button label="Add custom food" variant="primary" isFlexible onPress={onAddCustomFood} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ spinner: { paddingRight: SPACING.medium } });
