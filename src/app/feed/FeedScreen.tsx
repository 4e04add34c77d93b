import { useNavigation, type NavigationProp } from '@react-navigation/native';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';

import { AddEntryButton } from '@/app/entries/AddEntryButton';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';

import { ActiveFilters } from './ActiveFilters';
import { FeedList } from './FeedList';
import { isFeedFiltered, parseFeedParams, type FeedParams } from './feedParams';
import { FilterDialog } from './FilterDialog';

export function FeedScreen({ route }: ScreenProps<FeedParams | undefined>) {
  const navigation = useNavigation<NavigationProp<{ Feed: FeedParams }>>();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const view = parseFeedParams(route.params);
  const updateParams = (params: FeedParams) => navigation.setParams(params);

  return (
    <Screen
      footer={isFeedFiltered(view) && <ActiveFilters view={view} onChange={updateParams} />}
      actions={
        <>
          <Button
            label="Filter"
            icon={ListFilter}
            isFlexible
            onPress={() => setIsFilterOpen(true)}
          />
          <AddEntryButton />
        </>
      }
    >
      <FeedList key={JSON.stringify(view)} view={view} />
      {isFilterOpen && (
        <FilterDialog view={view} onChange={updateParams} onClose={() => setIsFilterOpen(false)} />
      )}
    </Screen>
  );
}
