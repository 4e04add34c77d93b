import fc from 'fast-check';

import { openBackup } from '@/core/backup/openBackup';
import { restoreBackup } from '@/core/backup/restoreBackup';
import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import { formatItems } from '@/core/checklists/formatItems';
import { createEntryRow, getLocalDateTime } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { importFiles } from '@/core/importers/importFiles';
import { addReply } from '@/core/replies/replies';

import { seedSampleJournal } from '../../../dev/samples/sampleJournal';
import { createMemoryFile } from '../../fakes/fakeFiles';
import { createTestServices } from '../../fakes/testServices';
import { addEntryWithFiles } from '../../support/attachments';
import { PROPERTY_OPTIONS } from '../../support/properties';
import { addSensitiveEntries, MARKER } from '../../support/sensitiveEntries';
import {
  addTableWithRow,
  createZipFile,
  dumpTables,
  listAllDocuments,
  saveBackupFile,
  saveExportFile,
  unzipTexts,
} from '../../support/transfer';

let source, target;
beforeEach(async () => {
  source = await createTestServices();
  target = await createTestServices();
});

function addChecklist({ database }, values, itemValues = {}) {
  return database.write(async (writer) => {
    const entry = createEntryRow(writer.generateId(), writer.now, {
      contentKind: 'checklist',
      ...values,
    });
    const items = createItemRowsFromText(writer, entry.id, 'Pack\n  [x] Socks');
    const checklistItems = items.map((item) => ({ ...item, ...itemValues }));
    await insertDocuments(writer, [createDocument(entry, { checklistItems })]);
    return entry;
  });
}

/** What an export keeps: everything but sort keys, file ids, previews and the ids of chips. */
async function describeJournal(services) {
  const { entries, attachments, checklistItems, dishes, entryTags, ...tables } = dumpTables(
    services,
    [
      'entries',
      'attachments',
      'checklistItems',
      'dishes',
      'entryTags',
      'cells',
      'portions',
      'replies',
    ],
  );
  const omitSortKey = (row) => ({ ...row, sortKey: undefined });
  const encodeFile = (fileId) =>
    Buffer.from(services.fileStore.bytesByFileId.get(fileId)).toString('base64');
  return {
    ...tables,
    entries: entries.map((entry) => ({
      ...entry,
      ...getLocalDateTime(entry),
      body: entry.body.trim(),
    })),
    attachments: attachments.map((row) => [
      row.entryId,
      row.fileName,
      row.mimeType,
      encodeFile(row.fileId),
    ]),
    checklistItems: checklistItems.map(omitSortKey),
    outlines: (await listAllDocuments(services))
      .map((document) => formatItems(document.checklistItems))
      .sort(),
    dishes: dishes.map(omitSortKey),
    chips: entryTags.map(({ entryId, label }) => entryId + label).sort(),
  };
}

test('an entry is a readable Markdown file with front matter', async () => {
  const entry = await addChecklist(source, { title: 'Trip: Oslo', body: 'Leave at **six**.' });
  await source.database.write((writer) => addReply(writer, { entryId: entry.id, body: 'Booked' }));

  const text = (await unzipTexts(await saveExportFile(source)))['2027/2027-01-07 Trip_ Oslo.md'];

  expect(text).toMatch(/^---\ntitle: "Trip: Oslo"\nkind: "checklist"\ndate: "2027-01-07T12:45"\n/);
  expect(text.split('\n---\n\n')[1]).toBe(
    'Leave at **six**.\n\n- [ ] Pack\n    - [x] Socks\n\n> **Reply, 2027-01-07 12:45**\n>\n> Booked\n',
  );
});

test('an export imports back with every kind, part and privacy flag', async () => {
  await seedSampleJournal(source);
  await addTableWithRow(source);
  const files = [
    createMemoryFile('Notes (1) #2.md', '# Attached'),
    createMemoryFile('data.json', '{'),
  ];
  await addEntryWithFiles(source, files, { isHidden: 1, isBlurred: 1 });

  const result = await importFiles(target, [await saveExportFile(source)]);

  expect(result.problems).toEqual([]);
  expect(await describeJournal(target)).toEqual(await describeJournal(source));
});

test('any text survives an export and import', async () => {
  const fragments = [
    '---',
    '\n',
    ' ',
    '#a',
    ': ',
    '"',
    "'",
    '\\',
    '- [ ] ',
    'tags:',
    '001',
    'null',
    '日😀',
    '\t',
  ];
  const textArbitrary = fc.string({ unit: fc.constantFrom(...fragments) });
  for (const [title, body, note] of fc.sample(
    fc.tuple(textArbitrary, textArbitrary, textArbitrary),
    PROPERTY_OPTIONS,
  )) {
    const { id } = await addChecklist(source, { title, body }, { note, text: title });
    await source.database.write((writer) =>
      addReply(writer, { entryId: id, body: `${note}\r\n.` }),
    );
  }

  await importFiles(target, [await saveExportFile(source)]);

  expect(await describeJournal(target)).toEqual(await describeJournal(source));
});

test('importing an export into its own journal adds nothing', async () => {
  await seedSampleJournal(source);
  const expected = { rows: dumpTables(source), fileIds: await source.fileStore.listFileIds() };

  await importFiles(source, [await saveExportFile(source)]);

  expect({ rows: dumpTables(source), fileIds: await source.fileStore.listFileIds() }).toEqual(
    expected,
  );
});

test('a backup restored over an imported export wins, and repeats no item', async () => {
  const { id } = await addChecklist(source, { body: 'Before' });
  await importFiles(target, [await saveExportFile(source)]);
  await source.database.write((writer) => writer.updateRows('entries', [id], { body: 'After' }));

  await restoreBackup(target, await openBackup(target, await saveBackupFile(source)));

  expect(dumpTables(target)).toEqual(dumpTables(source));
});

describe('an older backup restored over an imported export', () => {
  let result;
  beforeEach(async () => {
    const { id } = await addChecklist(source, { body: 'January' });
    const backupFile = await saveBackupFile(source);
    source.clock.advanceTime(60_000);
    await source.database.write((writer) =>
      writer.updateRows('entries', [id], { body: 'June', isHidden: 1, updatedAt: writer.now }),
    );
    await importFiles(target, [await saveExportFile(source)]);
    result = await restoreBackup(target, await openBackup(target, backupFile));
  });

  test('keeps both texts and reports it', () => {
    expect(dumpTables(target).entries[0].body).toMatch(/^June\n[^]*\nJanuary$/);
    expect(result.conflictCount).toBe(1);
  });

  test('leaves the entry hidden', () => {
    expect(dumpTables(target).entries[0].isHidden).toBe(1);
  });
});

test('hidden entries are left out unless the owner is verified', async () => {
  await addSensitiveEntries(source, { isHidden: 1 });

  const texts = await unzipTexts(await saveExportFile(source, { isOwnerVerified: false }));

  expect(JSON.stringify(texts)).toContain('Overlapping');
  expect(JSON.stringify(texts)).not.toContain(MARKER);
});

describe('an exported file that was edited', () => {
  async function importEditedExport(editText) {
    await addChecklist(source, { body: 'Body' });
    const [text] = Object.values(await unzipTexts(await saveExportFile(source)));
    return importFiles(target, [createZipFile(editText(text))]);
  }

  test('keeps added text and properties', async () => {
    await importEditedExport((text) => ({
      'a.md': `${text.replace('kind:', 'mood: calm\nkind:')}\nAdded`,
    }));

    expect(dumpTables(target).entries[0].body).toBe('Body\n\nAdded\n\n- mood: calm');
  });

  test('keeps an edited list as text', async () => {
    await importEditedExport((text) => ({ 'a.md': text.replace('[ ] Pack', '[ ] Pack light') }));

    expect(dumpTables(target).entries[0].body).toContain('Pack light');
  });

  test('is skipped with the name of an invalid property', async () => {
    const { problems } = await importEditedExport((text) => ({
      'a.md': text.replace('"checklist"', 'poem'),
    }));

    expect(problems[0].reason).toContain('“kind”');
  });

  test('is skipped if its items belong to another entry', async () => {
    const result = await importEditedExport((text) => ({
      'a.md': text,
      'b.md': text.replace(/^id: .*/m, 'id: other'),
    }));

    expect(result).toMatchObject({ importedCount: 1, problems: [{ names: ['b.md'] }] });
  });
});

describe('an exported row', () => {
  test('joins the table of the same name', async () => {
    await addTableWithRow(source);
    const table = await addTableWithRow(target);

    await importFiles(target, [await saveExportFile(source)]);

    expect(dumpTables(target).entries.map(({ tableId }) => tableId)).toEqual([table.id, table.id]);
  });

  test('is skipped if that table has another unit', async () => {
    await addTableWithRow(source);
    await addTableWithRow(target, 'mi');

    const { problems } = await importFiles(target, [await saveExportFile(source)]);

    expect(problems[0].reason).toBe('“Distance” has another unit in your table “Runs”.');
  });
});
