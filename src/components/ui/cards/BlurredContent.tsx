import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Stack';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useResolvedScheme } from '@/stores/theme';

const WORD_WEIGHTS = [
  [3, 2, 4, 1, 5, 2, 3, 4],
  [2, 5, 3, 2, 6, 1],
];

/** Placeholder words under a blur. The real text is never rendered, since a blur can be undone. */
export function BlurredContent() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.content}>
      {WORD_WEIGHTS.map((weights, lineIndex) => (
        <Row key={lineIndex} style={lineIndex > 0 && styles.lastLine}>
          {weights.map((flex, wordIndex) => (
            <View key={wordIndex} style={[styles.word, { flex }]} />
          ))}
        </Row>
      ))}
      <BlurView intensity={18} tint={useResolvedScheme()} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    gap: SPACING.large,
    paddingVertical: SPACING.medium,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  lastLine: { width: '65%' },
  word: { height: 8, borderRadius: RADIUS, opacity: 0.5, backgroundColor: colors.text },
}));
