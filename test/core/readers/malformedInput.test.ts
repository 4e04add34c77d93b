import { v5 as createNameUuid } from 'uuid';

import { createFileNameAllocator } from '@/core/files/fileNames';
import { parseBlocks } from '@/core/markdown/blocks';
import { markdownParser } from '@/core/markdown/grammar';
import { toPlainText } from '@/core/markdown/plainText';
import { findMarkdownTags } from '@/core/markdown/textTags';
import { deriveUuid } from '@/core/text/deriveUuid';

import { createTestServices } from '../../fakes/testServices';
import { READERS } from '../../faults/support/readers';
import { selectColumn } from '../../support/capture';
import { DAL_RECIPE_DATA } from '../../support/recipes';

test('a recipe with half an emoji in an ingredient is saved', async () => {
  const services = await createTestServices();
  const json = JSON.stringify({ ...DAL_RECIPE_DATA, recipeIngredient: ['1 chilli \ud83c'] });

  await READERS['recipe JSON-LD'].readInput(services, json);

  expect(selectColumn(services, 'recipes', 'title')).toEqual(['Weeknight dal']);
});

test('a derived id is the standard version 5 UUID', () => {
  expect(deriveUuid('Café 🌶', createNameUuid.URL)).toBe(
    createNameUuid('Café 🌶', createNameUuid.URL),
  );
});

test('a backup with parts but without their entries is refused', async () => {
  const { createSample, readInput } = READERS['backup rows'];
  const states = JSON.parse(await createSample()).filter(
    ({ tableName }) => tableName !== 'entries',
  );

  await expect(readInput(await createTestServices(), JSON.stringify(states))).rejects.toThrow(
    'is cut off or damaged',
  );
});

test('repeated file names skip the numbers that are taken', () => {
  const allocateName = createFileNameAllocator();

  expect(['a.md', 'a (3).md', 'a.md', 'A.md', 'a (2).md'].map(allocateName)).toEqual([
    'a.md',
    'a (3).md',
    'a (2).md',
    'A (4).md',
    'a (2) (2).md',
  ]);
});

describe('Markdown past a limit', () => {
  test('delimiters after the first 2,000 of a paragraph stay as typed', () => {
    expect(toPlainText(`${'*a* '.repeat(1_000)}*b*\n\n*c*`)).toMatch(/a a \*b\*\n\nc$/);
  });

  test('a tag after them is still found', () => {
    expect(findMarkdownTags(`${'a_ '.repeat(3_000)}#late_tag`)).toMatchObject([
      { label: '#late_tag' },
    ]);
  });

  test('lists nest no deeper than 32 levels', () => {
    const tree = markdownParser.parse(`${'- '.repeat(1_000)}deep`);

    expect(String(tree).match(/ListItem/g)).toHaveLength(32);
  });

  test('the text in and after a deeper list stays', () => {
    expect(toPlainText(`${'- '.repeat(1_000)}deep\n\nafter`)).toMatch(/deep\n\nafter$/);
  });

  test('a table of over 100 columns stays as typed', () => {
    const text = `a|b\n-|-\n${'c|'.repeat(101)}`;

    expect(parseBlocks(text)).toEqual([{ type: 'code', text }]);
  });
});
