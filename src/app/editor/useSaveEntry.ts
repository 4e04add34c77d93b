import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { showToast } from '@/stores/toast';
import { useViewerStore } from '@/stores/viewer';

/** Saves the draft and goes to the entry's detail, unless the entry is now hidden. */
export function useSaveEntry(draft: EntryDraft) {
  const navigation = useNavigation();
  const canSeeHidden = useViewerStore((viewer) => viewer.canSeeHidden);
  const { entry } = draft.document;

  function leaveEditor() {
    if (entry.isHidden && !canSeeHidden) {
      navigation.dispatch(StackActions.popToTop());
      showToast({ message: 'Saved and hidden. “Show hidden” in Settings shows it again.' });
    } else {
      navigation.dispatch(StackActions.popTo('Entry', { entryId: entry.id }));
    }
  }

  return useMutation({ mutationFn: () => draft.commitDocument(), onSuccess: leaveEditor });
}
