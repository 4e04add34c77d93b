import { View } from 'react-native';

import { Checkbox } from '@/components/common/Checkbox';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import type { Block, ListItem } from '@/core/markdown/blocks';
import { joinSpans } from '@/core/markdown/spans';
import type { Task } from '@/core/markdown/tasks';
import { createThemedStyles } from '@/stores/theme';

import { MarkdownTable } from './MarkdownTable';
import { Spans, type SpanActions } from './Spans';
import { CODE_TEXT_STYLE } from './spanTextStyle';

export type MarkdownActions = SpanActions & { onChangeTask: (task: Task) => void };

type MarkdownBlocksProps = { blocks: readonly Block[]; actions: MarkdownActions };

export function MarkdownBlocks({ blocks, actions }: MarkdownBlocksProps) {
  return blocks.map((block, index) => <BlockView key={index} block={block} actions={actions} />);
}

function BlockView({ block, actions }: { block: Block; actions: MarkdownActions }) {
  const styles = useStyles();
  switch (block.type) {
    case 'paragraph':
      return (
        <Text variant="prose" selectable>
          <Spans spans={block.spans} actions={actions} />
        </Text>
      );
    case 'heading':
      return (
        // Level 1 is the screen's title.
        <Text variant="prose" role="heading" aria-level={Math.max(block.level, 2)} selectable>
          <Spans spans={block.spans} actions={actions} />
        </Text>
      );
    case 'quote':
      return (
        <Column gap="medium" style={styles.quote}>
          <MarkdownBlocks blocks={block.blocks} actions={actions} />
        </Column>
      );
    case 'list':
      return (
        <View role="list">
          {block.items.map((item, index) => (
            <ListItemView key={index} item={item} actions={actions} />
          ))}
        </View>
      );
    case 'code':
      return (
        <Text variant="prose" selectable style={styles.code}>
          {block.text}
        </Text>
      );
    case 'table':
      return <MarkdownTable table={block} actions={actions} />;
    case 'rule':
      return <View role="separator" style={styles.rule} />;
  }
}

function ListItemView({ item, actions }: { item: ListItem; actions: MarkdownActions }) {
  const styles = useStyles();
  const { ordinal, task, blocks } = item;
  const [firstBlock, ...otherBlocks] = blocks;

  if (!task || firstBlock?.type !== 'paragraph') {
    return (
      <View role="listitem" style={styles.item}>
        <Text variant="prose" color="secondaryText" aria-hidden={!ordinal} style={styles.marker}>
          {ordinal ?? '•'}
        </Text>
        <Column gap="none" isFlexible>
          <MarkdownBlocks blocks={blocks} actions={actions} />
        </Column>
      </View>
    );
  }

  return (
    <View role="listitem" style={styles.task}>
      <Checkbox
        label={joinSpans(firstBlock.spans).trim() || 'Task'}
        isChecked={task.isChecked}
        onChange={(isChecked) => actions.onChangeTask({ ...task, isChecked })}
      />
      <Column gap="none" isFlexible>
        <Text
          variant="prose"
          selectable
          style={[styles.taskText, task.isChecked && styles.checked]}
        >
          <Spans spans={firstBlock.spans} actions={actions} />
        </Text>
        <MarkdownBlocks blocks={otherBlocks} actions={actions} />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: { paddingLeft: SPACING.medium + 2, borderLeftWidth: 3, borderColor: colors.hairline },
  code: {
    ...CODE_TEXT_STYLE,
    padding: SPACING.medium,
    borderRadius: RADIUS,
    backgroundColor: colors.field,
  },
  rule: { height: 1, marginVertical: SPACING.small, backgroundColor: colors.hairline },
  item: { flexDirection: 'row', paddingTop: 2 },
  marker: { minWidth: 26, paddingRight: 8, textAlign: 'right' },
  // Aligns the box, and not its larger touch target, with the text above.
  task: { flexDirection: 'row', marginLeft: -SPACING.medium },
  taskText: { paddingVertical: (MIN_TOUCH_SIZE - TEXT_VARIANTS.prose.lineHeight) / 2 },
  checked: { color: colors.secondaryText, textDecorationLine: 'line-through' },
}));
