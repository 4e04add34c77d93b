import * as v from 'valibot';

import { normalizeBarcode } from '@/core/foods/barcode';
import { FoodSourceError } from '@/core/foods/foodSource';

const TrimmedText = v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.trim());

/** A string or number as text. Anything else is the empty string. */
export const LenientText = v.fallback(TrimmedText, '');

/** A number or numeric string. Anything else is `NaN`, which stays `NaN` through arithmetic. */
export const LenientNumber = v.fallback(
  v.pipe(
    TrimmedText,
    v.nonEmpty(),
    v.transform((text) => Number(text.replace(',', '.'))),
  ),
  NaN,
);

/** A normalized barcode. Anything else is `null`. */
export const LenientBarcode = v.fallback(
  v.nullable(v.pipe(TrimmedText, v.regex(/^\d{1,14}$/), v.transform(normalizeBarcode))),
  null,
);

/** Throws a `FoodSourceError` if `body` does not match `schema`, as with an HTML error page. */
export function parseBody<Output>(schema: v.GenericSchema<unknown, Output>, body: unknown): Output {
  const result = v.safeParse(schema, body);
  if (!result.success) throw new FoodSourceError('badResponse');
  return result.output;
}
