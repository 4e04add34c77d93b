import type { Measurement } from 'parse-ingredient';

import { toAmount, type Amount } from './amount';
import { NUMBER } from './normalizeAmounts';
import { isContainerUnit, isCountUnit } from './units';

/**
 * How a weight or volume relates to the main amount before it.
 * - `addition`: adds to it, as in "1 lb 2 oz" and "1 cup plus 2 tbsp".
 * - `equivalent`: restates it, as in "1 cup (120 g)".
 * - `pieceSize`: applies to each piece, as in "2 x 400 g".
 * - `other`: an alternative or a remark, as in "or 30 g dried".
 */
type Relation = {
  role: 'addition' | 'equivalent' | 'pieceSize' | 'other';
  /** The line leaves open whether it applies to each piece or to all. */
  isAmbiguous?: boolean;
};

export type SecondaryAmount = Amount & Relation & { startIndex: number };

/** The text of the line on either side of a secondary amount. */
type Context = { before: string; after: string };

/** The pairs of units that add up without a conjunction, as in "1 kg 200 g". */
const COMPOUND_UNITS = ['pound ounce', 'kilogram gram', 'liter milliliter'];

const QUALIFIER = String.raw`(?:about|approx\w*\.?|around|roughly|ca\.|~)?`;
const MEASUREMENT = `${NUMBER} [a-z.]+`;

const EACH_BEFORE_PATTERN = /(?:\beach|\bje|à) \D{0,7}$/i;
const EACH_AFTER_PATTERN = /^\.?\)? ?(?:\/[^,)]*)?(?:each|apiece)\b/i;
const TOTAL_AFTER_PATTERN = /^\.? ?(?:in )?total\b/i;
const CONJUNCTION_PATTERN = / ?(?:\+|plus|and) ?$/i;
/** "1 lb ", with nothing else before the secondary amount. */
const ONLY_MEASUREMENT_PATTERN = new RegExp(`^${MEASUREMENT} ?$`, 'i');
/** "2 x ", "2 (" or "2 x 14 oz / " */
const ONLY_COUNT_PATTERN = new RegExp(
  String.raw`^${NUMBER}(?: ?[-–] ?${NUMBER})? ?(x |\(|-)? ?${QUALIFIER} ?(?:${MEASUREMENT} ?[/(] ?)?$`,
  'i',
);
const SEPARATOR_PATTERN = new RegExp(`[(/|,;=[] ?${QUALIFIER} ?$`, 'i');

export function toSecondaryAmount(
  text: string,
  main: Amount,
  measurement: Measurement,
): SecondaryAmount {
  const { startIndex, endIndex } = measurement;
  const amount = toAmount(measurement);
  const context = { before: text.slice(0, startIndex), after: text.slice(endIndex) };
  const relation = isCountUnit(main.unit)
    ? relateToCount(main, context)
    : relateToMeasurement(main, amount, context);
  return { ...amount, ...relation, startIndex };
}

function relateToMeasurement(main: Amount, amount: Amount, { before }: Context): Relation {
  const isAdjacent = ONLY_MEASUREMENT_PATTERN.test(before.replace(CONJUNCTION_PATTERN, ''));
  const isCompound = COMPOUND_UNITS.includes(`${main.unit} ${amount.unit}`);
  if (isAdjacent && (CONJUNCTION_PATTERN.test(before) || isCompound)) return { role: 'addition' };
  return { role: isAdjacent || isRestatement(before) ? 'equivalent' : 'other' };
}

function relateToCount(main: Amount, { before, after }: Context): Relation {
  if (EACH_BEFORE_PATTERN.test(before) || EACH_AFTER_PATTERN.test(after))
    return { role: 'pieceSize' };
  if (TOTAL_AFTER_PATTERN.test(after)) return { role: 'equivalent' };

  const isPlural = main.maxQuantity !== 1;
  const isContainer = isContainerUnit(main.unit);
  const [count, separator] = ONLY_COUNT_PATTERN.exec(before) ?? [];
  if (count)
    return { role: 'pieceSize', isAmbiguous: isPlural && separator === '(' && !isContainer };
  if (!isRestatement(before)) return { role: 'other' };
  return { role: isContainer ? 'pieceSize' : 'equivalent', isAmbiguous: isPlural };
}

/** False in "1 cup flour, plus more for dusting (20 g)". */
function isRestatement(before: string): boolean {
  return SEPARATOR_PATTERN.test(before) && !/\bplus (?:more|extra)\b|, plus\b/i.test(before);
}
