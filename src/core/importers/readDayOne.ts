import * as v from 'valibot';

import { convertWallTime, isIanaName, UTC_ZONE } from '@/core/calendar/ics/timeZone';
import { createEntryRow } from '@/core/entries/entry';
import { getEntryLink } from '@/core/entries/entryLink';
import { toPlainText } from '@/core/markdown/plainText';
import { joinLabels } from '@/core/text/joinLabels';
import { joinParagraphs } from '@/core/transfer/entryMarkdown';

import { removeLinks } from './fileLinks';
import {
  deriveEntryId,
  MISSING_FILE_REASON,
  toImportedFiles,
  toTagLabel,
  trimBlankLines,
  type ImportedEntry,
  type ReaderContext,
} from './importedEntry';

const optionalText = v.nullish(v.string(), '');
const mediaList = v.nullish(
  v.array(
    v.object({
      identifier: optionalText,
      md5: optionalText,
      orderInEntry: v.fallback(v.number(), 0),
    }),
  ),
  [],
);

const ENTRY_SCHEMA = v.object({
  uuid: optionalText,
  creationDate: v.pipe(v.string(), v.regex(/^\d{4}-/), v.transform(Date.parse), v.finite()),
  modifiedDate: optionalText,
  timeZone: optionalText,
  text: optionalText,
  tags: v.nullish(v.array(v.string()), []),
  starred: v.nullish(v.boolean()),
  location: v.nullish(v.object({ placeName: optionalText, localityName: optionalText })),
  weather: v.nullish(
    v.object({
      temperatureCelsius: v.nullish(v.union([v.number(), v.string()]), ''),
      conditionsDescription: optionalText,
    }),
  ),
  photos: mediaList,
  videos: mediaList,
  audios: mediaList,
  pdfAttachments: mediaList,
});

export const DAY_ONE_JOURNAL_SCHEMA = v.object({ entries: v.array(v.unknown()) });

type DayOneEntry = v.InferOutput<typeof ENTRY_SCHEMA>;

/** A link can name any entry of the journal, or the media of one. */
type LinkTargets = { idsByUuid: Map<string, string>; hashesByIdentifier: Map<string, string> };

const MEDIA_LINK_PATTERN = /!\[([^[\]]*)\]\(dayone-moment:\/+(?:\w+\/)?([\w-]+)\)/g;
const ENTRY_LINK_PATTERN = /dayone2?:\/\/view\?entryId=(\w+)/g;
/** A line that is a list item, quote, table row, rule or code, or that has a link. */
const NON_TITLE_PATTERN = /^ {0,3}(?: {4}|\t|[-*+] |\d+[.)] |[>|]|```|~~~|---)|\]\(|:\/\//;
const MAX_TITLE_LINE_LENGTH = 100;

/** Reads the `entries` of the Day One journal at `path`, and logs those that are not valid. */
export function* readDayOneEntries(
  context: ReaderContext,
  path: string,
  values: readonly unknown[],
): Generator<ImportedEntry> {
  const entries = values.flatMap((value, index) => {
    const sourceName = `${path}, entry ${index + 1}`;
    const result = v.safeParse(ENTRY_SCHEMA, value);
    if (result.success)
      return [{ ...result.output, id: deriveDayOneId(result.output), sourceName }];
    const field = v.getDotPath(result.issues[0]) ?? 'creationDate';
    context.problemLog.addProblem(sourceName, `“${field}” is missing or not valid.`);
    return [];
  });
  const linkTargets: LinkTargets = {
    idsByUuid: new Map(entries.map(({ uuid, id }) => [uuid, id])),
    hashesByIdentifier: new Map(
      entries.flatMap(listMedia).map(({ identifier, md5 }) => [identifier, md5]),
    ),
  };
  for (const entry of entries) yield convertEntry(context, entry, linkTargets);
}

function listMedia({ photos, videos, audios, pdfAttachments }: DayOneEntry) {
  return [...photos, ...videos, ...audios, ...pdfAttachments].sort(
    (left, right) => left.orderInEntry - right.orderInEntry,
  );
}

function deriveDayOneId({ uuid, text, creationDate }: DayOneEntry): string {
  return deriveEntryId(`dayOne/${uuid || text}`, creationDate);
}

function convertEntry(
  { tree, problemLog }: ReaderContext,
  source: DayOneEntry & { id: string; sourceName: string },
  { idsByUuid, hashesByIdentifier }: LinkTargets,
): ImportedEntry {
  const text = source.text
    .replace(/[\u200b\r]/g, '')
    .replace(ENTRY_LINK_PATTERN, (link, uuid: string) => {
      const targetId = idsByUuid.get(uuid);
      return targetId ? getEntryLink(targetId) : link;
    });
  const mediaLinks = [...text.matchAll(MEDIA_LINK_PATTERN)].map((match) => {
    const [link, caption = '', identifier = ''] = match;
    const md5 = hashesByIdentifier.get(identifier);
    return { from: match.index, to: match.index + link.length, insert: caption, identifier, md5 };
  });
  const fileStems = [...mediaLinks, ...listMedia(source)].map(
    (item) => item.md5 || item.identifier,
  );
  const sources = [...new Set(fileStems)].map((stem) => {
    const [file] = tree.listFilesByStem(stem);
    if (!file) problemLog.addProblem(`${source.sourceName}: ${stem}`, MISSING_FILE_REASON);
    return file;
  });

  const { id } = source;
  const { title, body } = splitTitle(removeLinks(text, mediaLinks));
  return {
    sourceName: source.sourceName,
    entry: createEntryRow(id, source.creationDate, {
      ...getZonedDateTime(source),
      contentKind: 'journal',
      updatedAt: Date.parse(source.modifiedDate) || source.creationDate,
      title,
      body: joinParagraphs(body, formatPlaceAndWeather(source)),
    }),
    labels: [...source.tags, ...(source.starred ? ['starred'] : [])].map(toTagLabel),
    files: toImportedFiles(id, sources),
  };
}

/** Day One has no title field, and shows a short first line as the title. */
function splitTitle(text: string): { title: string; body: string } {
  const [firstLine = ''] = text.split('\n', 1);
  if (firstLine.length > MAX_TITLE_LINE_LENGTH || NON_TITLE_PATTERN.test(firstLine)) {
    return { title: '', body: text };
  }
  return { title: toPlainText(firstLine), body: trimBlankLines(text.slice(firstLine.length)) };
}

/** The day and time where the entry was written, or `null` if its time zone is unknown. */
function getZonedDateTime({ creationDate, timeZone }: DayOneEntry) {
  if (!isIanaName(timeZone)) return null;
  const wallTime = convertWallTime(
    { wallTime: creationDate, timeZone: UTC_ZONE },
    { type: 'iana', name: timeZone },
  );
  const timestamp = new Date(wallTime).toISOString();
  return { day: timestamp.slice(0, 10), time: timestamp.slice(11, 16) };
}

function formatPlaceAndWeather({ location, weather }: DayOneEntry): string {
  const temperature = parseFloat(String(weather?.temperatureCelsius));
  return joinLabels(
    ...new Set([location?.placeName, location?.localityName]),
    !Number.isNaN(temperature) && `${Math.round(temperature)} °C`,
    weather?.conditionsDescription,
  );
}
