import { useServices } from '@/app/data/services';
import { useEditorSource } from '@/app/entries/queries';
import { BlurredEntry, MissingEntry } from '@/app/entries/UnavailableEntry';
import type { NewEntryParams } from '@/app/entries/useEntryNavigation';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { QueryView } from '@/components/common/QueryView';

import { EntryEditor } from './EntryEditor';
import { createNewDocument } from './newDocument';

export type EditorParams = NewEntryParams & { entryId: string };

export function EditorScreen({ route: { params } }: ScreenProps<EditorParams>) {
  return <EditorLoader key={params.entryId} params={params} />;
}

function EditorLoader({ params }: { params: EditorParams }) {
  const { clock } = useServices();
  const { entryId } = params;
  return (
    <QueryView query={useEditorSource(entryId)}>
      {(source) => {
        if (source.status === 'open') return <EntryEditor source={source} />;
        if (source.status === 'blurred') return <BlurredEntry entryId={entryId} />;

        const document =
          source.status === 'missing' && createNewDocument(entryId, clock.now(), params);
        if (!document) return <MissingEntry />;
        return (
          <EntryEditor
            source={{ edit: { base: document, document }, draftId: null, isNewEntry: true }}
          />
        );
      }}
    </QueryView>
  );
}
