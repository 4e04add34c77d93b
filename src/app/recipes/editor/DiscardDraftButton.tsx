import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { RecipeDraft } from '@/core/recipes/recipeDrafts';

import { useDiscardRecipeDraft } from '../queries';

export function DiscardDraftButton({ draft }: { draft: RecipeDraft }) {
  const navigation = useNavigation();
  const discardDraft = useDiscardRecipeDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Discard" variant="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={draft.base ? 'Discard changes?' : 'Discard this recipe?'}
          message={
            draft.base
              ? 'The recipe goes back to how it was last saved.'
              : 'What you wrote here is deleted.'
          }
          confirmLabel="Discard"
          onConfirm={() => discardDraft.mutate(draft.id, { onSuccess: () => navigation.goBack() })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
