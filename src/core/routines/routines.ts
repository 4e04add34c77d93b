import { indexById } from '@/core/collections/arrays';
import { pickChangedValues } from '@/core/database/rowChange';
import { toFlag } from '@/core/database/schema/columns';
import type { RoutineRow } from '@/core/database/schema/routines';
import type { Reader, Writer } from '@/core/database/transaction';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { UserError } from '@/core/errors/userError';
import { canInstantiate } from '@/core/templates/resolveTemplate';
import { hasOwnTime } from '@/core/templates/templateDocument';
import { hasTemplate, listTemplates, type Template } from '@/core/templates/templates';
import { getWeekday, toDate, type Day } from '@/core/time/days';

import { listNextRuns } from './runs';

/** What the builder edits. */
export type RoutineInput = Omit<RoutineRow, 'isPaused' | 'activeSince'>;

export type RoutineSummary = {
  routine: RoutineRow;
  /** `null` if it was deleted. */
  template: Template | null;
  /** `null` while the routine is paused or its template is unusable. */
  nextRunAt: number | null;
};

/** A daily routine without a template. Its weekday and month day are those of `today`. */
export function createRoutineInput(id: string, today: Day): RoutineInput {
  return {
    id,
    templateId: '',
    frequency: 'daily',
    time: '08:00',
    weekdays: String(getWeekday(today)),
    monthDay: toDate(today).getDate(),
    hasFixedValues: 0,
  };
}

/** What choosing `template` sets. Fixed values must be chosen anew for each template. */
export function getTemplateValues(template: Template): Partial<RoutineInput> {
  const values = { templateId: template.id, hasFixedValues: 0 } as const;
  const hasTime = template.status === 'open' && hasOwnTime(template.document);
  return hasTime ? { ...values, time: template.document.entry.time } : values;
}

/** Whether `document` is a table row that the routine adds without values, to be filled in. */
export function isRowLeftPending(routine: RoutineInput, { entry, cells }: EntryDocument): boolean {
  return entry.contentKind === 'row' && (!routine.hasFixedValues || cells.length === 0);
}

export function isRoutineStopped(template: Template | null): boolean {
  if (!template || template.status === 'unreadable') return true;
  return template.status === 'open' && !canInstantiate(template);
}

/** The routines by time of day, except those of private templates. */
export async function listRoutines(reader: Reader): Promise<RoutineSummary[]> {
  const routines = await reader.db
    .selectFrom('routines')
    .selectAll()
    .orderBy('time')
    .orderBy('id')
    .execute();
  const templateIds = routines.map((routine) => routine.templateId);
  const templates = indexById(await listTemplates(reader, templateIds));

  const summaries: RoutineSummary[] = [];
  for (const routine of routines) {
    const template = templates.get(routine.templateId) ?? null;
    const isPrivate = !template && (await hasTemplate(reader, routine.templateId));
    if (isPrivate) continue;
    const isRunning = !routine.isPaused && !isRoutineStopped(template);
    const [nextRun] = isRunning ? await listNextRuns(reader, routine, 1) : [];
    summaries.push({ routine, template, nextRunAt: nextRun?.runAt ?? null });
  }
  return summaries;
}

/** Includes the routines of private templates. */
export function listActiveRoutines({ db }: Reader): Promise<RoutineRow[]> {
  return db.selectFrom('routines').selectAll().where('isPaused', '=', 0).execute();
}

export function getRoutineRow({ db }: Reader, routineId: string): Promise<RoutineRow | undefined> {
  return db.selectFrom('routines').selectAll().where('id', '=', routineId).executeTakeFirst();
}

/** Inserts or updates a routine. A change applies from now on, so it makes no past entry. */
export async function saveRoutine(writer: Writer, input: RoutineInput): Promise<void> {
  if (!(await hasTemplate(writer, input.templateId))) {
    throw new UserError('Choose a template.', { field: 'templateId' });
  }
  if (input.frequency === 'weekly' && input.weekdays === '') {
    throw new UserError('Choose at least one day.', { field: 'weekdays' });
  }

  const stored = await getRoutineRow(writer, input.id);
  if (!stored) {
    return writer.insertRows('routines', [{ ...input, isPaused: 0, activeSince: writer.now }]);
  }
  const values = pickChangedValues<RoutineRow>(stored, input);
  if (Object.keys(values).length === 0) return;
  await writer.updateRows('routines', [input.id], { ...values, activeSince: writer.now });
}

export function setRoutinePaused(
  writer: Writer,
  { routineId, isPaused }: { routineId: string; isPaused: boolean },
): Promise<void> {
  const values = { isPaused: toFlag(isPaused), activeSince: writer.now };
  return writer.updateRows('routines', [routineId], values);
}

/** The template, and the entries that the routine made, stay. */
export function deleteRoutine(writer: Writer, routineId: string): Promise<void> {
  return writer.deleteRows('routines', [routineId]);
}
