import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { UpdatePastMealsDialog } from '@/app/foods/UpdatePastMealsDialog';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { Button } from '@/components/common/Button';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { Option } from '@/components/common/Select';
import { BackButton } from '@/components/ui/BackButton';
import { getFieldError } from '@/core/errors/userError';
import { NUTRIENTS } from '@/core/nutrition/nutrition';
import type { RecipeDraft } from '@/core/recipes/recipeDrafts';
import { getSiteName } from '@/core/recipes/sourceUrl';
import { joinLabels } from '@/core/text/joinLabels';

import { DiscardDraftButton } from './DiscardDraftButton';
import { NutritionTab } from './NutritionTab';
import { RecipeFields } from './RecipeFields';
import {
  RECIPE_FIELDS,
  useCommitRecipeDraft,
  useOpenedRecipeDraft,
  useStoreRecipeDraft,
} from '../queries';
import type { RecipeEditorParams, RecipeEditorTab } from '../useRecipeNavigation';

const TABS: Option<RecipeEditorTab>[] = [
  { label: 'Recipe', value: 'recipe' },
  { label: 'Nutrition', value: 'nutrition' },
];

export function RecipeEditorScreen({ route: { params } }: ScreenProps<RecipeEditorParams>) {
  const initialTab = params.tab === 'nutrition' ? 'nutrition' : 'recipe';
  return (
    <QueryView query={useOpenedRecipeDraft(params.recipeId)}>
      {({ draft, isStored }) => (
        <RecipeEditor
          key={draft.id}
          initialDraft={draft}
          initialTab={initialTab}
          isResumed={isStored}
        />
      )}
    </QueryView>
  );
}

type RecipeEditorProps = {
  initialDraft: RecipeDraft;
  initialTab: RecipeEditorTab;
  isResumed: boolean;
};

function RecipeEditor({ initialDraft, initialTab, isResumed }: RecipeEditorProps) {
  const navigation = useNavigation();
  const [draft, setDraft] = useState(initialDraft);
  const [tab, setTab] = useState(initialTab);
  const storeDraft = useStoreRecipeDraft();
  const commitDraft = useCommitRecipeDraft();
  const hasDraft = isResumed || draft !== initialDraft;
  const draftStatus = storeDraft.isError ? 'Draft not saved' : 'Draft saved';

  function updateDraft(values: Partial<RecipeDraft>) {
    const nextDraft = { ...draft, ...values };
    setDraft(nextDraft);
    storeDraft.mutate(nextDraft);
    commitDraft.reset();
  }

  function closeEditor() {
    if (draft.base) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Recipe', { recipeId: draft.id }));
  }

  function showInvalidField(error: unknown) {
    if (RECIPE_FIELDS.some((field) => getFieldError(error, field))) setTab('recipe');
    if (NUTRIENTS.some((field) => getFieldError(error, field))) setTab('nutrition');
  }

  const TabContent = tab === 'recipe' ? RecipeFields : NutritionTab;
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={draft.base ? 'Edit recipe' : 'New recipe'}
          subtitle={joinLabels(
            draft.base?.title ?? getSiteName(draft.sourceUrl),
            hasDraft ? draftStatus : 'No changes',
          )}
          trailing={hasDraft && <DiscardDraftButton draft={draft} />}
        />
      }
      actions={
        <>
          <BackButton />
          <SegmentedControl
            label="Editor"
            role="tab"
            options={TABS}
            value={tab}
            onChange={setTab}
          />
          <Button
            label="Save"
            shortcut="save"
            variant="primary"
            isDisabled={commitDraft.isPending || commitDraft.isSuccess}
            onPress={() => commitDraft.mutate(draft, { onError: showInvalidField })}
          />
        </>
      }
    >
      <TabContent draft={draft} error={commitDraft.error} onChange={updateDraft} />
      {commitDraft.isSuccess && (
        <UpdatePastMealsDialog source={{ recipeId: draft.id }} onClose={closeEditor} />
      )}
    </ScrollScreen>
  );
}
