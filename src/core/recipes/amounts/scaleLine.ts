import { formatQuantity } from './formatQuantity';
import { toPlural, toSingular } from './ingredientName';
import { NUMBER } from './normalizeAmounts';
import { parseIngredientLine, type Amount } from './parseIngredientLine';
import { PIECE_GRAMS } from './typicalWeights';
import { UNITS } from './units';

const QUANTITY_PATTERN = new RegExp(`${NUMBER}(?:(?: ?[-–—] ?| (?:to|or|bis|à) )${NUMBER})?`, 'g');

/** The English nouns whose number follows the quantity. */
const COUNTABLE_NOUNS = new Set([
  ...Object.keys(UNITS).filter((unit) => unit !== 'dozen'),
  ...Object.keys(PIECE_GRAMS).flatMap((names) => names.match(/\w+(?=,|$)/g) ?? []),
  'tin',
  'packet',
]);

/** Multiplies the amounts in `line` by `factor`. Piece sizes and other numbers stay as they are. */
export function scaleLine(line: string, factor: number, decimalSeparator = '.'): string {
  if (factor === 1) return line;
  const { text, name, amount, secondaryAmounts } = parseIngredientLine(line);
  const mainIndex = text.search(new RegExp(`${NUMBER}(?![\\d.]* ?%)`));
  if (!amount || mainIndex === -1) return line;

  function formatScaled({ quantity, maxQuantity, unit }: Amount): string {
    return [...new Set([quantity, maxQuantity])]
      .map((value) => formatQuantity(value * factor, unit, decimalSeparator))
      .join('–');
  }

  const scaledText = text.replace(QUANTITY_PATTERN, (match: string, index: number) => {
    if (index === mainIndex) return formatScaled(amount);
    const secondary = secondaryAmounts.find(({ startIndex }) => startIndex === index);
    return secondary && secondary.role !== 'pieceSize' ? formatScaled(secondary) : match;
  });

  const noun = amount.unitText ?? name.split(' ').at(-1) ?? '';
  return inflectNoun(scaledText, noun, amount.maxQuantity * factor);
}

function inflectNoun(text: string, noun: string, quantity: number): string {
  const singular = toSingular(noun);
  if (!COUNTABLE_NOUNS.has(singular)) return text;
  return text.replace(new RegExp(`\\b${noun}\\b`), quantity > 1 ? toPlural(singular) : singular);
}
