import fc from 'fast-check';

import { getEntry } from '@/core/entries/entryAccess';
import { parseBlocks } from '@/core/markdown/blocks';
import { updateEntryTask } from '@/core/markdown/entryTasks';
import { listExcerptSpans } from '@/core/markdown/excerpt';
import { createIncrementalParser, markdownParser } from '@/core/markdown/grammar';
import { toPlainText } from '@/core/markdown/plainText';
import { joinSpans, listSpans } from '@/core/markdown/spans';
import { writeTask } from '@/core/markdown/tasks';
import { findMarkdownTags } from '@/core/markdown/textTags';

import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';
import { PROPERTY_OPTIONS } from '../support/properties';

const TOKENS = [
  ...['word', ' ', '  ', '\n', '\n\n', '\r\n', '\t', '*', '**', '_', '~~', '`', '```', '\\', '😀'],
  ...['# ', '- ', '1. ', '> ', '- [ ] ', '|', '|-|', '[', '](', ')', '![', '<', '>', '#tag', '---'],
  'https://example.com',
];
const markdownArbitrary = fc
  .array(fc.constantFrom(...TOKENS), { maxLength: 80, size: 'max' })
  .map((tokens) => tokens.join(''));
const MANY_RUNS = { ...PROPERTY_OPTIONS, numRuns: 1_000 };

function listSourceSpans(source, tree = markdownParser.parse(source)) {
  return listSpans(source, tree.topNode, { from: 0, to: source.length });
}

const listLabels = (source) => findMarkdownTags(source).map((tag) => tag.label);
const listUrls = (source) => listSourceSpans(source).flatMap((span) => span.url ?? []);

describe('spans', () => {
  test.each([
    ['**word**', ['bold']],
    ['_word_', ['italic']],
    ['***word***', ['italic', 'bold']],
    ['~~word~~', ['strike']],
    ['`word`', ['code']],
    ['## word', ['heading2']],
    ['> word', ['quote']],
    ['[word](https://example.com)', ['link']],
  ])('%s is styled as %j', (source, expected) => {
    expect(listSourceSpans(source).find(({ text }) => text.includes('word')).styles).toEqual(
      expected,
    );
  });

  test('together are exactly the source', () => {
    fc.assert(
      fc.property(markdownArbitrary, (source) => {
        expect(joinSpans(listSourceSpans(source))).toBe(source);
      }),
      MANY_RUNS,
    );
  });

  test('are the same after an incremental and a full parse', () => {
    const parts = fc.tuple(markdownArbitrary, markdownArbitrary, markdownArbitrary);
    fc.assert(
      fc.property(parts, ([start, insert, end]) => {
        const parseText = createIncrementalParser();
        parseText(start + end);
        const source = start + insert + end;

        expect(listSourceSpans(source, parseText(source))).toEqual(listSourceSpans(source));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('tags', () => {
  test.each([
    ['#work/career, @anna and !cabin-weekend.', ['#work/career', '@anna', '!cabin-weekend']],
    ['#仕事 #Работа #हिन्दी #عمل #café', ['#仕事', '#Работа', '#हिन्दी', '#عمل', '#café']],
    ['晴れ。#散歩、楽しい', ['#散歩']],
    ['(#a) "#b" **#c** _#d_ [see #e]', ['#a', '#b', '#c', '#d', '#e']],
    ["@anna's #work/ #to_do-", ['@anna', '#work', '#to_do']],
    ['## Trip with @anna', ['@anna']],
    ['- [ ] #todo\n\n>#quoted', ['#todo', '#quoted']],
    ['#2027-goals', ['#2027-goals']],
  ])('%j has %j', (source, expected) => {
    expect(listLabels(source)).toEqual(expected);
  });

  test.each([
    'anna@example.com',
    '@anna@example.social',
    'https://example.com/#top https://example.com#top https://example.com/(@anna)',
    'http://localhost:8470/?a=1,#b www.example.com/@anna',
    '[#label](https://example.com) [section](#top)',
    '`#code`',
    '```\n#include\n```',
    '    #indented',
    '# Heading\n## Another\n##typo',
    '\\#escaped \\@escaped \\!escaped',
    'wow!ok "wow"!ok **wow**!ok wow!!ok',
    'C# and F#m',
    'We are #1, see #3/4 @5pm',
    '<a href="#top">&#x27;',
    '![photo](https://example.com/a.png)',
  ])('%j has none', (source) => {
    expect(listLabels(source)).toEqual([]);
  });

  test('are exactly the spans that are styled as tags', () => {
    fc.assert(
      fc.property(markdownArbitrary, (source) => {
        const styledTags = listSourceSpans(source).filter(({ styles }) => styles.includes('tag'));

        expect(listLabels(source)).toEqual(styledTags.map((span) => span.text));
      }),
      MANY_RUNS,
    );
  });
});

describe('links', () => {
  test.each([
    ['See https://example.com/a_(b).', 'https://example.com/a_(b)'],
    ['(HTTPS://example.com?q=1)', 'https://example.com?q=1'],
    ['**https://example.com**', 'https://example.com'],
    ['www.example.com', 'https://www.example.com'],
    ['<https://example.com>', 'https://example.com'],
    ['anna@example.com', 'mailto:anna@example.com'],
    ['[call](tel:+441632960000)', 'tel:+441632960000'],
    ['daystrand://entry/abc', 'daystrand://entry/abc'],
    ['![photo](https://example.com/a.png "Title")', 'https://example.com/a.png'],
  ])('%s opens %s', (source, expected) => {
    expect(listUrls(source)).toEqual([expected]);
  });

  test.each([
    '[a](javascript:alert(1))',
    '[a](data:text/html,x)',
    '[a](file:///notes.txt)',
    '[a](intent://scan)',
    '[a](//example.com)',
    '<javascript:alert(1)>',
  ])('%s stays text', (source) => {
    expect(listUrls(source)).toEqual([]);
    expect(toPlainText(source)).toBe(source);
  });
});

describe('plain text', () => {
  test.each([
    ['## A **bold** plan ##', 'A bold plan'],
    ['> one\n> two', 'one\ntwo'],
    ['one\r\ntwo\r\n\r\nthree', 'one\ntwo\n\nthree'],
    ['- [x] one\n  - two', 'one\ntwo'],
    ['```js\nconst a = 1;\n```', 'const a = 1;'],
    ['![](https://example.com/a.png)', 'https://example.com/a.png'],
    ['2 \\* 3', '2 * 3'],
  ])('of %j is %j', (source, expected) => {
    expect(toPlainText(source)).toBe(expected);
  });

  test.each([
    '<script>alert(1)</script>',
    '<!-- note --> <b>&amp;</b>',
    '[todo]: call',
    'An [aside] and a[1][2]',
    'snake_case_name',
  ])('keeps %j as typed', (source) => {
    expect(toPlainText(source)).toBe(source);
  });

  test('can keep list markers and addresses', () => {
    const source = '3. [Map](https://example.com)\n3. Walk\n   - [x] Boots';

    expect(toPlainText(source, { keepsStructure: true })).toBe(
      '3. Map (https://example.com)\n4. Walk\n  [x] Boots',
    );
  });

  test.each(['>', '- ', '*', '[', '![a]('])('survives 5,000 levels of %j', (syntax) => {
    const source = `${syntax.repeat(5_000)}word${syntax.repeat(5_000)}`;

    expect(toPlainText(source)).toContain('word');
  });
});

test('a table keeps its alignments, empty cells and extra cells', () => {
  const [table] = parseBlocks('| a | b |\n|:-:|--:|\n|| 2 | 3 |\n| 4 |');

  expect(table.alignments).toEqual(['center', 'right', 'left']);
  expect(table.rows.map((cells) => cells.map(joinSpans))).toEqual([
    ['a', 'b', ''],
    ['', '2', '3'],
    ['4', '', ''],
  ]);
});

test('an excerpt has a line for each block, without the line of tags', () => {
  const spans = listExcerptSpans('# Plan\n\n- Call @anna\n\n#work #home');

  expect(joinSpans(spans)).toBe('Plan\n• Call @anna');
});

describe('tasks', () => {
  const BODY = '* [ ] Milk  \r\n* [ ] Milk\n';
  const secondTask = () => ({ ...parseBlocks(BODY)[0].items[1].task, isChecked: true });

  test('ticking one changes a single character of the body', async () => {
    const services = await createTestServices();
    const { id: entryId } = await addEntry(services, { body: BODY });
    await services.database.write((writer) =>
      updateEntryTask(writer, { entryId, task: secondTask() }),
    );

    const entry = await services.database.read((reader) => getEntry(reader, entryId));
    expect(entry.body).toBe('* [ ] Milk  \r\n* [x] Milk\n');
  });

  test('ticking is refused once another task is at that offset', () => {
    expect(() => writeTask('* [ ] Milk  \r\n* [ ] Eggs\n', secondTask())).toThrow(
      'changed elsewhere',
    );
  });
});
