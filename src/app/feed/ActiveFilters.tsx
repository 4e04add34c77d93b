import X from 'lucide-react-native/icons/x';

import { EventDateChip } from '@/app/tags/EventDateChip';
import { useTagLabel } from '@/app/tags/queries';
import { Caption } from '@/components/common/Caption';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Stack';
import { useLocale } from '@/stores/locale';

import { KIND_OPTIONS, type FeedParams, type FeedView } from './feedParams';

type ActiveFiltersProps = { view: FeedView; onChange: (params: FeedParams) => void };

export function ActiveFilters({ view: { filter, startDay }, onChange }: ActiveFiltersProps) {
  const { formatDay } = useLocale();
  const tagLabel = useTagLabel(filter.tagId);
  const labels: FeedParams = {
    tag: filter.tagId && (tagLabel ?? 'Tag'),
    kind: KIND_OPTIONS.find((option) => option.value === filter.kind)?.label,
    day: startDay && `${formatDay(startDay)} and earlier`,
  };

  return (
    <Row isWrapping>
      <Caption>Showing</Caption>
      {Object.entries(labels).map(([param, text]) =>
        text ? (
          <Chip
            key={param}
            text={text}
            label={`Remove filter: ${text}`}
            trailingIcon={X}
            onPress={() => onChange({ [param]: undefined })}
          />
        ) : null,
      )}
      {filter.tagId ? <EventDateChip tagId={filter.tagId} /> : null}
    </Row>
  );
}
