import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Row } from '@/components/common/Stack';
import { formatDuration } from '@/core/time/formatter';

/** The length of a time range, and the button that removes the range. */
export function DurationRow({
  durationMs,
  onRemove,
}: {
  durationMs: number;
  onRemove: () => void;
}) {
  return (
    <Row isWrapping>
      <Caption style={styles.duration}>
        {durationMs > 0 ? `Lasts ${formatDuration(durationMs)}` : ''}
      </Caption>
      <Button label="Remove time range" icon={X} variant="plain" onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({ duration: { flexGrow: 1 } });
