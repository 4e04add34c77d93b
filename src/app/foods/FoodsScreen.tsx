import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Apple from 'lucide-react-native/icons/apple';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextField } from '@/components/common/TextField';
import { BackButton } from '@/components/ui/BackButton';
import { SPACING } from '@/constants/layout';
import type { Food } from '@/core/foods/food';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { showToast } from '@/stores/toast';

import { FoodCredits } from './FoodCredits';
import { FoodPicker } from './FoodPicker';
import { FoodRow } from './FoodRow';
import { useFoodCount, useFoodPages } from './queries';

export function FoodsScreen() {
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const { data: foodCount = 0 } = useFoodCount();
  const subtitle = joinLabels(foodCount > 0 && formatCount(foodCount, 'food'), 'Values per 100 g');

  function confirmAddedFood(food: Food) {
    setIsAdding(false);
    showToast({ message: `“${food.name}” is in your foods` });
  }

  return (
    <Screen
      header={<ScreenHeader title="Foods" subtitle={subtitle} />}
      actions={
        <>
          <BackButton />
          <TextField
            label="Filter your foods"
            placeholder="Filter foods"
            icon={Search}
            value={query}
            autoCorrect={false}
            isFlexible
            onChangeText={setQuery}
          />
          <IconButton
            icon={Plus}
            label="Add food"
            variant="primary"
            onPress={() => setIsAdding(true)}
          />
        </>
      }
    >
      <FoodList query={query.trim()} />
      {isAdding && (
        <Dialog title="Add a food" onClose={() => setIsAdding(false)}>
          <FoodPicker initialQuery={query} onPick={confirmAddedFood} />
        </Dialog>
      )}
    </Screen>
  );
}

function FoodList({ query }: { query: string }) {
  const navigation = useNavigation();
  const foodPages = useFoodPages(query);
  const emptyMessage =
    query === ''
      ? 'No foods yet — tap + to find or add one.'
      : 'None of your foods match. Tap + to look it up or add it.';

  return (
    <QueryView query={foodPages}>
      {({ pages }) => {
        const foods = pages.flatMap((page) => page.foods);
        if (foods.length === 0) return <EmptyState icon={Apple} message={emptyMessage} />;
        return (
          <FlashList
            data={foods}
            keyExtractor={(food) => food.id}
            renderItem={({ item }) => (
              <View style={styles.item}>
                <FoodRow
                  food={item}
                  onPress={() => navigation.navigate('FoodEditor', { foodId: item.id })}
                />
              </View>
            )}
            ListFooterComponent={<FoodCredits foods={foods} />}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={foodPages.loadNextPage}
          />
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.small } });
