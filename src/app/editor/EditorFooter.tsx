import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AttachmentButtons } from '@/app/attachments/AttachmentButtons';
import { DraftAttachments } from '@/app/attachments/DraftAttachments';
import { SharedLinkNotice } from '@/app/capture/SharedLinkNotice';
import type { AutosavedDraft } from '@/app/entries/useEntryDraft';
import { UnsupportedGuideNote } from '@/app/guided/GuideButton';
import { OverlapNotice } from '@/app/planner/OverlapNotice';
import { FormatBar } from '@/app/writing/FormatBar';
import type { EditorStore } from '@/app/writing/useMarkdownEditor';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { getTimeRange } from '@/core/entries/entry';
import { describeError, getFieldError } from '@/core/errors/userError';
import { canGuideEntry } from '@/core/guided/guidedSession';

import { PrivacyButtons } from './PrivacyButtons';

type EditorFooterProps = { draft: AutosavedDraft; editor: EditorStore; saveError: Error | null };

export function EditorFooter({ draft, editor, saveError }: EditorFooterProps) {
  const { document, autosave, updateEntry } = draft;
  const range = getTimeRange(document.entry);

  // An invalid time range is already named beside its field.
  const generalError = getFieldError(saveError, 'durationMs') ? null : saveError;
  const error = generalError ?? (autosave.status === 'failed' ? autosave.error : null);

  return (
    <Column>
      {error !== null && <Notice tone="red" icon={TriangleAlert} message={describeError(error)} />}
      {range && (
        <OverlapNotice
          entryId={document.entry.id}
          range={range}
          onMove={({ startAt }) => updateEntry({ startAt })}
        />
      )}
      {draft.isNewEntry && <SharedLinkNotice entry={document.entry} />}
      <DraftAttachments draft={draft} />
      <FormatBar editor={editor}>
        <AttachmentButtons draft={draft} />
        <PrivacyButtons draft={draft} />
      </FormatBar>
      {canGuideEntry(document) && <UnsupportedGuideNote />}
    </Column>
  );
}
