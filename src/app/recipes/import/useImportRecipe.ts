import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { loadPageRecipe, type PageSource } from '@/core/recipes/import/importRecipe';
import { createRecipeDraft, storeRecipeDraft } from '@/core/recipes/recipeDrafts';
import { findPageUrl } from '@/core/recipes/sourceUrl';
import { useLocale } from '@/stores/locale';

/** Reads a page into a draft and opens it in the editor. A `null` source starts an empty draft. */
export function useImportRecipe(link: string) {
  const navigation = useNavigation();
  const { database, generateId, pageFetcher } = useServices();
  const { decimalSeparator } = useLocale();

  const { mutate, isPending, error } = useMutation({
    async mutationFn(source: PageSource | null) {
      const content = source ? await loadPageRecipe(pageFetcher, source) : undefined;
      const sourceUrl = findPageUrl(link) ?? '';
      const draft = createRecipeDraft({ id: generateId(), sourceUrl, content }, decimalSeparator);
      await database.write((writer) => storeRecipeDraft(writer, draft));
      return draft.id;
    },
  });

  function startImport(source: PageSource | null) {
    mutate(source, {
      onSuccess: (recipeId) =>
        navigation.dispatch(StackActions.replace('RecipeEditor', { recipeId })),
    });
  }

  return { startImport, isPending, error };
}
