import { useServices } from '@/app/data/services';
import { useEditorSource } from '@/app/entries/queries';
import { BlurredEntry, MissingEntry } from '@/app/entries/UnavailableEntry';
import type { NewEntryParams } from '@/app/entries/useEntryNavigation';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { QueryView } from '@/components/common/QueryView';
import { useViewerStore } from '@/stores/viewer';

import { EditorFromTemplate } from './EditorFromTemplate';
import { EntryEditor } from './EntryEditor';
import { HiddenDraft } from './HiddenDraft';
import { createNewDocument } from './newDocument';

export type EditorParams = NewEntryParams & { entryId: string; fromTemplateId?: string };

export function EditorScreen({ route: { params } }: ScreenProps<EditorParams>) {
  // When access is withdrawn, remounting stores the draft before it is read again.
  const generation = useViewerStore((viewer) => viewer.generation);
  return <EditorLoader key={`${params.entryId}/${generation}`} params={params} />;
}

function EditorLoader({ params }: { params: EditorParams }) {
  const { clock } = useServices();
  const { entryId } = params;
  return (
    <QueryView query={useEditorSource(entryId)}>
      {(source) => {
        if (source.status === 'open') return <EntryEditor source={source} />;
        if (source.status === 'blurred') return <BlurredEntry entryId={entryId} />;
        if (source.status === 'hiddenDraft') return <HiddenDraft />;
        if (source.status === 'missing' && params.fromTemplateId) {
          return (
            <EditorFromTemplate
              entryId={entryId}
              templateId={params.fromTemplateId}
              day={params.day}
            />
          );
        }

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
