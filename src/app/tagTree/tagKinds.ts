import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hash from 'lucide-react-native/icons/hash';
import Tag from 'lucide-react-native/icons/tag';

import type { TagKind } from '@/core/database/schema/tags';

type TagKindDetails = { label: string; prefix: string; icon: LucideIcon };

export const TAG_KIND_DETAILS: Record<TagKind, TagKindDetails> = {
  topic: { label: 'Topics', prefix: '#', icon: Hash },
  person: { label: 'People', prefix: '@', icon: AtSign },
  event: { label: 'Events', prefix: '!', icon: CalendarDays },
  plain: { label: 'Plain tags', prefix: '', icon: Tag },
};
