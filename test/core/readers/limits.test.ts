import { getPagePath, MANIFEST_PATH } from '@/core/backup/backupFormat';
import { MAX_LINK_LENGTH } from '@/core/capture/processInbox';
import { MAX_ITEM_COUNT, MAX_ITEM_TEXT_LENGTH } from '@/core/checklists/itemLimits';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/core/entries/validateEntry';
import { UserError } from '@/core/errors/userError';
import { MAX_PAGE_BYTES } from '@/core/recipes/import/pageFetcher';
import { MAX_CSV_COLUMN_COUNT, MAX_CSV_MEGABYTES } from '@/core/tables/csv/readSheet';

import { createTestServices } from '../../fakes/testServices';
import { READERS } from '../../faults/support/readers';
import { createIcs } from '../../support/calendars';
import { DAL_RECIPE_DATA } from '../../support/recipes';
import { createZipBytes } from '../../support/transfer';

const DIRECTORY_SIGNATURE = 'PK\x01\x02';
const DIRECTORY_BYTE_COUNT_OFFSET = 24;
const MANIFEST = { formatVersion: 1, schemaVersion: 1, createdAt: 0, entryCount: 0, pageCount: 1 };

/** A zip file that states `byteCount` as the unpacked size of its last file. */
function createMisstatedZip(contentsByPath, byteCount) {
  const bytes = Buffer.from(createZipBytes(contentsByPath));
  bytes.writeUInt32LE(
    byteCount,
    bytes.lastIndexOf(DIRECTORY_SIGNATURE) + DIRECTORY_BYTE_COUNT_OFFSET,
  );
  return bytes;
}

const createText = (length) => 'a'.repeat(length);
const createRecipe = (values) => JSON.stringify({ ...DAL_RECIPE_DATA, ...values });
const createKeepNote = (values) => JSON.stringify({ isTrashed: false, ...values });
const createEvent = (line) => createIcs([['UID:1', 'DTSTART:20270104T090000Z', line]]);

/** An import lists a refused note among its problems. The other readers throw. */
async function getRefusal(readerName, input) {
  try {
    const result = await READERS[readerName].readInput(await createTestServices(), input);
    return result?.importedCount === 0 ? JSON.stringify(result.problems) : 'Accepted';
  } catch (error) {
    if (error instanceof UserError) return error.message;
    throw error;
  }
}

test.each([
  ['recipe microdata', /too large|10 MB/, () => createText(MAX_PAGE_BYTES + 1)],
  ['recipe microdata', /nested too deeply/, () => '<div>'.repeat(100_000)],
  ['recipe JSON-LD', /No recipe found/, () => '['.repeat(100_000)],
  [
    'recipe JSON-LD',
    /up to 200 ingredients/,
    () => createRecipe({ recipeIngredient: Array(201).fill('1 egg') }),
  ],
  [
    'recipe JSON-LD',
    /over 1000 characters/,
    () => createRecipe({ recipeIngredient: [createText(1_001)] }),
  ],
  ['calendar', /larger than 50 MB/, () => new Uint8Array(51 * 1024 * 1024)],
  ['calendar', /over 100,000 events/, () => createIcs(Array(100_001).fill([]))],
  ['calendar', /repeats/, () => createEvent('RRULE:FREQ=SECONDLY')],
  ['CSV', /up to 20 MB/, () => new Uint8Array(MAX_CSV_MEGABYTES * 1e6 + 1)],
  ['CSV', /100 columns/, () => `${'1,'.repeat(MAX_CSV_COLUMN_COUNT)}1\n`.repeat(2)],
  ['links', /up to 200,000 characters/, () => `add/entry?text=${createText(MAX_LINK_LENGTH)}`],
  ['Markdown', /over 20 MB/, () => new Uint8Array(20e6 + 1)],
  ['Markdown', /1,000,000 characters/, () => createText(MAX_BODY_LENGTH + 1)],
  ['Markdown', /1,000 characters/, () => `---\ntitle: ${createText(MAX_TITLE_LENGTH + 1)}\n---`],
  ['Markdown', /front matter/, () => `---\ntags: ${'['.repeat(20_000)}\n---`],
  [
    'Day One',
    /1,000,000 characters/,
    () =>
      JSON.stringify({
        entries: [{ creationDate: '2024-03-15', text: createText(MAX_BODY_LENGTH + 1) }],
      }),
  ],
  [
    'Keep',
    /10,000 items/,
    () => createKeepNote({ listContent: Array(MAX_ITEM_COUNT + 1).fill({ text: 'Milk' }) }),
  ],
  [
    'Keep',
    /10,000 characters/,
    () => createKeepNote({ listContent: [{ text: createText(MAX_ITEM_TEXT_LENGTH + 1) }] }),
  ],
  ['zip', /over 250 MB/, () => createMisstatedZip({ 'Journal.json': '{}' }, 4e9)],
  ['zip', /damaged/, () => createMisstatedZip({ 'Walk.md': createText(1e6) }, 10)],
  [
    'backup file',
    /damaged/,
    () => createMisstatedZip({ [MANIFEST_PATH]: MANIFEST, [getPagePath(0)]: [] }, 4e9),
  ],
  [
    'backup file',
    /damaged/,
    () => createZipBytes({ [MANIFEST_PATH]: { ...MANIFEST, pageCount: 1e15 } }),
  ],
])('%s input past a limit is refused with %s', async (readerName, expectedMessage, createInput) => {
  expect(await getRefusal(readerName, createInput())).toMatch(expectedMessage);
});
