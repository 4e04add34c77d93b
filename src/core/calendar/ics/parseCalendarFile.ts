import ICAL from 'ical.js';

import { groupByKey } from '@/core/collections/arrays';
import { UserError } from '@/core/errors/userError';
import { readText, type ReadableFile } from '@/core/files/file';
import { splitFileName } from '@/core/files/fileNames';
import { formatCount } from '@/core/text/formatCount';
import { createTimeSlicer, FOREGROUND_SLICE_MS } from '@/core/time/timeSlicer';

import { combineSeries } from './combineSeries';
import type { EventDefinition } from './eventDefinition';
import { parseEvent, type ParsedEvent } from './parseEvent';
import { getText } from './parseTime';
import { createTimeZoneResolver } from './parseTimeZones';
import { splitCalendar, type CalendarParts } from './splitCalendar';

export type ParsedCalendar = {
  name: string;
  fileName: string;
  definitions: EventDefinition[];
  /** A sentence for each event that could not be read. */
  problems: string[];
};

const MAX_FILE_MEGABYTES = 50;
const MAX_EVENT_COUNT = 100_000;

/** Throws a `UserError` that names `file` if it has no readable event or exceeds a limit. */
export async function parseCalendarFile(file: ReadableFile): Promise<ParsedCalendar> {
  const createError = (reason: string) => new UserError(`“${file.name}” ${reason}`);
  if (file.byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw createError(`is larger than ${MAX_FILE_MEGABYTES} MB. Export a shorter period.`);
  }

  const parts = splitCalendar(await readText(file));
  if (!parts.hasBegin) throw createError('is not a calendar. Choose an .ics file.');
  if (!parts.hasEnd) throw createError('is cut short. Export or download it again.');
  if (parts.eventTexts.length > MAX_EVENT_COUNT) {
    throw createError(
      `has over ${formatCount(MAX_EVENT_COUNT, 'event')}. Export a shorter period.`,
    );
  }

  const { events, problems } = await parseEvents(parts);
  const eventsById = groupByKey(events, (event) => event.definition.details.externalEventId);
  const definitions = [...eventsById.values()].flatMap(combineSeries);
  if (definitions.length === 0) {
    throw createError(problems[0] ? `could not be read: ${problems[0]}` : 'has no events.');
  }
  const name = parseTextLine(parts.nameLine) || getDefaultName(file.name);
  return { name, fileName: file.name, definitions, problems };
}

async function parseEvents({ eventTexts, timeZoneTexts }: CalendarParts) {
  const resolveTimeZone = createTimeZoneResolver(timeZoneTexts.flatMap(tryParseComponent));
  const events: ParsedEvent[] = [];
  const problems: string[] = [];
  const yieldIfDue = createTimeSlicer(FOREGROUND_SLICE_MS);

  for (const eventText of eventTexts) {
    try {
      events.push(...parseEvent(ICAL.Component.fromString(eventText), resolveTimeZone));
    } catch (error) {
      problems.push(describeProblem(eventText, error));
    }
    await yieldIfDue();
  }
  return { events, problems };
}

function describeProblem(eventText: string, error: unknown): string {
  const title = parseTextLine(/^SUMMARY[:;].*/im.exec(eventText)?.[0]);
  const reason = error instanceof UserError ? error.message : 'is damaged';
  return `${title ? `“${title}”` : 'An untitled event'} ${reason}.`;
}

/** Returns an empty array if `text` is malformed. */
function tryParseComponent(text: string): ICAL.Component[] {
  try {
    return [ICAL.Component.fromString(text)];
  } catch {
    return [];
  }
}

/** Parses any content line as a SUMMARY, because ical.js unescapes only properties that it knows. */
function parseTextLine(line = ''): string {
  const summaryLine = line.replace(/^[\w-]+/, 'SUMMARY');
  const [component] = tryParseComponent(`BEGIN:VEVENT\n${summaryLine}\nEND:VEVENT`);
  return component ? getText(component, 'summary') : '';
}

/** A browser numbers repeated downloads, as in "work (2).ics". */
function getDefaultName(fileName: string): string {
  return splitFileName(fileName).stem.replace(/ ?\(\d+\)$/, '') || fileName;
}
