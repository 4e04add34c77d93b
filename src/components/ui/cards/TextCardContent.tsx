import { Text } from '@/components/common/Text';
import { getEntryName } from '@/constants/entryKinds';
import type { Entry } from '@/core/entries/entry';

export function TextCardContent({ entry }: { entry: Entry }) {
  const body = entry.body.trim();
  const hasHeading = entry.title.trim() !== '' || body === '';
  return (
    <>
      {hasHeading && (
        <Text variant="heading" numberOfLines={2}>
          {getEntryName(entry)}
        </Text>
      )}
      {body !== '' && (
        <Text variant="prose" numberOfLines={4}>
          {body}
        </Text>
      )}
    </>
  );
}
