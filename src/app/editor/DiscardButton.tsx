import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import type { AutosavedDraft } from '@/app/entries/useEntryDraft';
import { IconButton } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { showErrorToast } from '@/stores/toast';

const NEW_ENTRY = {
  icon: Trash,
  label: 'Discard draft',
  message: 'What you wrote here is deleted.',
};
const SAVED_ENTRY = {
  icon: Undo2,
  label: 'Discard changes',
  message: 'The entry goes back to how it was last saved.',
};

export function DiscardButton({ draft }: { draft: AutosavedDraft }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, label, message } = draft.isNewEntry ? NEW_ENTRY : SAVED_ENTRY;

  function discardDraft() {
    draft.discardDraft().then(() => navigation.goBack(), showErrorToast);
  }

  return (
    <>
      <IconButton
        icon={icon}
        label={label}
        isDisabled={draft.autosave.status === 'unchanged'}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`${label}?`}
          message={message}
          confirmLabel="Discard"
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
