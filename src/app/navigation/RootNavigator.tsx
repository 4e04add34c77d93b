import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CaptureHost } from '@/app/capture/CaptureHost';
import { listScreenConfigs } from '@/app/routing/routeTypes';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { FADE_DURATION_MS } from '@/constants/motion';
import { useReducedMotionStore } from '@/stores/reducedMotion';

import { GlobalShortcuts } from './GlobalShortcuts';
import { LINKING } from './linking';
import { PaneShell } from './PaneShell';
import { PhoneScreenFrame } from './PhoneScreenFrame';
import { ROUTES } from './routes';
import { SectionNavigator } from './SectionNavigator';

const Stack = createNativeStackNavigator<ParamListBase>();

const TRANSPARENT_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

function formatWindowTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} | Daystrand` : 'Daystrand';
}

export function RootNavigator() {
  const { usesPanes } = useWindowLayout();
  const isMotionReduced = useReducedMotionStore((state) => state.isEnabled);

  return (
    <NavigationContainer
      linking={LINKING}
      theme={TRANSPARENT_THEME}
      documentTitle={{ formatter: formatWindowTitle }}
    >
      <Stack.Navigator
        layout={usesPanes ? (props) => <PaneShell {...props} /> : undefined}
        screenLayout={
          usesPanes ? undefined : ({ children }) => <PhoneScreenFrame>{children}</PhoneScreenFrame>
        }
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'fade',
          animationDuration: FADE_DURATION_MS,
        }}
      >
        <Stack.Screen name="Sections" component={SectionNavigator} />
        {listScreenConfigs(ROUTES).map((config) => (
          <Stack.Screen key={config.name} {...config} />
        ))}
      </Stack.Navigator>
      <GlobalShortcuts />
      <CaptureHost />
    </NavigationContainer>
  );
}
