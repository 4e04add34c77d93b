import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { ChecklistDraftFields } from '@/app/checklists/ChecklistDraftFields';
import { useEntryDraft } from '@/app/entries/useEntryDraft';
import { MealDraftFields } from '@/app/meals/entrySlots';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { ScrollScreen } from '@/components/common/Screen';
import { Spacer } from '@/components/common/Spacer';
import { PlainInput } from '@/components/common/TextField';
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
  const { entry } = draft.document;
  const save = useSaveEntry(draft);

  // An invalid time range is already named beside its field.
  const saveError = getFieldError(save.error, 'durationMs') ? null : save.error;
  const error = saveError ?? (draft.autosave.status === 'failed' ? draft.autosave.error : null);

  return (
    <ScrollScreen
      header={<EditorHeader draft={draft} />}
      footer={
        error !== null && <Notice tone="red" icon={TriangleAlert} message={describeError(error)} />
      }
      actions={
        <>
          <BackButton />
          <DiscardButton draft={draft} />
          <Spacer />
          <PrivacyButtons draft={draft} />
          <Button
            label="Save"
            variant="primary"
            isDisabled={save.isPending}
            onPress={save.mutate}
            style={styles.save}
          />
        </>
      }
    >
      {entry.contentKind === 'checklist' && <ChecklistDraftFields draft={draft} />}
      {entry.contentKind === 'meal' && <MealDraftFields draft={draft} />}
      <Panel style={styles.body}>
        <PlainInput
          label="Body"
          variant="prose"
          placeholder="Write something"
          multiline
          value={entry.body}
          onChangeText={(body) => draft.updateEntry({ body })}
          style={styles.body}
        />
      </Panel>
      {entry.contentKind !== 'meal' && (
        <EntryTimeFields entry={entry} onChange={draft.updateEntry} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, minHeight: 120, verticalAlign: 'top' },
  save: { minWidth: 96 },
});
