import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Select } from '@/components/common/Select';
import { Spacer } from '@/components/common/Spacer';
import { Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { Person } from '@/core/persons/persons';
import { useLocale } from '@/stores/locale';

import { ShoppingListDialog } from './ShoppingListDialog';
import { useAddMeal } from './useAddMeal';
import type { PlanView } from './usePlanView';
import { CopyWeekDialog } from '../scheduling/CopyWeekDialog';
import { WeekStepButton } from '../scheduling/WeekStepper';

/** Without `person`, the plan shows everyone. */
type PlanActionsProps = { view: PlanView; persons: readonly Person[]; person: Person | undefined };

const EVERYONE_OPTION = { value: '', label: 'Everyone' };

export function PlanActions({ view, persons, person }: PlanActionsProps) {
  const { today } = useLocale();
  const addMeal = useAddMeal();
  const { hasListPane: isWideBar, hasTodayPane, isNarrow } = useWindowLayout();
  const [openDialog, setOpenDialog] = useState<'copyWeek' | 'shopping' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const hasLabelledActions = view.isWeek && hasTodayPane;
  const ShoppingButton = hasLabelledActions ? Button : IconButton;
  const personOptions = persons.map(({ id, name }) => ({ value: id, label: name }));
  const personIcon = person ? User : Users;

  return (
    <>
      {isWideBar && (
        <>
          <WeekStepButton day={view.day} onChange={view.setDay} step={-1} />
          <Button label="Today" onPress={() => view.setDay(today)} />
          <WeekStepButton day={view.day} onChange={view.setDay} step={1} />
        </>
      )}
      <Row isFlexible={!isWideBar} style={isWideBar && styles.personSelect}>
        <Select
          label="Person"
          icon={isNarrow ? undefined : personIcon}
          options={view.isWeek ? [EVERYONE_OPTION, ...personOptions] : personOptions}
          value={person?.id ?? EVERYONE_OPTION.value}
          onChange={(personId) => view.updateParams({ personId: personId || undefined })}
        />
      </Row>
      {view.isWeek ? (
        <Button label="Day" onPress={() => view.updateParams({ view: 'day' })} />
      ) : (
        <Button
          label={isNarrow ? 'Week' : 'Week grid'}
          onPress={() => view.updateParams({ view: 'week', personId: undefined })}
        />
      )}
      {isWideBar && <Spacer />}
      {hasLabelledActions && (
        <Button label="Copy week" icon={Copy} onPress={() => setOpenDialog('copyWeek')} />
      )}
      <ShoppingButton
        label="Shopping list"
        icon={ShoppingBasket}
        onPress={() => setOpenDialog('shopping')}
      />
      <IconButton
        icon={Plus}
        label="Add"
        variant="primary"
        onPress={() => addMeal({ day: view.day, personId: person?.id })}
      />
      {openDialog === 'copyWeek' && (
        <CopyWeekDialog day={view.day} person={person} onClose={closeDialog} />
      )}
      {openDialog === 'shopping' && (
        <ShoppingListDialog weekDays={view.weekDays} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ personSelect: { width: 170 } });
