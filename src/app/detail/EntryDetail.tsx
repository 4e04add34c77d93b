import { EntryHeader } from '@/app/entries/EntryHeader';
import { MealDetailContent } from '@/app/meals/entrySlots';
import { createLazyScreen } from '@/app/routing/lazyScreen';
import { ScrollScreen } from '@/components/common/Screen';
import { Spacer } from '@/components/common/Spacer';
import { Text } from '@/components/common/Text';
import { BackButton } from '@/components/ui/BackButton';
import type { Entry } from '@/core/entries/entry';

import { EditEntryButton, EntryMenuButton } from './EntryActions';

const ChecklistDetail = createLazyScreen(
  () => import('@/app/checklists/ChecklistDetail'),
  'ChecklistDetail',
);

export function EntryDetail({ entry }: { entry: Entry }) {
  if (entry.contentKind === 'checklist') {
    return (
      <ChecklistDetail
        entry={entry}
        headerContent={null}
        footerContent={null}
        entryActions={<EntryMenuButton entry={entry} />}
      />
    );
  }

  return (
    <ScrollScreen
      header={<EntryHeader entry={entry} />}
      actions={
        <>
          <BackButton />
          <Spacer />
          <EntryMenuButton entry={entry} />
          <EditEntryButton entry={entry} />
        </>
      }
    >
      {entry.contentKind === 'meal' && <MealDetailContent entry={entry} />}
      <Text variant="prose" selectable>
        {entry.body}
      </Text>
    </ScrollScreen>
  );
}
