import X from 'lucide-react-native/icons/x';

import { useTagLabel } from '@/app/tags/queries';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Stack';
import { ENTRY_KINDS } from '@/constants/entryKinds';
import type { SearchFilter } from '@/core/search/searchFilter';
import { useLocale } from '@/stores/locale';

export type FilterProps = { filter: SearchFilter; onChange: (filter: SearchFilter) => void };

export function FilterChips({ filter, onChange }: FilterProps) {
  const { formatDay } = useLocale();
  const { kind, tagId, firstDay, lastDay } = filter;
  const labels: Record<keyof SearchFilter, string | undefined> = {
    kind: kind && ENTRY_KINDS[kind].pluralLabel,
    tagId: useTagLabel(tagId),
    firstDay: firstDay && `From ${formatDay(firstDay)}`,
    lastDay: lastDay && `Until ${formatDay(lastDay)}`,
  };

  return (
    <Row isWrapping>
      {Object.entries(labels).map(([name, text]) =>
        text ? (
          <Chip
            key={name}
            text={text}
            label={`Remove filter: ${text}`}
            trailingIcon={X}
            onPress={() => onChange({ ...filter, [name]: undefined })}
          />
        ) : null,
      )}
    </Row>
  );
}
