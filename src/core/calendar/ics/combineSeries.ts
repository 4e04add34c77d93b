import { getOccurrenceKey, type EventDefinition, type Recurrence } from './eventDefinition';
import { toSeriesWallTime, type ParsedEvent } from './parseEvent';
import type { WallTime } from './timeZone';

/** An event that replaces the occurrence at `originalStart`. */
type Exception = ParsedEvent & { originalStart: WallTime; occurrenceKey: string };

/** Turns the events that share a UID into definitions that can be expanded independently. */
export function combineSeries(events: ParsedEvent[]): EventDefinition[] {
  const [mainEvent, ...otherEvents] = listLatestMainEvents(events);
  const exceptions = listLatestExceptions(events, mainEvent);
  if (!mainEvent) return listMovedOccurrences(exceptions);
  if (otherEvents.length === 0) return applyExceptions(mainEvent, exceptions);

  // Some programs give unrelated events the same UID. Each needs its own id for overrides.
  return [
    ...applyExceptions(qualifyEventId(mainEvent), exceptions),
    ...otherEvents.flatMap((event) => applyExceptions(qualifyEventId(event), [])),
  ];
}

function listLatestMainEvents(events: ParsedEvent[]): ParsedEvent[] {
  const mainEvents = events.filter((event) => !event.recurrenceId);
  const latestSequence = mainEvents.reduce(
    (max, event) => Math.max(max, event.sequence),
    -Infinity,
  );
  const latestEvents = mainEvents.filter((event) => event.sequence === latestSequence);
  return keepLatestRevisions(latestEvents, getQualifiedId);
}

function listLatestExceptions(events: ParsedEvent[], mainEvent?: ParsedEvent): Exception[] {
  const exceptions = events.flatMap((event) => {
    if (!event.recurrenceId) return [];
    const seriesStart = mainEvent?.start ?? event.recurrenceId;
    const originalStart = toSeriesWallTime(event.recurrenceId, seriesStart);
    const occurrenceKey = getOccurrenceKey({ ...seriesStart, wallTime: originalStart });
    return [{ ...event, originalStart, occurrenceKey }];
  });
  return keepLatestRevisions(exceptions, (exception) => exception.occurrenceKey);
}

/** Keeps the event with the highest sequence for each key, and the last of equal ones. */
function keepLatestRevisions<Event extends ParsedEvent>(
  events: Event[],
  getKey: (event: Event) => string,
): Event[] {
  const sortedEvents = [...events].sort((left, right) => left.sequence - right.sequence);
  return [...new Map(sortedEvents.map((event) => [getKey(event), event])).values()];
}

function getQualifiedId({ definition: { details, start } }: ParsedEvent): string {
  return [details.externalEventId, start.wallTime, details.title].join('|');
}

function qualifyEventId(event: ParsedEvent): ParsedEvent {
  const details = { ...event.definition.details, externalEventId: getQualifiedId(event) };
  return { ...event, definition: { ...event.definition, details } };
}

function applyExceptions(mainEvent: ParsedEvent, exceptions: Exception[]): EventDefinition[] {
  const { definition, start, isCancelled } = mainEvent;
  if (isCancelled) return [];
  if (!definition.recurrence) {
    const isReplaced = exceptions.some(({ originalStart }) => originalStart === start.wallTime);
    return [...(isReplaced ? [] : [definition]), ...listMovedOccurrences(exceptions)];
  }

  const singleExceptions = exceptions.filter((exception) => !exception.isRangeException);
  const rangeExceptions = exceptions.filter((exception) => exception.isRangeException);
  const excludedStarts = [
    ...definition.recurrence.excludedStarts,
    ...singleExceptions.map((exception) => exception.originalStart),
  ];
  return [
    ...splitSeries(mainEvent, { ...definition.recurrence, excludedStarts }, rangeExceptions),
    ...listMovedOccurrences(singleExceptions),
  ];
}

function listMovedOccurrences(exceptions: Exception[]): EventDefinition[] {
  return exceptions
    .filter((exception) => !exception.isCancelled)
    .map(({ definition, occurrenceKey }) => ({
      ...definition,
      details: { ...definition.details, occurrenceKey },
    }));
}

/** Returns one definition for the start of the series, and one from each range exception on. */
function splitSeries(
  mainEvent: ParsedEvent,
  recurrence: Recurrence,
  rangeExceptions: Exception[],
): EventDefinition[] {
  const parts = [
    { event: mainEvent, startAt: recurrence.startRange.startAt, shiftMs: 0 },
    ...rangeExceptions.map((event) => ({
      event,
      startAt: event.originalStart,
      shiftMs: toSeriesWallTime(event.start, mainEvent.start) - event.originalStart,
    })),
  ].sort((left, right) => left.startAt - right.startAt);

  return parts.flatMap(({ event, startAt, shiftMs }, index) => {
    if (event.isCancelled) return [];
    const endAt = parts[index + 1]?.startAt ?? recurrence.startRange.endAt;
    return {
      ...event.definition,
      start: mainEvent.definition.start,
      recurrence: { ...recurrence, startRange: { startAt, endAt }, shiftMs },
    };
  });
}
