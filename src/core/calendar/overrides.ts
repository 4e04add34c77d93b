import { getIds } from '@/core/collections/arrays';
import type { CalendarOverrideRow, OverrideMode } from '@/core/database/schema/calendar';
import type { Reader, Writer } from '@/core/database/transaction';
import { deriveUuid } from '@/core/text/deriveUuid';

import type { Occurrence } from './calendarSource';
import { getFirstDay } from './eventTime';

export type CalendarOverride = CalendarOverrideRow;

export type OverrideScope = 'occurrence' | 'series';

const OVERRIDE_NAMESPACE = '6f1c2a52-8d0b-4c56-9a37-5be0c4d1f7a9';

/** Series first, then the latest day first. */
export function listOverrides({ db }: Reader): Promise<CalendarOverride[]> {
  return db
    .selectFrom('calendarOverrides')
    .selectAll()
    .orderBy('day', (order) => order.desc().nullsFirst())
    .orderBy('title')
    .execute();
}

/** The override that applies to `event`: that of the occurrence, or else that of its series. */
export async function getOverride(
  reader: Reader,
  event: Occurrence,
): Promise<CalendarOverride | null> {
  const overrides = await listSeriesOverrides(reader, event.externalEventId);
  const findOverride = (key: string | null) => overrides.find((row) => row.occurrenceKey === key);
  return findOverride(event.occurrenceKey) ?? findOverride(null) ?? null;
}

/** A series override replaces the busy and free overrides of its occurrences, not hidden ones. */
export async function setOverride(
  writer: Writer,
  { event, scope, mode }: { event: Occurrence; scope: OverrideScope; mode: OverrideMode },
): Promise<void> {
  const { externalEventId, title } = event;
  const isSeries = scope === 'series' && event.occurrenceKey !== null;
  const occurrenceKey = isSeries ? null : event.occurrenceKey;
  // A derived id makes two devices that override the same event write the same row.
  const id = deriveUuid(JSON.stringify([externalEventId, occurrenceKey]), OVERRIDE_NAMESPACE);
  const values = { mode, title, day: isSeries ? null : getFirstDay(event) };

  const overrides = await listSeriesOverrides(writer, externalEventId);
  if (overrides.some((override) => override.id === id)) {
    await writer.updateRows('calendarOverrides', [id], values);
  } else {
    await writer.insertRows('calendarOverrides', [
      { id, externalEventId, occurrenceKey, ...values },
    ]);
  }
  if (isSeries) {
    const replacedOverrides = overrides.filter((row) => row.id !== id && row.mode !== 'hide');
    await writer.deleteRows('calendarOverrides', getIds(replacedOverrides));
  }
}

export function removeOverride(writer: Writer, override: CalendarOverride): Promise<void> {
  return writer.deleteRows('calendarOverrides', [override.id]);
}

function listSeriesOverrides({ db }: Reader, externalEventId: string) {
  return db
    .selectFrom('calendarOverrides')
    .selectAll()
    .where('externalEventId', '=', externalEventId)
    .execute();
}
