import { EntryAttachments } from '@/app/attachments/EntryAttachments';
import { EntryHeader } from '@/app/entries/EntryHeader';
import { MealDetailContent } from '@/app/meals/entrySlots';
import { SavedOverlapNotice } from '@/app/planner/SavedOverlapNotice';
import { ReplyField } from '@/app/replies/ReplyField';
import { ReplyThread } from '@/app/replies/ReplyThread';
import { createLazyScreen } from '@/app/routing/lazyScreen';
import { RowDetail, RowHeader } from '@/app/tables/entry/RowDetail';
import { EntryTagChips } from '@/app/tags/TagChips';
import { EntryBody } from '@/app/writing/EntryBody';
import { ScrollScreen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { BackButton } from '@/components/ui/BackButton';
import { SPACING } from '@/constants/layout';
import { getTimeRange, type Entry } from '@/core/entries/entry';
import { createThemedStyles } from '@/stores/theme';

import { EditEntryButton, EntryMenuButton } from './EntryActions';

export const ChecklistDetail = createLazyScreen(
  () => import('@/app/checklists/ChecklistDetail'),
  'ChecklistDetail',
);

export function EntryDetail({ entry }: { entry: Entry }) {
  const styles = useStyles();
  const range = getTimeRange(entry);
  const content = (
    <>
      {range && <SavedOverlapNotice entryId={entry.id} range={range} />}
      <EntryBody entry={entry} />
      <EntryAttachments entryId={entry.id} />
      <EntryTagChips entryId={entry.id} />
    </>
  );
  const replies = <ReplyThread entryId={entry.id} />;
  const menuButton = <EntryMenuButton entry={entry} />;

  if (entry.contentKind === 'checklist') {
    return (
      <ChecklistDetail
        entry={entry}
        headerContent={content}
        footerContent={
          <Column gap="large" style={styles.checklistReplies}>
            {replies}
            <Row>
              <ReplyField entryId={entry.id} />
            </Row>
          </Column>
        }
        entryActions={menuButton}
      />
    );
  }

  return (
    <ScrollScreen
      header={entry.tableId ? <RowHeader entry={entry} /> : <EntryHeader entry={entry} />}
      actions={
        <>
          <BackButton />
          <ReplyField entryId={entry.id}>
            {menuButton}
            <EditEntryButton entry={entry} />
          </ReplyField>
        </>
      }
    >
      {entry.contentKind === 'row' && <RowDetail entry={entry} />}
      {entry.contentKind === 'meal' && <MealDetailContent entry={entry} />}
      {content}
      {replies}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Without the rule, the reply field looks like the field for the next item.
  checklistReplies: {
    marginTop: SPACING.large,
    paddingTop: SPACING.section,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
