import { StackActions, useNavigation } from '@react-navigation/native';

import { useServices } from '@/app/data/services';
import type { EntryKind } from '@/core/entries/entry';
import type { OpenTemplate } from '@/core/templates/templates';
import type { Day } from '@/core/time/days';
import { revealEntry } from '@/stores/viewer';

export type TemplateParams = { templateId: string };

/** A new template starts as a copy of the entry `sourceEntryId`, or else as an empty `kind`. */
export type TemplateEditorParams = TemplateParams & {
  sourceEntryId?: string;
  kind?: string;
  /** "back" returns to the previous screen on Save, instead of opening the preview. */
  afterSave?: string;
};

export function useTemplateNavigation() {
  const navigation = useNavigation();
  const { generateId } = useServices();

  /** Returns the id that the template has once it is saved. */
  function createTemplate(kind: EntryKind, afterSave?: 'back'): string {
    const params: TemplateEditorParams = { templateId: generateId(), kind, afterSave };
    // `navigate` would reuse an open editor, and drop its unsaved changes.
    navigation.dispatch(StackActions.push('TemplateEditor', params));
    return params.templateId;
  }

  /** Replaces the screen with the editor of a new entry on `day`. */
  function startFromTemplate({ id, document }: OpenTemplate, day: Day): void {
    const entryId = generateId();
    if (document.entry.isBlurred) revealEntry(entryId);
    navigation.dispatch(StackActions.replace('EntryEditor', { entryId, fromTemplateId: id, day }));
  }

  return {
    createTemplate,
    startFromTemplate,
    openTemplate: (templateId: string) =>
      navigation.navigate('Template', { templateId }, { pop: true }),
    editTemplate: (templateId: string, afterSave?: 'back') =>
      navigation.navigate('TemplateEditor', { templateId, afterSave }),
  };
}
