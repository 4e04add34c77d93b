import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Hexagon } from '@/components/art/Hexagon';
import { SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/stores/theme';

const GUTTER_WIDTH = 24;
const HEADING_MARKER_SIZE = 18;
const ENTRY_MARKER_SIZE = 13;
const STRAND_CENTER = HEADING_MARKER_SIZE / 2 - 1;

/** A list row with its marker on the strand, the vertical line that runs through the feed. */
export function StrandRow({
  marker,
  children,
}: {
  marker: 'heading' | 'entry';
  children: ReactNode;
}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.strand} />
      <View style={styles[marker]}>
        {marker === 'heading' ? (
          <Hexagon size={HEADING_MARKER_SIZE} fill={colors.outline} />
        ) : (
          <Hexagon size={ENTRY_MARKER_SIZE} fill={colors.backgroundStart} stroke={colors.outline} />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.small, paddingLeft: GUTTER_WIDTH, paddingVertical: SPACING.small },
  strand: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: STRAND_CENTER - 0.5,
    width: 1,
    backgroundColor: colors.hairline,
  },
  heading: { position: 'absolute', top: 7, left: STRAND_CENTER - HEADING_MARKER_SIZE / 2 },
  entry: { position: 'absolute', top: 18, left: STRAND_CENTER - ENTRY_MARKER_SIZE / 2 },
}));
