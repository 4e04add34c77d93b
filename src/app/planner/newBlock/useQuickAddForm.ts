import { DEFAULT_BLOCK_DURATION_MS, getDefaultBlockStart } from '@/core/entries/entry';
import { parseQuickAdd } from '@/core/planner/quickAdd/parseQuickAdd';
import type { Day } from '@/core/time/days';
import { useCurrentMinute, useLocale } from '@/stores/locale';

import { useBlockForm, type BlockFormOptions } from './useBlockForm';

const QUICK_ADD_FIELD = { label: 'Quick add', placeholder: 'Lunch tomorrow 12:30 for 45 min' };

export function useQuickAddForm(
  defaultDay: Day,
  callbacks: Pick<BlockFormOptions, 'onAdd' | 'onDone'>,
) {
  const now = useCurrentMinute();
  const { languageTag } = useLocale();
  const startAt = getDefaultBlockStart(defaultDay, now);
  return useBlockForm({
    field: QUICK_ADD_FIELD,
    parseText: (text) => parseQuickAdd(text, { now, defaultDay, languageTag }),
    defaultRange: { startAt, endAt: startAt + DEFAULT_BLOCK_DURATION_MS },
    ...callbacks,
  });
}
