import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import { useViewerStore } from '@/stores/viewer';

import { DarkColors, OVERLAY_COLOR } from './DarkColors';
import { closeMediaViewer, useMediaViewerStore } from './mediaViewerStore';
import { useIsSystemSheetOpen } from './queries';

const MediaViewer = createLazyScreen(() => import('./viewer/MediaViewer'), 'MediaViewer');

/** Mounted once, above the navigator, so that the viewer survives rotating the phone. */
export function MediaViewerHost() {
  const selection = useMediaViewerStore((state) => state.selection);
  const accessGeneration = useViewerStore((state) => state.generation);
  // Access is withdrawn when the app locks, and when entries are blurred or hidden again.
  const isWithdrawn = selection !== null && selection.accessGeneration !== accessGeneration;
  // On iOS, a modal that closes under a share sheet stays behind and blocks every touch.
  const mustStayMounted = useIsSystemSheetOpen() && Platform.OS === 'ios';

  useEffect(() => {
    if (isWithdrawn && !mustStayMounted) closeMediaViewer();
  }, [isWithdrawn, mustStayMounted]);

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
        <MediaViewer
          media={isWithdrawn ? [] : selection.media}
          initialIndex={selection.initialIndex}
          onClose={closeMediaViewer}
        />
      </DarkColors>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: OVERLAY_COLOR },
});
