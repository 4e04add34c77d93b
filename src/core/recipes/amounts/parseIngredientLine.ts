import { extractMeasurements, parseIngredient, type Measurement } from 'parse-ingredient';

import { toAmount, type Amount } from './amount';
import { addIngredientStates, extractIngredientName } from './ingredientName';
import { normalizeAmounts, NUMBER } from './normalizeAmounts';
import { toSecondaryAmount, type SecondaryAmount } from './secondaryAmount';
import { SIZE_WORDS, UNITS } from './units';

export type ParsedIngredient = {
  /** The normalized line, to which the indexes refer. */
  text: string;
  name: string;
  amount: Amount | null;
  /** Where the number of `amount` starts, or -1 if it has none. */
  amountIndex: number;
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

const NON_PERCENT_NUMBER_PATTERN = new RegExp(String.raw`${NUMBER}(?![\d.]* ?%)`);
const UNIT_MODIFIER_PATTERN =
  /(?<=[\d¼-¾⅐-⅞] )(?:heaped|heaping|level|rounded|scant|packed|generous|big|large|medium|small) /i;
// parse-ingredient reads the "c." of these French spoons as a cup.
const FRENCH_SPOON_PATTERN = /\bc(?:\.|uill?\S*)? ?[àa] ?(s|c|t)(?:oupe|afé|hé|\.)?(?= )/i;

export function parseIngredientLine(line: string): ParsedIngredient {
  const text = normalizeAmounts(line);
  const firstNumberIndex = text.search(NON_PERCENT_NUMBER_PATTERN);
  const measurements = listMeasurements(text);
  const secondaries = measurements.filter(({ startIndex }) => startIndex > firstNumberIndex);

  const mainText = secondaries
    .reduceRight((rest, part) => rest.slice(0, part.startIndex) + rest.slice(part.endIndex), text)
    .replace(/\([^)]*\)+|\[[^\]]*\]| (?:x|plus|and)(?= {2})| [/|+](?= )/g, ' ')
    .replace(/ +/g, ' ')
    .trim()
    .replace(UNIT_MODIFIER_PATTERN, '')
    .replace(FRENCH_SPOON_PATTERN, (_, size) => (size === 's' ? 'tbsp' : 'tsp'));
  const { amount, description } = parseMainText(mainText);
  const name = addIngredientStates(extractIngredientName(description), text);
  if (amount) {
    const secondaryAmounts = secondaries.map((part) => toSecondaryAmount(text, amount, part));
    return { text, name, amount, amountIndex: firstNumberIndex, secondaryAmounts };
  }

  // In "Butter (50 g)", the only amount is in the parentheses.
  const [first] = measurements;
  const amountIndex = first?.startIndex ?? -1;
  return { text, name, amount: first ? toAmount(first) : null, amountIndex, secondaryAmounts: [] };
}

/** The weights, volumes and sticks of butter in `text`. */
function listMeasurements(text: string): Measurement[] {
  // A plus sign would be read as part of the number after it.
  return extractMeasurements(text.replaceAll('+', ' '), OPTIONS).filter(
    ({ unitType, unitOfMeasureID }) =>
      unitType === 'mass' || unitType === 'volume' || unitOfMeasureID === 'stick',
  );
}

function parseMainText(text: string): { amount: Amount | null; description: string } {
  const [onlyMeasurement] = listMeasurements(text).filter((part) => part.text === text);
  if (onlyMeasurement) return { amount: toAmount(onlyMeasurement), description: '' };

  const [parsed] = parseIngredient(text, OPTIONS);
  // The numbers in "2% milk" and "flour type 405" are part of the name.
  const isNumberInName =
    /^%/.test(parsed?.description ?? '') || /^\D+ (?:\d{3,}|type \d+)$/i.test(text);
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
