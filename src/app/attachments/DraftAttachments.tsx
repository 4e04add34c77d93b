import Paperclip from 'lucide-react-native/icons/paperclip';
import { useRef } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import {
  insertAttachment,
  removeAttachment,
  sortAttachments,
} from '@/core/attachments/attachments';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import { createThemedStyles, useColors } from '@/stores/theme';

import { DraftTile, TILE_SIZE } from './DraftTile';
import { openMediaViewer } from './mediaViewerStore';
import { useAttachFiles, useIsAttaching } from './useAttachFiles';
import { useFileLease } from './useFileCleanup';
import { useIncomingFiles } from './useIncomingFiles';
import { useScopedToast } from './useScopedToast';

/** The attachments of the entry being edited. Keep it mounted: it also receives dropped files. */
export function DraftAttachments({ draft }: { draft: EntryDraft }) {
  const styles = useStyles();
  const colors = useColors();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(Infinity);
  const showScopedToast = useScopedToast();
  const isAttaching = useIsAttaching(draft);
  const { isDragging } = useIncomingFiles(useAttachFiles(draft));
  const { document, updateDocument } = draft;
  const attachments = sortAttachments(document.attachments);
  useFileLease(attachments);

  function removeWithUndo(attachment: AttachmentRow) {
    const undoRemoval = () => updateDocument((current) => insertAttachment(current, attachment));
    updateDocument((current) => removeAttachment(current, attachment.id));
    showScopedToast({
      message: `${attachment.fileName} removed`,
      action: { label: 'Undo', onPress: undoRemoval },
    });
  }

  function scrollToAddedTile(contentWidth: number) {
    if (contentWidth > contentWidthRef.current) scrollViewRef.current?.scrollToEnd();
    contentWidthRef.current = contentWidth;
  }

  if (isDragging) {
    return (
      <Row gap="medium" style={[styles.placeholder, styles.dropTarget]}>
        <Icon icon={Paperclip} />
        <Text>Drop anywhere to attach</Text>
      </Row>
    );
  }
  if (attachments.length === 0 && !isAttaching) return null;

  return (
    <ScrollView
      ref={scrollViewRef}
      role="group"
      aria-label="Attachments"
      horizontal
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToAddedTile}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {attachments.map((attachment) => (
        <DraftTile
          key={attachment.id}
          attachment={attachment}
          onView={() => openMediaViewer(attachments, attachment)}
          onRemove={() => removeWithUndo(attachment)}
        />
      ))}
      {isAttaching && (
        <Row aria-busy style={styles.placeholder}>
          <ActivityIndicator aria-label="Adding files" color={colors.outline} />
        </Row>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  tiles: { gap: SPACING.small },
  placeholder: {
    minWidth: TILE_SIZE.width,
    minHeight: TILE_SIZE.height,
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.field,
  },
  dropTarget: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
