import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Table2 from 'lucide-react-native/icons/table-2';
import Utensils from 'lucide-react-native/icons/utensils';

import { getEntryKind, type Entry, type EntryKind } from '@/core/entries/entry';
import { MEAL_SLOT_LABELS } from '@/core/meals/mealSlots';

type KindPresentation = { label: string; pluralLabel: string; icon: LucideIcon };

export const ENTRY_KINDS: Record<EntryKind, KindPresentation> = {
  note: { label: 'Note', pluralLabel: 'Notes', icon: StickyNote },
  journal: { label: 'Journal', pluralLabel: 'Journal entries', icon: NotebookPen },
  checklist: { label: 'Checklist', pluralLabel: 'Checklists', icon: ListChecks },
  block: { label: 'Time block', pluralLabel: 'Time blocks', icon: Clock },
  meal: { label: 'Meal', pluralLabel: 'Meals', icon: Utensils },
  row: { label: 'Table row', pluralLabel: 'Table rows', icon: Table2 },
};

export const ENTRY_KIND_NAMES = Object.keys(ENTRY_KINDS) as EntryKind[];

/** What to call `entry` in a list or sentence. It is never empty. */
export function getEntryName(
  entry: Pick<Entry, 'access' | 'title' | 'contentKind' | 'startAt'> &
    Partial<Pick<Entry, 'mealSlot'>>,
): string {
  if (entry.access === 'private') return 'Private';
  if (entry.access === 'blurred') return 'Blurred entry';
  const { mealSlot } = entry;
  const defaultName = mealSlot
    ? MEAL_SLOT_LABELS[mealSlot]
    : ENTRY_KINDS[getEntryKind(entry)].label;
  return entry.title.trim() || defaultName;
}

/** The choices of a filter by kind. */
export const ENTRY_KIND_OPTIONS = ENTRY_KIND_NAMES.map((kind) => ({
  value: kind,
  label: ENTRY_KINDS[kind].pluralLabel,
  icon: ENTRY_KINDS[kind].icon,
}));
