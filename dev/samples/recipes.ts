import type { Writer } from '@/core/database/transaction';
import { createCustomFood } from '@/core/foods/food';
import { saveFood } from '@/core/foods/foods';

import { createRecipe } from './createRecipe';

export const SAMPLE_RECIPE_IDS = {
  lentilBowl: 'sample-lentil-bowl',
  salmonTrayBake: 'sample-salmon-tray-bake',
  beanChilli: 'sample-bean-chilli',
  oatsWithBerries: 'sample-oats-with-berries',
};

/** kcal, protein, carbs and fat per 100 g, rounded from USDA SR Legacy. */
const FOOD_VALUES = {
  'Lentils, dry': [352, 24.6, 63.4, 1.1],
  Feta: [265, 14.2, 3.9, 21.5],
  Cucumber: [15, 0.7, 3.6, 0.1],
  Tomatoes: [18, 0.9, 3.9, 0.2],
  'Olive oil': [884, 0, 0, 100],
  'Lemon juice': [22, 0.4, 6.9, 0.2],
  Salmon: [208, 20.4, 0, 13.4],
  Potatoes: [77, 2.1, 17.5, 0.1],
  Broccoli: [34, 2.8, 6.6, 0.4],
  Oats: [379, 13.2, 67.7, 6.5],
  'Whole milk': [61, 3.2, 4.8, 3.3],
  Blueberries: [57, 0.7, 14.5, 0.3],
} as const;

export async function seedRecipes(writer: Writer): Promise<void> {
  async function matchLine(line: string, name: keyof typeof FOOD_VALUES) {
    const [kcal, protein, carbs, fat] = FOOD_VALUES[name];
    const id = `sample-${name.toLowerCase().replace(/\W+/g, '-')}`;
    const food = createCustomFood({ id, name, per100g: { kcal, protein, carbs, fat } });
    return { line, food: await saveFood(writer, food) };
  }
  const seasoning = { line: 'Salt and pepper, to taste', isSetAside: true };

  await createRecipe(writer, {
    id: SAMPLE_RECIPE_IDS.lentilBowl,
    title: 'Lentil and feta bowl',
    servings: 4,
    ingredients: [
      await matchLine('400 g green lentils', 'Lentils, dry'),
      await matchLine('1 cucumber, diced', 'Cucumber'),
      await matchLine('1½ cups cherry tomatoes, halved', 'Tomatoes'),
      await matchLine('200 g feta', 'Feta'),
      'For the dressing:',
      await matchLine('4 tbsp olive oil', 'Olive oil'),
      await matchLine('Juice of 1 lemon', 'Lemon juice'),
      seasoning,
    ],
    steps: [
      'Simmer the lentils in plenty of water for 20 minutes, until they are soft but still hold their shape.',
      'Shake the dressing in a jar. Drain the lentils and dress them while they are warm.',
      'Fold in the cucumber and tomatoes, and crumble the feta over each bowl.',
    ],
  });
  await createRecipe(writer, {
    id: SAMPLE_RECIPE_IDS.salmonTrayBake,
    title: 'Salmon tray bake',
    servings: 4,
    ingredients: [
      await matchLine('1.5 kg potatoes, cut into wedges', 'Potatoes'),
      await matchLine('3 tbsp olive oil', 'Olive oil'),
      await matchLine('4 x 180 g salmon fillets', 'Salmon'),
      await matchLine('500 g broccoli', 'Broccoli'),
      seasoning,
    ],
    steps: [
      'Turn the potatoes in most of the oil and roast them at 200 °C for 25 minutes.',
      'Make room for the salmon and broccoli, add the rest of the oil, and roast for 12 minutes more.',
    ],
  });
  await createRecipe(writer, {
    id: SAMPLE_RECIPE_IDS.beanChilli,
    title: 'Bean chilli',
    servings: 4,
    sourceUrl: 'https://recipes.example/bean-chilli',
    publishedNutrition: { kcal: 560, protein: 22, carbs: 98, fat: 9 },
    ingredients: [
      await matchLine('2 tbsp olive oil', 'Olive oil'),
      '1 large onion, chopped',
      '3 cloves garlic',
      '2 tsp smoked paprika',
      '2 x 400 g cans kidney beans',
      await matchLine('1 (14 oz) can tomatoes', 'Tomatoes'),
      '300 g rice',
    ],
    steps: [
      'Soften the onion in the oil, then stir in the garlic and paprika.',
      'Add the beans and tomatoes, and let it bubble gently while the rice cooks.',
    ],
  });
  await createRecipe(writer, {
    id: SAMPLE_RECIPE_IDS.oatsWithBerries,
    title: 'Oats with berries',
    servings: 1,
    ingredients: [
      await matchLine('70 g oats', 'Oats'),
      await matchLine('250 ml milk', 'Whole milk'),
      await matchLine('100 g blueberries', 'Blueberries'),
    ],
    steps: ['Stir the oats and milk over a low heat for five minutes, and top with the berries.'],
  });
}
