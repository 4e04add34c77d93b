import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParamListBase } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';

import { listScreenConfigs } from '@/app/routing/routeTypes';
import { useWindowLayout } from '@/components/common/useWindowLayout';

import { MoreScreen } from './MoreScreen';
import { SECTIONS } from './routes';
import { ScreenLayer } from './ScreenLayer';
import { TabBar } from './TabBar';
import { usePreloadedSections } from './usePreloadedSections';

const Tabs = createBottomTabNavigator<ParamListBase>();

const SelectedRouteKeyContext = createContext<string | undefined>(undefined);

export function SectionNavigator() {
  const { isWide } = useWindowLayout();
  const preloadedNames = usePreloadedSections();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedNames.includes(route.name),
      })}
      layout={({ state, children }) => (
        <SelectedRouteKeyContext value={state.routes[state.index]?.key}>
          {children}
        </SelectedRouteKeyContext>
      )}
      screenLayout={({ route, children }) => (
        <SectionFrame routeKey={route.key}>{children}</SectionFrame>
      )}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      {listScreenConfigs(SECTIONS).map((config) => (
        <Tabs.Screen key={config.name} {...config} />
      ))}
      <Tabs.Screen name="More" component={MoreScreen} options={{ title: 'More' }} />
    </Tabs.Navigator>
  );
}

// `useIsFocused` would be false for a list that is shown beside its detail.
function SectionFrame({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isSelected = use(SelectedRouteKeyContext) === routeKey;
  return <ScreenLayer isVisible={isSelected}>{children}</ScreenLayer>;
}
