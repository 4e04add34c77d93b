import Settings from 'lucide-react-native/icons/settings';

import type { SectionTable } from '@/app/routing/routeTypes';

import { SettingsScreen } from './SettingsScreen';

export type SettingsSectionParams = { Settings: undefined };

export const SETTINGS_SECTIONS: SectionTable<SettingsSectionParams> = {
  Settings: {
    path: 'settings',
    title: 'Settings',
    description: 'Appearance, privacy and your data',
    icon: Settings,
    component: SettingsScreen,
  },
};
