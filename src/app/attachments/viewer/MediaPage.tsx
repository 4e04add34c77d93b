import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { EmptyState } from '@/components/common/EmptyState';
import { getAttachmentKind } from '@/core/attachments/mediaTypes';
import { IDENTITY_TRANSFORM } from '@/core/attachments/zoomTransform';
import type { AttachmentRow } from '@/core/database/schema/attachments';

import type { Zoom } from './useZoom';
import { VideoPlayer } from './VideoPlayer';
import { useMediaUri } from '../useMediaUri';

type MediaPageProps = { attachment: AttachmentRow; isCurrent: boolean; zoom: Zoom };

export function MediaPage({ attachment, isCurrent, zoom: { transform } }: MediaPageProps) {
  const thumbnail = useMediaUri(attachment, 'thumbnail');
  const original = useMediaUri(attachment, 'original');
  const [hasFailed, setHasFailed] = useState(false);
  const isVideo = getAttachmentKind(attachment) === 'video';
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = isCurrent ? transform.get() : IDENTITY_TRANSFORM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (original.status === 'missing') {
    return <EmptyState icon={CloudOff} message="This file is not on this device yet." />;
  }
  if (hasFailed || original.status === 'undecodable') {
    return (
      <EmptyState
        icon={ImageOff}
        message="This device cannot show this file. Save it to open it in another app."
      />
    );
  }
  if (isVideo && isCurrent && original.uri) {
    return <VideoPlayer uri={original.uri} onError={() => setHasFailed(true)} />;
  }

  const originalUri = isCurrent && !isVideo ? original.uri : null;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
      <Image
        // iOS caches a `placeholder` on disk under any policy, where it would outlive the photo.
        source={originalUri ?? thumbnail.uri}
        contentFit="contain"
        // Zooming needs the full resolution, which only the current page loads.
        allowDownscaling={false}
        cachePolicy="none"
        loading="eager"
        draggable={false}
        accessibilityLabel={attachment.fileName}
        onError={() => setHasFailed(Boolean(originalUri))}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
