const MAX_INGREDIENT_COUNT = 200;
const MAX_INGREDIENT_LENGTH = 1000;

const BULLET_PATTERN = /^(?:[•·▢☐□▪◦‣●]\s*|[-–—*+]\s+(?:\[[ x]\]\s+)?)/i;
const STEP_NUMBER_PATTERN = /^(?:step \d+[.:)]?|\d+[.)])(?: |$)/i;
const SECTION_TITLE_PATTERN = /^(?:ingredients|instructions|directions|method|steps):?$/i;

/** The lines of typed or pasted `text`, without bullets, empty lines or a title above the list. */
export function splitIngredientLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028]/)
    .map((line) =>
      line
        .replace(/[\s\u200b]+/g, ' ')
        .trim()
        .replace(BULLET_PATTERN, ''),
    )
    .filter((line) => line !== '' && !SECTION_TITLE_PATTERN.test(line));
}

/** A message for the user if `lines` are too many or too long to parse. */
export function findIngredientLimitError(lines: readonly string[]): string | null {
  if (lines.length > MAX_INGREDIENT_COUNT) {
    return `A recipe can have up to ${MAX_INGREDIENT_COUNT} ingredients.`;
  }
  if (lines.some((line) => line.length > MAX_INGREDIENT_LENGTH)) {
    return `An ingredient is over ${MAX_INGREDIENT_LENGTH} characters. Put each on its own line.`;
  }
  return null;
}

/** As `splitIngredientLines`, and also without step numbers. */
export function splitStepLines(text: string): string[] {
  return splitIngredientLines(text)
    .map((line) => line.replace(STEP_NUMBER_PATTERN, ''))
    .filter(Boolean);
}
