export const MACROS = ['protein', 'carbs', 'fat'] as const;
export const NUTRIENTS = ['kcal', ...MACROS] as const;

export type Nutrient = (typeof NUTRIENTS)[number];

/** Energy in kcal and macros in grams. `null` is unknown, which is never the same as zero. */
export type Nutrition = Record<Nutrient, number | null>;

/** A sum. If `isIncomplete`, some part of it is unknown, so its values are lower bounds. */
export type NutritionTotal = Nutrition & { isIncomplete: boolean };

type NutritionPart = Nutrition & { isIncomplete?: boolean };

export const KILOJOULES_PER_KCAL = 4.184;

export const UNKNOWN_NUTRITION: Nutrition = { kcal: null, protein: null, carbs: null, fat: null };

export const NUTRIENT_LABELS: Record<Nutrient, string> = {
  kcal: 'Calories',
  protein: 'Protein',
  carbs: 'Carbs',
  fat: 'Fat',
};

export const NUTRIENT_UNITS: Record<Nutrient, string> = {
  kcal: 'kcal',
  protein: 'g',
  carbs: 'g',
  fat: 'g',
};

export function mapNutrients<Value>(
  getValue: (nutrient: Nutrient) => Value,
): Record<Nutrient, Value> {
  return {
    kcal: getValue('kcal'),
    protein: getValue('protein'),
    carbs: getValue('carbs'),
    fat: getValue('fat'),
  };
}

/** Copies the four values out of a wider object, such as a row. */
export function pickNutrition(source: Nutrition): Nutrition {
  return mapNutrients((nutrient) => source[nutrient]);
}

export function isNutritionIncomplete(part: NutritionPart): boolean {
  return part.isIncomplete === true || NUTRIENTS.some((nutrient) => part[nutrient] === null);
}

/** The nutrients for which at least one of `parts` has no value. */
export function listUnknownNutrients(parts: readonly Nutrition[]): Nutrient[] {
  return NUTRIENTS.filter((nutrient) => parts.some((part) => part[nutrient] === null));
}

/** Multiplies each known value by `factor`, without rounding. */
export function scaleNutrition(part: NutritionPart, factor: number): NutritionTotal {
  const values = mapNutrients((nutrient) => {
    const value = part[nutrient];
    return value === null ? null : value * factor;
  });
  return { ...values, isIncomplete: isNutritionIncomplete(part) };
}

/** Adds the known values, without rounding. A value that no part knows stays `null`. */
export function sumNutrition(parts: readonly NutritionPart[]): NutritionTotal {
  const values = mapNutrients((nutrient) => {
    const knownValues = parts.map((part) => part[nutrient]).filter((value) => value !== null);
    return knownValues.length === 0 ? null : knownValues.reduce((sum, value) => sum + value);
  });
  return { ...values, isIncomplete: parts.some(isNutritionIncomplete) };
}

/** The precision to which a converted value is stored. */
export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** grams ÷ 100 × per100g */
export function getNutritionForGrams(per100g: Nutrition, grams: number): NutritionTotal {
  return scaleNutrition(per100g, grams / 100);
}

/** An ingredient without a food (`per100g`) or without a weight (`grams`) is unknown. */
export type WeighedIngredient = { per100g: Nutrition | null; grams: number | null };

/** Σ(grams ÷ 100 × per100g) ÷ servingCount. Scale the result by the servings of a meal. */
export function getNutritionPerServing(
  ingredients: readonly WeighedIngredient[],
  servingCount: number,
): NutritionTotal {
  const parts = ingredients.map(({ per100g, grams }) =>
    per100g === null || grams === null ? UNKNOWN_NUTRITION : getNutritionForGrams(per100g, grams),
  );
  return scaleNutrition(sumNutrition(parts), 1 / servingCount);
}
