import type { Food } from '@/core/foods/food';

import { getMeanQuantity, type Amount } from './amount';
import { getIngredientKey } from './ingredientName';
import type { ParsedIngredient } from './parseIngredientLine';
import type { SecondaryAmount } from './secondaryAmount';
import { COUNT_UNIT_GRAMS, CUP_GRAMS, PIECE_GRAMS, type WeightTable } from './typicalWeights';
import { getUnitGrams, getUnitLabel, getUnitMilliliters } from './units';
import type { IngredientWeight } from '../recipe';

const CUP_MILLILITERS = 236.588;

/** Recipes round when they restate a weight: "50 g / 2 oz" differs by 13%. */
const CONVERSION_TOLERANCE = 0.2;

/** Recipes use these only for liquids, which weigh about 1 g per ml. */
const LIQUID_UNITS: readonly (string | null)[] = [
  'milliliter',
  'centiliter',
  'liter',
  'fluid ounce',
];

/**
 * The weight of a line: exact if the line states one, an estimate for a volume or count of a known
 * ingredient, and otherwise `null`, so that the user is asked.
 */
export function getLineWeight(
  parsed: ParsedIngredient,
  food: Food | null,
): IngredientWeight | null {
  const readings = listReadings(parsed);
  for (const { amounts, isAmbiguous } of readings) {
    const grams = sumGrams(amounts, getUnitGrams);
    if (grams === null) continue;
    const hasRange = amounts.some(({ quantity, maxQuantity }) => maxQuantity > quantity);
    const hasUnreadAmount = parsed.secondaryAmounts.some(({ role }) => role === 'other');
    const isUncertain = isAmbiguous || hasRange || hasUnreadAmount || hasConflict(readings, grams);
    return { grams, source: isUncertain ? 'estimate' : 'weight' };
  }
  for (const { amounts } of readings) {
    const grams = sumGrams(amounts, (unit) => estimateUnitGrams(unit, parsed, food));
    if (grams !== null) return { grams, source: 'estimate' };
  }
  return null;
}

/** Returns `null` if `getGramsPerUnit` does so for any of `amounts`. A range counts as its mean. */
function sumGrams(
  amounts: readonly Amount[],
  getGramsPerUnit: (unit: string | null) => number | null,
): number | null {
  let grams = 0;
  for (const amount of amounts) {
    const gramsPerUnit = getGramsPerUnit(amount.unit);
    if (gramsPerUnit === null) return null;
    grams += getMeanQuantity(amount) * gramsPerUnit;
  }
  return grams > 0 && Number.isFinite(grams) ? grams : null;
}

/** One way in which a line states its total: the sum of `amounts`. */
type Reading = { amounts: Amount[]; isAmbiguous?: boolean };

/** Whether the line also states a clearly different weight, such as the drained one. */
function hasConflict(readings: readonly Reading[], grams: number): boolean {
  return readings.some(({ amounts }) => {
    const otherGrams = sumGrams(amounts, getUnitGrams) ?? grams;
    return Math.abs(otherGrams - grams) > grams * CONVERSION_TOLERANCE;
  });
}

function listReadings({ amount, secondaryAmounts }: ParsedIngredient): Reading[] {
  if (!amount) return [];
  const filterByRole = (role: SecondaryAmount['role']) =>
    secondaryAmounts.filter((secondary) => secondary.role === role);
  const pieceTotals = filterByRole('pieceSize').map((size) => ({
    ...size,
    quantity: size.quantity * amount.quantity,
    maxQuantity: size.maxQuantity * amount.maxQuantity,
  }));

  return [
    { amounts: [amount, ...filterByRole('addition')] },
    ...[...pieceTotals, ...filterByRole('equivalent')].map((total) => ({
      amounts: [total],
      isAmbiguous: total.isAmbiguous,
    })),
  ];
}

function estimateUnitGrams(
  unit: string | null,
  { name, text }: ParsedIngredient,
  food: Food | null,
): number | null {
  const key = getIngredientKey(name);
  const portionNames = unit ? [unit, getUnitLabel(unit, 1)] : [key, key.split(' ').at(-1), 'piece'];
  const portion = food?.portions.find((item) => portionNames.includes(getIngredientKey(item.name)));
  if (portion) return portion.grams;

  const milliliters = getUnitMilliliters(unit);
  if (milliliters !== null) {
    const liquidGrams = LIQUID_UNITS.includes(unit) ? milliliters : null;
    return findWeight(CUP_GRAMS, key, milliliters / CUP_MILLILITERS) ?? liquidGrams;
  }
  if (unit === null) return findWeight(PIECE_GRAMS, key, getSizeFactor(text));
  if (unit === 'dozen') return findWeight(PIECE_GRAMS, key, 12);
  return findWeight(COUNT_UNIT_GRAMS[unit], key, 1);
}

function getSizeFactor(text: string): number {
  // Recipes assume large eggs, and so does PIECE_GRAMS.
  if (/\beggs?\b/i.test(text)) return 1;
  if (/\b(?:large|big)\b/i.test(text)) return 1.35;
  return /\bsmall\b/i.test(text) ? 0.7 : 1;
}

/**
 * Multiplies `factor` by the weight of the longest name that ends `key`. The last word of an
 * English name says what it is: "rice vinegar" is a vinegar.
 */
function findWeight(table: WeightTable | undefined, key: string, factor: number): number | null {
  const grams = key
    .split(' ')
    .map((_, index, words) => table?.get(words.slice(index).join(' ')))
    .find(Boolean);
  return grams ? grams * factor : null;
}
