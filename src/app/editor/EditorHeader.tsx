import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import type { AutosavedDraft } from '@/app/entries/useEntryDraft';
import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { PlainInput } from '@/components/common/TextField';
import { ENTRY_KINDS } from '@/constants/entryKinds';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { AutosaveState } from '@/core/drafts/draftSession';
import { getEntryKind } from '@/core/entries/entry';
import { MEAL_SLOT_LABELS } from '@/core/meals/mealSlots';
import { joinLabels } from '@/core/text/joinLabels';

const AUTOSAVE_LABELS: Record<AutosaveState['status'], string> = {
  unchanged: '',
  pending: 'Saving draft',
  saved: 'Draft saved',
  failed: 'Draft not saved',
};

export function EditorHeader({ draft, autoFocus }: { draft: AutosavedDraft; autoFocus: boolean }) {
  const { updateEntry } = draft;
  const { entry } = draft.document;
  const { status } = draft.autosave;
  return (
    <Column gap="none">
      <PlainInput
        label="Title"
        placeholder={entry.mealSlot ? MEAL_SLOT_LABELS[entry.mealSlot] : 'Title'}
        variant="title"
        autoFocus={autoFocus}
        value={entry.title}
        onChangeText={(title) => updateEntry({ title })}
        style={styles.title}
      />
      <Row>
        <Caption isFlexible>
          {joinLabels(ENTRY_KINDS[getEntryKind(entry)].label, draft.isNewEntry ? 'New' : 'Editing')}
        </Caption>
        {status === 'saved' && <Icon icon={Check} size={14} color="secondaryText" />}
        <Caption color={status === 'failed' ? 'red' : 'secondaryText'}>
          {AUTOSAVE_LABELS[status]}
        </Caption>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { minHeight: MIN_TOUCH_SIZE } });
