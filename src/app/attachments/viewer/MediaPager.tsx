import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SPACING } from '@/constants/layout';
import type { Size } from '@/core/attachments/thumbnails';
import type { AttachmentRow } from '@/core/database/schema/attachments';

import { MediaPage } from './MediaPage';
import { usePagerGesture, type PagerOptions } from './usePagerGesture';

type MediaPagerProps = PagerOptions & {
  media: readonly AttachmentRow[];
  onFrameChange: (frame: Size) => void;
};

/** Mounts only the current page and its neighbours. */
export function MediaPager({ media, onFrameChange, ...options }: MediaPagerProps) {
  const { index, frame, zoom } = options;
  const { gesture, position, dismissOffset } = usePagerGesture(media.length, options);
  const pageStride = frame.width + SPACING.large;
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageStride }, { translateY: dismissOffset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          onFrameChange({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View style={[styles.strip, { width: media.length * pageStride }, stripStyle]}>
          {media.map(
            (attachment, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <View
                  key={attachment.id}
                  aria-hidden={pageIndex !== index}
                  style={[styles.page, frame, { left: pageIndex * pageStride }]}
                >
                  <MediaPage attachment={attachment} isCurrent={pageIndex === index} zoom={zoom} />
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  strip: { flex: 1 },
  page: { position: 'absolute', overflow: 'hidden' },
});
