import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/common/Stack';
import { getRowAspectRatio, splitGalleryRows } from '@/core/attachments/galleryRows';
import { isMedia } from '@/core/attachments/mediaTypes';

import { FileRow } from './FileRow';
import { MediaTile } from './MediaTile';
import { openMediaViewer } from './mediaViewerStore';
import { useAttachments } from './queries';

/** The gallery and the files of an entry's detail. */
export function EntryAttachments({ entryId }: { entryId: string }) {
  const { data: attachments = [] } = useAttachments(entryId);
  if (attachments.length === 0) return null;
  const media = attachments.filter(isMedia);
  const files = attachments.filter((attachment) => !isMedia(attachment));

  return (
    <Column role="group" aria-label="Attachments">
      {splitGalleryRows(media).map((row, rowIndex) => (
        <Row key={rowIndex} style={[styles.row, { aspectRatio: getRowAspectRatio(row) }]}>
          {row.map((attachment) => (
            <MediaTile
              key={attachment.id}
              attachment={attachment}
              onPress={() => openMediaViewer(media, attachment)}
              style={styles.tile}
            />
          ))}
        </Row>
      ))}
      {files.map((attachment) => (
        <FileRow key={attachment.id} attachment={attachment} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', alignItems: 'stretch' },
  tile: { flex: 1 },
});
