import { Text } from '@/components/common/Text';
import { Spans } from '@/components/ui/markdown/Spans';
import { getEntryName } from '@/constants/entryKinds';
import type { Entry } from '@/core/entries/entry';
import { listExcerptSpans } from '@/core/markdown/excerpt';

export function TextCardContent({ entry }: { entry: Entry }) {
  const spans = listExcerptSpans(entry.body);
  const hasHeading = entry.title.trim() !== '' || spans.length === 0;
  return (
    <>
      {hasHeading && (
        <Text variant="heading" numberOfLines={2}>
          {getEntryName(entry)}
        </Text>
      )}
      {spans.length > 0 && (
        <Text variant="prose" numberOfLines={4}>
          <Spans spans={spans} />
        </Text>
      )}
    </>
  );
}
