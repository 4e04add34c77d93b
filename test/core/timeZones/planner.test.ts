import { layoutDay } from '@/core/planner/dayLayout';
import { getGridDays, stepPeriod } from '@/core/planner/periods';
import { applyDrop, toGridSpan, toNewRange } from '@/core/planner/timeGrid';
import { HOUR_MS, MINUTE_MS } from '@/core/time/clock';
import { addDays, getDayRange, listDays } from '@/core/time/days';
import { addWallDays } from '@/core/time/wallClock';

import { createTestServices } from '../../fakes/testServices';
import { addBlock } from '../../support/entries';
import { addEvents, createRange, readPlan, toLocalRange } from '../../support/planner';

const getDuration = ({ startAt, endAt }) => endAt - startAt;

/** An ordinary day, and each day of 2027 on which this time zone changes its offset. */
const DAYS = [
  '2027-01-07',
  ...listDays('2027-01-01', 365).filter((day) => getDuration(getDayRange(day)) !== 24 * HOUR_MS),
];
const QUARTER_HOURS = Array.from({ length: 96 }, (_, index) => index * 15);

describe.each(DAYS)('on %s', (day) => {
  const [previousDay, nextDay] = [addDays(day, -1), addDays(day, 1)];

  test('the month grid has each date once', async () => {
    const { firstDay, lastDay } = getGridDays({ view: 'month', day }, 1);
    const { days } = await readPlan(await createTestServices(), firstDay, lastDay);

    const dayNumbers = days.map(
      (dayPlan) => (Date.parse(dayPlan.day) - Date.parse(firstDay)) / (24 * HOUR_MS),
    );
    expect(dayNumbers).toEqual([...Array(Math.ceil(days.length / 7) * 7).keys()]);
  });

  test('stepping by a day neither skips nor repeats it', () => {
    const period = stepPeriod({ view: 'day', day: previousDay }, 1);

    expect([period.day, stepPeriod(period, 1).day]).toEqual([day, nextDay]);
  });

  test('a block over the whole day plans its real length', async () => {
    const services = await createTestServices();
    await addBlock(services, { day: previousDay, start: '12:00', endDay: nextDay, end: '12:00' });

    expect((await readPlan(services, day)).days[0].plannedMs).toBe(getDuration(getDayRange(day)));
  });

  test('an all-day event stays on its own day', async () => {
    const services = await createTestServices();
    await addEvents(services, getDayRange(previousDay, nextDay), [
      { title: 'Holiday', isAllDay: true, firstDay: day, lastDay: day },
    ]);

    const { days } = await readPlan(services, previousDay, nextDay);
    expect(days.map(({ items }) => items.length)).toEqual([0, 1, 0]);
  });

  test('a block is drawn at its wall-clock time', () => {
    expect(layoutDay(day, [createRange('09:00', '10:00', day)], 2)).toMatchObject([
      { start: 540, end: 600 },
    ]);
  });

  test('a block that is dragged from the day before keeps its wall-clock time', () => {
    const drop = {
      mode: 'move',
      firstDay: previousDay,
      span: { start: 1440 + 540, end: 1440 + 600 },
    };

    expect(toLocalRange(applyDrop(createRange('09:00', '10:00', previousDay), drop))).toEqual([
      `${day} 09:00`,
      `${day} 10:00`,
    ]);
  });

  test('a block that is moved by one day from a keyboard keeps its wall-clock time', () => {
    const { startAt } = createRange('09:00', '10:00', previousDay);

    expect(addWallDays(startAt, 1)).toBe(createRange('09:00', '10:00', day).startAt);
  });

  test('a dragged block keeps its length wherever it is dropped', () => {
    const range = createRange('09:00', '12:00', previousDay);
    const durations = QUARTER_HOURS.map((start) =>
      getDuration(
        applyDrop(range, { mode: 'move', firstDay: day, span: { start, end: start + 180 } }),
      ),
    );

    expect(new Set(durations)).toEqual(new Set([3 * HOUR_MS]));
  });

  test('a new block ends after it starts wherever it is drawn', () => {
    const durations = QUARTER_HOURS.map((start) =>
      getDuration(toNewRange(day, { start, end: start + 30 })),
    );

    expect(Math.min(...durations)).toBeGreaterThan(0);
  });

  test('a block has a height at every instant of the day', () => {
    const spans = QUARTER_HOURS.map((minute) => getDayRange(day).startAt + minute * MINUTE_MS).map(
      (startAt) => toGridSpan(day, { startAt, endAt: startAt + 30 * MINUTE_MS }),
    );

    expect(spans.filter(({ start, end }) => end <= start)).toEqual([]);
  });
});
