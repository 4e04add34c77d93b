import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Panel } from '@/components/common/Panel';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

/** A generated code or key for the user to copy. */
export function CodePanel({
  label,
  code,
  onCopy,
}: {
  label: string;
  code: string;
  onCopy: () => void;
}) {
  return (
    <Panel>
      <Row gap="medium">
        <Column gap="none" isFlexible>
          <Caption>{label}</Caption>
          <Text variant="heading" selectable style={styles.code}>
            {code}
          </Text>
        </Column>
        <IconButton icon={Copy} label={`Copy the ${label.toLowerCase()}`} onPress={onCopy} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1 } });
