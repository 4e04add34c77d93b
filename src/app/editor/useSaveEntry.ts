import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useIsAttaching } from '@/app/attachments/useAttachFiles';
import type { AutosavedDraft } from '@/app/entries/useEntryDraft';
import type { NewEntryParams } from '@/app/entries/useEntryNavigation';
import type { Writer } from '@/core/database/transaction';
import type { PrepareDocument } from '@/core/drafts/draftSession';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { prepareGuidedDocument } from '@/core/guided/prepareGuided';
import { prepareMealDocument } from '@/core/meals/prepareMeal';
import { prepareRowDocument } from '@/core/tables/rowDocument';
import { showToast } from '@/stores/toast';
import { useViewerStore } from '@/stores/viewer';

/** Each passes through the documents that are not of its kind. */
const PREPARE_STEPS: PrepareDocument[] = [
  prepareMealDocument,
  prepareRowDocument,
  prepareGuidedDocument,
];

async function prepareDocument(writer: Writer, draftDocument: EntryDocument) {
  let document = draftDocument;
  for (const prepare of PREPARE_STEPS) document = await prepare(writer, document);
  return document;
}

/** Saves the draft and goes to the entry's detail, unless the entry is now hidden. */
export function useSaveEntry(draft: AutosavedDraft) {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<{ EntryEditor: NewEntryParams }>>();
  const canSeeHidden = useViewerStore((viewer) => viewer.canSeeHidden);
  const isAttaching = useIsAttaching(draft);
  const { document, commitDocument } = draft;
  const { id: entryId, isHidden } = document.entry;

  function leaveEditor() {
    if (isHidden && !canSeeHidden) {
      navigation.dispatch(StackActions.popToTop());
      showToast({
        message: 'Saved and hidden. “Show hidden” in the feed’s filter shows it again.',
      });
    } else if (params.afterSave === 'back') {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.popTo('Entry', { entryId }));
    }
  }

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => commitDocument(prepareDocument),
    onSuccess: leaveEditor,
  });
  const canSave = !isPending && !isSuccess && !isAttaching;

  function saveEntry() {
    if (canSave) mutate();
  }

  return { saveEntry, canSave, saveError: error };
}
