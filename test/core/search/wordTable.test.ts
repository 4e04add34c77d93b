import { createTestServices } from '../../fakes/testServices';
import { NON_WORDS, RELEVANT_ENTRIES_BY_QUERY } from '../../support/meaningCases';
import {
  addEntries,
  embedAllEntries,
  formatSegments,
  searchByMeaning,
  withShippedEmbedder,
} from '../../support/search';

const CASES = Object.entries(RELEVANT_ENTRIES_BY_QUERY);
const BODIES = CASES.flatMap(([, bodies]) => bodies);

async function createJournal(bodies) {
  const services = withShippedEmbedder(await createTestServices());
  await addEntries(
    services,
    bodies.map((body) => ({ body })),
  );
  await embedAllEntries(services);
  return services;
}

async function findSnippets(services, query) {
  return (await searchByMeaning(services, query)).map(({ snippet }) => formatSegments(snippet));
}

let services;
beforeAll(async () => {
  services = await createJournal(BODIES);
});

test('"money worries" finds the entry about rent and an overdraft', async () => {
  const snippets = await findSnippets(services, 'money worries');

  expect(snippets).toContainEqual(expect.stringContaining('overdraft'));
});

test('at least 60% of the relevant entries are shown for queries that share no word with them', async () => {
  let shownCount = 0;
  for (const [query, relevantBodies] of CASES) {
    const snippets = await findSnippets(services, query);
    shownCount += relevantBodies.filter((body) => snippets.includes(body)).length;
  }

  expect(shownCount / BODIES.length).toBeGreaterThanOrEqual(0.6);
});

test.each(NON_WORDS)('the non-word %s finds nothing', async (query) => {
  expect(await findSnippets(services, query)).toEqual([]);
});

test.each([
  ['money worries', 'credit card debt'],
  ['baking', 'sponge cake'],
  ['dental appointment', 'wisdom tooth'],
  ['religion', 'I prayed'],
])('%s finds its passage in one paragraph about forty subjects', async (query, passage) => {
  const journal = await createJournal([CASES.map(([, bodies]) => bodies[1]).join(' ')]);

  expect(await findSnippets(journal, query)).toEqual([expect.stringContaining(passage)]);
});

test.each([
  ['mice', 'mouse'],
  ['overdrafts', 'overdraft'],
  ['Cafés', 'cafe'],
])('%s has the vector of %s', async (inflection, lemma) => {
  const { embed } = await services.loadEmbedder();

  expect(embed(lemma)).not.toBeNull();
  expect(embed(inflection)).toEqual(embed(lemma));
});
