import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { AttachmentButtons } from '@/app/attachments/AttachmentButtons';
import { DraftAttachments } from '@/app/attachments/DraftAttachments';
import { useIsAttaching } from '@/app/attachments/useAttachFiles';
import { ChecklistDraftFields } from '@/app/checklists/ChecklistDraftFields';
import { useEntryDraft } from '@/app/entries/useEntryDraft';
import { MealDraftFields } from '@/app/meals/entrySlots';
import { OverlapNotice } from '@/app/planner/OverlapNotice';
import { getTimeRange } from '@/core/entries/entry';
import { TagField } from '@/app/tags/TagField';
import { FormatBar } from '@/app/writing/FormatBar';
import { MarkdownEditor } from '@/app/writing/MarkdownEditor';
import { useMarkdownEditor } from '@/app/writing/useMarkdownEditor';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { Spacer } from '@/components/common/Spacer';
import { Column } from '@/components/common/Stack';
import { BackButton } from '@/components/ui/BackButton';
import type { OpenEdit } from '@/core/drafts/drafts';
import { describeError, getFieldError } from '@/core/errors/userError';

import { DiscardButton } from './DiscardButton';
import { EditorHeader } from './EditorHeader';
import { EntryTimeFields } from './EntryTimeFields';
import { PrivacyButtons } from './PrivacyButtons';
import { useSaveEntry } from './useSaveEntry';

export function EntryEditor({ source }: { source: OpenEdit }) {
  const draft = useEntryDraft(source);
  const editor = useMarkdownEditor();
  const save = useSaveEntry(draft);
  const isAttaching = useIsAttaching(draft);
  const { entry } = draft.document;
  const range = getTimeRange(entry);

  // An invalid time range is already named beside its field.
  const saveError = getFieldError(save.error, 'durationMs') ? null : save.error;
  const error = saveError ?? (draft.autosave.status === 'failed' ? draft.autosave.error : null);

  return (
    <ScrollScreen
      header={<EditorHeader draft={draft} />}
      footer={
        <Column>
          {error !== null && (
            <Notice tone="red" icon={TriangleAlert} message={describeError(error)} />
          )}
          {range && (
            <OverlapNotice
              entryId={entry.id}
              range={range}
              onMove={({ startAt }) => draft.updateEntry({ startAt })}
            />
          )}
          <DraftAttachments draft={draft} />
          <FormatBar editor={editor}>
            <AttachmentButtons draft={draft} />
            <PrivacyButtons draft={draft} />
          </FormatBar>
        </Column>
      }
      actions={
        <>
          <BackButton />
          <DiscardButton draft={draft} />
          <Spacer />
          <Button
            label="Save"
            shortcut="save"
            variant="primary"
            isDisabled={save.isPending || isAttaching}
            onPress={save.mutate}
            style={styles.save}
          />
        </>
      }
    >
      {entry.contentKind === 'checklist' && <ChecklistDraftFields draft={draft} />}
      {entry.contentKind === 'meal' && <MealDraftFields draft={draft} />}
      <MarkdownEditor
        editor={editor}
        value={entry.body}
        onChange={(body) => draft.updateEntry({ body })}
      />
      <Column>
        <TagField draft={draft} />
        {entry.contentKind !== 'meal' && (
          <EntryTimeFields entry={entry} onChange={draft.updateEntry} />
        )}
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ save: { minWidth: 96 } });
