import Square from 'lucide-react-native/icons/square';

import { getItemName, getNoteExcerpt } from '@/app/checklists/itemLabels';
import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { Panel } from '@/components/common/Panel';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { buildItemTree } from '@/core/checklists/itemTree';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { countDaysBetween } from '@/core/time/days';

// The preview is not virtualised.
const MAX_RENDERED_ITEM_COUNT = 100;
const MAX_INDENTED_DEPTH = 5;

function describeDueOffset(dayCount: number): string {
  if (dayCount === 0) return 'Due the same day';
  return `Due ${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'later' : 'earlier'}`;
}

export function ItemsPreview({ document: { entry, checklistItems } }: { document: EntryDocument }) {
  const nodes = [...buildItemTree(checklistItems).nodesById.values()];
  const omittedCount = nodes.length - MAX_RENDERED_ITEM_COUNT;
  return (
    <Column role="group" aria-label="Items">
      {nodes.slice(0, MAX_RENDERED_ITEM_COUNT).map(({ item, depth }) => {
        const marginLeft = Math.min(depth, MAX_INDENTED_DEPTH) * SPACING.section;
        const caption = joinLabels(
          item.dueDay && describeDueOffset(countDaysBetween(entry.day, item.dueDay)),
          getNoteExcerpt(item.note),
        );
        return (
          <Panel key={item.id} style={{ marginLeft }}>
            <Row gap="medium">
              <Icon icon={Square} color="secondaryText" />
              <Column gap="none" isFlexible>
                <Text variant="prose">{getItemName(item)}</Text>
                {caption !== '' && <Caption numberOfLines={2}>{caption}</Caption>}
              </Column>
            </Row>
          </Panel>
        );
      })}
      {omittedCount > 0 && <Caption>{`And ${formatCount(omittedCount, 'more item')}`}</Caption>}
    </Column>
  );
}
