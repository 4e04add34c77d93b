import fc from 'fast-check';

import { compareWithTarget, describeProgress } from '@/core/meals/bands';

import { PROPERTY_OPTIONS } from '../../support/properties';

function describeTotal(sum, { target = 2000, isToday = false, isLowerBound = false } = {}) {
  const progress = compareWithTarget(sum, target, isLowerBound);
  return describeProgress(progress, { isToday, formatNumber: (value) => String(value) });
}

test.each([
  [1800, 'green', 'On target'],
  [2200, 'green', 'On target'],
  [2201, 'amber', '10.1% over'],
  [2300, 'amber', '15% over'],
  [1500, 'amber', '25% under'],
  [2500, 'amber', '25% over'],
  [1499, 'red', '25.1% under'],
  [2501, 'red', '25.1% over'],
])('%d of 2000 kcal is %s, "%s"', (sum, expectedBand, expectedWords) => {
  expect(compareWithTarget(sum, 2000).band).toBe(expectedBand);
  expect(describeTotal(sum)).toBe(expectedWords);
});

test.each([
  [2200.4, { total: 2200, band: 'green' }],
  [2200.5, { total: 2201, band: 'amber' }],
  [1499.5, { total: 1500, band: 'amber' }],
])('%d is banded as the figure that is shown', (sum, expected) => {
  expect(compareWithTarget(sum, 2000)).toMatchObject(expected);
});

test('today says what is left', () => {
  expect(describeTotal(1480, { isToday: true })).toBe('520 left');
});

test('a target of 0 has no band', () => {
  expect(compareWithTarget(900, 0).band).toBeNull();
});

test('a lower bound is not called under target', () => {
  expect(compareWithTarget(900, 2000, true).band).toBeNull();
  expect(describeTotal(900, { isLowerBound: true })).toBe('Incomplete');
});

test('a lower bound that is already too high is banded', () => {
  expect(compareWithTarget(2600, 2000, true).band).toBe('red');
  expect(describeTotal(2600, { isLowerBound: true })).toBe('30%+ over');
});

test('the band limits are inclusive for every target', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 }), fc.constantFrom(-1, 1), (twentieth, sign) => {
      const target = twentieth * 20;
      const deviations = [2 * twentieth, 2 * twentieth + 1, 5 * twentieth, 5 * twentieth + 1];
      const bands = deviations.map(
        (deviation) => compareWithTarget(target + sign * deviation, target).band,
      );
      expect(bands).toEqual(['green', 'amber', 'amber', 'red']);
    }),
    PROPERTY_OPTIONS,
  );
});
