import { useId } from 'react';

import { useRead } from '@/app/data/useRead';
import { BlurredEntry, MissingEntry } from '@/app/entries/UnavailableEntry';
import { QueryView } from '@/components/common/QueryView';
import { getTemplateEdit, type TemplateEditRequest } from '@/core/templates/templateEdit';

import { EntryEditor } from './EntryEditor';

export function EditorFromTemplate(request: TemplateEditRequest) {
  const query = useRead(
    ['templateEdit', request, useId()],
    (reader) => getTemplateEdit(reader, request),
    {
      // Once it is open, the editor owns the document.
      enabled: ({ state }) => state.data?.status !== 'open',
      isAlwaysSubscribed: true,
      gcTime: 0,
    },
  );
  return (
    <QueryView query={query}>
      {(source) => {
        if (source.status === 'open') return <EntryEditor source={source} />;
        if (source.status === 'blurred') return <BlurredEntry entryId={request.templateId} />;
        return <MissingEntry />;
      }}
    </QueryView>
  );
}
