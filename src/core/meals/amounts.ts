import { parseNumber } from '@/core/text/parseNumber';
import type { Formatter } from '@/core/time/formatter';

import { isGramUnit, type DishUnit } from './dish';

const MAX_AMOUNT = 10_000;

/** What a draft holds while the typed amount is unusable, so that Save refuses it. */
const INVALID_AMOUNT = -1;

// A portion's name can be any word in any language, so only these are given an English plural.
const REGULAR_NOUN_PATTERN =
  /^([a-z]+ )?(apple|bag|banana|bar|biscuit|bottle|bowl|can|cookie|cup|egg|fillet|handful|mug|pack|piece|plate|portion|pot|roll|scoop|serving|slice|square|stick|(tea|table)?spoon|tin)$/i;

export function isAmountValid(amount: number): boolean {
  return amount >= 0 && amount <= MAX_AMOUNT;
}

/** An empty `text` is 0: the person has none of the dish. */
export function parseAmount(
  text: string,
  decimalSeparator: string,
): { amount: number; error?: string } {
  const parsed = parseNumber(text, decimalSeparator);
  if (parsed.status === 'empty') return { amount: 0 };
  if (parsed.status === 'invalid') return { amount: INVALID_AMOUNT, error: parsed.message };
  if (isAmountValid(parsed.value)) return { amount: parsed.value };
  return { amount: INVALID_AMOUNT, error: `Enter an amount from 0 to ${MAX_AMOUNT}.` };
}

export function getDefaultAmount(unit: DishUnit): number {
  return isGramUnit(unit) ? 100 : 1;
}

/** What one press of a step button adds: 10 g, a quarter of a serving, or one named portion. */
export function getAmountStep(unit: DishUnit): number {
  if (isGramUnit(unit)) return 10;
  return unit.unitName === null ? 0.25 : 1;
}

export function getUnitLabel(unit: DishUnit, amount: number): string {
  if (isGramUnit(unit)) return 'g';
  const name = unit.unitName ?? 'serving';
  return amount !== 1 && REGULAR_NOUN_PATTERN.test(name) ? `${name}s` : name;
}

/** "150 g", "1.5 servings", "2 eggs" or "2 × large" */
export function formatAmount(
  amount: number,
  unit: DishUnit,
  formatNumber: Formatter['formatNumber'],
): string {
  const isCountable = unit.unitName === null || REGULAR_NOUN_PATTERN.test(unit.unitName);
  return [formatNumber(amount, 2), getUnitLabel(unit, amount)].join(isCountable ? ' ' : ' × ');
}
