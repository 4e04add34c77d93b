import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/app/data/services';
import type { EntryKind } from '@/core/entries/entry';

/** The initial values of a new entry, as route parameters. */
export type NewEntryParams = {
  kind?: string;
  day?: string;
  startAt?: string;
  endAt?: string;
  slot?: string;
  personId?: string;
  recipeId?: string;
  tableId?: string;
  /** "back" returns to the previous screen on Save, instead of opening the detail. */
  afterSave?: string;
};

export function useEntryNavigation() {
  const navigation = useNavigation();
  const { generateId } = useServices();
  return {
    openEntry: (entryId: string) => navigation.navigate('Entry', { entryId }),
    editEntry: (entryId: string) => navigation.navigate('EntryEditor', { entryId }),
    createEntry: (kind: EntryKind, params: NewEntryParams = {}) =>
      navigation.navigate('EntryEditor', { ...params, kind, entryId: generateId() }),
  };
}
