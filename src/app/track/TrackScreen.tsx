import { useNavigation, type NavigationProp } from '@react-navigation/native';

import { AddWidgetButton } from '@/app/dashboard/AddWidgetButton';
import { DashboardView } from '@/app/dashboard/DashboardView';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { AddTableButton, TablesView } from '@/app/tables/TablesView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';

export type TrackParams = { tab?: string };

const TABS = [
  {
    value: 'dashboard',
    label: 'Dashboard',
    subtitle: 'Tap any number to see its entries',
    View: DashboardView,
    AddButton: AddWidgetButton,
  },
  {
    value: 'tables',
    label: 'Tables',
    subtitle: 'Each row is also an entry in your feed',
    View: TablesView,
    AddButton: AddTableButton,
  },
] as const;

export function TrackScreen({ route }: ScreenProps<TrackParams | undefined>) {
  const navigation = useNavigation<NavigationProp<{ Track: TrackParams }>>();
  const tab = TABS.find(({ value }) => value === route.params?.tab) ?? TABS[0];
  return (
    <Screen
      isFullWidth
      header={<ScreenHeader title={tab.label} subtitle={tab.subtitle} />}
      actions={
        <>
          <SegmentedControl
            label="Track"
            role="tab"
            options={TABS}
            value={tab.value}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
          <tab.AddButton />
        </>
      }
    >
      <tab.View />
    </Screen>
  );
}
