import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import type { CalendarFile } from '@/core/calendar/files/calendarFiles';
import { useLocale } from '@/stores/locale';

type ReplaceFileDialogProps = {
  fileName: string;
  storedFile: CalendarFile;
  onSave: (replacedFileId?: string) => void;
  onClose: () => void;
};

export function ReplaceFileDialog({
  fileName,
  storedFile,
  onSave,
  onClose,
}: ReplaceFileDialogProps) {
  const { formatInstant } = useLocale();
  return (
    <Dialog
      title={`Replace ${storedFile.name}?`}
      onClose={onClose}
      actions={
        <>
          <Button label="Keep both" isFlexible onPress={() => onSave()} />
          <Button
            label="Replace"
            variant="primary"
            isFlexible
            onPress={() => onSave(storedFile.id)}
          />
        </>
      }
    >
      <Text style={styles.message}>
        “{fileName}” may be a newer copy of the calendar you opened{' '}
        {formatInstant(storedFile.openedAt)}. Your overrides are kept either way.
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ message: { padding: SPACING.small } });
