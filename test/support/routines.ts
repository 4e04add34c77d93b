import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import { getIds } from '@/core/collections/arrays';
import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import { createDocument, getDocuments } from '@/core/entries/entryDocument';
import { addDishes, createMealDocument } from '@/core/meals/mealDocument';
import { createRoutineInput, saveRoutine } from '@/core/routines/routines';
import { runRoutines } from '@/core/routines/runRoutines';
import { createRowDocument } from '@/core/tables/rowDocument';
import { saveTable } from '@/core/tables/saveTable';
import { createTable, STARTERS } from '@/core/tables/starters';
import { getTable } from '@/core/tables/tables';
import { saveTemplate } from '@/core/templates/saveTemplate';
import { toTemplateDocument } from '@/core/templates/templateDocument';
import { toDay } from '@/core/time/days';

export function buildDocument({ clock, generateId }, values = {}) {
  return createDocument(createEntryRow(generateId(), clock.now(), { title: 'Stretch', ...values }));
}

export function buildChecklist(services, outline, itemValues = {}) {
  const { entry } = buildDocument(services, { contentKind: 'checklist', title: 'Packing' });
  const context = { now: services.clock.now(), generateId: services.generateId };
  const items = createItemRowsFromText(context, entry.id, outline);
  return createDocument(entry, {
    checklistItems: items.map((item) => ({ ...item, ...itemValues })),
  });
}

export function buildMeal({ clock, generateId }, dishes) {
  const meal = createMealDocument(generateId(), clock.now(), { slot: 'breakfast' });
  return addDishes(meal, dishes, generateId);
}

/** Stores a Weight table, and returns it with an unsaved row of 72 kg. */
export async function buildWeightRow({ database, clock, generateId }, name = 'Weight') {
  const table = await database.write(async (writer) => {
    const tableId = generateId();
    await saveTable(writer, {
      table: createTable(tableId, { ...STARTERS.weight, name }, generateId),
    });
    return getTable(writer, tableId);
  });
  const values = { [table.fields[0].id]: 72 };
  return {
    table,
    row: createRowDocument(generateId(), clock.now(), { tableId: table.id }, values),
  };
}

/** Saves `document` as a template that is named after its title, and returns the template's id. */
export async function insertTemplate(writer, document, name = document.entry.title || 'Untitled') {
  const id = writer.generateId();
  await saveTemplate(writer, { id, name, document: toTemplateDocument(document) });
  return id;
}

/** Saves `document` as a template with a routine, by default daily at 08:00, and returns the routine. */
export async function insertRoutine(writer, document, { name = undefined, ...values } = {}) {
  const routine = {
    ...createRoutineInput(writer.generateId(), toDay(writer.now)),
    templateId: await insertTemplate(writer, document, name),
    ...values,
  };
  await saveRoutine(writer, routine);
  return routine;
}

export function addTemplate({ database }, document, name = undefined) {
  return database.write((writer) => insertTemplate(writer, document, name));
}

export function addRoutine(services, values = {}, document = buildDocument(services)) {
  return services.database.write((writer) => insertRoutine(writer, document, values));
}

/** Sets the clock, runs the routines, and returns every entry of the journal, oldest first. */
export async function runRoutinesAt(services, day, time = '12:45') {
  services.clock.setTime(day, time);
  await runRoutines(services);
  return listAllDocuments(services);
}

export async function listAllDocuments({ database }) {
  const documents = await database.read(
    async (reader) =>
      getDocuments(reader, getIds(await selectOpenEntries(reader).select('entry.id').execute())),
    { viewer: UNRESTRICTED_VIEWER },
  );
  return documents.sort((left, right) => left.entry.createdAt - right.entry.createdAt);
}

export function getDays(documents) {
  return documents.map(({ entry }) => entry.day);
}
