import fc from 'fast-check';

import { layoutDay, MIN_TILE_MINUTES } from '@/core/planner/dayLayout';
import { findFreeRange, getCoveredDuration, listOverlappingPairs } from '@/core/planner/overlaps';
import { getInitialScrollMinute } from '@/core/planner/scrollPosition';
import { MINUTE_MS } from '@/core/time/clock';
import { toInstant } from '@/core/time/days';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createRange } from '../../support/planner';
import { PROPERTY_OPTIONS } from '../../support/properties';

const rangeArbitrary = fc
  .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
  .map(([startAt, duration]) => ({ startAt, endAt: startAt + duration }));
const rangesArbitrary = fc.array(rangeArbitrary, { maxLength: 30, size: 'max' });

const isOverlapping = (a, b) => a.startAt < b.endAt && b.startAt < a.endAt;

describe('ranges', () => {
  test('the overlapping pairs are those with a.start < b.end and b.start < a.end', () => {
    const property = fc.property(rangesArbitrary, (ranges) => {
      const toKey = (pair) =>
        pair
          .map((range) => ranges.indexOf(range))
          .sort()
          .join();
      const expectedPairs = ranges.flatMap((a, index) =>
        ranges
          .slice(index + 1)
          .filter((b) => isOverlapping(a, b))
          .map((b) => [a, b]),
      );

      expect(listOverlappingPairs(ranges).map(toKey).sort()).toEqual(
        expectedPairs.map(toKey).sort(),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('covered time counts each instant within the bounds once', () => {
    const property = fc.property(rangesArbitrary, rangeArbitrary, (ranges, bounds) => {
      const instants = Array.from(
        { length: bounds.endAt - bounds.startAt },
        (_, index) => bounds.startAt + index,
      );
      const coveredInstants = instants.filter((instant) =>
        ranges.some(({ startAt, endAt }) => startAt <= instant && instant < endAt),
      );

      expect(getCoveredDuration(ranges, bounds)).toBe(coveredInstants.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the free range is the earliest one that fits', () => {
    const property = fc.property(rangeArbitrary, rangesArbitrary, (range, busyRanges) => {
      let expected = range;
      while (busyRanges.some((busyRange) => isOverlapping(busyRange, expected))) {
        expected = { startAt: expected.startAt + 1, endAt: expected.endAt + 1 };
      }

      expect(findFreeRange(range, busyRanges)).toEqual(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('layout', () => {
  const toFiveMinuteStep = (step) => toInstant(TEST_DAY, '09:00') + step * 5 * MINUTE_MS;
  const itemsArbitrary = rangesArbitrary.map((ranges) =>
    ranges.map(({ startAt, endAt }, id) => ({
      id,
      startAt: toFiveMinuteStep(startAt),
      endAt: toFiveMinuteStep(endAt),
    })),
  );
  const laneCountArbitrary = fc.integer({ min: 2, max: 8 });

  test('overlapping items stand side by side', () => {
    const tiles = layoutDay(
      TEST_DAY,
      [createRange('09:00', '10:00'), createRange('09:30', '10:30')],
      4,
    );

    expect(tiles).toMatchObject([
      { left: 0, width: 0.5 },
      { left: 0.5, width: 0.5 },
    ]);
  });

  test('adjacent items each take the full width', () => {
    const tiles = layoutDay(
      TEST_DAY,
      [createRange('09:00', '10:00'), createRange('10:00', '11:00')],
      4,
    );

    expect(tiles).toMatchObject([{ width: 1 }, { width: 1 }]);
  });

  test('a short item before midnight gets a readable height inside the day', () => {
    const tiles = layoutDay(TEST_DAY, [createRange('23:54', '23:59')], 4);

    expect(tiles).toMatchObject([{ start: 1440 - MIN_TILE_MINUTES, end: 1440 }]);
  });

  test('items beyond the last lane form one group', () => {
    const items = Array.from({ length: 10 }, () => createRange('09:00', '10:00'));

    expect(layoutDay(TEST_DAY, items, 3).map((tile) => tile.items.length)).toEqual([1, 1, 8]);
  });

  test('every item is in exactly one tile', () => {
    const property = fc.property(itemsArbitrary, laneCountArbitrary, (items, laneCount) => {
      const tileItems = layoutDay(TEST_DAY, items, laneCount).flatMap((tile) => tile.items);

      expect(tileItems.sort((left, right) => left.id - right.id)).toEqual(items);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('no two tiles intersect', () => {
    const tolerance = 1e-9;
    const property = fc.property(itemsArbitrary, laneCountArbitrary, (items, laneCount) => {
      const tiles = layoutDay(TEST_DAY, items, laneCount);
      const isBefore = (a, b) => a.end <= b.start || a.left + a.width <= b.left + tolerance;

      expect(
        tiles.filter((a) => tiles.some((b) => a !== b && !isBefore(a, b) && !isBefore(b, a))),
      ).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('initial scroll position', () => {
  const getTopHour = (startHours, currentHour = null) =>
    getInitialScrollMinute({
      startMinutes: startHours.map((hour) => hour * 60),
      currentMinute: currentHour && currentHour * 60,
      visibleMinutes: 6 * 60,
    }) / 60;

  test('an empty day opens in the morning', () => {
    expect(getTopHour([])).toBe(7.5);
  });

  test('a day opens where most of its items start', () => {
    expect(getTopHour([2, 14, 16])).toBe(13.5);
  });

  test('today shows its morning while the current time still fits', () => {
    expect(getTopHour([9, 9.5], 12.75)).toBe(8.5);
  });

  test('today opens at the current time once its items are long past', () => {
    expect(getTopHour([9, 9.5], 20)).toBe(19.5);
  });
});
