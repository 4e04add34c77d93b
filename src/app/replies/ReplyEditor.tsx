import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/Spacer';
import { Column, Row } from '@/components/common/Stack';
import type { ReplyRow } from '@/core/database/schema/replies';
import { getFieldError } from '@/core/errors/userError';

import { useDeleteReplyDrafts, useEditReply, useStoreReplyDraft } from './queries';
import { ReplyInput } from './ReplyInput';

type ReplyEditorProps = { reply: ReplyRow; initialBody: string };

export function ReplyEditor({ reply: { id, entryId }, initialBody }: ReplyEditorProps) {
  const [body, setBody] = useState(initialBody);
  const editReply = useEditReply();
  const storeDraft = useStoreReplyDraft();
  const deleteDrafts = useDeleteReplyDrafts();
  const saveReply = () => editReply.mutate({ id, body });

  function changeBody(text: string) {
    setBody(text);
    storeDraft.mutate({ id, entryId, body: text });
  }

  return (
    <Column>
      <ReplyInput
        label="Reply text"
        autoFocus
        value={body}
        error={getFieldError(editReply.error, 'reply')}
        onChangeText={changeBody}
        onSubmit={saveReply}
      />
      <Row>
        <Spacer />
        <Button label="Cancel" onPress={() => deleteDrafts.mutate([id])} />
        <Button label="Save reply" variant="primary" onPress={saveReply} />
      </Row>
    </Column>
  );
}
