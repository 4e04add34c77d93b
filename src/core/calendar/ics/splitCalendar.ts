/** The text of each component, so that a malformed event does not affect the others. */
export type CalendarParts = {
  hasBegin: boolean;
  hasEnd: boolean;
  nameLine: string | undefined;
  eventTexts: string[];
  timeZoneTexts: string[];
};

const CONTENT_LINE_PATTERN = /^[\w-]+[:;]./;
const CASE_INSENSITIVE_LINE_PATTERN =
  /^(?:BEGIN|END|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID)[:;]/i;
const NAME_LINE_PATTERN = /^(?:X-WR-CALNAME|NAME)[:;]/i;

export function splitCalendar(text: string): CalendarParts {
  const parts: CalendarParts = {
    hasBegin: false,
    hasEnd: false,
    nameLine: undefined,
    eventTexts: [],
    timeZoneTexts: [],
  };
  let componentLines: string[] = [];

  function finishComponent() {
    if (componentLines.length === 0) return;
    const texts = componentLines[0] === 'BEGIN:VEVENT' ? parts.eventTexts : parts.timeZoneTexts;
    texts.push(componentLines.join('\n'));
    componentLines = [];
  }

  for (const line of listContentLines(text)) {
    if (line === 'BEGIN:VCALENDAR') {
      parts.hasBegin = true;
      parts.hasEnd = false;
    } else if (line === 'END:VCALENDAR') {
      finishComponent();
      parts.hasEnd = true;
    } else if (line === 'BEGIN:VEVENT' || line === 'BEGIN:VTIMEZONE') {
      finishComponent();
      componentLines.push(line);
    } else if (componentLines.length > 0) {
      componentLines.push(line);
      if (line === 'END:VEVENT' || line === 'END:VTIMEZONE') finishComponent();
    } else if (NAME_LINE_PATTERN.test(line)) {
      parts.nameLine ??= line;
    }
  }
  return parts;
}

function listContentLines(text: string): string[] {
  const unfoldedText = text.replace(/\r\n?/g, '\n').replace(/\n[ \t]/g, '');
  return unfoldedText
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => CONTENT_LINE_PATTERN.test(line))
    .map(normalizeCase);
}

/** ical.js reads keywords in upper case only. Parameters keep their case, for the TZID. */
function normalizeCase(line: string): string {
  if (!CASE_INSENSITIVE_LINE_PATTERN.test(line)) return line;
  if (/^[\w-]+:/.test(line)) return line.toUpperCase();
  const valueIndex = line.lastIndexOf(':');
  return line.slice(0, valueIndex) + line.slice(valueIndex).toUpperCase();
}
