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

describe('an entry with forty subjects in one paragraph', () => {
  let journal;
  beforeAll(async () => {
    journal = await createJournal([CASES.map(([, bodies]) => bodies[1]).join(' ')]);
  });

  test('is found by each of them', async () => {
    const missedQueries = [];
    for (const [query] of CASES) {
      if ((await findSnippets(journal, query)).length === 0) missedQueries.push(query);
    }

    expect(missedQueries).toEqual([]);
  });

  test('shows the passage that is about the query', async () => {
    expect(await findSnippets(journal, 'baking')).toEqual([expect.stringContaining('sponge cake')]);
  });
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
