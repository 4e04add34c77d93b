import fc from 'fast-check';

import { LOWEST_CLOCK } from '@/core/database/hybridClock';
import { deleteEntries } from '@/core/entries/deleteEntries';
import {
  deleteRoutine,
  listRoutines,
  saveRoutine,
  setRoutinePaused,
} from '@/core/routines/routines';
import { runRoutines } from '@/core/routines/runRoutines';
import { addDays, listDays, toInstant } from '@/core/time/days';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createNodeSqlDriver } from '../../fakes/nodeSqlDriver';
import { createTestServices } from '../../fakes/testServices';
import { PROPERTY_OPTIONS } from '../../support/properties';
import {
  addRoutine,
  buildChecklist,
  buildDocument,
  getDays,
  listAllDocuments,
  runRoutinesAt,
} from '../../support/routines';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function setPaused(routine, isPaused) {
  return services.database.write((writer) =>
    setRoutinePaused(writer, { routineId: routine.id, isPaused }),
  );
}

function updateRoutine(routine, values) {
  return services.database.write((writer) => saveRoutine(writer, { ...routine, ...values }));
}

test('each missed day makes one entry, dated at its own time', async () => {
  await addRoutine(services);

  const documents = await runRoutinesAt(services, '2027-01-10');

  expect(documents.map(({ entry }) => entry)).toMatchObject(
    listDays('2027-01-08', 3).map((day) => ({
      title: 'Stretch',
      day,
      time: '08:00',
      createdAt: toInstant(day, '08:00'),
    })),
  );
});

test('a run is due from its minute on', async () => {
  await addRoutine(services, { time: '13:00' });

  expect(await runRoutinesAt(services, TEST_DAY, '12:59')).toHaveLength(0);
  expect(await runRoutinesAt(services, TEST_DAY, '13:00')).toHaveLength(1);
});

test.each([
  ['daily', '2031-05-16', '2031-06-15'],
  ['weekly', '2030-11-14', '2031-06-12'],
  ['monthly', '2028-12-07', '2031-06-07'],
])('past the cap, a %s routine makes the newest 31', async (frequency, firstDay, lastDay) => {
  await addRoutine(services, { frequency });

  const days = getDays(await runRoutinesAt(services, '2031-06-15'));

  expect([days.length, days[0], days.at(-1)]).toEqual([31, firstDay, lastDay]);
});

test('the runs that the cap left out are not made later', async () => {
  await addRoutine(services);
  await runRoutinesAt(services, '2027-06-01');

  expect(await runRoutinesAt(services, '2027-06-02')).toHaveLength(32);
});

test('a weekly routine runs on each of its weekdays', async () => {
  await addRoutine(services, { frequency: 'weekly', weekdays: '01' });

  const documents = await runRoutinesAt(services, '2027-01-17');

  expect(getDays(documents)).toEqual(['2027-01-10', '2027-01-11', '2027-01-17']);
});

test('day 31 is the last day of a shorter month', async () => {
  services.clock.setTime('2028-01-01', '00:00');
  await addRoutine(services, { frequency: 'monthly', monthDay: 31 });

  const documents = await runRoutinesAt(services, '2028-05-01');

  expect(getDays(documents)).toEqual(['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
});

test('a pause leaves no backlog', async () => {
  const routine = await addRoutine(services);
  await setPaused(routine, true);
  await runRoutinesAt(services, '2027-01-20');
  await setPaused(routine, false);

  expect(getDays(await runRoutinesAt(services, '2027-01-21'))).toEqual(['2027-01-21']);
});

test('a new schedule makes no entries for the past', async () => {
  const routine = await addRoutine(services, { frequency: 'monthly' });
  services.clock.setTime('2027-01-20', '12:00');
  await updateRoutine(routine, { frequency: 'daily' });

  expect(getDays(await runRoutinesAt(services, '2027-01-21'))).toEqual(['2027-01-21']);
});

describe("after today's run, a move to a later time", () => {
  beforeEach(async () => {
    const routine = await addRoutine(services);
    await runRoutinesAt(services, '2027-01-08');
    await updateRoutine(routine, { time: '20:00' });
  });

  test('makes no second entry', async () => {
    expect(await runRoutinesAt(services, '2027-01-08', '21:00')).toHaveLength(1);
  });

  test('names tomorrow as the next run', async () => {
    const [summary] = await services.database.read(listRoutines);

    expect(summary.nextRunAt).toBe(toInstant('2027-01-09', '20:00'));
  });
});

test('a deleted entry does not return', async () => {
  await addRoutine(services);
  const [{ entry }] = await runRoutinesAt(services, '2027-01-08');
  await services.database.write((writer) => deleteEntries(writer, [entry.id]));

  expect(getDays(await runRoutinesAt(services, '2027-01-09'))).toEqual(['2027-01-09']);
});

test('a deleted routine keeps its entries and makes no more', async () => {
  const routine = await addRoutine(services);
  await runRoutinesAt(services, '2027-01-08');
  await services.database.write((writer) => deleteRoutine(writer, routine.id));

  expect(getDays(await runRoutinesAt(services, '2027-01-12'))).toEqual(['2027-01-08']);
});

test('concurrent runs make each entry once', async () => {
  await addRoutine(services);
  services.clock.setTime('2027-01-10', '12:00');

  await Promise.all([runRoutines(services), runRoutines(services), runRoutines(services)]);

  expect(await listAllDocuments(services)).toHaveLength(3);
});

test('however the clock jumps, each day up to the latest has one entry', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: -10, max: 31 })), async (dayOffsets) => {
      const device = await createTestServices();
      await addRoutine(device);
      for (const offset of dayOffsets) await runRoutinesAt(device, addDays(TEST_DAY, offset));

      const expectedDays = listDays('2027-01-08', Math.max(0, ...dayOffsets));
      expect(getDays(await listAllDocuments(device))).toEqual(expectedDays);
    }),
    PROPERTY_OPTIONS,
  ));

test('a routine goes on after the clock was wrongly a year ahead', async () => {
  await addRoutine(services);
  await runRoutinesAt(services, '2028-01-07');

  expect(getDays(await runRoutinesAt(services, '2027-01-08'))).toContain('2027-01-08');
});

test('two devices make identical rows, whenever they run', async () => {
  await addRoutine(services, {}, buildChecklist(services, 'Clothes\n  Socks'));
  const otherDevice = await createTestServices(
    createNodeSqlDriver(services.connection.serialize()),
  );
  await runRoutinesAt(services, '2027-01-08');

  const documents = await runRoutinesAt(services, '2027-01-10', '09:00');

  expect(documents).toHaveLength(3);
  expect(await runRoutinesAt(otherDevice, '2027-01-10', '23:00')).toEqual(documents);
});

test('an entry and its parts have the lowest clock', async () => {
  await addRoutine(services, {}, buildChecklist(services, 'Socks'));
  await runRoutinesAt(services, '2027-01-08');

  const clocks = services.connection
    .prepare(`select insertClock from rowVersions where tableName in ('entries', 'checklistItems')`)
    .pluck()
    .all();

  expect(clocks).toEqual([LOWEST_CLOCK, LOWEST_CLOCK]);
});

test('a backlog of long checklists is completed in several commits', async () => {
  await addRoutine(services, {}, buildChecklist(services, 'Item\n'.repeat(600)));
  const onCommit = jest.fn();
  services.database.subscribe(onCommit);

  expect(await runRoutinesAt(services, '2027-01-12')).toHaveLength(5);
  expect(onCommit).toHaveBeenCalledTimes(3);
});

describe('a routine of a hidden template', () => {
  beforeEach(() => addRoutine(services, {}, buildDocument(services, { isHidden: 1 })));

  test('is not listed', async () => {
    expect(await services.database.read(listRoutines)).toEqual([]);
  });

  test('makes hidden entries', async () => {
    expect(await runRoutinesAt(services, '2027-01-08')).toMatchObject([{ entry: { isHidden: 1 } }]);
  });
});

test.each([
  ['templateId', { templateId: '' }],
  ['weekdays', { frequency: 'weekly', weekdays: '' }],
])('a routine without %s is refused', async (field, values) => {
  await expect(addRoutine(services, values)).rejects.toMatchObject({ field });
});
