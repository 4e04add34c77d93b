import fc from 'fast-check';

import { getEntry } from '@/core/entries/entryAccess';
import { listBlocks, rescheduleBlock } from '@/core/planner/blocks';
import { getOverlapReport, getOverlapsByEntry } from '@/core/planner/itemOverlaps';
import { getMoveSuggestion, getPlanTotals } from '@/core/planner/periodPlan';
import { HOUR_MS } from '@/core/time/clock';
import { getDayRange, toInstant } from '@/core/time/days';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import { addBlock, addEntry } from '../../support/entries';
import {
  addDueItem,
  addEvents,
  addOverlappingBlocks,
  createRange,
  readPlan,
  toLocalRange,
} from '../../support/planner';
import { PROPERTY_OPTIONS } from '../../support/properties';

const [FRIDAY, SATURDAY, MONDAY, TUESDAY] = [
  '2027-01-08',
  '2027-01-09',
  '2027-01-11',
  '2027-01-12',
];

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const listTitles = (items) => items.map((item) => (item.block ?? item.event).title);
const readReport = (placement) =>
  services.database.read((reader) => getOverlapReport(reader, placement));

const addTodaysEvents = (...events) => addEvents(services, getDayRange(TEST_DAY), events);

describe('days', () => {
  const addNightShift = () =>
    addBlock(services, {
      title: 'Night shift',
      day: FRIDAY,
      start: '23:00',
      endDay: SATURDAY,
      end: '03:00',
    });

  test('09:00–10:00 and 10:00–11:00 do not overlap', async () => {
    await addBlock(services, { start: '09:00', end: '10:00' });
    await addBlock(services, { start: '10:00', end: '11:00' });

    expect((await readPlan(services)).days[0].overlaps).toEqual([]);
  });

  test('an overnight block is on both days', async () => {
    await addNightShift();

    const { days } = await readPlan(services, FRIDAY, SATURDAY);
    expect(days.map(({ items }) => listTitles(items))).toEqual([['Night shift'], ['Night shift']]);
  });

  test('an overnight block overlaps a block of the next day, even if that day is not shown', async () => {
    const nightShift = await addNightShift();
    await addBlock(services, { title: 'Airport', day: SATURDAY, start: '02:00', end: '04:00' });

    const { overlapsByItemId } = await readPlan(services, FRIDAY);
    expect(listTitles(overlapsByItemId.get(nightShift.id))).toEqual(['Airport']);
  });

  test('an overlap that continues past midnight counts once', async () => {
    await addNightShift();
    await addNightShift();

    expect(getPlanTotals((await readPlan(services, FRIDAY, SATURDAY)).days).overlapCount).toBe(1);
  });

  test('a block that ends at midnight is on its first day only', async () => {
    await addBlock(services, { day: MONDAY, start: '22:00', endDay: TUESDAY, end: '00:00' });

    const { days } = await readPlan(services, MONDAY, TUESDAY);
    expect(days.map(({ items }) => items.length)).toEqual([1, 0]);
  });

  test('planned time counts overlapped time once', async () => {
    await addOverlappingBlocks(services);

    expect(getPlanTotals((await readPlan(services)).days).plannedMs).toBe(1.5 * HOUR_MS);
  });

  test('overdue items gather under today, and others stay on their day', async () => {
    await addDueItem(services, 'Return the drill', '2026-12-20');
    await addDueItem(services, 'Pack', FRIDAY);

    const { days } = await readPlan(services, TEST_DAY, FRIDAY);
    expect(days.map(({ dueItems }) => dueItems.map(({ text }) => text))).toEqual([
      ['Return the drill'],
      ['Pack'],
    ]);
  });
});

describe('overlaps of entries', () => {
  test('short and long stored blocks overlap when a.start < b.end and b.start < a.end', async () => {
    const blockArbitrary = fc.record({
      startHour: fc.nat(120),
      hours: fc.constantFrom(1, 2, 23, 24, 25, 72),
    });
    const property = fc.asyncProperty(
      fc.array(blockArbitrary, { minLength: 4 }),
      async (blocks) => {
        const journal = await createTestServices();
        const entries = [];
        for (const { startHour, hours } of blocks) {
          entries.push(
            await addEntry(journal, {
              startAt: toInstant(TEST_DAY) + startHour * HOUR_MS,
              durationMs: hours * HOUR_MS,
            }),
          );
        }

        const checkedEntries = entries.slice(0, 2);
        const overlapsByEntry = await journal.database.read((reader) =>
          getOverlapsByEntry(reader, checkedEntries),
        );
        const listIds = (items) => items.map(({ id }) => id).sort();
        for (const a of checkedEntries) {
          const expected = entries.filter(
            (b) =>
              a !== b &&
              a.startAt < b.startAt + b.durationMs &&
              b.startAt < a.startAt + a.durationMs,
          );
          expect(listIds(overlapsByEntry.get(a.id) ?? [])).toEqual(listIds(expected));
        }
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('blocks are found through bounded index searches', async () => {
    const prepare = jest.spyOn(services.connection, 'prepare');
    await services.database.read((reader) => listBlocks(reader, [getDayRange(TEST_DAY)]));
    const [statement] = prepare.mock.calls.find(([text]) => text.includes('bounds'));

    const steps = services.connection
      .prepare(`explain query plan ${statement}`)
      .all(statement.match(/\?/g).map(() => 1));
    expect(
      steps.map(({ detail }) => detail).filter((detail) => detail.includes('entries')),
    ).toEqual([
      'SEARCH entries USING INDEX blocksByStart (startAt>? AND startAt<?)',
      'SEARCH entries USING INDEX blocksByDuration (durationMs>?)',
    ]);
  });
});

describe('next free slot', () => {
  test('the later block of an overlap is offered the end of the earlier one', async () => {
    await addOverlappingBlocks(services);
    const { days } = await readPlan(services);

    expect(await services.database.read((reader) => getMoveSuggestion(reader, days))).toMatchObject(
      {
        item: { block: { title: 'Dentist' } },
        freeRange: createRange('10:00', '11:00'),
      },
    );
  });

  test('a gap that is too short is skipped', async () => {
    await addBlock(services, { start: '09:00', end: '10:00' });
    await addBlock(services, { start: '10:30', end: '11:00' });

    expect((await readReport({ range: createRange('09:30', '10:30') })).freeRange).toEqual(
      createRange('11:00', '12:00'),
    );
  });

  test('the search continues past a block of several weeks', async () => {
    await addBlock(services, { start: '08:00', endDay: '2027-02-01', end: '12:00' });
    await addBlock(services, { day: '2027-02-01', start: '12:00', end: '14:00' });

    const { freeRange } = await readReport({ range: createRange('09:00', '10:00') });
    expect(toLocalRange(freeRange)).toEqual(['2027-02-01 14:00', '2027-02-01 15:00']);
  });

  test('a range that ends before it starts overlaps nothing', async () => {
    await addBlock(services, { start: '08:00', end: '12:00' });

    expect(await readReport({ range: createRange('10:00', '09:00') })).toEqual({
      overlaps: [],
      freeRange: null,
    });
  });
});

describe('calendar events', () => {
  test('a block overlaps busy events only', async () => {
    const range = createRange('09:00', '10:00');
    await addTodaysEvents(
      { title: 'Team call', ...range },
      { title: 'Webinar', isBusy: false, ...range },
    );

    expect(listTitles((await readReport({ range })).overlaps)).toEqual(['Team call']);
  });

  test('events alone make neither planned time nor an overlap', async () => {
    const range = createRange('09:00', '10:00');
    await addTodaysEvents({ title: 'Team call', ...range }, { title: 'Review', ...range });

    expect((await readPlan(services)).days).toMatchObject([
      { items: [{}, {}], plannedMs: 0, overlaps: [] },
    ]);
  });

  test('an event without duration at midnight is on its day', async () => {
    await addTodaysEvents({ title: 'Deadline', ...createRange('00:00', '00:00') });

    expect(listTitles((await readPlan(services)).days[0].items)).toEqual(['Deadline']);
  });
});

describe('privacy', () => {
  test.each(['isHidden', 'isBlurred'])(
    'a block with %s holds its time without its text',
    async (flag) => {
      await addBlock(services, {
        title: 'Secret',
        body: 'Secret',
        start: '09:00',
        end: '10:00',
        [flag]: 1,
      });

      const { days } = await readPlan(services);
      expect(days[0].plannedMs).toBe(HOUR_MS);
      expect(JSON.stringify(days)).not.toContain('Secret');
    },
  );

  test('a hidden block cannot be moved', async () => {
    const { id } = await addBlock(services, { start: '09:00', end: '10:00', isHidden: 1 });
    const change = { entryId: id, getRange: () => createRange('11:00', '12:00') };

    await expect(
      services.database.write((writer) => rescheduleBlock(writer, change)),
    ).rejects.toThrow('not available');
  });
});

test('rescheduling refuses an end before the start and keeps the block', async () => {
  const entry = await addBlock(services, { start: '09:00', end: '10:00' });
  const change = { entryId: entry.id, getRange: () => createRange('11:00', '11:00') };

  await expect(
    services.database.write((writer) => rescheduleBlock(writer, change)),
  ).rejects.toThrow('after the start');
  expect(await services.database.read((reader) => getEntry(reader, entry.id))).toMatchObject(entry);
});
