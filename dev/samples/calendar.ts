import { saveCalendarFile } from '@/core/calendar/files/calendarFiles';
import { parseCalendarFile } from '@/core/calendar/ics/parseCalendarFile';
import type { Writer } from '@/core/database/transaction';
import { addDays, toDay } from '@/core/time/days';

/** Opens a sample calendar file. Only the desktop app shows it; phones read their own calendars. */
export async function seedCalendar(writer: Writer): Promise<void> {
  const getDate = (dayOffset: number) => addDays(toDay(writer.now), dayOffset).replaceAll('-', '');
  const bytes = new TextEncoder().encode(`BEGIN:VCALENDAR
X-WR-CALNAME:Work
BEGIN:VEVENT
UID:team-call@sample
SUMMARY:Team call
LOCATION:Small meeting room
DESCRIPTION:What is finished\\, what is next and what is stuck.
DTSTART:${getDate(-28)}T110000
DURATION:PT45M
RRULE:FREQ=WEEKLY;BYDAY=TU,TH
END:VEVENT
BEGIN:VEVENT
UID:office-move@sample
SUMMARY:Office move
DTSTART;VALUE=DATE:${getDate(5)}
DTEND;VALUE=DATE:${getDate(7)}
END:VEVENT
END:VCALENDAR`);

  const calendar = await parseCalendarFile({
    name: 'work.ics',
    mimeType: 'text/calendar',
    byteCount: bytes.length,
    readRange: (start, end) => Promise.resolve(bytes.slice(start, end)),
  });
  await saveCalendarFile(writer, { calendar });
}
