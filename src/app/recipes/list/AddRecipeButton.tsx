import Globe from 'lucide-react-native/icons/globe';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { IconButton } from '@/components/common/Button';
import { MenuDialog } from '@/components/common/MenuDialog';

import { useRecipeNavigation } from '../useRecipeNavigation';

export function AddRecipeButton() {
  const { createRecipe, importRecipe } = useRecipeNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = [
    { label: 'Import from a website', icon: Globe, onPress: importRecipe },
    { label: 'Write or paste a recipe', icon: PenLine, onPress: createRecipe },
  ];
  return (
    <>
      <IconButton
        icon={Plus}
        label="Add recipe"
        variant="primary"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuDialog title="Add a recipe" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
