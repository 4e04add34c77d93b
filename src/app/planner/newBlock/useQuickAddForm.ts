import { parseQuickAdd } from '@/core/planner/quickAdd/parseQuickAdd';
import type { Day } from '@/core/time/days';
import { useCurrentMinute, useLocale } from '@/stores/locale';

import { useBlockForm } from './useBlockForm';

const QUICK_ADD_FIELD = { label: 'Quick add', placeholder: 'Lunch tomorrow 12:30 for 45 min' };

export function useQuickAddForm(defaultDay: Day, onDone: () => void) {
  const now = useCurrentMinute();
  const { languageTag } = useLocale();
  return useBlockForm({
    field: QUICK_ADD_FIELD,
    parseText: (text) => parseQuickAdd(text, { now, defaultDay, languageTag }),
    editorParams: { day: defaultDay },
    onDone,
  });
}
