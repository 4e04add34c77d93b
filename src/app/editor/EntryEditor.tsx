import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { ChecklistDraftFields } from '@/app/checklists/ChecklistDraftFields';
import { useEntryDraft } from '@/app/entries/useEntryDraft';
import { GuideButton } from '@/app/guided/GuideButton';
import { MealDraftFields } from '@/app/meals/entrySlots';
import { RowForm } from '@/app/tables/entry/RowForm';
import { TagField } from '@/app/tags/TagField';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScrollArea } from '@/components/common/ScrollArea';
import { Spacer } from '@/components/common/Spacer';
import { Column } from '@/components/common/Stack';
import { BackButton } from '@/components/ui/BackButton';
import { SPACING } from '@/constants/layout';
import type { OpenEdit } from '@/core/drafts/drafts';
import { canGuideEntry, splitBody } from '@/core/guided/guidedSession';

import { BodyField } from './BodyField';
import { DiscardButton } from './DiscardButton';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EntryTimeFields } from './EntryTimeFields';
import { useBodyEditors } from './useBodyEditors';
import { useSaveEntry } from './useSaveEntry';

export function EntryEditor({ source }: { source: OpenEdit }) {
  const draft = useEntryDraft(source);
  // Controls without an input of their own use this, so that a keystroke is painted before them.
  const deferredDraft = useDeferredValue(draft);
  const { document, updateEntry } = draft;
  const { entry } = document;
  const editors = useBodyEditors({ hasAnswerInput: splitBody(document).answer !== null });
  const { saveEntry, canSave, saveError } = useSaveEntry(draft);
  const initialFocus = getInitialFocus(source);

  return (
    <Screen
      header={<EditorHeader draft={draft} autoFocus={initialFocus === 'title'} />}
      footer={
        <EditorFooter draft={deferredDraft} editor={editors.activeEditor} saveError={saveError} />
      }
      actions={
        <>
          <BackButton />
          <DiscardButton draft={deferredDraft} />
          {canGuideEntry(deferredDraft.document) ? (
            <GuideButton draft={deferredDraft} />
          ) : (
            <Spacer />
          )}
          <Button
            label="Save"
            shortcut="save"
            variant="primary"
            isDisabled={!canSave}
            onPress={saveEntry}
            style={styles.save}
          />
        </>
      }
    >
      <ScrollArea keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {entry.contentKind === 'checklist' && <ChecklistDraftFields draft={draft} />}
        {entry.contentKind === 'meal' && <MealDraftFields draft={draft} />}
        {entry.contentKind === 'row' && <RowForm draft={draft} canChangeTable={draft.isNewEntry} />}
        <BodyField
          draft={draft}
          editors={editors}
          autoFocus={initialFocus === 'body'}
          onSave={saveEntry}
        />
        <Column>
          <TagField draft={deferredDraft} />
          {entry.contentKind !== 'meal' && entry.contentKind !== 'row' && (
            <EntryTimeFields entry={entry} onChange={updateEntry} />
          )}
        </Column>
      </ScrollArea>
    </Screen>
  );
}

/** Only a new entry opens with the caret in a field. */
function getInitialFocus({ edit, draftId, isNewEntry }: OpenEdit): 'title' | 'body' | null {
  const { contentKind } = edit.document.entry;
  if (!isNewEntry || draftId !== null) return null;
  if (contentKind === 'journal') return 'body';
  return contentKind === 'note' || contentKind === 'checklist' ? 'title' : null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.large },
  save: { minWidth: 80 },
});
