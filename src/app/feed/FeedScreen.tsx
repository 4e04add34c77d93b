import { useNavigation, type NavigationProp } from '@react-navigation/native';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';

import { BackupReminder } from '@/app/backup/BackupReminder';
import { AddEntryButton } from '@/app/entries/AddEntryButton';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { SyncNotice } from '@/app/sync/SyncNotice';
import { IconButton } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { setFeedLayout, useFeedLayout } from '@/stores/feedLayout';

import { ActiveFilters } from './ActiveFilters';
import { FeedList } from './FeedList';
import { isFeedFiltered, parseFeedParams, type FeedParams } from './feedParams';
import { FilterDialog } from './FilterDialog';
import { SearchButton } from './SearchButton';

export function FeedScreen({ route }: ScreenProps<FeedParams | undefined>) {
  const navigation = useNavigation<NavigationProp<{ Feed: FeedParams }>>();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const isWaterfall = useFeedLayout() === 'waterfall';
  const view = parseFeedParams(route.params);
  const updateParams = (params: FeedParams) => navigation.setParams(params);

  return (
    <Screen
      isFullWidth={isWaterfall}
      footer={
        <>
          <SyncNotice />
          <BackupReminder />
          {isFeedFiltered(view) && <ActiveFilters view={view} onChange={updateParams} />}
        </>
      }
      actions={
        <>
          <SearchButton />
          <IconButton
            icon={ListFilter}
            label="Filter"
            isActive={isFeedFiltered(view)}
            onPress={() => setIsFilterOpen(true)}
          />
          <IconButton
            role="switch"
            icon={LayoutDashboard}
            label="Waterfall layout"
            aria-checked={isWaterfall}
            isActive={isWaterfall}
            onPress={() => setFeedLayout(isWaterfall ? 'list' : 'waterfall')}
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
