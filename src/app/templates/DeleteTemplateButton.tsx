import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { IconButton } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

import { useDeleteTemplate } from './queries';

export function DeleteTemplateButton({ templateId }: { templateId: string }) {
  const navigation = useNavigation();
  const deleteTemplate = useDeleteTemplate();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label="Delete template" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this template?"
          message="Entries made from it stay, and any routine that uses it stops. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() =>
            deleteTemplate.mutate(templateId, { onSuccess: () => navigation.goBack() })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
