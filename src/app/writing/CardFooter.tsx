import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet } from 'react-native';

import { TagChips } from '@/app/tags/TagChips';
import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import type { Tag } from '@/core/tags/tagLabel';
import { formatCount } from '@/core/text/formatCount';

const MAX_CHIP_COUNT = 4;

/** The last row of a card: its tags and its number of replies. */
export function CardFooter({ tags, replyCount }: { tags: readonly Tag[]; replyCount: number }) {
  if (tags.length === 0 && replyCount === 0) return null;
  const overflowCount = tags.length - MAX_CHIP_COUNT;
  return (
    <Row isWrapping>
      <TagChips tags={tags.slice(0, MAX_CHIP_COUNT)} />
      {overflowCount > 0 && <Caption>{`${overflowCount} more`}</Caption>}
      {replyCount > 0 && (
        <Row style={styles.replies}>
          <Icon icon={CornerDownRight} size={16} color="secondaryText" />
          <Caption>{formatCount(replyCount, 'reply', 'replies')}</Caption>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ replies: { marginLeft: 'auto' } });
