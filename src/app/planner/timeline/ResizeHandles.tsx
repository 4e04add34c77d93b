import { View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

/** The height of the strip at a block's top and bottom in which a mouse resizes it. */
export const MOUSE_EDGE_SIZE = 6;

/** The strips that show a mouse the resize cursor. */
export function ResizeEdges() {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.edge, styles.topEdge]} />
      <View style={[styles.edge, styles.bottomEdge]} />
    </>
  );
}

/** Marks a block's bottom edge as draggable. */
export function ResizeGrip() {
  return <View style={useStyles().grip} />;
}

// React Native's types list only the cursors that iOS has.
const RESIZE_CURSOR = 'ns-resize' as ViewStyle['cursor'];

const useStyles = createThemedStyles((colors) => ({
  edge: { position: 'absolute', left: 0, right: 0, height: MOUSE_EDGE_SIZE, cursor: RESIZE_CURSOR },
  topEdge: { top: 0 },
  bottomEdge: { bottom: 0 },
  grip: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    width: 24,
    height: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.secondaryText,
    opacity: 0.6,
  },
}));
