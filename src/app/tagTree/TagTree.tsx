import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { ListCell } from '@/components/common/ListCell';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import type { TagKind } from '@/core/database/schema/tags';
import type { TagUsage } from '@/core/tagTree/tagUsage';
import { listTreeRows } from '@/core/tagTree/treeRows';
import { formatCount } from '@/core/text/formatCount';

import { TAG_KIND_DETAILS } from './tagKinds';
import { TagRow } from './TagRow';

type TagTreeProps = { tags: readonly TagUsage[]; onOpenMenu: (tagId: string) => void };

export function TagTree({ tags, onOpenMenu }: TagTreeProps) {
  const [collapsedTagIds, setCollapsedTagIds] = useState<string[]>([]);

  function toggleBranch(tagId: string) {
    setCollapsedTagIds((tagIds) =>
      tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId],
    );
  }

  return (
    <FlashList
      role="region"
      aria-label="Tag tree"
      data={listTreeRows(tags, collapsedTagIds)}
      keyExtractor={(row) => (row.type === 'tag' ? row.tag.id : row.kind)}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'tag' ? (
          <TagRow row={row} onToggle={toggleBranch} onOpenMenu={onOpenMenu} />
        ) : (
          <KindHeading kind={row.kind} tagCount={row.tagCount} />
        )
      }
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function KindHeading({ kind, tagCount }: { kind: TagKind; tagCount: number }) {
  const { icon, label } = TAG_KIND_DETAILS[kind];
  return (
    <Row gap="medium" style={styles.heading}>
      <Icon icon={icon} size={18} />
      <Text variant="heading" role="heading" aria-level={2} isFlexible>
        {label}
      </Text>
      <Caption>{formatCount(tagCount, 'tag')}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.medium, paddingBottom: SPACING.small },
});
