import type { Ingredient, Measurement } from 'parse-ingredient';

export type Amount = {
  quantity: number;
  /** Greater than `quantity` in a range. */
  maxQuantity: number;
  /** A key of `UNITS`, or `null` for a count. */
  unit: string | null;
  /** The unit as it was written. */
  unitText: string | null;
};

export function toAmount(parsed: Ingredient | Measurement): Amount {
  const quantity = parsed.quantity ?? 0;
  const maxQuantity = Math.max(quantity, parsed.quantity2 ?? 0);
  return { quantity, maxQuantity, unit: parsed.unitOfMeasureID, unitText: parsed.unitOfMeasure };
}

export function getMeanQuantity({ quantity, maxQuantity }: Amount): number {
  return (quantity + maxQuantity) / 2;
}
