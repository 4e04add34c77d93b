import { getPagePath, MANIFEST_PATH } from '@/core/backup/backupFormat';
import { openBackup } from '@/core/backup/openBackup';
import { restoreBackup } from '@/core/backup/restoreBackup';
import { readBytes } from '@/core/files/file';
import { importFiles } from '@/core/importers/importFiles';
import { loadPageRecipe } from '@/core/recipes/import/importRecipe';
import { commitRecipeDraft, createRecipeDraft } from '@/core/recipes/recipeDrafts';
import { suggestMappings } from '@/core/tables/csv/columns';
import { planImport } from '@/core/tables/csv/planImport';
import { readSheet } from '@/core/tables/csv/readSheet';
import { runImport } from '@/core/tables/csv/runImport';
import { getDayRange } from '@/core/time/days';

import { damageBytes, damageJson, damageText } from './damage';
import * as samples from './readerSamples';
import { readEvents } from '../../core/calendar/support';
import { createMemoryFile } from '../../fakes/fakeFiles';
import { createTestServices } from '../../fakes/testServices';
import { processAllItems, queueKeyedLink } from '../../support/capture';
import { addSensitiveEntries } from '../../support/sensitiveEntries';
import { addTable, RUNS } from '../../support/tables';
import { createZipBytes, saveBackupFile, saveExportFile, unzipTexts } from '../../support/transfer';

/** Joins the files of an export into one text, so that the text mutations apply to them. */
const FILE_SEPARATOR = '\f';

export async function readRecipePage(services, html) {
  const content = await loadPageRecipe(services.pageFetcher, { type: 'html', html });
  const draft = createRecipeDraft({ id: services.generateId(), content }, '.');
  await services.database.write((writer) => commitRecipeDraft(writer, draft, '.'));
}

export function readCalendar(_services, text) {
  return readEvents(text, getDayRange('2027-01-01', '2027-03-31'));
}

export async function readCsv(services, text) {
  const sheet = await readSheet(createMemoryFile('runs.csv', text));
  const table = await addTable(services, RUNS);
  const mappings = suggestMappings(sheet, table);
  await runImport(services.database, planImport({ sheet, table, mappings }, services.generateId));
}

async function readLinks(services, text) {
  await addTable(services, RUNS);
  for (const address of text.split('\n', 3)) await queueKeyedLink(services, address);
  const failure = (await processAllItems(services)).find(({ type }) => type === 'error');
  if (failure) throw failure.error;
}

function createImporter(fileName) {
  const linkedFile = createMemoryFile('map.pdf', 'A map');
  return (services, content) =>
    importFiles(services, [createMemoryFile(fileName, content), linkedFile]);
}

function readExport(services, text) {
  const notes = text.split(FILE_SEPARATOR, 10);
  return importFiles(
    services,
    notes.map((note, index) => createMemoryFile(`${index}.md`, note)),
  );
}

async function readBackup(services, bytes) {
  const backup = await openBackup(services, createMemoryFile('journal.daystrand', bytes));
  await restoreBackup(services, backup);
}

/** Puts `json` in an intact zip file, so that no checksum catches the damage. */
function readBackupPage(services, json) {
  const manifest = {
    formatVersion: 1,
    schemaVersion: 1,
    createdAt: 0,
    entryCount: 1,
    pageCount: 1,
  };
  return readBackup(
    services,
    createZipBytes({ [MANIFEST_PATH]: manifest, [getPagePath(0)]: json }),
  );
}

/** Saves a journal that has every kind of entry and part with `saveFile`. */
async function saveSampleJournal(saveFile) {
  const services = await createTestServices();
  await addSensitiveEntries(services, {});
  return saveFile(services);
}

function defineReader(sample, damageInput, readInput) {
  return {
    createSample: typeof sample === 'function' ? sample : () => sample,
    damageInput,
    readInput,
  };
}

/** Each `readInput(services, input)` takes its input all the way into the journal. */
export const READERS = {
  'recipe JSON-LD': defineReader(samples.RECIPE_JSON, damageJson, (services, json) =>
    readRecipePage(services, `<script type="application/ld+json">${json}</script>`),
  ),
  'recipe microdata': defineReader(samples.RECIPE_MICRODATA, damageText, readRecipePage),
  calendar: defineReader(samples.CALENDAR_TEXT, damageText, readCalendar),
  CSV: defineReader(samples.CSV_TEXT, damageText, readCsv),
  links: defineReader(samples.LINKS_TEXT, damageText, readLinks),
  Markdown: defineReader(samples.MARKDOWN_TEXT, damageText, createImporter('Walk.md')),
  'Day One': defineReader(samples.DAY_ONE_JSON, damageJson, createImporter('Journal.json')),
  Keep: defineReader(samples.KEEP_JSON, damageJson, createImporter('Packing.json')),
  zip: defineReader(
    createZipBytes({ 'Walk.md': '![[map.pdf]]', 'files/map.pdf': 'A map' }),
    damageBytes,
    createImporter('notes.zip'),
  ),
  'exported Markdown': defineReader(
    async () =>
      Object.values(await unzipTexts(await saveSampleJournal(saveExportFile))).join(FILE_SEPARATOR),
    damageText,
    readExport,
  ),
  'backup file': defineReader(
    async () => readBytes(await saveSampleJournal(saveBackupFile)),
    damageBytes,
    readBackup,
  ),
  'backup rows': defineReader(
    async () => (await unzipTexts(await saveSampleJournal(saveBackupFile)))[getPagePath(0)],
    damageJson,
    readBackupPage,
  ),
};
