import { getOverlapReport } from '@/core/planner/itemOverlaps';
import { listPlannerItems } from '@/core/planner/plannerItems';
import { setRoutinePaused } from '@/core/routines/routines';
import { HOUR_MS } from '@/core/time/clock';
import { getDayRange, toInstant } from '@/core/time/days';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import { addRoutine, buildDocument, runRoutinesAt } from '../../support/routines';

const NEXT_DAY = '2027-01-08';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function addBlockRoutine(time, values = {}) {
  const block = buildDocument(services, { startAt: toInstant(TEST_DAY, time), ...values });
  return addRoutine(services, { time }, block);
}

function listItems(firstDay, lastDay = firstDay) {
  return services.database.read((reader) =>
    listPlannerItems(reader, [getDayRange(firstDay, lastDay)]),
  );
}

test('the planner has the future runs of a time block', async () => {
  await addBlockRoutine('09:00');

  expect(await listItems('2027-01-01', '2027-01-09')).toMatchObject(
    [NEXT_DAY, '2027-01-09'].map((day) => ({
      type: 'run',
      block: { title: 'Stretch' },
      startAt: toInstant(day, '09:00'),
      endAt: toInstant(day, '10:00'),
    })),
  );
});

test('a run counts for overlaps, and the suggested time avoids it', async () => {
  await addBlockRoutine('09:00');
  const range = { startAt: toInstant(NEXT_DAY, '09:30'), endAt: toInstant(NEXT_DAY, '10:30') };

  const report = await services.database.read((reader) => getOverlapReport(reader, { range }));

  expect(report).toMatchObject({
    overlaps: [{ type: 'run' }],
    freeRange: { startAt: toInstant(NEXT_DAY, '10:00') },
  });
});

test('a run that passes midnight is on the next day too', async () => {
  await addBlockRoutine('23:00', { durationMs: 8 * HOUR_MS });

  const startTimes = (await listItems(NEXT_DAY)).map((item) => item.startAt);

  expect(startTimes).toEqual([toInstant(TEST_DAY, '23:00'), toInstant(NEXT_DAY, '23:00')]);
});

test('the entry takes the place of its run', async () => {
  await addBlockRoutine('09:00');
  const [run] = await listItems(NEXT_DAY);

  await runRoutinesAt(services, NEXT_DAY, '09:00');

  expect(await listItems(NEXT_DAY)).toMatchObject([{ type: 'block', id: run.id }]);
});

test.each([
  ['isHidden', 'private'],
  ['isBlurred', 'blurred'],
])('a run with %s keeps its time and has no title', async (flag, access) => {
  await addBlockRoutine('09:00', { [flag]: 1 });

  expect(await listItems(NEXT_DAY)).toMatchObject([{ isBusy: true, block: { access, title: '' } }]);
});

test('a paused routine is not in the planner', async () => {
  const { id: routineId } = await addBlockRoutine('09:00');
  await services.database.write((writer) =>
    setRoutinePaused(writer, { routineId, isPaused: true }),
  );

  expect(await listItems(NEXT_DAY)).toEqual([]);
});

test('a routine of a note is not in the planner', async () => {
  await addRoutine(services);

  expect(await listItems(NEXT_DAY)).toEqual([]);
});
