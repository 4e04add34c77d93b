import fc from 'fast-check';

import { formatMacros, formatShortMacros } from '@/core/nutrition/formatNutrition';
import {
  getNutritionForGrams,
  getNutritionPerServing,
  scaleNutrition,
  sumNutrition,
  UNKNOWN_NUTRITION,
} from '@/core/nutrition/nutrition';
import { parseNutritionInput } from '@/core/nutrition/nutritionInput';

import { PROPERTY_OPTIONS } from '../support/properties';

const OATS = { kcal: 380, protein: 14, carbs: 68, fat: 6 };
const MILK = { kcal: 60, protein: 3, carbs: 5, fat: 4 };

test('a meal is the sum of its weighed ingredients, per serving, times its servings', () => {
  const perServing = getNutritionPerServing(
    [
      { per100g: OATS, grams: 200 },
      { per100g: MILK, grams: 400 },
    ],
    4,
  );

  expect(scaleNutrition(perServing, 1.5)).toEqual({
    kcal: 375,
    protein: 15,
    carbs: 58.5,
    fat: 10.5,
    isIncomplete: false,
  });
});

test('a sum with an unknown value keeps the known part and is incomplete', () => {
  expect(sumNutrition([OATS, { ...MILK, fat: null }])).toMatchObject({
    fat: 6,
    isIncomplete: true,
  });
});

test('a value that no part knows stays unknown', () => {
  expect(sumNutrition([{ ...OATS, fat: null }, UNKNOWN_NUTRITION]).fat).toBeNull();
});

test('zero is a known value', () => {
  const water = { kcal: 0, protein: 0, carbs: 0, fat: 0 };

  expect(getNutritionForGrams(water, 250)).toEqual({ ...water, isIncomplete: false });
});

test.each([
  ['food', { per100g: null, grams: 50 }],
  ['weight', { per100g: MILK, grams: null }],
])('an ingredient without a %s makes a serving incomplete', (_name, ingredient) => {
  const perServing = getNutritionPerServing([{ per100g: OATS, grams: 100 }, ingredient], 1);

  expect(perServing).toEqual({ ...OATS, isIncomplete: true });
});

test('a sum of subtotals equals the sum of their parts, incompleteness included', () => {
  const value = fc.option(fc.nat(1000));
  const parts = fc.array(fc.record({ kcal: value, protein: value, carbs: value, fat: value }), {
    minLength: 1,
    maxLength: 3,
  });

  fc.assert(
    fc.property(parts, parts, (first, second) => {
      expect(sumNutrition([sumNutrition(first), sumNutrition(second)])).toEqual(
        sumNutrition([...first, ...second]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('typed values accept either decimal separator, and an empty one is unknown', () => {
  const input = { kcal: '93,5', protein: '93.5', carbs: ' ', fat: '0' };

  expect(parseNutritionInput(input, '.')).toEqual({
    kcal: 93.5,
    protein: 93.5,
    carbs: null,
    fat: 0,
  });
});

test.each(['93x', '-1'])('the typed value %s is refused for its field', (text) => {
  const input = { kcal: '', protein: '', carbs: text, fat: '' };

  expect(() => parseNutritionInput(input, '.')).toThrow(
    expect.objectContaining({ field: 'carbs' }),
  );
});

test('an unknown macro is never shown as zero', () => {
  const nutrition = { ...OATS, fat: null };

  expect(formatMacros(nutrition, String)).toBe('Protein 14 g | Carbs 68 g | Fat unknown');
  expect(formatShortMacros(nutrition, String)).toBe('P 14 | C 68 | F ?');
});
