import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';

import { useOpenTag } from '@/app/tags/useOpenTag';
import { Hexagon } from '@/components/art/Hexagon';
import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { getTagName } from '@/core/tags/tagLabel';
import { describeTagUsage } from '@/core/tagTree/tagUsage';
import type { TagTreeRow } from '@/core/tagTree/treeRows';
import { useLocale } from '@/stores/locale';
import { createThemedStyles, useColors } from '@/stores/theme';

const INDENT_WIDTH = 20;
const MAX_INDENT_DEPTH = 5;

type TagRowProps = {
  row: TagTreeRow;
  onToggle: (tagId: string) => void;
  onOpenMenu: (tagId: string) => void;
};

export function TagRow({ row: { tag, depth, isExpanded }, onToggle, onOpenMenu }: TagRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const openTag = useOpenTag();
  const { formatDay } = useLocale();
  const date = tag.day ? formatDay(tag.day, 'shortWithYear') : undefined;
  const marginLeft = Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;

  return (
    <Row gap="none" style={[styles.row, { marginLeft }]}>
      {isExpanded === null ? (
        <View style={styles.leafMarker}>
          <Hexagon size={11} fill="none" stroke={colors.outline} />
        </View>
      ) : (
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronRight}
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${tag.label}`}
          aria-expanded={isExpanded}
          variant="plain"
          onPress={() => onToggle(tag.id)}
        />
      )}
      <Touchable
        label={describeTagUsage(tag)}
        accessibilityHint={date}
        onPress={() => openTag(tag.id)}
        style={styles.content}
      >
        <Column gap="none" isFlexible>
          <Text numberOfLines={2}>{depth === 0 ? tag.label : getTagName(tag.label)}</Text>
          {date ? <Caption>{date}</Caption> : null}
        </Column>
        <Caption>{tag.entryCount.toLocaleString()}</Caption>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Actions for ${tag.label}`}
        variant="plain"
        onPress={() => onOpenMenu(tag.id)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginBottom: SPACING.small, borderRadius: RADIUS, backgroundColor: colors.panel },
  leafMarker: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    padding: SPACING.small,
  },
}));
