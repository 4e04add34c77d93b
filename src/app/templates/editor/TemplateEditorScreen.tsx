import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useFileLease } from '@/app/attachments/useFileCleanup';
import { useRead } from '@/app/data/useRead';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { UnsavedChangesGuard } from '@/app/routing/UnsavedChangesGuard';
import { QueryView } from '@/components/common/QueryView';
import type { TemplateInput } from '@/core/templates/saveTemplate';
import { showToast } from '@/stores/toast';
import { useViewerStore } from '@/stores/viewer';

import { getTemplateEditorSource } from './editorSource';
import { TemplateForm } from './TemplateForm';
import { useSaveTemplate } from '../queries';
import { UnavailableTemplate } from '../UnavailableTemplate';
import type { TemplateEditorParams } from '../useTemplateNavigation';

export function TemplateEditorScreen({ route: { params } }: ScreenProps<TemplateEditorParams>) {
  return <TemplateEditor key={params.templateId} params={params} />;
}

function TemplateEditor({ params }: { params: TemplateEditorParams }) {
  const navigation = useNavigation();
  const sourceQuery = useRead(
    ['templateEditorSource', params],
    (reader) => getTemplateEditorSource(reader, params),
    { gcTime: 0 },
  );
  const save = useSaveTemplate();
  // Held above the form, which unmounts while the app is locked.
  const [edited, setEdited] = useState<TemplateInput | null>(null);
  useFileLease(edited?.document.attachments ?? []);
  const saved = save.isSuccess ? save.variables : null;

  // An effect, so that the guard below is already off when the screen closes.
  useEffect(() => {
    if (!saved) return;
    if (saved.document.entry.isHidden && !useViewerStore.getState().canSeeHidden) {
      navigation.dispatch(StackActions.popToTop());
      showToast({
        message: 'Template saved and hidden. “Show hidden” in Settings shows it again.',
      });
    } else if (params.afterSave === 'back') {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.popTo('Template', { templateId: saved.id }));
    }
  }, [saved, navigation, params.afterSave]);

  return (
    <>
      <QueryView query={sourceQuery}>
        {(source) =>
          source?.status === 'open' ? (
            <TemplateForm
              input={edited ?? source}
              error={save.error}
              isSaving={save.isPending}
              onUpdate={(update) => setEdited((current) => update(current ?? source))}
              onSave={() => save.mutate(edited ?? source)}
            />
          ) : (
            <UnavailableTemplate template={source} />
          )
        }
      </QueryView>
      <UnsavedChangesGuard hasChanges={edited !== null && !saved} />
    </>
  );
}
