import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Dialog } from '@/components/common/Dialog';

import { BlockFormField } from './BlockFormField';
import { BlockPreview } from './BlockPreview';
import type { BlockForm } from './useBlockForm';

export function BlockFormDialog({ form }: { form: BlockForm }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Dialog
      title="New time block"
      onClose={() => (form.text.trim() ? setIsConfirmingDiscard(true) : form.resetForm())}
      actions={
        <>
          <Button label="Add details" isFlexible onPress={form.openEditor} />
          <Button
            label="Save"
            variant="primary"
            isFlexible
            isDisabled={!form.block}
            onPress={form.saveBlock}
          />
        </>
      }
    >
      <BlockPreview form={form} />
      <BlockFormField form={form} autoFocus />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard this time block?"
          message="What you typed has not been saved."
          confirmLabel="Discard"
          onConfirm={form.resetForm}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Dialog>
  );
}
