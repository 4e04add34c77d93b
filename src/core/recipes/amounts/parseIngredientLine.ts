import {
  extractMeasurements,
  parseIngredient,
  type Ingredient,
  type Measurement,
} from 'parse-ingredient';

import { extractIngredientName } from './ingredientName';
import { normalizeAmounts, NUMBER } from './normalizeAmounts';
import { getUnitGrams, getUnitMilliliters, isContainerUnit, SIZE_WORDS, UNITS } from './units';

export type Amount = {
  quantity: number;
  /** Greater than `quantity` in a range. */
  maxQuantity: number;
  /** A key of `UNITS`, or `null` for a count. */
  unit: string | null;
  /** The unit as it was written. */
  unitText: string | null;
};

/**
 * A weight or volume after the line's main amount.
 * - `addition`: adds to it, as in "1 lb 2 oz" and "1 cup plus 2 tbsp".
 * - `equivalent`: restates it, as in "1 cup (120 g)".
 * - `pieceSize`: applies to each piece, as in "2 x 400 g".
 * - `other`: an alternative or a remark, as in "or 30 g dried".
 */
export type SecondaryAmount = Amount & {
  role: 'addition' | 'equivalent' | 'pieceSize' | 'other';
  /** The line leaves open whether it applies to each piece or to all. */
  isAmbiguous: boolean;
  startIndex: number;
  endIndex: number;
};

export type ParsedIngredient = {
  /** The normalized line, to which the indexes of `secondaryAmounts` refer. */
  text: string;
  name: string;
  amount: Amount | null;
  secondaryAmounts: SecondaryAmount[];
};

const OPTIONS = {
  additionalUOMs: UNITS,
  ignoreUOMs: SIZE_WORDS,
  round: false as const,
  rangeSeparators: ['to', 'or', 'bis', 'à'],
  descriptionStripPrefixes: ['of', 'de', 'di', 'x', /d['’]/],
  leadingQuantityPrefixes: ['about', 'approx.', 'ca.', 'scant', 'heaped', 'optional:', '~'],
};

const UNIT_MODIFIER_PATTERN =
  /(?<=[\d¼-¾⅐-⅞] )(?:heaped|heaping|level|rounded|scant|packed|generous|big|large|medium|small) /i;
// parse-ingredient reads the "c." of these French spoons as a cup.
const FRENCH_SPOON_PATTERN = /\bc(?:\.|uill?\S*)? ?[àa] ?(s|c|t)(?:oupe|afé|hé|\.)?(?= )/i;
const QUALIFIER = String.raw`(?:about|approx\w*\.?|around|roughly|ca\.|~)?`;
const EQUIVALENT_PREFIX_PATTERN = new RegExp(String.raw`[(/|,;=[] ?${QUALIFIER} ?$`, 'i');

export function parseIngredientLine(line: string): ParsedIngredient {
  const text = normalizeAmounts(line);
  const firstNumberIndex = text.search(new RegExp(NUMBER));
  const measurements = listMeasurements(text);
  const secondaries = measurements.filter(({ startIndex }) => startIndex > firstNumberIndex);

  const mainText = secondaries
    .reduceRight((rest, part) => rest.slice(0, part.startIndex) + rest.slice(part.endIndex), text)
    .replace(/\([^)]*\)+|\[[^\]]*\]| (?:x|plus|and)(?= {2})| [/|+](?= )/g, ' ')
    .replace(/ +/g, ' ')
    .trim()
    .replace(UNIT_MODIFIER_PATTERN, '')
    .replace(FRENCH_SPOON_PATTERN, (_, size) => (size === 's' ? 'tbsp' : 'tsp'));
  const { amount: mainAmount, description } = parseMainText(mainText);

  // In "Butter (50 g)", the only amount is in the parentheses.
  const amount = mainAmount ?? (measurements[0] ? toAmount(measurements[0]) : null);
  const secondaryAmounts = mainAmount
    ? secondaries.map((measurement) => classifyMeasurement(text, mainAmount, measurement))
    : [];
  return { text, name: extractIngredientName(description), amount, secondaryAmounts };
}

/** The weights, volumes and sticks of butter in `text`. */
function listMeasurements(text: string): Measurement[] {
  // A plus sign would be read as part of the number after it.
  return extractMeasurements(text.replaceAll('+', ' '), OPTIONS).filter(
    ({ unitType, unitOfMeasureID }) => unitType === 'mass' || unitType === 'volume' || unitOfMeasureID === 'stick',
  );
}

function parseMainText(text: string): { amount: Amount | null; description: string } {
  const [onlyMeasurement] = listMeasurements(text).filter((part) => part.text === text);
  if (onlyMeasurement) return { amount: toAmount(onlyMeasurement), description: '' };

  const [parsed] = parseIngredient(text, OPTIONS);
  // The numbers in "2% milk" and "flour type 405" are part of the name.
  const isNumberInName = /^%/.test(parsed?.description ?? '') || /^\D+ (?:\d{3,}|type \d+)$/i.test(text);
  if (!parsed || isNumberInName) return { amount: null, description: text };

  const { description, unitOfMeasureID: unit } = parsed;
  // "Pinch of salt" is one pinch.
  const isImpliedOne = unit !== null && ['pinch', 'dash', 'handful'].includes(unit);
  const quantity = parsed.quantity ?? (isImpliedOne ? 1 : 0);
  if (quantity === 0) return { amount: null, description: text };

  const amount = toAmount({ ...parsed, quantity });
  // In "4 cloves", the unit is the ingredient.
  if (description === '' && unit === 'clove') {
    return { amount: { ...amount, unit: null }, description: 'cloves' };
  }
  const unitText = /\bgarlic (cloves?)\b/i.exec(description)?.[1];
  if (unit === null && unitText) {
    return {
      amount: { ...amount, unit: 'clove', unitText },
      description: description.replace(` ${unitText}`, ''),
    };
  }
  return { amount, description };
}

function toAmount(parsed: Ingredient | Measurement): Amount {
  const quantity = parsed.quantity ?? 0;
  const maxQuantity = Math.max(quantity, parsed.quantity2 ?? 0);
  return { quantity, maxQuantity, unit: parsed.unitOfMeasureID, unitText: parsed.unitOfMeasure };
}

function classifyMeasurement(
  text: string,
  main: Amount,
  measurement: Measurement,
): SecondaryAmount {
  const { startIndex, endIndex } = measurement;
  const before = text.slice(0, startIndex);
  const after = text.slice(endIndex);
  const amount = toAmount(measurement);
  const withRole = (role: SecondaryAmount['role'], isAmbiguous = false) => ({
    ...amount,
    role,
    isAmbiguous,
    startIndex,
    endIndex,
  });

  if (
    /^\.?\)? ?(?:\/[^,)]*)?(?:each|apiece)\b/i.test(after) ||
    /(?:\beach|\bje|à) \D{0,7}$/i.test(before)
  ) {
    return withRole('pieceSize');
  }
  const isEquivalent =
    EQUIVALENT_PREFIX_PATTERN.test(before) && !/\bplus .*\(/i.test(before.replace(/^[^,]*/, ''));

  if (getUnitGrams(main.unit) !== null || getUnitMilliliters(main.unit) !== null) {
    const isAdjacent = new RegExp(`^${NUMBER} [a-z.]+ (?:(?:\\+|plus|and) ?)?$`, 'i').test(before);
    const hasConjunction = /(?:\+|plus|and) ?$/i.test(before);
    const isPoundsAndOunces = main.unit === 'pound' && amount.unit === 'ounce';
    if (isAdjacent && (hasConjunction || isPoundsAndOunces)) return withRole('addition');
    return withRole(isAdjacent || isEquivalent ? 'equivalent' : 'other');
  }

  if (/^\.? ?(?:in )?total\b/i.test(after)) return withRole('equivalent');
  const isPlural = main.maxQuantity !== 1;
  // Matches "2 x ", "2 (" and "2 ", also where a first spelling of the size follows: "2 x 14 oz / ".
  const countPrefix = new RegExp(
    `^${NUMBER}(?: ?[-–] ?${NUMBER})? ?(x |\\(|-)? ?${QUALIFIER} ?(?:${NUMBER} [a-z.]+ ?[/(] ?)?$`,
    'i',
  ).exec(before);
  if (countPrefix) {
    return withRole('pieceSize', isPlural && countPrefix[1] === '(' && !isContainerUnit(main.unit));
  }
  if (!isEquivalent) return withRole('other');
  return withRole(isContainerUnit(main.unit) ? 'pieceSize' : 'equivalent', isPlural);
}
