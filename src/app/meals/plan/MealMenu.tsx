import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import type { PlannedMeal } from '@/core/meals/mealPlan';
import { MEAL_SLOT_LABELS } from '@/core/meals/mealSlots';

import type { RescheduleMode } from '../scheduling/RescheduleMealDialog';

type MealMenuProps = {
  meal: PlannedMeal;
  onReschedule: (mode: RescheduleMode) => void;
  onAddAnother: () => void;
  onClose: () => void;
};

export function MealMenu({ meal, onReschedule, onAddAnother, onClose }: MealMenuProps) {
  const navigation = useNavigation();
  const { openEntry } = useEntryNavigation();
  const { entryId, nutrition } = meal;
  const items: MenuItem[] = [
    {
      label: 'Open',
      icon: nutrition.isIncomplete ? CircleAlert : Utensils,
      description: nutrition.isIncomplete ? 'Fill in the missing figures' : undefined,
      onPress: () => openEntry(entryId),
    },
    {
      label: 'Edit',
      icon: Pencil,
      onPress: () => navigation.navigate('EntryEditor', { entryId, afterSave: 'back' }),
    },
    { label: 'Copy to other days', icon: Copy, onPress: () => onReschedule('copy') },
    { label: 'Move', icon: MoveRight, onPress: () => onReschedule('move') },
    {
      label: `Add to ${MEAL_SLOT_LABELS[meal.slot].toLowerCase()}`,
      icon: Plus,
      onPress: onAddAnother,
    },
  ];
  return <MenuDialog title={meal.name} items={items} onClose={onClose} />;
}
