import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Panel } from '@/components/common/Panel';
import { Row } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import type { CalendarEvent } from '@/core/calendar/calendarEvents';
import type { EventTime } from '@/core/calendar/eventTime';
import { joinLabels } from '@/core/text/joinLabels';
import { toDay } from '@/core/time/days';
import type { Formatter } from '@/core/time/formatter';
import { useLocale } from '@/stores/locale';

const NOTES_PREVIEW = { lineCount: 3, length: 160 };

export function EventSummary({ event }: { event: CalendarEvent }) {
  const locale = useLocale();
  const { calendarName, occurrenceKey, location, notes } = event;
  const [areNotesTruncated, setAreNotesTruncated] = useState(
    notes.length > NOTES_PREVIEW.length || notes.split('\n').length > NOTES_PREVIEW.lineCount,
  );

  return (
    <Panel gap="medium">
      <DetailRow icon={Clock}>{formatEventTime(event, locale)}</DetailRow>
      <DetailRow icon={Calendar}>
        {joinLabels(calendarName, occurrenceKey !== null && 'Repeats')}
      </DetailRow>
      {location ? <DetailRow icon={MapPin}>{location}</DetailRow> : null}
      {notes ? (
        <DetailRow
          icon={NotepadText}
          numberOfLines={areNotesTruncated ? NOTES_PREVIEW.lineCount : undefined}
        >
          {notes}
        </DetailRow>
      ) : null}
      {areNotesTruncated && (
        <Button
          label="Show all notes"
          variant="plain"
          onPress={() => setAreNotesTruncated(false)}
        />
      )}
    </Panel>
  );
}

function DetailRow({ icon, ...props }: TextProps & { icon: LucideIcon }) {
  return (
    <Row gap="medium" style={styles.row}>
      <Icon icon={icon} size={18} color="secondaryText" />
      <Text isFlexible selectable {...props} />
    </Row>
  );
}

function formatEventTime(time: EventTime, formatter: Formatter): string {
  const { formatDay, formatTime, formatTimeRange } = formatter;
  if (time.isAllDay) {
    const lastDayLabel = time.lastDay === time.firstDay ? '' : ` – ${formatDay(time.lastDay)}`;
    return joinLabels(formatDay(time.firstDay) + lastDayLabel, 'All day');
  }
  const timeLabel = time.endAt > time.startAt ? formatTimeRange(time) : formatTime(time.startAt);
  return joinLabels(formatDay(toDay(time.startAt)), timeLabel);
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
