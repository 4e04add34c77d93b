import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import type { NewEntryParams } from '@/app/entries/useEntryNavigation';
import { prepareMealDocument } from '@/core/meals/prepareMeal';
import { showToast } from '@/stores/toast';
import { useViewerStore } from '@/stores/viewer';

/** Saves the draft and goes to the entry's detail, unless the entry is now hidden. */
export function useSaveEntry(draft: EntryDraft) {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<{ EntryEditor: NewEntryParams }>>();
  const canSeeHidden = useViewerStore((viewer) => viewer.canSeeHidden);
  const { entry } = draft.document;

  function leaveEditor() {
    if (entry.isHidden && !canSeeHidden) {
      navigation.dispatch(StackActions.popToTop());
      showToast({ message: 'Saved and hidden. “Show hidden” in Settings shows it again.' });
    } else if (params.afterSave === 'back') {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.popTo('Entry', { entryId: entry.id }));
    }
  }

  return useMutation({
    mutationFn: () => draft.commitDocument(prepareMealDocument),
    onSuccess: leaveEditor,
  });
}
