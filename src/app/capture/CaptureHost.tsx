import { StyleSheet, View } from 'react-native';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import { getIds } from '@/core/collections/arrays';
import { useViewerStore } from '@/stores/viewer';

import { setPostponedCaptures, usePendingCaptures, usePostponedStore } from './pendingCaptures';
import { useInboxProcessing } from './useInboxProcessing';

const CaptureDialog = createLazyScreen(() => import('./CaptureDialog'), 'CaptureDialog');

/** Receives links, shares and assistant requests, and asks about those that need an answer. */
export function CaptureHost() {
  useInboxProcessing();
  const captures = usePendingCaptures();
  const postponedIds = usePostponedStore((state) => state.captureIds);
  const isLocked = useViewerStore((viewer) => viewer.isLocked);

  const capture = captures.find(({ id }) => !postponedIds.includes(id));
  if (!capture || isLocked) return null;
  return (
    <View style={styles.overlay}>
      <CaptureDialog capture={capture} onClose={() => setPostponedCaptures(getIds(captures))} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
