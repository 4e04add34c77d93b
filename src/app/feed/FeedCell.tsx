import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Hexagon } from '@/components/art/Hexagon';
import { Column, Row } from '@/components/common/Stack';
import { StrandRow } from '@/components/ui/StrandRow';
import { SPACING } from '@/constants/layout';
import { useFeedLayout } from '@/stores/feedLayout';
import { useColors } from '@/stores/theme';

/** Frames one row of the feed. The waterfall's columns leave no room for the strand. */
export function FeedCell({ marker, children }: ComponentProps<typeof StrandRow>) {
  const colors = useColors();
  if (useFeedLayout() === 'list') return <StrandRow marker={marker}>{children}</StrandRow>;
  if (marker === 'entry') return <Column style={styles.entry}>{children}</Column>;
  return (
    <Row style={styles.heading}>
      <Hexagon size={18} fill={colors.outline} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { padding: SPACING.small / 2 },
  heading: { paddingTop: SPACING.medium, paddingBottom: SPACING.small },
});
