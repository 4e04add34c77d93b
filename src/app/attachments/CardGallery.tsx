import Paperclip from 'lucide-react-native/icons/paperclip';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { isMedia } from '@/core/attachments/mediaTypes';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import { formatCount } from '@/core/text/formatCount';

import { MediaTile } from './MediaTile';
import { openMediaViewer } from './mediaViewerStore';

const MAX_TILE_COUNT = 3;
const ROW_ASPECT_RATIOS_BY_TILE_COUNT: Record<number, number> = { 1: 2, 2: 2.8, 3: 4.2 };

/** One row of thumbnails for a card, and a line that names its other files. */
export function CardGallery({ attachments }: { attachments: readonly AttachmentRow[] }) {
  const media = attachments.filter(isMedia);
  const files = attachments.filter((attachment) => !isMedia(attachment));
  const tiles = media.slice(0, MAX_TILE_COUNT);

  return (
    <>
      {tiles.length > 0 && (
        <Row style={[styles.row, { aspectRatio: ROW_ASPECT_RATIOS_BY_TILE_COUNT[tiles.length] }]}>
          {tiles.map((attachment, index) => (
            // Keying by index lets the list recycle the tiles.
            <MediaTile
              key={index}
              attachment={attachment}
              overflowCount={index === tiles.length - 1 ? media.length - tiles.length : 0}
              onPress={() => openMediaViewer(media, attachment)}
              style={styles.tile}
            />
          ))}
        </Row>
      )}
      {files.length > 0 && (
        <Row>
          <Icon icon={Paperclip} size={14} color="secondaryText" />
          <Caption isFlexible numberOfLines={1}>
            {files.length === 1 ? files[0]?.fileName : formatCount(files.length, 'file')}
          </Caption>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', alignItems: 'stretch' },
  tile: { flex: 1 },
});
