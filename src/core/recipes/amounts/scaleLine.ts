import type { Amount } from './amount';
import { formatQuantity } from './formatQuantity';
import { toPlural, toSingular } from './ingredientName';
import { NUMBER } from './normalizeAmounts';
import { parseIngredientLine } from './parseIngredientLine';
import { PIECE_GRAMS } from './typicalWeights';
import { UNITS } from './units';

const QUANTITY_PATTERN = new RegExp(`${NUMBER}(?:(?: ?[-–—] ?| (?:to|or|bis|à) )${NUMBER})?`, 'g');

/** The English nouns whose number follows the quantity. */
const COUNTABLE_NOUNS = new Set([
  ...Object.keys(UNITS).filter((unit) => unit !== 'dozen'),
  ...[...PIECE_GRAMS.keys()].map((name) => name.split(' ').at(-1)),
  'tin',
  'packet',
]);

/** Multiplies the amounts in `line` by `factor`. Piece sizes and other numbers stay as they are. */
export function scaleLine(line: string, factor: number, decimalSeparator = '.'): string {
  if (factor === 1) return line;
  const { text, name, amount, amountIndex, secondaryAmounts } = parseIngredientLine(line);
  if (!amount || amountIndex === -1) return line;

  function formatScaled({ quantity, maxQuantity, unit }: Amount): string {
    return [...new Set([quantity, maxQuantity])]
      .map((value) => formatQuantity(value * factor, unit, decimalSeparator))
      .join('–');
  }

  const scaledAmounts = secondaryAmounts.filter(({ role }) => role !== 'pieceSize');
  let scaledText = text.replace(QUANTITY_PATTERN, (match: string, index: number) => {
    if (index === amountIndex) return formatScaled(amount);
    const secondary = scaledAmounts.find(({ startIndex }) => startIndex === index);
    if (secondary) return formatScaled(secondary);
    // A count that restates the amount: "(about 3 large)".
    const isCount = /^ (?:large|medium|small)\b(?! (?:piece|chunk|cube))/.test(
      text.slice(index + match.length),
    );
    const count = isCount ? parseIngredientLine(text.slice(index)).amount : null;
    return count ? formatScaled(count) : match;
  });

  for (const { unitText, maxQuantity } of [amount, ...scaledAmounts]) {
    const noun = unitText ?? name.split(' ').at(-1) ?? '';
    scaledText = inflectNoun(scaledText, noun, maxQuantity * factor);
  }
  return scaledText;
}

function inflectNoun(text: string, noun: string, quantity: number): string {
  const singular = toSingular(noun);
  if (!COUNTABLE_NOUNS.has(singular)) return text;
  return text.replace(new RegExp(`\\b${noun}\\b`), quantity > 1 ? toPlural(singular) : singular);
}
