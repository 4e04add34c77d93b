import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Caption } from '@/components/common/Caption';
import { ModalLayer } from '@/components/common/ModalLayer';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ToastHost } from '@/components/common/ToastHost';
import { SPACING } from '@/constants/layout';

import { MediaPager } from './MediaPager';
import { useDesktopControls } from './useDesktopControls';
import { useZoom } from './useZoom';
import { ViewerActions } from './ViewerActions';
import type { MediaSelection } from '../mediaViewerStore';

type MediaViewerProps = MediaSelection & { onClose: () => void };

export function MediaViewer({ media, initialIndex, onClose }: MediaViewerProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const attachment = media[index];
  const zoom = useZoom(frame, attachment);

  function showPage(pageIndex: number) {
    if (pageIndex === index || !media[pageIndex]) return;
    zoom.resetZoom();
    setIndex(pageIndex);
  }

  useDesktopControls({
    onStep: (step) => showPage(index + step),
    onZoom: zoom.zoomBy,
    onClose,
  });

  if (!attachment) return <ModalLayer label="Gallery" onRequestClose={onClose} />;
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    <ModalLayer label="Gallery" onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={[styles.viewer, safeArea]}>
        <Row gap="large" aria-live="polite" style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} isFlexible numberOfLines={1}>
            {attachment.fileName}
          </Text>
          {media.length > 1 && <Caption>{`${index + 1} of ${media.length}`}</Caption>}
        </Row>
        <MediaPager
          media={media}
          index={index}
          frame={frame}
          zoom={zoom}
          onFrameChange={setFrame}
          onIndexChange={showPage}
          onDismiss={onClose}
        />
        <ViewerActions
          attachment={attachment}
          index={index}
          pageCount={media.length}
          onIndexChange={showPage}
          onToggleZoom={zoom.toggleZoom}
          onClose={onClose}
        />
      </GestureHandlerRootView>
      <ToastHost />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  header: { padding: SPACING.large },
});
