import CalendarHeart from 'lucide-react-native/icons/calendar-heart';

import { useOpenSection } from '@/app/routing/useOpenSection';
import { ListRow } from '@/components/common/ListRow';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';

import { FeedCell } from './FeedCell';

export function OnThisDayRow({ entryCount }: { entryCount: number }) {
  const openSection = useOpenSection();
  if (entryCount === 0) return null;
  return (
    <FeedCell marker="entry">
      <ListRow
        label={joinLabels(
          'On this day',
          formatCount(entryCount, 'earlier entry', 'earlier entries'),
        )}
        icon={CalendarHeart}
        onPress={() => openSection({ screen: 'Feed', params: { kind: 'onThisDay' } })}
      />
    </FeedCell>
  );
}
