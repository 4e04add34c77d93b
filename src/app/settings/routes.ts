import Settings from 'lucide-react-native/icons/settings';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { RouteTable, SectionTable } from '@/app/routing/routeTypes';

export type SettingsSectionParams = { Settings: undefined };

export const SETTINGS_SECTIONS: SectionTable<SettingsSectionParams> = {
  Settings: {
    path: 'settings',
    title: 'Settings',
    description: 'Appearance, privacy and your data',
    icon: Settings,
    component: createLazyScreen(() => import('./SettingsScreen'), 'SettingsScreen'),
  },
};

export type SettingsRouteParams = { Credits: undefined };

export const SETTINGS_ROUTES: RouteTable<SettingsRouteParams> = {
  Credits: {
    path: 'settings/credits',
    title: 'Licences and credits',
    section: 'Settings',
    component: createLazyScreen(() => import('./CreditsScreen'), 'CreditsScreen'),
  },
};
