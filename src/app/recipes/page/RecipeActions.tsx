import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Linking } from 'react-native';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { Button, IconButton } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import { Spacer } from '@/components/common/Spacer';
import { BackButton } from '@/components/ui/BackButton';
import type { Recipe } from '@/core/recipes/recipe';
import { getSiteName } from '@/core/recipes/sourceUrl';
import { showErrorToast } from '@/stores/toast';

import { useDeleteRecipe } from '../queries';
import { useRecipeNavigation } from '../useRecipeNavigation';

export function RecipeActions({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation();
  const { createEntry } = useEntryNavigation();
  const { editRecipe } = useRecipeNavigation();
  const deleteRecipe = useDeleteRecipe();
  const [openDialog, setOpenDialog] = useState<'menu' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const siteName = getSiteName(recipe.sourceUrl);
  const openSource = () => void Linking.openURL(recipe.sourceUrl).catch(showErrorToast);
  const items: MenuItem[] = [
    { label: 'Foods and weights', icon: Scale, onPress: () => editRecipe(recipe.id, 'nutrition') },
    ...(siteName
      ? [{ label: `Open on ${siteName}`, icon: ExternalLink, onPress: openSource }]
      : []),
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenDialog('delete') },
  ];

  return (
    <>
      <BackButton />
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenDialog('menu')} />
      <IconButton icon={Pencil} label="Edit" onPress={() => editRecipe(recipe.id)} />
      <Spacer />
      <Button
        label="Plan a meal"
        variant="primary"
        onPress={() => createEntry('meal', { recipeId: recipe.id })}
      />
      {openDialog === 'menu' && <MenuDialog title="Recipe" items={items} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete this recipe?"
          message="Meals made from it keep their figures. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteRecipe.mutate(recipe.id, { onSuccess: () => navigation.goBack() })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
