import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Markdown } from '@/app/writing/Markdown';
import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import { useScrollIntoView } from '@/components/common/ScrollArea';
import { Row } from '@/components/common/Stack';
import { SPACING } from '@/constants/layout';
import type { ThreadReply } from '@/core/replies/thread';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { useDeleteReply, useStoreReplyDraft, useUpdateReplyTask } from './queries';
import { ReplyEditor } from './ReplyEditor';

/** Deeper replies are not indented further, which leaves room for their text on a phone. */
const MAX_INDENT_DEPTH = 4;
const INDENT_WIDTH = 20;

type ReplyItemProps = {
  reply: ThreadReply;
  /** Set while the reply is being edited. */
  draftBody: string | undefined;
  /** A new reply scrolls into view. */
  isNew: boolean;
  isReplyTarget: boolean;
};

export function ReplyItem({ reply, draftBody, isNew, isReplyTarget }: ReplyItemProps) {
  const viewRef = useRef<View>(null);
  const hasLayoutRef = useRef(false);
  const scrollIntoView = useScrollIntoView();
  const styles = useStyles();
  const { formatInstant } = useLocale();
  const { mutate: updateTask } = useUpdateReplyTask();
  const time = formatInstant(reply.createdAt);
  const marginLeft = Math.min(reply.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;

  function handleLayout() {
    if (isNew && !hasLayoutRef.current && viewRef.current) scrollIntoView(viewRef.current);
    hasLayoutRef.current = true;
  }

  return (
    <View
      ref={viewRef}
      onLayout={handleLayout}
      role="listitem"
      style={[styles.reply, isReplyTarget && styles.target, { marginLeft }]}
    >
      <Row gap="none" style={styles.header}>
        <Caption isFlexible>
          {joinLabels(
            time.charAt(0).toUpperCase() + time.slice(1),
            reply.editedAt !== null && 'Edited',
          )}
        </Caption>
        {draftBody === undefined && <ReplyActions reply={reply} />}
      </Row>
      {draftBody === undefined ? (
        <Markdown source={reply.body} onChangeTask={(task) => updateTask({ id: reply.id, task })} />
      ) : (
        <ReplyEditor reply={reply} initialBody={draftBody} />
      )}
    </View>
  );
}

function ReplyActions({ reply: { id, entryId, body } }: { reply: ThreadReply }) {
  const styles = useStyles();
  const storeDraft = useStoreReplyDraft();
  const deleteReply = useDeleteReply();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items: MenuItem[] = [
    {
      label: 'Edit reply',
      icon: Pencil,
      onPress: () => storeDraft.mutate({ id, entryId, body, baseBody: body }),
    },
    {
      label: 'Delete reply',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteReply.mutate({ id, entryId }),
    },
  ];

  return (
    <Row gap="none" style={styles.actions}>
      <IconButton
        icon={Reply}
        label="Reply to this"
        variant="plain"
        onPress={() => storeDraft.mutate({ id: entryId, entryId, parentReplyId: id })}
      />
      <IconButton
        icon={Ellipsis}
        label="Reply actions"
        variant="plain"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuDialog title="Reply" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  reply: {
    marginTop: SPACING.medium,
    paddingLeft: SPACING.medium + 2,
    paddingBottom: SPACING.small,
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
  target: { backgroundColor: colors.field },
  // The touch targets overlap the text's margin, so that the caption stays close to its text.
  header: { minHeight: 28, zIndex: 1 },
  actions: { marginVertical: -8 },
}));
