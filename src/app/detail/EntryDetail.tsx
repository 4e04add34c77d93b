import { EntryHeader } from '@/app/entries/EntryHeader';
import { ScrollScreen } from '@/components/common/Screen';
import { Spacer } from '@/components/common/Spacer';
import { Text } from '@/components/common/Text';
import { BackButton } from '@/components/ui/BackButton';
import type { Entry } from '@/core/entries/entry';

import { EditEntryButton, EntryMenuButton } from './EntryActions';

export function EntryDetail({ entry }: { entry: Entry }) {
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
      <Text variant="prose" selectable>
        {entry.body}
      </Text>
    </ScrollScreen>
  );
}
