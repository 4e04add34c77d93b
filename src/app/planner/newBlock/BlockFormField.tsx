import { TextField } from '@/components/common/TextField';

import type { BlockForm } from './useBlockForm';

export function BlockFormField({ form, autoFocus }: { form: BlockForm; autoFocus?: boolean }) {
  return (
    <TextField
      {...form.field}
      autoFocus={autoFocus}
      autoComplete="off"
      enterKeyHint="done"
      submitBehavior="submit"
      // react-native-web does not know `submitBehavior`.
      blurOnSubmit={false}
      value={form.text}
      onChangeText={form.setText}
      onSubmitEditing={form.saveBlock}
    />
  );
}
