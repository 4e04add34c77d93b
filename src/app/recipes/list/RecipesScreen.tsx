import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Apple from 'lucide-react-native/icons/apple';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { SectionBackButton } from '@/app/routing/SectionBackButton';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextField } from '@/components/common/TextField';
import { formatCount } from '@/core/text/formatCount';

import { AddRecipeButton } from './AddRecipeButton';
import { RecipeCard, RecipeDraftCard } from './RecipeCard';
import { useRecipeDrafts, useRecipeList } from '../queries';
import { useRecipeNavigation } from '../useRecipeNavigation';

const PAGE_SIZE = 30;

export function RecipesScreen() {
  const navigation = useNavigation();
  const [{ query, limit }, setSearch] = useState({ query: '', limit: PAGE_SIZE });
  const list = useRecipeList(query, limit);
  const isSearching = query.trim() !== '';
  const { data: allDrafts = [] } = useRecipeDrafts();
  const drafts = isSearching ? [] : allDrafts;

  function loadNextPage() {
    if (list.data?.recipes.length === limit) setSearch({ query, limit: limit + PAGE_SIZE });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Recipes"
          subtitle={list.data ? formatCount(list.data.totalCount, 'recipe') : ' '}
          trailing={
            <Button
              label="Foods"
              icon={Apple}
              variant="plain"
              onPress={() => navigation.navigate('Foods')}
            />
          }
        />
      }
      actions={
        <>
          <SectionBackButton />
          <TextField
            label="Search recipes"
            placeholder="Search recipes"
            icon={Search}
            returnKeyType="search"
            value={query}
            isFlexible
            onChangeText={(text) => setSearch({ query: text, limit: PAGE_SIZE })}
          />
          <AddRecipeButton />
        </>
      }
    >
      <QueryView query={list}>
        {({ recipes }) =>
          recipes.length + drafts.length === 0 ? (
            <NoRecipes isSearching={isSearching} />
          ) : (
            <FlashList
              role="region"
              aria-label="Recipes"
              data={recipes}
              keyExtractor={(recipe) => recipe.id}
              renderItem={({ item }) => <RecipeCard recipe={item} />}
              ListHeaderComponent={
                <>
                  {drafts.map((draft) => (
                    <RecipeDraftCard key={draft.id} draft={draft} />
                  ))}
                </>
              }
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function NoRecipes({ isSearching }: { isSearching: boolean }) {
  const { importRecipe } = useRecipeNavigation();
  if (isSearching) {
    return (
      <EmptyState
        icon={Search}
        message="No recipe has that title or ingredient. Try fewer words."
      />
    );
  }
  return (
    <EmptyState
      icon={BookOpen}
      message="No recipes yet — import one from a website, or write your own."
    >
      <Button label="Import a recipe" onPress={importRecipe} />
    </EmptyState>
  );
}
