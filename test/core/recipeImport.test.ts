import { createServer } from 'node:http';

import { UNKNOWN_NUTRITION } from '@/core/nutrition/nutrition';
import { MAX_PAGE_BYTES } from '@/core/recipes/import/pageFetcher';
import { readRecipe } from '@/core/recipes/import/readRecipe';
import { findPageUrl } from '@/core/recipes/sourceUrl';
import { downloadPage } from '@/platform/recipes/downloadPage';

import { buildJsonLdPage, DAL_RECIPE_DATA } from '../support/recipes';

const DAL = {
  title: 'Weeknight dal',
  ingredients: ['400 g red lentils', '40 g olive oil', 'Salt, to taste'],
  steps: ['Rinse the lentils.', 'Simmer until soft.'],
  servings: 4,
  nutrition: { kcal: 410, protein: 22, carbs: 58, fat: 10 },
};
const DAL_PAGE = buildJsonLdPage(DAL_RECIPE_DATA);

function readDalWith(values) {
  return readRecipe(buildJsonLdPage({ ...DAL_RECIPE_DATA, ...values }));
}

describe('readRecipe', () => {
  test.each([
    ['at the top level', DAL_PAGE],
    ['in a graph', buildJsonLdPage({ '@graph': [{ '@type': 'WebSite' }, DAL_RECIPE_DATA] })],
    [
      'with several types',
      buildJsonLdPage([{ ...DAL_RECIPE_DATA, '@type': ['Article', 'Recipe'] }]),
    ],
    ['with a padded type', buildJsonLdPage({ ...DAL_RECIPE_DATA, '@type': ' recipe ' })],
    ['with a control character', buildJsonLdPage({ ...DAL_RECIPE_DATA, name: 'Weeknight dal\0' })],
    ['after a teaser', buildJsonLdPage([{ '@type': 'Recipe', name: 'Naan' }, DAL_RECIPE_DATA])],
    ['after a broken block', `<script type="application/ld+json">{]]:</script>${DAL_PAGE}`],
    [
      'with an unquoted script type',
      DAL_PAGE.replace('"application/ld+json"', 'application/ld+json'),
    ],
    ['with a stray semicolon', DAL_PAGE.replace('</script>', ';</script>')],
    ['with a trailing comma', DAL_PAGE.replace('taste"]', 'taste",]')],
    ['with a raw line break in a string', DAL_PAGE.replace('Weeknight dal', 'Weeknight\n\tdal')],
    [
      'in a CDATA wrapper',
      DAL_PAGE.replace('json">', 'json">//<![CDATA[\n').replace('</script>', '\n//]]></script>'),
    ],
  ])('finds a JSON-LD recipe %s', (_, html) => {
    expect(readRecipe(html)).toEqual(DAL);
  });

  test('reads microdata, and ignores the properties of nested items', () => {
    const html = `
      <article itemscope itemtype="http://schema.org/Recipe">
        <p itemprop="author" itemscope><span itemprop="name">The kitchen</span></p>
        <h1 itemprop="name">Weeknight dal</h1>
        <meta itemprop="recipeYield" content="Serves 4">
        <ul>
          <li itemprop="recipeIngredient"><b>400 g</b>
            red lentils
          <li itemprop="recipeIngredient">40 g olive oil
          <li itemprop="recipeIngredient">Salt, to taste
        </ul>
        <ol itemprop="recipeInstructions"><li>Rinse the lentils.</li><li>Simmer until soft.</li></ol>
        <p itemprop="nutrition" itemscope>
          <span itemprop="calories">410 calories</span> <span itemprop="proteinContent">22g</span>
          <span itemprop="carbohydrateContent">58g</span> <span itemprop="fatContent">10g</span>
        </p>
      </article>`;

    expect(readRecipe(html)).toEqual(DAL);
  });

  test.each(['', '<h1>Recipe</h1>', buildJsonLdPage({ '@type': 'Article', name: 'Dal' })])(
    'returns null for %j',
    (html) => {
      expect(readRecipe(html)).toBeNull();
    },
  );

  test('decodes entities and strips markup, also when escaped twice', () => {
    expect(readDalWith({ name: '&lt;b&gt;Rice&lt;/b&gt; &amp;amp; dal' }).title).toBe('Rice & dal');
  });

  test.each([
    ['lines', 'Chop.\nFry.'],
    ['HTML', '<ol><li>Chop.</li><li>Fry.</li></ol>'],
    ['nested lists', [['Chop.'], [{ '@type': 'HowToStep', name: 'Fry.' }]]],
  ])('reads steps given as %s', (_, recipeInstructions) => {
    expect(readDalWith({ recipeInstructions }).steps).toEqual(['Chop.', 'Fry.']);
  });

  test('splits numbered steps that run together', () => {
    const recipeInstructions = '1. Heat to gas mark 4. Chop.2. Fry. 3. Serve.';

    expect(readDalWith({ recipeInstructions }).steps).toEqual([
      '1. Heat to gas mark 4. Chop.',
      '2. Fry.',
      '3. Serve.',
    ]);
  });

  test('turns the name of a section into a heading line', () => {
    const section = {
      '@type': 'HowToSection',
      name: 'Sauce',
      itemListElement: [{ text: 'Stir.' }],
    };

    expect(readDalWith({ recipeInstructions: [section] }).steps).toEqual(['Sauce:', 'Stir.']);
  });

  test.each([
    [6, 6],
    ['6 personnes', 6],
    [['8', 'Serves 8-10'], 8],
    ['8-10', 10],
    ['1 loaf (12 servings)', 12],
    [{ '@type': 'QuantitativeValue', value: '3' }, 3],
    ['A crowd', null],
    [undefined, null],
  ])('reads the yield %j as %j servings', (recipeYield, servings) => {
    expect(readDalWith({ recipeYield }).servings).toBe(servings);
  });

  test.each([
    [312, 312],
    ['312,8 kcal', 312.8],
    ['1,250 calories', 1250],
    ['2092 kJ', 500],
    ['2100 kJ / 502 kcal', 502],
  ])('reads the energy %j as %d kcal', (calories, kcal) => {
    expect(readDalWith({ nutrition: { calories } }).nutrition).toEqual({
      ...UNKNOWN_NUTRITION,
      kcal: expect.closeTo(kcal),
    });
  });

  test.each([
    ['absent', undefined],
    ['all zeros', { calories: '0 kcal', fatContent: '0 g' }],
    ['per 100 g', { calories: '120 kcal', servingSize: '100 g' }],
  ])('nutrition that is %s is unknown', (_, nutrition) => {
    expect(readDalWith({ nutrition }).nutrition).toEqual(UNKNOWN_NUTRITION);
  });

  test('refuses a page over 10 MB', () => {
    expect(() => readRecipe(DAL_PAGE + ' '.repeat(MAX_PAGE_BYTES))).toThrow('over 10 MB');
  });

  test('refuses a page that exceeds the nesting limit', () => {
    expect(() => readRecipe('<div>'.repeat(6_000))).toThrow('nested too deeply');
  });
});

test.each([
  [' example.com/dal ', 'https://example.com/dal'],
  ['HTTP://example.com/dal?serves=2', 'https://example.com/dal?serves=2'],
  ['Try this: https://example.com/dal', 'https://example.com/dal'],
  ['weeknight dal', null],
  ['file:///recipes/dal.html', null],
])('findPageUrl(%j) is %j', (text, url) => {
  expect(findPageUrl(text)).toBe(url);
});

describe('downloadPage', () => {
  const server = createServer((request, response) => {
    if (request.url === '/dal') response.end(DAL_PAGE);
    if (request.url === '/missing') response.writeHead(404).end();
    if (request.url === '/refused') response.writeHead(403).end();
    if (request.url === '/large') response.end(Buffer.alloc(2 * MAX_PAGE_BYTES));
  });
  beforeAll(() => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });

  function downloadPath(path, timeoutMs = undefined) {
    const url = `http://127.0.0.1:${server.address().port}${path}`;
    return downloadPage(url, { canFetchAnySite: true, timeoutMs });
  }

  test('returns the HTML', async () => {
    expect(await downloadPath('/dal')).toBe(DAL_PAGE);
  });

  test.each([
    ['/missing', 'no page at that address'],
    ['/refused', 'refused to send'],
    ['/large', 'over 10 MB'],
  ])('names the cause when %s fails', async (path, message) => {
    await expect(downloadPath(path)).rejects.toThrow(message);
  });

  test('times out', async () => {
    await expect(downloadPath('/no-response', 50)).rejects.toThrow('took too long');
  });
});
