import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before an action. Either answer closes the dialog. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" isFlexible onPress={onClose} />
          <Button label={confirmLabel} variant={variant} isFlexible onPress={confirmAction} />
        </>
      }
    >
      <Text style={styles.message}>{message}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ message: { padding: SPACING.small } });
