import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';

export function CalendarSettings() {
  const navigation = useNavigation();
  return (
    <Section title="Calendar">
      <ListRow
        icon={CalendarDays}
        label="Calendars"
        description="Show your events in the planner"
        onPress={() => navigation.navigate('Calendars')}
      />
      <ListRow
        icon={CalendarCog}
        label="Calendar overrides"
        description="Events you hid, or marked busy or free"
        onPress={() => navigation.navigate('CalendarOverrides')}
      />
    </Section>
  );
}
