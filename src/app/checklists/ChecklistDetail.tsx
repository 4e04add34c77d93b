import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { EntryHeader } from '@/app/entries/EntryHeader';
import { Button } from '@/components/common/Button';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { Spacer } from '@/components/common/Spacer';
import { Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { BackButton } from '@/components/ui/BackButton';
import { getProgress } from '@/core/checklists/outlineRows';
import type { Entry } from '@/core/entries/entry';

import { EditingToolbar } from './EditingToolbar';
import { ItemDetailsDialog } from './ItemDetailsDialog';
import { OutlineList } from './OutlineList';
import { ProgressSummary } from './ProgressSummary';
import { QuickAddField } from './QuickAddField';
import { useOutline, type OutlineSource } from './useOutline';
import { useQuickAdd } from './useQuickAdd';
import { useStoredItems } from './useStoredItems';
import { ViewControls } from './ViewControls';

export type ChecklistDetailProps = {
  entry: Entry;
  /** Scrolls above the items. */
  headerContent?: ReactNode;
  /** Scrolls below the items. */
  footerContent?: ReactNode;
  entryActions: ReactNode;
};

/** The detail screen of a checklist. Mount it with `entry.id` as its key. */
export function ChecklistDetail(props: ChecklistDetailProps) {
  const entryId = props.entry.id;
  const { query, hasFailed, enqueueBatch, retryWrite } = useStoredItems(entryId);
  return (
    <QueryView query={query}>
      {(items) => (
        <ChecklistScreen
          {...props}
          source={{ entryId, items, onEdit: enqueueBatch }}
          onRetryWrite={hasFailed ? retryWrite : undefined}
        />
      )}
    </QueryView>
  );
}

type ChecklistScreenProps = ChecklistDetailProps & {
  source: OutlineSource;
  /** Set while some edits are not stored because a write failed. */
  onRetryWrite: (() => void) | undefined;
};

function ChecklistScreen({
  entry,
  headerContent,
  footerContent,
  entryActions,
  source,
  onRetryWrite,
}: ChecklistScreenProps) {
  const { isWide } = useWindowLayout();
  const outline = useOutline(source);
  const { quickAddText, changeQuickAddText, submitQuickAdd } = useQuickAdd(outline);
  const { editedRow } = outline;
  const progress = getProgress([...outline.tree.nodesById.values()]);

  return (
    <Screen
      header={
        <EntryHeader
          entry={entry}
          trailing={<ProgressSummary progress={progress} ringSize={40} />}
        />
      }
      footer={
        <>
          {onRetryWrite && (
            <Button
              label="Changes not saved. Try again"
              icon={RotateCw}
              variant="danger"
              onPress={onRetryWrite}
            />
          )}
          {editedRow && <EditingToolbar outline={outline} node={editedRow.node} />}
        </>
      }
      actions={
        // Above a phone's keyboard there is room for one bar only.
        (isWide || !editedRow) && (
          <>
            <BackButton />
            <QuickAddField
              text={quickAddText}
              buttonVariant="primary"
              onChangeText={changeQuickAddText}
              onSubmit={submitQuickAdd}
            />
          </>
        )
      }
    >
      <Row gap="none">
        {progress.totalCount > 0 && <ViewControls outline={outline} />}
        <Spacer />
        <Row>{entryActions}</Row>
      </Row>
      <OutlineList outline={outline} headerContent={headerContent} footerContent={footerContent} />
      <ItemDetailsDialog outline={outline} />
    </Screen>
  );
}
