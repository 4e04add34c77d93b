/** A USDA search hit. `nutrients` lists `[nutrientId, value]` pairs. */
export function createUsdaHit(nutrients, values = {}) {
  return {
    fdcId: 1,
    description: 'Oats, raw',
    foodNutrients: nutrients.map(([nutrientId, value]) => ({ nutrientId, value })),
    ...values,
  };
}

/** An Open Food Facts product. */
export function createProduct(values = {}) {
  return {
    code: '2000000000015',
    product_name: 'Oat drink',
    brands: 'Northfield',
    serving_quantity: 250,
    nutriments: {
      'energy-kcal_100g': 46,
      proteins_100g: 1,
      carbohydrates_100g: 6.7,
      fat_100g: 1.5,
    },
    ...values,
  };
}

export const OAT_NUTRIENTS = [
  [1008, 379],
  [1003, 13.2],
  [1005, 67.7],
  [1004, 6.5],
];
