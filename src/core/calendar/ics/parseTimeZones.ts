import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

import { UserError } from '@/core/errors/userError';

import { expandRule } from './expandRule';
import { parseRules } from './parseRule';
import { getText, parseTimes, type ResolveTimeZone } from './parseTime';
import type { RecurrenceRule } from './recurrenceRule';
import { isIanaName, type TimeZone, type WallTime } from './timeZone';

/** The years for which the rules of a VTIMEZONE are expanded. */
const TRANSITION_RANGE = { startAt: Date.UTC(1970, 0), endAt: Date.UTC(2100, 0) };
const MAX_TRANSITIONS_PER_RULE = 500;

// Intl accepts abbreviations that are ambiguous: it takes BST for Bangladesh.
const AMBIGUOUS_NAME_PATTERN = /^(?!UTC|GMT|CET|EET|WET)[A-Z]{3}$/i;

/** Resolves the TZIDs of a file that contains the VTIMEZONE components in `definitions`. */
export function createTimeZoneResolver(definitions: ICAL.Component[]): ResolveTimeZone {
  const definitionsById = new Map(definitions.map((zone) => [getText(zone, 'tzid'), zone]));
  const timeZones = new Map<string, TimeZone | undefined>();

  return (tzid) => {
    if (!timeZones.has(tzid)) timeZones.set(tzid, findTimeZone(tzid, definitionsById.get(tzid)));
    const timeZone = timeZones.get(tzid);
    if (!timeZone) throw new UserError(`is in the unknown time zone “${tzid}”`);
    return timeZone;
  };
}

function findTimeZone(tzid: string, definition?: ICAL.Component): TimeZone | undefined {
  // The system's rules for "Europe/London" are more complete and more recent than a file's.
  // Some programs add a prefix, as in "/mozilla.org/20050126_1/Europe/London".
  const segments = tzid.split('/');
  const locationNames = [segments.slice(-3).join('/'), segments.slice(-2).join('/')];
  return (
    findIanaZone(segments.length > 1 ? locationNames : []) ??
    (definition && parseDefinition(definition)) ??
    findIanaZone([...findIana(tzid, '001'), tzid])
  );
}

function findIanaZone(names: string[]): TimeZone | undefined {
  const name = names.find((text) => !AMBIGUOUS_NAME_PATTERN.test(text) && isIanaName(text));
  return name ? { type: 'iana', name } : undefined;
}

function parseDefinition(definition: ICAL.Component): TimeZone | undefined {
  const transitions = definition
    .getAllSubcomponents()
    .flatMap(parseObservance)
    .sort((left, right) => left.instant - right.instant);
  if (!transitions[0]) return undefined;
  return {
    type: 'explicit',
    initialOffsetMs: transitions[0].previousOffsetMs,
    transitions: transitions.map(({ instant, offsetMs }) => ({ instant, offsetMs })),
  };
}

/** Lists the transitions of a STANDARD or DAYLIGHT component. */
function parseObservance(observance: ICAL.Component) {
  const [start] = parseTimes(observance, 'dtstart');
  const previousOffsetMs = parseOffsetMs(observance, 'tzoffsetfrom');
  const offsetMs = parseOffsetMs(observance, 'tzoffsetto');
  if (!start || previousOffsetMs === null || offsetMs === null) return [];

  const rules = parseRules(observance, {
    ...start,
    timeZone: { type: 'explicit', initialOffsetMs: previousOffsetMs, transitions: [] },
  });
  const wallTimes = [
    ...[start, ...parseTimes(observance, 'rdate')].map((time) => time.wallTime),
    ...rules.flatMap(listTransitionTimes),
  ];
  return wallTimes.map((wallTime) => ({
    instant: wallTime - previousOffsetMs,
    previousOffsetMs,
    offsetMs,
  }));
}

function listTransitionTimes(rule: RecurrenceRule): WallTime[] {
  const wallTimes: WallTime[] = [];
  for (const wallTime of expandRule(rule, TRANSITION_RANGE)) {
    wallTimes.push(wallTime);
    if (wallTimes.length > MAX_TRANSITIONS_PER_RULE) throw new UserError('has a damaged time zone');
  }
  return wallTimes;
}

function parseOffsetMs(observance: ICAL.Component, name: string): number | null {
  const offset = observance.getFirstPropertyValue(name);
  return offset instanceof ICAL.UtcOffset ? offset.toSeconds() * 1000 : null;
}
