import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { isMedia } from '@/core/attachments/mediaTypes';
import type { AttachmentRow } from '@/core/database/schema/attachments';

import { DarkColors, OVERLAY_COLOR } from './DarkColors';
import { FileRow } from './FileRow';
import { MediaTile } from './MediaTile';

export const TILE_SIZE = { width: 100, height: 72 };

type DraftTileProps = { attachment: AttachmentRow; onView: () => void; onRemove: () => void };

export function DraftTile({ attachment, onView, onRemove }: DraftTileProps) {
  const removeLabel = `Remove ${attachment.fileName}`;
  if (!isMedia(attachment)) {
    return (
      <FileRow
        attachment={attachment}
        action={<IconButton icon={X} label={removeLabel} variant="plain" onPress={onRemove} />}
        style={styles.file}
      />
    );
  }

  return (
    <View>
      <MediaTile attachment={attachment} onPress={onView} style={styles.media} />
      <Touchable label={removeLabel} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <DarkColors>
            <Icon icon={X} size={16} />
          </DarkColors>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  file: { width: 230, minHeight: TILE_SIZE.height },
  media: { ...TILE_SIZE, flexGrow: 1 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
  removeIcon: {
    padding: 4,
    borderTopRightRadius: RADIUS,
    borderBottomLeftRadius: RADIUS,
    backgroundColor: OVERLAY_COLOR,
  },
});
