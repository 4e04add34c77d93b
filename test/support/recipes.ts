import { createCustomFood } from '@/core/foods/food';
import { saveFood } from '@/core/foods/foods';

import { createRecipe } from '../../dev/samples/createRecipe';

export const LENTILS = createCustomFood({
  id: 'lentils',
  name: 'Red lentils',
  per100g: { kcal: 350, protein: 24, carbs: 60, fat: 2 },
});

export const OLIVE_OIL = createCustomFood({
  id: 'olive-oil',
  name: 'Olive oil',
  per100g: { kcal: 900, protein: 0, carbs: 0, fat: 100 },
});

export const DAL_RECIPE_DATA = {
  '@context': 'https://schema.org',
  '@type': 'Recipe',
  name: 'Weeknight dal',
  recipeYield: '4 servings',
  recipeIngredient: ['400 g red lentils', '40 g olive oil', 'Salt, to taste'],
  recipeInstructions: [
    { '@type': 'HowToStep', text: 'Rinse the lentils.' },
    { '@type': 'HowToStep', text: 'Simmer until soft.' },
  ],
  nutrition: {
    calories: '410 kcal',
    proteinContent: '22 g',
    carbohydrateContent: '58 g',
    fatContent: '10 g',
  },
};

export function buildJsonLdPage(data) {
  return `<html><head><script type="application/ld+json">${JSON.stringify(data)}</script></head></html>`;
}

export function addRecipeFoods({ database }) {
  return database.write(async (writer) => {
    await saveFood(writer, LENTILS);
    await saveFood(writer, OLIVE_OIL);
  });
}

/** Inserts a recipe of 440 kcal per serving, unless `values` change that. Returns its id. */
export async function addDalRecipe(services, values = {}) {
  await addRecipeFoods(services);
  return services.database.write((writer) =>
    createRecipe(writer, {
      title: 'Weeknight dal',
      servings: 4,
      ingredients: [
        { line: '400 g red lentils', food: LENTILS },
        { line: '40 g olive oil', food: OLIVE_OIL },
      ],
      steps: ['Simmer until soft.'],
      ...values,
    }),
  );
}
