import { StackActions, useNavigation } from '@react-navigation/native';

import type { OpenTemplate } from '@/core/templates/templates';
import type { Day } from '@/core/time/days';
import { revealEntry } from '@/stores/viewer';

import { useCreateDraftFromTemplate } from './queries';

/** Returns a function that replaces the screen with the editor of a new entry on `day`. */
export function useStartFromTemplate() {
  const navigation = useNavigation();
  const createDraft = useCreateDraftFromTemplate();

  return (template: OpenTemplate, day: Day) => {
    function openEditor(entryId: string) {
      if (template.document.entry.isBlurred) revealEntry(entryId);
      navigation.dispatch(StackActions.replace('EntryEditor', { entryId }));
    }
    if (createDraft.isPending) return;
    createDraft.mutate({ templateId: template.id, day }, { onSuccess: openEditor });
  };
}
