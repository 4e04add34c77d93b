import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Column, Row } from '@/components/common/Stack';
import { getFieldError } from '@/core/errors/userError';
import { toPlainText } from '@/core/markdown/plainText';

import { useAddReply, useReplies, useReplyDrafts, useStoreReplyDraft } from './queries';
import { ReplyInput } from './ReplyInput';

type ReplyFieldProps = {
  entryId: string;
  /** The bar's primary button. Send takes its place while there is text. */
  children?: ReactNode;
};

/** The reply box of an entry's action bar. Each keystroke is stored, so leaving loses nothing. */
export function ReplyField({ entryId, children }: ReplyFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const { data: replies } = useReplies(entryId);
  const { data: drafts } = useReplyDrafts(entryId);
  const storeDraft = useStoreReplyDraft();
  const addReply = useAddReply();
  const [typedBody, setTypedBody] = useState<string | null>(null);

  const draft = drafts?.find(({ id }) => id === entryId);
  const body = typedBody ?? draft?.body ?? '';
  const hasText = body.trim() !== '';
  const parent = replies?.find(({ id }) => id === draft?.parentReplyId);
  const parentReplyId = parent?.id;

  useEffect(() => {
    if (parentReplyId) inputRef.current?.focus();
  }, [parentReplyId]);

  function changeBody(text: string) {
    setTypedBody(text);
    storeDraft.mutate({ id: entryId, entryId, body: text });
  }

  function sendReply() {
    if (!hasText) return;
    setTypedBody('');
    addReply.mutate({ entryId, parentReplyId, body }, { onError: () => setTypedBody(body) });
  }

  return (
    <Column isFlexible>
      {parent && (
        <Row>
          <Chip
            text={`Replying to: ${toPlainText(parent.body)}`}
            label="Stop replying to this reply"
            trailingIcon={X}
            onPress={() => storeDraft.mutate({ id: entryId, entryId, parentReplyId: null })}
          />
        </Row>
      )}
      <Row style={styles.inputRow}>
        <ReplyInput
          ref={inputRef}
          label="Write a reply"
          placeholder="Write a reply"
          isFlexible
          value={body}
          error={getFieldError(addReply.error, 'reply')}
          onChangeText={changeBody}
          onSubmit={sendReply}
        />
        {hasText ? (
          <IconButton
            icon={SendHorizontal}
            label="Send reply"
            variant="primary"
            onPress={sendReply}
          />
        ) : (
          children
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ inputRow: { alignItems: 'flex-end' } });
