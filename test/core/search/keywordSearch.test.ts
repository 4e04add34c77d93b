import fc from 'fast-check';

import { countKeywordMatches } from '@/core/search/keywordSearch';
import { getTagId } from '@/core/tags/tagLabel';
import { addDays } from '@/core/time/days';

import { createTestServices } from '../../fakes/testServices';
import { addBlock, addEntry } from '../../support/entries';
import { PROPERTY_OPTIONS } from '../../support/properties';
import { addEntries, formatSegments, getTitles, searchByKeyword } from '../../support/search';
import { addSensitiveEntries, MARKER } from '../../support/sensitiveEntries';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function findTitles(query, options) {
  return getTitles(await searchByKeyword(services, query, options));
}

async function findSnippets(query) {
  return (await searchByKeyword(services, query)).map(({ snippet }) => formatSegments(snippet));
}

describe('matching', () => {
  test.each([
    ['gard', 'In the [garden]'],
    ['tom gard', '[Garden] of [tomatoes]'],
    ['CAFE', 'At the [café]'],
    ['café', 'At the [CAFE]'],
    ['café', 'At the [cafe\u0301] again'],
    ['lodz', 'Train to [Łódź]'],
    ['strasse', 'Die [Straße] ist lang'],
    ['istanbul', '[İstanbul] in May'],
    ['οδος', 'Η [ΟΔΌΣ] μας'],
    ['елка', 'Наша [Ёлка]'],
    ['كتب', 'هو [كَتَبَ] هنا'],
    ['किताब', 'मेरी [किताबें] यहाँ'],
    ['東京', '明日は[東京]へ行く'],
    ['猫', '我的[猫]很好'],
    ['カメラ', '新しい[ｶﾒﾗ]です'],
    ['iphone', '新しい[iPhone]を買う'],
    ['ข้าว', 'ฉันกิน[ข้าว]แล้ว'],
    ['학교', '오늘 [학교에] 갔다'],
    ['🎂', 'Forty[🎂] today'],
    ["anna's", '[Anna’s] party'],
    ['"red door"', 'The [red door] again'],
    ['“red door”', 'The [red door] again'],
    ['"red do', 'The [red door] again'],
    ['c++', 'Learning [C]++ at college'],
    ['NOT', 'It is [not] so'],
    ['a-b', 'An [a-b] test'],
    ['100%', 'Of 1000, [100]% came'],
    ['title:x', 'Use [title: x]'],
  ])('%s finds and highlights %s', async (query, snippet) => {
    await addEntry(services, { body: snippet.replace(/[[\]]/g, '') });

    expect(await findSnippets(query)).toEqual([snippet]);
  });

  test.each([
    ['den', 'garden'],
    ['garden shed', 'garden'],
    ['garden OR shed', 'garden'],
    ['"gard"', 'garden'],
    ['"red door"', 'door red'],
    ['東京', '京都の東'],
    ['"', 'a "quote"'],
    ['*', 'anything'],
  ])('%s does not find %s', async (query, body) => {
    await addEntry(services, { body });

    expect(await findSnippets(query)).toEqual([]);
  });

  test('any text is a valid query that finds the entry with that title', async () => {
    const syntax = fc.constantFrom(...'"*():^-+{},\' \0', ' NOT ', ' AND ', 'NEAR(');
    const unit = fc.oneof(syntax, fc.string({ unit: 'grapheme', maxLength: 2 }));
    const property = fc.asyncProperty(fc.string({ unit }), async (text) => {
      const { title } = await addEntry(services, { title: `word ${text}` });

      expect(await findTitles(title)).toContain(title);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 150 });
  });
});

describe('ranking', () => {
  test('a match in an old title comes before a match in a new body', async () => {
    await addEntry(services, { title: 'Garden', day: '2017-01-01' });
    await addEntry(services, { title: 'Sunday', body: 'garden garden garden' });

    expect(await findTitles('garden')).toEqual(['Garden', 'Sunday']);
  });

  test('a whole word comes before a longer word that starts with it', async () => {
    await addEntry(services, { title: 'Car', day: '2017-01-01' });
    await addEntry(services, { title: 'Carpet' });

    expect(await findTitles('car')).toEqual(['Car', 'Carpet']);
  });

  test('equal matches are listed once each, newest first, in whatever order they were added', async () => {
    const days = Array.from({ length: 300 }, (_, index) => addDays('2026-12-31', -index));
    const valueSets = days.map((day, index) => ({ day, [index < 100 ? 'title' : 'body']: 'walk' }));
    await addEntries(services, valueSets);

    const results = await searchByKeyword(services, 'walk');

    expect(results.map(({ entry }) => entry.day)).toEqual(days);
  });
});

describe('snippets', () => {
  test('a match deep in a long entry is shown with the words around it', async () => {
    await addEntry(services, { body: `${'before '.repeat(900)}otter${' after'.repeat(900)}` });

    const [snippet] = await findSnippets('otter');

    expect(snippet).toMatch(/^…(before ){6}\[otter\]( after){15,25}…$/);
  });

  test('Markdown syntax is left out', async () => {
    await addEntry(services, { body: '## Plan\n- [ ] Buy **otter** food\n- Go home' });

    expect(await findSnippets('otter')).toEqual(['Plan · Buy [otter] food · Go home']);
  });

  test('the address of a link is shown if it is what matched', async () => {
    await addEntry(services, { body: '[Map](https://otter.example)' });

    expect(await findSnippets('otter')).toEqual(['[Map](https://[otter].example)']);
  });
});

describe('filters', () => {
  test('by kind', async () => {
    await addEntry(services, { title: 'Swim note' });
    await addBlock(services, { title: 'Swim block', start: '09:00', end: '10:00' });

    expect(await findTitles('swim', { kind: 'block' })).toEqual(['Swim block']);
  });

  test('by tag, including the tags beneath it', async () => {
    await addEntry(services, { title: 'Swim tagged', body: '#health/pool' });
    await addEntry(services, { title: 'Swim', body: 'health' });

    expect(await findTitles('swim', { tagId: getTagId('#health') })).toEqual(['Swim tagged']);
  });

  test('by date, including both days', async () => {
    for (const day of ['2020-06-01', '2020-06-02', '2020-06-03', '2020-06-04']) {
      await addEntry(services, { title: day, body: 'swim', day });
    }

    const titles = await findTitles('swim', { firstDay: '2020-06-02', lastDay: '2020-06-03' });

    expect(titles).toEqual(['2020-06-03', '2020-06-02']);
  });

  test('by date, with a time block on its local day', async () => {
    const day = '2020-06-02';
    await addBlock(services, {
      title: 'Swim eve',
      day: '2020-06-01',
      start: '23:30',
      end: '23:45',
    });
    await addBlock(services, { title: 'Swim early', day, start: '00:10', end: '00:30' });
    await addBlock(services, { title: 'Swim late', day, start: '23:30', end: '23:45' });

    const titles = await findTitles('swim', { firstDay: day, lastDay: day });

    expect(titles).toEqual(['Swim late', 'Swim early']);
  });
});

describe('privacy', () => {
  test.each(['isHidden', 'isBlurred'])(
    '%s entries are neither listed nor counted',
    async (flag) => {
      await addSensitiveEntries(services, { [flag]: 1 });

      await addEntry(services, { title: 'Open', body: MARKER });

      const matchCount = await services.database.read((reader) =>
        countKeywordMatches(reader, { query: MARKER, filter: {} }),
      );

      expect(matchCount).toBe(1);
      expect(await findTitles(MARKER)).toEqual(['Open']);
    },
  );

  test('only the blurred entry that was revealed is found', async () => {
    const { id } = await addEntry(services, { title: 'Secret one', isBlurred: 1 });
    await addEntry(services, { title: 'Secret two', isBlurred: 1 });

    const viewer = { canSeeHidden: false, revealedEntryIds: [id] };

    expect(await findTitles('secret', { viewer })).toEqual(['Secret one']);
  });

  test('a hidden entry is found while hidden entries are shown', async () => {
    await addEntry(services, { title: 'Secret', isHidden: 1 });

    const viewer = { canSeeHidden: true, revealedEntryIds: [] };

    expect(await findTitles('secret', { viewer })).toEqual(['Secret']);
  });
});
