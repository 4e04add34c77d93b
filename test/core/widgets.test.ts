import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { updateLockSettings } from '@/core/lock/lockSettings';
import { addDays, getDayRange, listDays, toInstant } from '@/core/time/days';
import { getTodayTimeline, MAX_TIMELINE_LENGTH } from '@/core/widgets/todayTimeline';

import { TEST_DAY } from '../fakes/fakeClock';
import { createTestServices } from '../fakes/testServices';
import { addChecklist } from '../support/checklists';
import { addBlock } from '../support/entries';
import { addMeal, buildQuickDish, setOwnerTargets } from '../support/meals';
import { addDueItem, addEvents, addOverlappingBlocks, createRange } from '../support/planner';
import { addSensitiveEntries, MARKER } from '../support/sensitiveEntries';

const TOMORROW = addDays(TEST_DAY, 1);

let services;
beforeEach(async () => {
  services = await createTestServices();
  services.clock.setTime(TEST_DAY, '08:00');
});

function readTimeline(options) {
  const localeSettings = services.device.getLocaleSettings();
  return services.database.read((reader) => getTodayTimeline(reader, localeSettings), options);
}

/** What the widget shows at `time` on `day`, if the app is not opened again. */
async function getContentAt(time, day = TEST_DAY) {
  return (await readTimeline()).findLast(({ startAt }) => startAt <= toInstant(day, time)).content;
}

const getTitles = ({ rows }) => rows.map(({ title }) => title);

const addTeamCall = () =>
  addEvents(services, getDayRange(TEST_DAY), [
    { title: 'Team call', ...createRange('11:00', '11:45') },
  ]);

test('overlapping blocks are marked, and each links to its entry', async () => {
  const { deepWork, dentist } = await addOverlappingBlocks(services);

  expect(await getContentAt('08:00')).toMatchObject({
    summary: '1 overlap',
    rows: [
      { marker: 'overlap', detail: '09:00 – 10:00', link: `daystrand://entry/${deepWork.id}` },
      { marker: 'overlap', detail: '09:30 – 10:30', link: `daystrand://entry/${dentist.id}` },
    ],
  });
});

test('a block leaves the widget when it ends', async () => {
  await addOverlappingBlocks(services);

  expect(getTitles(await getContentAt('09:59'))).toEqual(['Deep work', 'Dentist']);
  expect(getTitles(await getContentAt('10:00'))).toEqual(['Dentist']);
  expect(await getContentAt('10:30')).toMatchObject({
    rows: [],
    emptyMessage: 'Nothing more today',
  });
});

test('the next day begins at midnight', async () => {
  await addBlock(services, { title: 'Swim', day: TOMORROW, start: '07:00', end: '08:00' });

  expect(getTitles(await getContentAt('23:59'))).toEqual([]);
  expect(await getContentAt('00:00', TOMORROW)).toMatchObject({
    heading: 'Fri 8 Jan',
    rows: [{ title: 'Swim' }],
  });
});

test('a calendar event links to its day in the planner', async () => {
  await addTeamCall();

  expect((await getContentAt('08:00')).rows).toMatchObject([
    { title: 'Team call', link: `daystrand://planner/day/${TEST_DAY}` },
  ]);
});

test('a due item becomes overdue on the next day', async () => {
  await addDueItem(services, 'Pay rent', TEST_DAY);

  expect((await getContentAt('08:00')).rows).toMatchObject([{ detail: 'Due today' }]);
  expect((await getContentAt('08:00', TOMORROW)).rows).toMatchObject([{ detail: 'Overdue' }]);
});

test('a ticked item is not shown', async () => {
  await addChecklist(services, { lines: ['[x] Pack'], itemValues: { Pack: { dueDay: TEST_DAY } } });

  expect(getTitles(await getContentAt('08:00'))).toEqual([]);
});

test('the day’s calories are shown against the target', async () => {
  await setOwnerTargets(services, { kcal: 2000 });
  await addMeal(services, [buildQuickDish('Feast', 2300)]);

  expect((await getContentAt('08:00')).kcal).toMatchObject({
    total: '2,300 kcal',
    status: '15% over',
    tone: 'amber',
  });
});

test.each(['isHidden', 'isBlurred'])('no text of an entry that %s is shown', async (flag) => {
  await addSensitiveEntries(services, { [flag]: 1 });
  const timeline = await readTimeline({ viewer: UNRESTRICTED_VIEWER });

  expect(JSON.stringify(timeline)).not.toContain(MARKER);
});

test('a hidden block leaves neither a row nor an overlap mark', async () => {
  await addBlock(services, { isHidden: 1, start: '09:00', end: '10:00' });
  await addBlock(services, { title: 'Dentist', start: '09:30', end: '10:30' });

  expect(await getContentAt('08:00')).toMatchObject({ summary: '', rows: [{ marker: 'block' }] });
});

test('with the lock on, rows have no titles', async () => {
  await addBlock(services, { title: 'Dentist', start: '09:30', end: '10:30' });
  await addTeamCall();
  await addDueItem(services, 'Pay rent', TEST_DAY);
  await services.database.write((writer) => updateLockSettings(writer, { isLockOn: 1 }));

  expect(getTitles(await getContentAt('08:00'))).toEqual([
    'Time block',
    'Calendar event',
    '1 item',
  ]);
  expect(JSON.stringify(await readTimeline())).not.toMatch(/Dentist|Team call|Pay rent|Errands/);
});

test('after a week without a refresh, the widget asks to open the app', async () => {
  const content = await getContentAt('00:00', addDays(TEST_DAY, 7));

  expect(content.emptyMessage).toBe('Open the app to see today');
});

test('a busy week is cut at the length limit, where it expires', async () => {
  for (const day of listDays(TEST_DAY, 5)) {
    for (let hour = 10; hour < 19; hour++) {
      await addBlock(services, { day, start: `${hour}:00`, end: `${hour}:30` });
    }
  }
  const timeline = await readTimeline();

  expect(timeline).toHaveLength(MAX_TIMELINE_LENGTH);
  expect(timeline.at(-1).startAt).toBe(toInstant(addDays(TEST_DAY, 3), '18:30'));
});
