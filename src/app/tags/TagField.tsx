import { useEffect, useState } from 'react';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { Chip } from '@/components/common/Chip';
import { FormRow } from '@/components/common/FormRow';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { listDocumentLabels } from '@/core/tags/documentTags';
import { createThemedStyles } from '@/stores/theme';

import { TagDialog } from './TagDialog';

const PARSE_DEBOUNCE_MS = 250;

/** The editor's Tags row: the tags of the draft's text and its chips. */
export function TagField({ draft }: { draft: Pick<EntryDraft, 'document' | 'updateDocument'> }) {
  const styles = useStyles();
  const labels = useDebouncedLabels(draft.document);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <FormRow label="Tags">
      <Touchable
        label={labels.length > 0 ? `Tags: ${labels.join(', ')}` : 'Add tags'}
        onPress={() => setIsDialogOpen(true)}
        style={styles.field}
      >
        {labels.length === 0 && <Text color="secondaryText">Add tags</Text>}
        {labels.map((label) => (
          <Chip key={label} text={label} />
        ))}
      </Touchable>
      {isDialogOpen && (
        <TagDialog
          document={draft.document}
          onUpdate={draft.updateDocument}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </FormRow>
  );
}

/** Parses the text when typing pauses, so that a long entry does not slow each keystroke. */
function useDebouncedLabels(document: EntryDocument): string[] {
  const [labels, setLabels] = useState(() => listDocumentLabels(document));
  useEffect(() => {
    const timer = setTimeout(() => setLabels(listDocumentLabels(document)), PARSE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [document]);
  return labels;
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.small,
    padding: SPACING.medium,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
