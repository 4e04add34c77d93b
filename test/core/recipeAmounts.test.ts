import fc from 'fast-check';

import { getLineWeight } from '@/core/recipes/amounts/ingredientWeight';
import { parseIngredientLine } from '@/core/recipes/amounts/parseIngredientLine';
import { scaleLine } from '@/core/recipes/amounts/scaleLine';
import { splitIngredientLines, splitStepLines } from '@/core/recipes/recipeLines';

import { PROPERTY_OPTIONS } from '../support/properties';
import { LENTILS } from '../support/recipes';

function getWeight(line, food = null) {
  return getLineWeight(parseIngredientLine(line), food);
}

describe('weights', () => {
  test.each([
    ['200g', 200],
    ['200g flour', 200],
    ['1,5 kg potatoes', 1500],
    ['1.5 KG potatoes', 1500],
    ['1,250 kg beef', 1250],
    ['1,000 g flour', 1000],
    ['1.000 g Mehl', 1000],
    ['2 x 400g tins chopped tomatoes', 800],
    ['2×400 g tomatoes', 800],
    ['1 (14 oz) can tomatoes', 396.9],
    ['2 (14-ounce) cans tomatoes', 793.8],
    ['2 14 oz cans tomatoes', 793.8],
    ['One 14-ounce can coconut milk', 396.9],
    ['400g can black beans', 400],
    ['2 salmon fillets (6 oz each)', 340.2],
    ['½ lb butter', 226.8],
    ['1-1/2 lbs beef', 680.4],
    ['1 lb 2 oz beef', 510.3],
    ['1 kg 200 g beef', 1200],
    ['1 500 g potatoes', 1500],
    ['1 500 g bag potatoes', 500],
    ['50g/2oz butter', 50],
    ['200g/7oz flour', 200],
    ['1 cup (120 g) flour', 120],
    ['5 tablespoons/70 grams butter', 70],
    ['Butter (50 g)', 50],
    ['Carottes : 300 g', 300],
  ])('"%s" weighs exactly %d g', (line, grams) => {
    expect(getWeight(line)).toEqual({ grams: expect.closeTo(grams, 1), source: 'weight' });
  });

  test.each([
    ['1½ cups flour', 187.5],
    ['1 ½ cups flour', 187.5],
    ['1-1/2 cups flour', 187.5],
    ['1 and 1/2 cups flour', 187.5],
    ['1,5 cups flour', 187.5],
    ['1/4-1/2 cup sugar', 75],
    ['1/2 cup + 2 tablespoons sugar', 125],
    ['1 cup rice vinegar', 238],
    ['1 cup packed brown sugar', 220],
    ['1 cup milk (or 30 g milk powder)', 245],
    ['250 ml Milch', 250],
    ['3 large eggs', 150],
    ['2-3 cloves garlic', 7.5],
    ['2 garlic cloves, minced', 6],
    ['1 cup (120 g) flour, plus 2 tbsp', 120],
    ['200-300 g beef', 250],
    ['2 chicken breasts (about 1 lb)', 453.6],
    ['2 cans (400 g) beans', 800],
  ])('"%s" is estimated at %d g', (line, grams) => {
    expect(getWeight(line)).toEqual({ grams: expect.closeTo(grams, 1), source: 'estimate' });
  });

  test.each([
    '1 bunch parsley',
    '1 can tomatoes',
    '1 cup gochugaru',
    '2 kohlrabi',
    '2-inch piece ginger',
    '2% milk',
    'Salt, to taste',
    '1/0 cups sugar',
  ])('"%s" has no weight, so the user is asked', (line) => {
    expect(getWeight(line)).toBeNull();
  });

  test('a portion of the matched food takes precedence over the typical weight', () => {
    const food = { ...LENTILS, portions: [{ id: 'cup', name: 'cup', grams: 210 }] };

    expect(getWeight('2 cups lentils', food)).toEqual({ grams: 420, source: 'estimate' });
  });

  test('any text gives a finite positive weight or none', () => {
    const word = fc.constantFrom(
      '1',
      '0',
      '½',
      '1/2',
      '-',
      'x',
      '(',
      ')',
      'g',
      'cup',
      'can',
      'flour',
      ',',
      ' ',
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 12 }), (words) => {
        const grams = getWeight(words.join(' '))?.grams ?? 1;
        expect(grams > 0 && Number.isFinite(grams)).toBe(true);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 400 },
    );
  });
});

test.each([
  ['2 large red onions, finely diced', 'red onions'],
  ['1 tbsp finely chopped fresh parsley (optional)', 'parsley'],
  ['1 lb boneless, skinless chicken thighs', 'boneless, skinless chicken thighs'],
  ['⅓ cup +1½ tablespoons honey', 'honey'],
  ['Olive oil for frying', 'Olive oil'],
  ['500g de carottes', 'carottes'],
])('the name in "%s" is "%s"', (line, name) => {
  expect(parseIngredientLine(line).name).toBe(name);
});

describe('scaleLine', () => {
  test.each([
    ['1½ cups milk', 2, '3 cups milk'],
    ['2 cups milk', 1 / 3, '⅔ cup milk'],
    ['1 onion, cut into 8 wedges', 2, '2 onions, cut into 8 wedges'],
    ['1 cup (120 g) flour', 1.5, '1½ cups (180 g) flour'],
    ['½ cup (1 stick) butter', 2, '1 cup (2 sticks) butter'],
    ['1 (14 oz) can tomatoes', 2, '2 (14 oz) cans tomatoes'],
    ['2 x 400g tins beans', 2, '4 x 400 g tins beans'],
    ['2-3 cloves garlic', 2, '4–6 cloves garlic'],
    ['1 cup 2% milk', 2, '2 cups 2% milk'],
    ['1 lb apples (about 3 medium)', 2, '2 lb apples (about 6 medium)'],
    ['Lait 1/2 écrémé : 25 cl', 2, 'Lait 1/2 écrémé : 50 cl'],
    ['Juice of 1 lemon', 3, 'Juice of 3 lemons'],
    ['Salt, to taste', 2, 'Salt, to taste'],
    ['1-1/2 cups flour', 1, '1-1/2 cups flour'],
  ])('"%s" times %d is "%s"', (line, factor, expected) => {
    expect(scaleLine(line, factor)).toBe(expected);
  });

  test('uses the given decimal separator', () => {
    expect(scaleLine('1,5 kg Kartoffeln', 1.5, ',')).toBe('2,25 kg Kartoffeln');
  });
});

test('pasted ingredients lose their title, bullets and empty lines', () => {
  const text = '\ufeffIngredients\r\n\r\n• 2 eggs\r\n- 200\u00a0g flour \r\n▢1 tsp salt';

  expect(splitIngredientLines(text)).toEqual(['2 eggs', '200 g flour', '1 tsp salt']);
});

test('pasted steps lose their numbers but keep a leading amount', () => {
  const text = '1. Chop.\nStep 2\nFry.\n1.5 litres of stock go in last.';

  expect(splitStepLines(text)).toEqual(['Chop.', 'Fry.', '1.5 litres of stock go in last.']);
});

test('a line with two different weights is an estimate', () => {
  expect(getWeight('1 tin (400 g) beans, drained (240 g)').source).toBe('estimate');
});

test.each([
  ['200 g chickpeas, dried', 'dried chickpeas'],
  ['400 g chickpeas (canned)', 'canned chickpeas'],
  ['200 g dried chickpeas', 'dried chickpeas'],
  ['1 tbsp thyme (or 1 tsp dried)', 'thyme'],
  ['100 g peas (fresh or frozen)', 'peas'],
  ['500 g minced beef', 'minced beef'],
  ['1 tsp minced ginger', 'ginger'],
])('the ingredient of "%s" is "%s"', (line, name) => {
  expect(parseIngredientLine(line).name).toBe(name);
});
