import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';

import type { MoveDirection } from '@/core/checklists/movePositions';

/** What a button, key or screen reader action does to one item. */
export type ItemCommand =
  | MoveDirection
  | 'toggleCompletion'
  | 'toggleCollapse'
  | 'openDetails'
  | 'remove'
  | 'startEditing'
  | 'stopEditing'
  | 'editPrevious'
  | 'editNext';

export type RunItemCommand = (itemId: string, command: ItemCommand) => void;

export const MOVE_COMMANDS: readonly { name: MoveDirection; label: string; icon: LucideIcon }[] = [
  { name: 'outdent', label: 'Outdent', icon: ListIndentDecrease },
  { name: 'indent', label: 'Indent', icon: ListIndentIncrease },
  { name: 'up', label: 'Move up', icon: ArrowUp },
  { name: 'down', label: 'Move down', icon: ArrowDown },
];
