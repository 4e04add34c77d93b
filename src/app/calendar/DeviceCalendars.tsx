import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Platform } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { BackButton } from '@/components/ui/BackButton';
import type { Calendar, DeviceCalendarSource } from '@/core/calendar/calendarSource';
import { groupByKey } from '@/core/collections/arrays';
import { showErrorToast } from '@/stores/toast';

import { useDeviceCalendars, useRequestCalendarAccess } from './calendarQueries';
import { CalendarSwitch } from './CalendarSwitch';

const ACCESS_INSTRUCTIONS = Platform.select({
  ios: 'choose Calendars, then Full Access',
  default: 'choose Permissions, then Calendar, then Allow',
});

export function DeviceCalendars({ source }: { source: DeviceCalendarSource }) {
  const calendarsQuery = useDeviceCalendars(source);
  return (
    <ScrollScreen
      header={<ScreenHeader title="Calendars" subtitle="Shown in the planner, never changed" />}
      actions={<BackButton />}
    >
      <QueryView query={calendarsQuery}>
        {({ access, calendars }) =>
          access === 'granted' ? (
            <CalendarList calendars={calendars} />
          ) : (
            <AccessPrompt source={source} isDenied={access === 'denied'} />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

function AccessPrompt({ source, isDenied }: { source: DeviceCalendarSource; isDenied: boolean }) {
  const accessRequest = useRequestCalendarAccess(source);

  if (isDenied || accessRequest.data === 'denied') {
    return (
      <EmptyState
        icon={CalendarOff}
        message={`Calendar access is off. To allow it, open the system settings for Daystrand, ${ACCESS_INSTRUCTIONS}.`}
      >
        <Button
          label="Open system settings"
          variant="primary"
          onPress={() => void source.openSystemSettings().catch(showErrorToast)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CalendarDays}
      message="See your events beside your time blocks, and find out when they overlap. Daystrand only reads your calendars."
    >
      <Button
        label="Allow calendar access"
        variant="primary"
        onPress={() => accessRequest.mutate()}
      />
    </EmptyState>
  );
}

function CalendarList({ calendars }: { calendars: Calendar[] }) {
  if (calendars.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        message="This device has no calendars yet. Add one in your calendar app and it will appear here."
      />
    );
  }
  const calendarsByAccount = groupByKey(calendars, ({ accountName }) => accountName ?? 'Other');
  return [...calendarsByAccount].map(([accountName, accountCalendars]) => (
    <Section key={accountName} title={accountName}>
      {accountCalendars.map((calendar) => (
        <CalendarSwitch key={calendar.id} calendar={calendar} />
      ))}
    </Section>
  ));
}
