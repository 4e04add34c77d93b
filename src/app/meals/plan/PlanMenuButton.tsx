import { useNavigation } from '@react-navigation/native';
import Apple from 'lucide-react-native/icons/apple';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { useOpenSection } from '@/app/routing/useOpenSection';
import { IconButton } from '@/components/common/Button';
import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import type { Person } from '@/core/persons/persons';
import { useLocale } from '@/stores/locale';

import { GoToDateDialog } from './GoToDateDialog';
import type { PlanView } from './usePlanView';
import { CopyDayDialog } from '../scheduling/CopyDayDialog';
import { CopyWeekDialog } from '../scheduling/CopyWeekDialog';

export function PlanMenuButton({ view, person }: { view: PlanView; person: Person | undefined }) {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { today, formatDay } = useLocale();
  const [openDialog, setOpenDialog] = useState<'menu' | 'date' | 'copyDay' | 'copyWeek' | null>(
    null,
  );
  const closeDialog = () => setOpenDialog(null);

  const items: MenuItem[] = [
    { label: 'Go to today', icon: CalendarCheck, onPress: () => view.setDay(today) },
    { label: 'Go to date', icon: CalendarSearch, onPress: () => setOpenDialog('date') },
    {
      label: 'Copy day',
      description: formatDay(view.day),
      icon: Copy,
      onPress: () => setOpenDialog('copyDay'),
    },
    { label: 'Copy week', icon: CalendarRange, onPress: () => setOpenDialog('copyWeek') },
    { label: 'Persons', icon: Users, onPress: () => openSection({ screen: 'Persons' }) },
    { label: 'Recipes', icon: BookOpen, onPress: () => openSection({ screen: 'Recipes' }) },
    { label: 'Foods', icon: Apple, onPress: () => navigation.navigate('Foods') },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Plan actions"
        variant="plain"
        onPress={() => setOpenDialog('menu')}
      />
      {openDialog === 'menu' && <MenuDialog title="Meals" items={items} onClose={closeDialog} />}
      {openDialog === 'date' && (
        <GoToDateDialog initialDay={view.day} onSelect={view.setDay} onClose={closeDialog} />
      )}
      {openDialog === 'copyDay' && (
        <CopyDayDialog day={view.day} person={person} onClose={closeDialog} />
      )}
      {openDialog === 'copyWeek' && (
        <CopyWeekDialog day={view.day} person={person} onClose={closeDialog} />
      )}
    </>
  );
}
