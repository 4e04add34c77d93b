import { unitsOfMeasure, type UnitOfMeasureDefinitions } from 'parse-ingredient';

/** Spellings that parse-ingredient lacks, in English and the larger European languages. */
const EXTRA_SPELLINGS: Record<string, string> = {
  gram: 'gr gr. gm gms gramm gramme grammes grammi gramos gramas г гр',
  kilogram: 'kgs kilo kilos кг',
  ounce: 'ozs',
  liter: 'litre litres litro litros ltr л',
  milliliter: 'mls millilitre millilitres мл',
  tablespoon:
    'tbsps tbs tbs. tbl tblsp EL Esslöffel eetlepel eetlepels msk spsk ss cucharada cucharadas',
  teaspoon: 'tsps TL Teelöffel theelepel theelepels tsk ts cucharadita cucharaditas',
  cup: 'tasse tasses taza tazas xícara xícaras',
  pinch: 'Prise Prisen pincée pincées pizca pizzico pitada snufje',
  can: 'tin tins',
  pack: 'packet packets',
};

/** Singular and plural. */
const EXTRA_COUNT_UNITS = {
  block: 'blocks',
  bottle: 'bottles',
  handful: 'handfuls',
  jar: 'jars',
  slice: 'slices',
  stalk: 'stalks',
  tub: 'tubs',
};

const CONTAINER_UNITS = 'bag block bottle box can carton container jar pack package tub'.split(' ');

export const SIZE_WORDS = ['large', 'lg', 'lg.', 'medium', 'med', 'med.', 'md', 'small', 'sm'];

function buildUnits(): UnitOfMeasureDefinitions {
  const units: UnitOfMeasureDefinitions = {
    centiliter: { short: 'cl', plural: 'centiliters', type: 'volume', conversionFactor: 10 },
  };
  for (const [id, unit] of Object.entries(unitsOfMeasure)) {
    const spellings = EXTRA_SPELLINGS[id]?.split(' ') ?? [];
    units[id] = { ...unit, alternates: [...(unit.alternates ?? []), ...spellings] };
  }
  for (const [id, plural] of Object.entries(EXTRA_COUNT_UNITS)) {
    units[id] = { short: id, plural, type: 'count' };
  }
  return units;
}

export const UNITS = buildUnits();

/** In millilitres: a sixteenth and an eighth of a teaspoon, and a metric drop. */
const SMALL_VOLUMES: Record<string, number> = { pinch: 0.31, dash: 0.62, drop: 0.05 };

/** The grams in one `unit`, or `null` if it is not a unit of mass. */
export function getUnitGrams(unit: string | null): number | null {
  return getConversionFactor(unit, 'mass');
}

/** The millilitres in one US `unit`, or `null` if it is not a unit of volume. */
export function getUnitMilliliters(unit: string | null): number | null {
  return SMALL_VOLUMES[unit ?? ''] ?? getConversionFactor(unit, 'volume');
}

function getConversionFactor(unit: string | null, expectedType: 'mass' | 'volume'): number | null {
  const { type, conversionFactor } = UNITS[unit ?? ''] ?? {};
  if (type !== expectedType) return null;
  return (typeof conversionFactor === 'object' ? conversionFactor.us : conversionFactor) ?? null;
}

/** True for pieces, cans and any other `unit` that is neither a mass nor a volume. */
export function isCountUnit(unit: string | null): boolean {
  return getUnitGrams(unit) === null && getUnitMilliliters(unit) === null;
}

export function isMetricUnit(unit: string | null): boolean {
  return /(?:gram|liter)$/.test(unit ?? '');
}

export function isContainerUnit(unit: string | null): boolean {
  return unit !== null && CONTAINER_UNITS.includes(unit);
}

/** "tbsp", "cup", "cans" */
export function getUnitLabel(unit: string, quantity: number): string {
  const { short = unit, plural = unit, type } = UNITS[unit] ?? {};
  const isAbbreviated = type !== 'count' && unit !== 'cup' && short !== unit;
  if (isAbbreviated) return short;
  return quantity > 1 ? plural : unit;
}
