import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { getAttachmentKind } from '@/core/attachments/mediaTypes';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import { formatPlaybackTime } from '@/core/time/formatPlaybackTime';
import { createThemedStyles } from '@/stores/theme';

import { DarkColors, OVERLAY_COLOR } from './DarkColors';
import { useMediaUri } from './useMediaUri';

type MediaTileProps = {
  attachment: AttachmentRow;
  /** The number of further photos and videos that have no tile. */
  overflowCount?: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

const UNAVAILABLE_BADGES = {
  missing: { icon: CloudOff, text: 'Not here yet' },
  undecodable: { icon: ImageOff, text: 'No preview' },
};

/** The thumbnail of a photo or video. */
export function MediaTile({ attachment, overflowCount = 0, onPress, style }: MediaTileProps) {
  const styles = useStyles();
  const { status, uri } = useMediaUri(attachment, 'thumbnail');
  const { fileId, fileName, durationMs, placeholderPng } = attachment;
  const isVideo = getAttachmentKind(attachment) === 'video';
  const name = `${isVideo ? 'Video' : 'Photo'} ${fileName}`;

  const isUnavailable = status === 'missing' || status === 'undecodable';
  const videoBadge = { icon: Play, text: durationMs ? formatPlaybackTime(durationMs) : 'Video' };
  const badge = isUnavailable ? UNAVAILABLE_BADGES[status] : isVideo && videoBadge;

  return (
    <Touchable
      label={overflowCount > 0 ? `${name}, and ${overflowCount} more` : name}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <Image
        source={uri}
        placeholder={placeholderPng ? { uri: `data:image/png;base64,${placeholderPng}` } : null}
        placeholderContentFit="cover"
        recyclingKey={fileId}
        // A disk cache would keep copies of deleted photos.
        cachePolicy="memory"
        loading="eager"
        draggable={false}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <DarkColors>
        {badge && (
          <Row style={styles.badge}>
            <Icon icon={badge.icon} size={12} />
            <Text variant="small" numberOfLines={1} style={styles.badgeText}>
              {badge.text}
            </Text>
          </Row>
        )}
        {overflowCount > 0 && (
          <View style={styles.overflow}>
            <Text variant="heading">+{overflowCount}</Text>
          </View>
        )}
      </DarkColors>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    overflow: 'hidden',
    outlineOffset: 1,
    backgroundColor: colors.field,
  },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.small,
    paddingVertical: 2,
    borderTopRightRadius: RADIUS,
    backgroundColor: OVERLAY_COLOR,
  },
  badgeText: { flexShrink: 1 },
  overflow: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: OVERLAY_COLOR,
  },
}));
