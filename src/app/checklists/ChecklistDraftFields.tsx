import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { SPACING } from '@/constants/layout';
import { formatCount } from '@/core/text/formatCount';

import { EditingToolbar } from './EditingToolbar';
import { ItemDetailsDialog } from './ItemDetailsDialog';
import { getDetailsLabel } from './itemLabels';
import { ItemRow } from './ItemRow';
import { QuickAddField } from './QuickAddField';
import { getIndentWidth } from './rowLayout';
import { useDraftItems } from './useDraftItems';
import { useOutline } from './useOutline';

// The editor's scroll view is not virtualised.
const MAX_RENDERED_ROW_COUNT = 60;

/** The items of a checklist inside the entry editor. */
export function ChecklistDraftFields({ draft }: { draft: EntryDraft }) {
  const { source, quickAddText, changeQuickAddText, submitQuickAdd } = useDraftItems(draft);
  const outline = useOutline(source);
  const [listWidth, setListWidth] = useState(useWindowDimensions().width);
  const { cursor, editedRow, runCommand, changeText } = outline;
  const rows = outline.rows.slice(-MAX_RENDERED_ROW_COUNT);
  const omittedCount = outline.rows.length - rows.length;
  const indentWidth = getIndentWidth(rows, listWidth);

  return (
    <Column gap="none" onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}>
      {omittedCount > 0 && (
        <Caption style={styles.omitted}>
          {`Save to see the ${formatCount(omittedCount, 'earlier item')}.`}
        </Caption>
      )}
      {rows.map((row) => (
        <ItemRow
          key={row.node.item.id}
          row={row}
          indentWidth={indentWidth}
          cursor={cursor}
          onCommand={runCommand}
          onChangeText={changeText}
          trailing={
            <IconButton
              icon={EllipsisVertical}
              label={getDetailsLabel(row.node.item)}
              variant="plain"
              onPress={() => runCommand(row.node.item.id, 'openDetails')}
            />
          }
        />
      ))}
      {editedRow ? (
        <EditingToolbar outline={outline} node={editedRow.node} />
      ) : (
        <Row style={styles.quickAdd}>
          <QuickAddField
            text={quickAddText}
            buttonVariant="outline"
            onChangeText={changeQuickAddText}
            onSubmit={submitQuickAdd}
          />
        </Row>
      )}
      <ItemDetailsDialog outline={outline} />
    </Column>
  );
}

const styles = StyleSheet.create({
  omitted: { paddingBottom: SPACING.medium },
  quickAdd: { alignItems: 'flex-end' },
});
