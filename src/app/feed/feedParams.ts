import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ListTodo from 'lucide-react-native/icons/list-todo';

import type { Option } from '@/components/common/Select';
import { ENTRY_KIND_OPTIONS } from '@/constants/entryKinds';
import type { FeedFilter, KindFilter } from '@/core/feed/feedFilter';
import { isValidDay, type Day } from '@/core/time/days';

export type FeedParams = { kind?: string; day?: string; tag?: string };

export type FeedView = { filter: FeedFilter; startDay: Day | undefined };

export const KIND_OPTIONS: Option<KindFilter>[] = [
  ...ENTRY_KIND_OPTIONS,
  { value: 'openChecklist', label: 'Open checklists', icon: ListTodo },
  { value: 'onThisDay', label: 'On this day', icon: CalendarHeart },
];

export function parseFeedParams({ kind, day, tag }: FeedParams = {}): FeedView {
  return {
    filter: { kind: KIND_OPTIONS.find((option) => option.value === kind)?.value, tagId: tag },
    startDay: day && isValidDay(day) ? day : undefined,
  };
}

export function isFeedFiltered({ filter, startDay }: FeedView): boolean {
  return [startDay, ...Object.values(filter)].some(Boolean);
}
