import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { Panel } from '@/components/common/Panel';
import { QueryView } from '@/components/common/QueryView';
import { Text } from '@/components/common/Text';
import { getShoppingList, saveShoppingList, type ShoppingList } from '@/core/meals/shoppingList';
import { formatCount } from '@/core/text/formatCount';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { DayPicker } from '../scheduling/DayPicker';

type ShoppingListDialogProps = { weekDays: readonly Day[]; onClose: () => void };

// Its queries are not in queries.ts, which would pull the ingredient parser into the startup bundle.
export function ShoppingListDialog({ weekDays, onClose }: ShoppingListDialogProps) {
  const locale = useLocale();
  const { today, decimalSeparator } = locale;
  const { openEntry } = useEntryNavigation();
  const [days, setDays] = useState(
    weekDays.includes(today) ? weekDays.filter((day) => day >= today) : weekDays,
  );
  const listQuery = useRead(
    ['shoppingList', days, decimalSeparator],
    (reader) => getShoppingList(reader, days, decimalSeparator),
    { keepsPreviousData: true },
  );
  const saveList = useWrite(saveShoppingList);
  const lines = listQuery.data?.lines ?? [];

  function createChecklist() {
    const period = locale.formatDaySpan({
      firstDay: days[0] ?? today,
      lastDay: days.at(-1) ?? today,
    });
    function openChecklist(entryId: string) {
      onClose();
      openEntry(entryId);
    }
    saveList.mutate({ title: `Shopping for ${period}`, lines }, { onSuccess: openChecklist });
  }

  return (
    <Dialog
      title="Shopping list"
      onClose={onClose}
      actions={
        <Button
          label="Create checklist"
          variant="primary"
          isFlexible
          isDisabled={lines.length === 0 || listQuery.isFetching || saveList.isPending}
          onPress={createChecklist}
        />
      }
    >
      <DayPicker initialDay={weekDays[0] ?? today} selectedDays={days} onChange={setDays} />
      <Panel role="status" style={styles.preview}>
        <QueryView query={listQuery}>
          {(list) => <ListPreview list={list} dayCount={days.length} />}
        </QueryView>
      </Panel>
    </Dialog>
  );
}

function ListPreview({ list, dayCount }: { list: ShoppingList; dayCount: number }) {
  const { lines, omittedNames, omittedMealCount } = list;
  return (
    <>
      <Text variant="labelStrong">
        {formatCount(lines.length, 'item')} for {formatCount(dayCount, 'day')}
      </Text>
      <Text variant="caption" numberOfLines={4}>
        {lines.join(', ') || 'Choose days on which a recipe or a food is planned.'}
      </Text>
      {omittedNames.length > 0 && (
        <Caption>Left out, with no ingredients to buy: {omittedNames.join(', ')}</Caption>
      )}
      {omittedMealCount > 0 && (
        <Caption>Left out: {formatCount(omittedMealCount, 'blurred or hidden meal')}</Caption>
      )}
    </>
  );
}

// A steady height keeps the days from moving while they are being tapped.
const styles = StyleSheet.create({ preview: { minHeight: 176 } });
