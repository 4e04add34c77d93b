import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/app/data/services';
import { Button, IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Chip } from '@/components/common/Chip';
import { Dialog } from '@/components/common/Dialog';
import { Column, Row } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { SPACING } from '@/constants/layout';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { addDocumentTag, listDocumentLabels, removeDocumentTag } from '@/core/tags/documentTags';
import { findLabelError, splitTagInput, TAG_SYNTAX_HINT } from '@/core/tags/tagLabel';

import { useTagSuggestions } from './queries';

type TagDialogProps = {
  document: EntryDocument;
  onUpdate: (update: (current: EntryDocument) => EntryDocument) => void;
  onClose: () => void;
};

export function TagDialog({ document, onUpdate, onClose }: TagDialogProps) {
  const { generateId } = useServices();
  const [input, setInput] = useState('');
  const [error, setError] = useState<string>();
  const labels = listDocumentLabels(document);
  const suggestions = useTagSuggestions(input.trim(), labels);

  function changeInput(text: string) {
    setInput(text);
    setError(undefined);
  }

  function addLabel(label: string) {
    onUpdate((current) => addDocumentTag(current, label, generateId()));
    changeInput('');
  }

  /** Returns whether the input was valid. */
  function submitInput(): boolean {
    const typedLabels = splitTagInput(input);
    const message = typedLabels.map(findLabelError).find(Boolean);
    if (message) setError(message);
    else typedLabels.forEach(addLabel);
    return !message;
  }

  function submitAndClose() {
    if (submitInput()) onClose();
  }

  return (
    <Dialog
      title="Tags"
      onClose={onClose}
      actions={<Button label="Done" variant="primary" onPress={submitAndClose} />}
    >
      <Column gap="medium">
        {labels.length > 0 && (
          <Row isWrapping style={styles.chips}>
            {labels.map((label) => (
              <Chip
                key={label}
                text={label}
                label={`Remove ${label}`}
                trailingIcon={X}
                onPress={() => onUpdate((current) => removeDocumentTag(current, label))}
              />
            ))}
          </Row>
        )}
        <Row style={styles.inputRow}>
          <TextField
            label="New tag"
            placeholder="New tag"
            icon={TagIcon}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            submitBehavior="submit"
            isFlexible
            value={input}
            error={error}
            onChangeText={changeInput}
            onSubmitEditing={submitInput}
          />
          <IconButton
            icon={Plus}
            label="Add tag"
            isDisabled={!input.trim()}
            onPress={submitInput}
          />
        </Row>
        <Caption>{TAG_SYNTAX_HINT}</Caption>
        <Row role="group" aria-label="Suggestions" isWrapping style={styles.suggestions}>
          {suggestions.map(({ id, label }) => (
            <Chip
              key={id}
              text={label}
              label={`Add ${label}`}
              trailingIcon={Plus}
              onPress={() => addLabel(label)}
            />
          ))}
        </Row>
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: SPACING.small },
  inputRow: { alignItems: 'flex-start' },
  // Two rows of chips, so that the dialog keeps its height as the suggestions narrow.
  suggestions: { minHeight: 69, alignContent: 'flex-start' },
});
