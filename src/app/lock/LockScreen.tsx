import { ScrollView, StyleSheet } from 'react-native';

import { AppMark } from '@/components/art/AppMark';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { WindowFrame } from '@/components/common/WindowFrame';
import { SPACING } from '@/constants/layout';

import { VerifyOwnerForm } from './VerifyOwnerForm';

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { isWide } = useWindowLayout();
  return (
    <WindowFrame padding={SPACING.medium}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column gap="large" style={[styles.heading, !isWide && styles.tallHeading]}>
          <AppMark size={120} />
          <Text variant="title" role="heading" aria-level={1} isCentered>
            Daystrand is locked
          </Text>
        </Column>
        <VerifyOwnerForm submitLabel="Unlock" onVerified={onUnlock} />
      </ScrollView>
    </WindowFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.section,
  },
  heading: { alignItems: 'center', justifyContent: 'center' },
  tallHeading: { flexGrow: 1 },
});
