import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { DateField } from '@/components/common/DateTimeField';
import { Dialog } from '@/components/common/Dialog';
import { FormRow } from '@/components/common/FormRow';
import { Spacer } from '@/components/common/Spacer';
import { Row } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { SPACING } from '@/constants/layout';
import { findNode } from '@/core/checklists/itemTree';
import { joinLabels } from '@/core/text/joinLabels';
import { addDays, DAYS_PER_WEEK, type Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { getItemName } from './itemLabels';
import { MoveButtons } from './MoveButtons';
import type { Outline } from './useOutline';

const DUE_DAY_PRESETS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: DAYS_PER_WEEK },
];

/** The due date, note and times of `outline.detailsItemId`. Each change applies at once. */
export function ItemDetailsDialog({ outline }: { outline: Outline }) {
  const { today, formatInstant } = useLocale();
  const node = findNode(outline.tree, outline.detailsItemId);
  if (!node) return null;
  const { item } = node;
  const setDueDay = (dueDay: Day | null) => outline.updateItem(item.id, { dueDay });

  return (
    <Dialog
      title={getItemName(item)}
      onClose={outline.closeDetails}
      actions={
        <>
          <Button
            label="Remove"
            icon={Trash}
            variant="danger"
            onPress={() => outline.runCommand(item.id, 'remove')}
          />
          <Spacer />
          <Button label="Done" variant="primary" onPress={outline.closeDetails} />
        </>
      }
    >
      <FormRow label="Due">
        <DateField label="Due date" value={item.dueDay} onChange={setDueDay} />
        {item.dueDay !== null && (
          <IconButton icon={X} label="Remove due date" onPress={() => setDueDay(null)} />
        )}
      </FormRow>
      <Row isWrapping>
        {DUE_DAY_PRESETS.map(({ label, dayOffset }) => (
          <Button
            key={label}
            label={label}
            isFlexible
            isActive={item.dueDay === addDays(today, dayOffset)}
            onPress={() => setDueDay(addDays(today, dayOffset))}
            style={styles.preset}
          />
        ))}
      </Row>
      <TextField
        label="Note"
        placeholder="Add a note"
        variant="prose"
        multiline
        value={item.note}
        onChangeText={(note) => outline.updateItem(item.id, { note })}
        style={styles.note}
      />
      <FormRow label="Move">
        <MoveButtons outline={outline} node={node} />
      </FormRow>
      <Caption style={styles.times}>
        {joinLabels(
          `Created ${formatInstant(item.createdAt)}`,
          item.completedAt !== null && `Done ${formatInstant(item.completedAt)}`,
        )}
      </Caption>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  preset: { paddingHorizontal: SPACING.small },
  note: { minHeight: 118 },
  times: { padding: SPACING.small },
});
