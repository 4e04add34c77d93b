import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { ENTRY_KINDS, getEntryName } from '@/constants/entryKinds';
import { formatEntryTime, getEntryKind, getLocalDateTime, type Entry } from '@/core/entries/entry';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

export function EntryHeader({ entry, trailing }: { entry: Entry; trailing?: ReactNode }) {
  const locale = useLocale();
  const kindLabel = ENTRY_KINDS[getEntryKind(entry)].label;
  const dayStyle = useWindowLayout().isNarrow ? undefined : 'shortWithYear';
  const day = locale.formatDay(getLocalDateTime(entry).day, dayStyle);
  const title = getEntryName(entry);
  return (
    <ScreenHeader
      title={title}
      subtitle={joinLabels(title !== kindLabel && kindLabel, day, formatEntryTime(entry, locale))}
      trailing={trailing}
    />
  );
}
