import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Spacer } from '@/components/common/Spacer';
import { Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { getAttachmentKind } from '@/core/attachments/mediaTypes';
import type { AttachmentRow } from '@/core/database/schema/attachments';

import { useSaveAttachment, useShare } from '../queries';

type ViewerActionsProps = {
  attachment: AttachmentRow;
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
  onToggleZoom: () => void;
  onClose: () => void;
};

export function ViewerActions({
  attachment,
  index,
  pageCount,
  onIndexChange,
  onToggleZoom,
  onClose,
}: ViewerActionsProps) {
  const { isWide } = useWindowLayout();
  const save = useSaveAttachment();
  const share = useShare();

  return (
    <Row style={styles.actions}>
      <IconButton icon={X} label="Close" onPress={onClose} />
      {pageCount > 1 && (
        <>
          <IconButton
            icon={ChevronLeft}
            label="Previous"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next"
            isDisabled={index === pageCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </>
      )}
      <Spacer />
      {isWide && getAttachmentKind(attachment) === 'photo' && (
        <IconButton icon={ZoomIn} label="Zoom in or out" onPress={onToggleZoom} />
      )}
      <IconButton
        icon={Download}
        label="Save the original"
        isDisabled={save.isPending}
        onPress={() => save.mutate(attachment)}
      />
      <IconButton
        icon={Share}
        label="Share"
        variant="primary"
        isDisabled={share.isPending}
        onPress={() =>
          share.mutate({ title: attachment.fileName, text: '', attachments: [attachment] })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.medium,
  },
});
