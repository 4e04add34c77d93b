import { deletePerson } from '@/core/meals/deletePerson';
import { createFoodDish } from '@/core/meals/dish';
import { OWNER_PERSON_ID } from '@/core/persons/persons';
import { listRoutines } from '@/core/routines/routines';
import { deleteTable } from '@/core/tables/deleteTable';
import { setCellValue } from '@/core/tables/rowDocument';
import { deleteTemplate, saveTemplate } from '@/core/templates/saveTemplate';

import { createTestServices } from '../../fakes/testServices';
import {
  addPerson,
  buildDish,
  buildNutrition,
  buildQuickDish,
  getDayKcal,
  storeFood,
} from '../../support/meals';
import {
  addRoutine,
  buildChecklist,
  buildMeal,
  buildWeightRow,
  getDays,
  listAllDocuments,
  runRoutinesAt,
} from '../../support/routines';

const NEXT_DAY = '2027-01-08';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function addMealRoutineAndDeletePerson(otherAmounts = {}) {
  const personId = await addPerson(services, { name: 'Lodger' });
  const dish = buildQuickDish('Porridge', 300, { ...otherAmounts, [personId]: 1 });
  const routine = await addRoutine(services, {}, buildMeal(services, [dish]));
  await services.database.write((writer) => deletePerson(writer, personId));
  return routine;
}

test("due dates count from each run's own day", async () => {
  await addRoutine(services, {}, buildChecklist(services, 'Socks', { dueDay: NEXT_DAY }));

  const documents = await runRoutinesAt(services, '2027-01-09');

  const dueDays = documents.map(({ checklistItems }) => checklistItems[0].dueDay);
  expect(dueDays).toEqual(['2027-01-09', '2027-01-10']);
});

describe('a table row', () => {
  async function runRowRoutine(values) {
    await addRoutine(services, values, (await buildWeightRow(services)).row);
    const [document] = await runRoutinesAt(services, NEXT_DAY);
    return document;
  }

  test('waits to be filled in', async () => {
    expect(await runRowRoutine({})).toMatchObject({ entry: { isPending: 1 }, cells: [] });
  });

  test("has the template's values if they are fixed", async () => {
    expect(await runRowRoutine({ hasFixedValues: 1 })).toMatchObject({
      entry: { isPending: 0 },
      cells: [{ value: 72 }],
    });
  });

  test('has the cell id that filling it in on another device would give', async () => {
    const document = await runRowRoutine({ hasFixedValues: 1 });
    const [cell] = document.cells;

    expect(setCellValue({ ...document, cells: [] }, cell.fieldId, 70).cells[0].id).toBe(cell.id);
  });
});

describe('a meal', () => {
  test('has the current figures of its food, on a missed day too', async () => {
    const food = await storeFood(services, { name: 'Oats', per100g: buildNutrition(37) });
    await addRoutine(services, {}, buildMeal(services, [buildDish(createFoodDish(food), 100)]));
    await storeFood(services, { id: food.id, name: 'Oats', per100g: buildNutrition(370) });

    await runRoutinesAt(services, '2027-01-10');

    expect(await getDayKcal(services, NEXT_DAY)).toBe(370);
  });

  test('is still made for the others after one person is deleted', async () => {
    await addMealRoutineAndDeletePerson({ [OWNER_PERSON_ID]: 1 });

    const [meal] = await runRoutinesAt(services, NEXT_DAY);

    expect(meal.portions).toMatchObject([{ personId: OWNER_PERSON_ID }]);
  });

  test('leaves no backlog for the time in which it had no person', async () => {
    const { templateId } = await addMealRoutineAndDeletePerson();
    await runRoutinesAt(services, '2027-01-20');
    const document = buildMeal(services, [buildQuickDish('Porridge', 300)]);
    await services.database.write((writer) =>
      saveTemplate(writer, { id: templateId, name: 'Porridge', document }),
    );

    expect(getDays(await runRoutinesAt(services, '2027-01-21'))).toEqual(['2027-01-21']);
  });
});

describe.each([
  {
    name: 'template',
    expectedTemplate: null,
    async addBrokenRoutine() {
      const { templateId } = await addRoutine(services, {}, buildChecklist(services, 'Socks'));
      await services.database.write((writer) => deleteTemplate(writer, templateId));
    },
  },
  {
    name: 'table',
    expectedTemplate: { missingReference: 'table' },
    async addBrokenRoutine() {
      const { table, row } = await buildWeightRow(services);
      await addRoutine(services, {}, row);
      await deleteTable(services.database, table.id);
    },
  },
  {
    name: 'person',
    expectedTemplate: { missingReference: 'allPersons' },
    addBrokenRoutine: () => addMealRoutineAndDeletePerson(),
  },
])('a routine whose $name is gone', ({ addBrokenRoutine, expectedTemplate }) => {
  beforeEach(addBrokenRoutine);

  test('is listed with the cause and no next run', async () => {
    expect(await services.database.read(listRoutines)).toMatchObject([
      { template: expectedTemplate, nextRunAt: null },
    ]);
  });

  test('stops no other', async () => {
    await addRoutine(services);

    expect(await runRoutinesAt(services, NEXT_DAY)).toMatchObject([
      { entry: { title: 'Stretch' } },
    ]);
  });
});

test('a routine whose write fails is reported after the others have run', async () => {
  await addRoutine(services, {}, buildChecklist(services, 'Socks\nBoots', { id: 'duplicate' }));
  await addRoutine(services);

  await expect(runRoutinesAt(services, NEXT_DAY)).rejects.toThrow('UNIQUE');

  expect(await listAllDocuments(services)).toMatchObject([{ entry: { title: 'Stretch' } }]);
});
