import { StyleSheet } from 'react-native';

import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';

export function ListHeading({ title }: { title: string }) {
  return (
    <Text variant="captionStrong" role="heading" aria-level={3} style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.medium, paddingHorizontal: SPACING.small },
});
