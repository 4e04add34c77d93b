import { DataSettings } from '@/app/backup/DataSettings';
import { CalendarSettings } from '@/app/calendar/CalendarSettings';
import { AutomationSettings } from '@/app/capture/AutomationSettings';
import { FoodSettings } from '@/app/foods/FoodSettings';
import { PrivacySettings } from '@/app/lock/PrivacySettings';
import { PlannerSettings } from '@/app/planner/PlannerSettings';
import { SyncSettings } from '@/app/sync/SyncSettings';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column } from '@/components/common/Stack';

import { AboutSettings } from './AboutSettings';
import { AppearanceSettings } from './AppearanceSettings';

export function SettingsScreen() {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" subtitle="For this device" />}>
      <Column gap="section">
        <AppearanceSettings />
        <PrivacySettings />
        <SyncSettings />
        <DataSettings />
        <PlannerSettings />
        <CalendarSettings />
        <FoodSettings />
        <AutomationSettings />
        <AboutSettings />
      </Column>
    </ScrollScreen>
  );
}
