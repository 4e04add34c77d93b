import * as v from 'valibot';

import type { Food } from '@/core/foods/food';
import { createSourcedFood, pickPer100gValue } from '@/core/foods/sourcedFood';
import { KILOJOULES_PER_KCAL, mapNutrients, type Nutrient } from '@/core/nutrition/nutrition';

import { LenientBarcode, LenientNumber, LenientText, parseBody } from './responseSchemas';

const KILOJOULE_KEYS = ['energy-kj', 'energy'];

/** In order of preference. Keys with `_prepared` describe the made-up dish and are never read. */
const NUTRIMENT_KEYS: Record<Nutrient, string[]> = {
  kcal: ['energy-kcal', ...KILOJOULE_KEYS],
  protein: ['proteins'],
  carbs: ['carbohydrates', 'carbohydrates-total'],
  fat: ['fat'],
};

// Loose, because the key of the localized name depends on the language.
const ProductSchema = v.looseObject({
  code: LenientText,
  product_name: LenientText,
  brands: LenientText,
  serving_quantity: LenientNumber,
  nutriments: v.fallback(v.record(v.string(), LenientNumber), {}),
});

type Product = v.InferOutput<typeof ProductSchema>;

const SearchResponseSchema = v.object({ products: v.array(ProductSchema) });

const ProductResponseSchema = v.variant('status', [
  v.object({ status: v.literal(0) }),
  v.object({ status: v.literal(1), product: ProductSchema }),
]);

/** The `fields` parameter. Without it, each product is about 40 KB. */
export function getProductFields(language: string): string {
  return [...Object.keys(ProductSchema.entries), `product_name_${language}`].join();
}

/** Reads the body of a `/cgi/search.pl` response. */
export function parseProductSearch(body: unknown, language: string): Food[] {
  return parseBody(SearchResponseSchema, body)
    .products.filter((product) => product.code !== '')
    .map((product) => convertProduct(product, language));
}

/** Reads the body of an `/api/v2/product` response. Returns `null` if `barcode` is unknown. */
export function parseProduct(body: unknown, barcode: string, language: string): Food | null {
  const response = parseBody(ProductResponseSchema, body);
  if (response.status === 0) return null;
  return convertProduct({ ...response.product, code: barcode }, language);
}

function convertProduct(product: Product, language: string): Food {
  const barcode = v.parse(LenientBarcode, product.code);
  const localizedName = v.parse(LenientText, product[`product_name_${language}`]);
  const [brand = ''] = product.brands.split(',');
  return createSourcedFood({
    source: 'openFoodFacts',
    sourceRef: barcode ?? product.code,
    name: localizedName || product.product_name || brand || product.code,
    brand,
    barcode,
    per100g: mapNutrients((nutrient) => readPer100g(product, nutrient)),
    portions: [{ name: 'serving', grams: product.serving_quantity }],
  });
}

function readPer100g(product: Product, nutrient: Nutrient): number | null {
  const keys = NUTRIMENT_KEYS[nutrient];
  const servingsPer100g = 100 / product.serving_quantity;
  return pickPer100gValue(nutrient, [
    ...keys.map((key) => readNutriment(product, key, '100g')),
    ...keys.map((key) => readNutriment(product, key, 'serving') * servingsPer100g),
  ]);
}

function readNutriment({ nutriments }: Product, key: string, basis: '100g' | 'serving'): number {
  const value = nutriments[`${key}_${basis}`] ?? NaN;
  return KILOJOULE_KEYS.includes(key) ? value / KILOJOULES_PER_KCAL : value;
}
