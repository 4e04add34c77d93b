import Download from 'lucide-react-native/icons/download';
import FileIcon from 'lucide-react-native/icons/file';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import { splitFileName } from '@/core/files/fileNames';
import { formatByteCount } from '@/core/files/formatByteCount';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { useOpenAttachment, useSaveAttachment } from './queries';

type FileRowProps = {
  attachment: AttachmentRow;
  /** Defaults to a button that saves a copy. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** An attachment that is neither a photo nor a video. Pressing it opens the file. */
export function FileRow({ attachment, action, style }: FileRowProps) {
  const styles = useStyles();
  const locale = useLocale();
  const open = useOpenAttachment();
  const save = useSaveAttachment();
  const { fileName, byteCount } = attachment;
  const typeLabel = splitFileName(fileName).extension.slice(1).toUpperCase();

  return (
    <Row gap="none" style={[styles.row, style]}>
      <Touchable
        label={`Open ${fileName}`}
        isDisabled={open.isPending}
        onPress={() => open.mutate(attachment)}
        style={styles.summary}
      >
        <Icon icon={FileIcon} />
        <Column gap="none" isFlexible>
          <Text numberOfLines={2}>{fileName}</Text>
          <Caption numberOfLines={1}>
            {joinLabels(typeLabel, formatByteCount(byteCount, locale))}
          </Caption>
        </Column>
      </Touchable>
      {action ?? (
        <IconButton
          icon={Download}
          label={`Save a copy of ${fileName}`}
          variant="plain"
          isDisabled={save.isPending}
          onPress={() => save.mutate(attachment)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'stretch', borderRadius: RADIUS, backgroundColor: colors.field },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small + 2,
  },
}));
