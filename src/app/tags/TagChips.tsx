import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Stack';
import type { Tag } from '@/core/tags/tagLabel';

import { useEntryTags } from './queries';
import { useOpenTag } from './useOpenTag';

/** Chips for a wrapping row. Pressing one filters the feed. */
export function TagChips({ tags }: { tags: readonly Tag[] }) {
  const openTag = useOpenTag();
  return tags.map(({ id, label }) => <Chip key={id} text={label} onPress={() => openTag(id)} />);
}

export function EntryTagChips({ entryId }: { entryId: string }) {
  const { data: tags = [] } = useEntryTags(entryId);
  if (tags.length === 0) return null;
  return (
    <Row role="group" aria-label="Tags" isWrapping>
      <TagChips tags={tags} />
    </Row>
  );
}
