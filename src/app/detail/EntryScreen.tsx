import { useEntry } from '@/app/entries/queries';
import { BlurredEntry, MissingEntry } from '@/app/entries/UnavailableEntry';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { QueryView } from '@/components/common/QueryView';

import { EntryDetail } from './EntryDetail';

export type EntryParams = { entryId: string };

export function EntryScreen({ route }: ScreenProps<EntryParams>) {
  const { entryId } = route.params;
  return (
    <QueryView query={useEntry(entryId)}>
      {(entry) => {
        if (!entry) return <MissingEntry />;
        if (entry.access === 'blurred') return <BlurredEntry entryId={entryId} />;
        return <EntryDetail key={entryId} entry={entry} />;
      }}
    </QueryView>
  );
}
