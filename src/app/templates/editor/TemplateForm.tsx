import { StyleSheet } from 'react-native';

import { AttachmentButtons } from '@/app/attachments/AttachmentButtons';
import { DraftAttachments } from '@/app/attachments/DraftAttachments';
import { useIsAttaching } from '@/app/attachments/useAttachFiles';
import { ChecklistDraftFields } from '@/app/checklists/ChecklistDraftFields';
import { PrivacyButtons } from '@/app/editor/PrivacyButtons';
import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { MealDraftFields } from '@/app/meals/entrySlots';
import { RowForm } from '@/app/tables/entry/RowForm';
import { TagField } from '@/app/tags/TagField';
import { FormatBar } from '@/app/writing/FormatBar';
import { MarkdownEditor } from '@/app/writing/MarkdownEditor';
import { useMarkdownEditor } from '@/app/writing/useMarkdownEditor';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { FieldError } from '@/components/common/FieldError';
import { FormRow } from '@/components/common/FormRow';
import { ScrollScreen } from '@/components/common/Screen';
import { Spacer } from '@/components/common/Spacer';
import { Column } from '@/components/common/Stack';
import { PlainInput, TextField } from '@/components/common/TextField';
import { BackButton } from '@/components/ui/BackButton';
import { ENTRY_KINDS } from '@/constants/entryKinds';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { getEntryKind } from '@/core/entries/entry';
import { getFieldError } from '@/core/errors/userError';
import { renameTemplate, type TemplateInput } from '@/core/templates/saveTemplate';
import { joinLabels } from '@/core/text/joinLabels';

import { TemplateTimeFields } from './TemplateTimeFields';

type TemplateFormProps = {
  input: TemplateInput;
  error: unknown;
  isSaving: boolean;
  onUpdate: (update: (current: TemplateInput) => TemplateInput) => void;
  onSave: () => void;
};

function toDraft({ document }: TemplateInput, onUpdate: TemplateFormProps['onUpdate']): EntryDraft {
  const updateDocument: EntryDraft['updateDocument'] = (update) =>
    onUpdate((current) => ({ ...current, document: update(current.document) }));
  const updateEntry: EntryDraft['updateEntry'] = (values) =>
    updateDocument((current) => ({ ...current, entry: { ...current.entry, ...values } }));
  return { document, updateDocument, updateEntry };
}

export function TemplateForm({ input, error, isSaving, onUpdate, onSave }: TemplateFormProps) {
  const draft = toDraft(input, onUpdate);
  const editor = useMarkdownEditor();
  const isAttaching = useIsAttaching(draft);
  const { entry, checklistItems } = input.document;
  const subtitle = joinLabels(
    'Template',
    ENTRY_KINDS[getEntryKind(entry)].label,
    checklistItems.some((item) => item.dueDay !== null) && 'Dates as if used today',
  );

  return (
    <ScrollScreen
      header={
        <Column gap="none">
          <PlainInput
            label="Template name"
            placeholder="Template name"
            variant="title"
            autoFocus={input.name === ''}
            value={input.name}
            onChangeText={(name) => onUpdate((current) => renameTemplate(current, name))}
            style={styles.name}
          />
          <FieldError message={getFieldError(error, 'name')} />
          <Caption>{subtitle}</Caption>
        </Column>
      }
      footer={
        <Column>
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
          <Spacer />
          <Button
            label="Save template"
            shortcut="save"
            variant="primary"
            isDisabled={isSaving || isAttaching}
            onPress={onSave}
          />
        </>
      }
    >
      {entry.contentKind === 'checklist' && <ChecklistDraftFields draft={draft} />}
      {entry.contentKind === 'meal' && <MealDraftFields draft={draft} isUndated />}
      {entry.contentKind === 'row' && <RowForm draft={draft} canChangeTable isUndated />}
      <MarkdownEditor
        editor={editor}
        placeholder="The text that each entry starts with"
        value={entry.body}
        onChange={(body) => draft.updateEntry({ body })}
      />
      <Column>
        <FormRow label="Title">
          <TextField
            label="Title"
            placeholder="The title of each entry"
            value={entry.title}
            isFlexible
            onChangeText={(title) => draft.updateEntry({ title })}
          />
        </FormRow>
        <TagField draft={draft} />
        {entry.contentKind !== 'meal' && entry.contentKind !== 'row' && (
          <TemplateTimeFields entry={entry} onChange={draft.updateEntry} />
        )}
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ name: { minHeight: MIN_TOUCH_SIZE } });
