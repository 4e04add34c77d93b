import { compareStrings } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import { getLocalDateTime } from '@/core/entries/entry';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import { getDayRange, type Day, type DaySpan } from '@/core/time/days';

import type { Tag } from './tagLabel';
import { buildVisibleDay, joinDirectTags, selectVisibleTags } from './tagQueries';

export type EventTagDay = { day: Day; tag: Tag };

/** Each event tag on its own date or, if it has none, on the days of its open entries. */
export async function listEventTagDays(reader: Reader, range: DaySpan): Promise<EventTagDay[]> {
  const rows = [...(await listOwnDays(reader, range)), ...(await listEntryDays(reader, range))];
  const eventsByKey = new Map(
    rows.map(({ day, id, label }) => [`${day} ${label}`, { day, tag: { id, label } }]),
  );
  return [...eventsByKey]
    .sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey))
    .map(([, event]) => event);
}

function listOwnDays(reader: Reader, { firstDay, lastDay }: DaySpan) {
  return selectVisibleTags(reader)
    .select(['tags.id', 'tags.label', buildVisibleDay(reader).as('day')])
    .where('tags.kind', '=', 'event')
    .where((builder) => builder.between('savedTags.day', firstDay, lastDay))
    .where(buildVisibleDay(reader), 'is not', null)
    .$narrowType<{ day: Day }>()
    .execute();
}

async function listEntryDays(reader: Reader, { firstDay, lastDay }: DaySpan) {
  const { startAt, endAt } = getDayRange(firstDay, lastDay);
  const undatedEvents = joinDirectTags(selectOpenEntries(reader))
    .leftJoin('savedTags', 'savedTags.id', 'tags.id')
    .select(['tags.id', 'tags.label', 'entry.day', 'entry.time', 'entry.startAt'])
    .where('tags.kind', '=', 'event')
    .where('savedTags.day', 'is', null);

  const datedRows = await undatedEvents
    .where('entry.startAt', 'is', null)
    .where((builder) => builder.between('entry.day', firstDay, lastDay))
    .execute();
  const blockRows = await undatedEvents
    .where('entry.startAt', '>=', startAt)
    .where('entry.startAt', '<', endAt)
    .execute();
  return [...datedRows, ...blockRows].map((row) => ({ ...row, day: getLocalDateTime(row).day }));
}
