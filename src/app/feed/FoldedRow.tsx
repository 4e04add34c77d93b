import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { MAX_FOLDED_COUNT } from '@/core/feed/feedPage';
import { joinLabels } from '@/core/text/joinLabels';

import { FeedCell } from './FeedCell';

type FoldedRowProps = {
  title: string;
  foldedCount: number;
  onUnfold: () => void;
  /** Absent while nothing is unfolded. */
  onFold: (() => void) | undefined;
};

/** Stands for the entries that are newer than those shown. */
export function FoldedRow({ title, foldedCount, onUnfold, onFold }: FoldedRowProps) {
  if (foldedCount === 0 && !onFold) return null;
  const count = foldedCount < MAX_FOLDED_COUNT ? foldedCount : `${MAX_FOLDED_COUNT - 1}+`;
  return (
    <FeedCell marker="entry">
      {foldedCount > 0 && (
        <ListRow
          label={joinLabels(title, `${count} more`)}
          icon={CalendarClock}
          aria-expanded={false}
          trailing={<Icon icon={ChevronDown} />}
          onPress={onUnfold}
        />
      )}
      {onFold && (
        <ListRow
          label={joinLabels(title, 'Show fewer')}
          icon={CalendarClock}
          aria-expanded
          trailing={<Icon icon={ChevronUp} />}
          onPress={onFold}
        />
      )}
    </FeedCell>
  );
}
