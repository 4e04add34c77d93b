import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import { useViewerStore } from '@/stores/viewer';

import { DarkColors, OVERLAY_COLOR } from './DarkColors';
import { closeMediaViewer, useMediaViewerStore } from './mediaViewerStore';

const MediaViewer = createLazyScreen(() => import('./viewer/MediaViewer'), 'MediaViewer');

/** Mounted once, above the navigator, so that the viewer survives rotating the phone. */
export function MediaViewerHost() {
  const selection = useMediaViewerStore((state) => state.selection);
  const accessGeneration = useViewerStore((state) => state.generation);

  // Closes when the app locks, and when entries are blurred or hidden again.
  useEffect(() => closeMediaViewer, [accessGeneration]);

  if (!selection) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      {/* Visible only until the viewer's code has loaded. */}
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={closeMediaViewer}
      />
      <DarkColors>
        <MediaViewer {...selection} onClose={closeMediaViewer} />
      </DarkColors>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: OVERLAY_COLOR },
});
