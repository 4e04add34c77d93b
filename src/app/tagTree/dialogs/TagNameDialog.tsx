import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { FormDialog } from '@/components/common/FormDialog';
import { TextField } from '@/components/common/TextField';
import { findLabelError, normalizeTagLabel, TAG_SYNTAX_HINT } from '@/core/tags/tagLabel';

type TagNameDialogProps = {
  title: string;
  initialText: string;
  submitLabel: string;
  /** A further check of the normalised, well-formed label. */
  findError: (label: string) => string | null;
  onSubmit: (label: string) => void;
  onClose: () => void;
};

export function TagNameDialog({
  title,
  initialText,
  submitLabel,
  findError,
  onSubmit,
  onClose,
}: TagNameDialogProps) {
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({
    text: initialText,
  });

  function submitName() {
    const label = normalizeTagLabel(text);
    const message = findLabelError(label) ?? findError(label);
    if (message) setField({ text, error: message });
    else onSubmit(label);
  }

  return (
    <FormDialog
      title={title}
      hasChanges={text !== initialText}
      onClose={onClose}
      actions={<Button label={submitLabel} variant="primary" onPress={submitName} />}
    >
      <TextField
        label="Tag name"
        placeholder="Tag name"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={(value) => setField({ text: value })}
        onSubmitEditing={submitName}
      />
      <Caption>{TAG_SYNTAX_HINT}</Caption>
    </FormDialog>
  );
}
