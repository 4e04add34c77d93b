/** Text that a spreadsheet would run, or that already looks escaped. A plain number is neither. */
export const FORMULA_PATTERN = /^(?!-[\d.,]+(?:e[+-]\d+)?$)'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Removes the apostrophe that an export puts before text that matches `FORMULA_PATTERN`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
