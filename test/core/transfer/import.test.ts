import { sortAttachments } from '@/core/attachments/attachments';
import { removeUnusedFiles } from '@/core/attachments/fileCleanup';
import { formatItems } from '@/core/checklists/formatItems';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { importFiles } from '@/core/importers/importFiles';
import { toPlainText } from '@/core/markdown/plainText';
import { listDocumentLabels } from '@/core/tags/documentTags';

import { createMemoryFile } from '../../fakes/fakeFiles';
import { createTestServices } from '../../fakes/testServices';
import { addEntry } from '../../support/entries';
import {
  cancelDuringPhase,
  createZipFile,
  dumpTables,
  listAllDocuments,
  saveBackupFile,
} from '../../support/transfer';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

/** Returns the result, with each entry's row extended by its tags, items and file names. */
async function importZip(contentsByPath, options = {}) {
  const result = await importFiles(services, [createZipFile(contentsByPath)], options);
  const entries = (await listAllDocuments(services)).map((document) => ({
    ...document.entry,
    labels: listDocumentLabels(document),
    items: formatItems(document.checklistItems),
    fileNames: sortAttachments(document.attachments).map(({ fileName }) => fileName),
  }));
  return { ...result, entries, entry: entries[0] };
}

function importFrontMatter(yaml, options) {
  return importZip({ 'Note.md': `---\n${yaml}\n---\nText` }, options);
}

describe('Markdown', () => {
  test.each([
    ['date: 2024-07-05', '2024-07-05', '00:00'],
    ['created: 2021-05-01 23:40:00Z', '2021-05-02', '00:40'],
    ['Created: 2020-08-21T10:30', '2020-08-21', '10:30'],
    ['date: 2020-08-21T23:30:00-07:00', '2020-08-21', '23:30'],
    ['created_at: 25-01-2024 04:56 PM', '2024-01-25', '16:56'],
    ['date: January 5th, 2024', '2024-01-05', '00:00'],
    ['date: "[[2024-01-05]]"', '2024-01-05', '00:00'],
    ['{"date": "2024/1/5"}', '2024-01-05', '00:00'],
  ])('%s is %s at %s', async (yaml, day, time) => {
    expect((await importFrontMatter(yaml)).entry).toMatchObject({ day, time, body: 'Text' });
  });

  test.each([
    ['Daily/2023-01-05.md', '2023-01-05', 'journal'],
    ['2023/January/2023-Jan-05.md', '2023-01-05', 'journal'],
    ['2023/01/05.md', '2023-01-05', 'journal'],
    ['25.01.2023.MD', '2023-01-25', 'journal'],
    ['20230105 Walk.md', '2023-01-05', 'note'],
    ['Export 2026-12-01/Walk.md', '2020-05-17', 'note'],
    ['1.2.10.md', '2020-05-17', 'note'],
  ])('%s is dated %s by its name or else its file time', async (path, day, contentKind) => {
    expect((await importZip({ [path]: 'Text' })).entry).toMatchObject({ day, contentKind });
  });

  test('an ambiguous date is not guessed', async () => {
    expect(await importFrontMatter('date: 02-01-2024 04:56 AM')).toMatchObject({
      importedCount: 0,
      needsDateOrder: true,
    });
  });

  test.each([
    ['dmy', '2024-01-02'],
    ['mdy', '2024-02-01'],
  ])('the answer %s resolves an ambiguous date', async (dateOrder, day) => {
    expect((await importFrontMatter('date: 02-01-2024', { dateOrder })).entry.day).toBe(day);
  });

  test('an unreadable date is kept in the text and reported', async () => {
    expect(await importFrontMatter('date: last spring')).toMatchObject({
      entry: { body: 'Text\n\n- date: last spring' },
      problems: [{ names: ['Note.md'] }],
    });
  });

  test.each([
    'tags: [work, home/garden]',
    'tags:\n  - work\n  - home/garden',
    'tags:\n- #work\n- #home/garden',
    'Tags: work, home/garden',
    'tag: #work #home/garden',
    'keywords: ["#work", "home/garden"]',
  ])('%j gives two topics', async (yaml) => {
    expect((await importFrontMatter(yaml)).entry.labels).toEqual(['#work', '#home/garden']);
  });

  test('a byte order mark and CRLF give the same entry', async () => {
    const text = '---\ntitle: 001\n---\n\nOne\nTwo\n';

    const result = await importZip({
      'a/Note.md': text,
      'b/Note.md': `\ufeff${text.replaceAll('\n', '\r\n')}`,
    });

    expect(result).toMatchObject({
      duplicateCount: 1,
      entries: [{ title: '001', body: 'One\nTwo' }],
    });
  });

  test('a first heading that repeats the title is dropped', async () => {
    expect((await importZip({ 'Walk.md': '# Walk\n\nCold.' })).entry).toMatchObject({
      title: 'Walk',
      body: 'Cold.',
    });
  });

  test('text between two rules is not front matter', async () => {
    expect((await importZip({ 'a.md': '---\nA poem\n---\nEnd' })).entry.body).toBe(
      '---\nA poem\n---\nEnd',
    );
  });

  test('an Obsidian vault keeps its embeds, inline tags and note links', async () => {
    const result = await importZip({
      'Vault/Walk.md':
        'Up #hills, see [[Kit|my kit]].\n\n![[Ridge.JPG|100x145]]\n\n![[map.pdf#page=3]]\n\n`![[code.png]]`',
      'Vault/assets/ridge.jpg': 'photo',
      'Vault/map.pdf': 'map',
      'Vault/.obsidian/app.json': '{}',
      'Vault/.trash/Old.md': 'Old',
      '__MACOSX/Vault/._Walk.md': 'fork',
    });

    expect(result).toMatchObject({
      problems: [],
      entries: [
        {
          body: 'Up #hills, see [[Kit|my kit]].\n\n`![[code.png]]`',
          labels: ['#hills'],
          fileNames: ['ridge.jpg', 'map.pdf'],
        },
      ],
    });
  });

  test('a Joplin export keeps its resources and captions', async () => {
    const { entry } = await importZip({
      'Trips/Oslo.md':
        '![The fjord](../_resources/my%20photo.png)\n<img width="9" src="../_resources/b.png"/>\n[a (1).pdf](<../_resources/a (1).pdf>)\n[Site](https://example.org/a.png)',
      '_resources/my photo.png': 'one',
      '_resources/b.png': 'two',
      '_resources/a (1).pdf': 'three',
    });

    expect(entry).toMatchObject({
      body: 'The fjord\n[Site](https://example.org/a.png)',
      fileNames: ['my photo.png', 'b.png', 'a (1).pdf'],
    });
  });

  test('a Joplin to-do becomes a checklist with its due date', async () => {
    const { entry } = await importFrontMatter(
      'title: Pay rent\ncompleted?: yes\ndue: 2021-08-22 09:00:00Z',
    );

    expect(entry).toMatchObject({ contentKind: 'checklist', items: '- [x] Pay rent' });
    expect(dumpTables(services).checklistItems[0].dueDay).toBe('2021-08-22');
  });

  test('a picked note finds a picture that was picked with it', async () => {
    await importFiles(services, [
      createMemoryFile('a.md', '![](img/b.png)'),
      createMemoryFile('b.png', 'png'),
    ]);

    expect(dumpTables(services).attachments).toMatchObject([
      { fileName: 'b.png', mimeType: 'image/png' },
    ]);
  });

  describe('a note that links to files', () => {
    const NOTE = { 'Trip.md': 'Ferry ![](a.png) ![](a.png) ![](b.png)' };
    const SOME_FILES = { ...NOTE, 'b.png': 'b' };
    const ALL_FILES = { ...SOME_FILES, 'a.png': 'a' };
    const FIRST_TWIN = { '1/Photo.md': '![](a.png)', '1/a.png': 'small' };
    const SECOND_TWIN = { '2/Photo.md': '![](a.png)', '2/a.png': 'much larger' };

    const listFileNames = ({ entries }) => entries.map(({ fileNames }) => fileNames.sort());

    test.each([
      ['without them, then with them', [NOTE, ALL_FILES]],
      ['with them, then without them', [ALL_FILES, NOTE]],
      ['with some, then with all', [SOME_FILES, ALL_FILES]],
    ])('is one entry when imported %s', async (_, [first, second]) => {
      await importZip(first);

      expect(listFileNames(await importZip(second))).toEqual([['a.png', 'b.png']]);
    });

    test('gets its files from a second zip of the same import', async () => {
      await importFiles(services, [createZipFile(NOTE), createZipFile(ALL_FILES)]);

      expect(listFileNames(await importZip(NOTE))).toEqual([['a.png', 'b.png']]);
    });

    test('stays apart from a note of the same name and text with other files', async () => {
      await importZip({ ...FIRST_TWIN, ...SECOND_TWIN });

      expect(listFileNames(await importZip(SECOND_TWIN))).toEqual([['a.png'], ['a.png']]);
    });

    test('is not added again to a journal that 1.1.0 imported it into', async () => {
      await addEntry(services, { id: '00000000-0000-7544-b63e-cdcdcf2de14c' });

      expect(await importZip(ALL_FILES)).toMatchObject({ importedCount: 0, addedFileCount: 0 });
    });
  });
});

describe('Day One', () => {
  function importJournal(entries, files = {}) {
    const datedEntries = entries.map((entry, index) => ({
      uuid: `A${index}`,
      creationDate: '2024-04-16T23:00:00Z',
      ...entry,
    }));
    return importZip({
      'Travel.json': { metadata: { version: '1.0' }, entries: datedEntries },
      ...files,
    });
  }

  test.each([
    ['Europe/Dublin', '2024-04-17', '00:00'],
    ['America/Los_Angeles', '2024-04-16', '16:00'],
    ['Nowhere/Unknown', '2024-04-17', '00:00'],
  ])('an entry written in %s is dated %s at %s', async (timeZone, day, time) => {
    expect((await importJournal([{ timeZone }])).entry).toMatchObject({
      contentKind: 'journal',
      day,
      time,
    });
  });

  test('importing again adds the photos that the first import did not include', async () => {
    const entries = [{ text: 'Beach', photos: [{ md5: 'first' }, { md5: 'second' }] }];
    await importJournal(entries, { 'photos/second.jpeg': 'b' });

    const result = await importJournal(entries, {
      'photos/first.jpeg': 'a',
      'photos/second.jpeg': 'b',
    });

    expect(result).toMatchObject({
      importedCount: 0,
      addedFileCount: 1,
      entry: { fileNames: ['second.jpeg', 'first.jpeg'] },
    });
  });

  test('importing again does not bring back a photo that was removed', async () => {
    const importBeach = () =>
      importJournal([{ text: 'Beach', photos: [{ md5: 'first' }] }], { 'photos/first.jpeg': 'a' });
    await importBeach();
    const [{ id }] = dumpTables(services).attachments;
    await services.database.write((writer) => writer.deleteRows('attachments', [id]));

    expect((await importBeach()).entry.fileNames).toEqual([]);
  });

  test('the first line becomes the title, and the body keeps its backslashes', async () => {
    const { entry } = await importJournal([
      { text: '# Day 1\\. Arrived\\!\u200b\n`C:\\trip`\n- [ ] Unpack' },
    ]);

    expect(entry).toMatchObject({ title: 'Day 1. Arrived!', body: '`C:\\trip`\n- [ ] Unpack' });
  });

  test('tags, the star, the place and the weather are kept', async () => {
    const { entry } = await importJournal([
      {
        tags: ['road trip', 'Family'],
        starred: true,
        location: { placeName: 'Howth' },
        weather: { temperatureCelsius: 11.6 },
      },
    ]);

    expect(entry).toMatchObject({
      labels: ['road trip', '#Family', '#starred'],
      body: 'Howth | 12 °C',
    });
  });

  test('media is found by its hash, whether it is linked, unlinked or reused', async () => {
    const { entries } = await importJournal(
      [
        {
          text: '![](dayone-moment://P1)\nBeach',
          photos: [{ identifier: 'P1', md5: 'aa' }],
          audios: [{ identifier: 'S1', md5: 'bb' }],
        },
        { text: 'Again\nSee ![](dayone-moment://P1)here' },
      ],
      { 'photos/aa.jpeg': 'photo', 'audios/bb.m4a': 'sound' },
    );

    expect(entries).toMatchObject([
      { title: 'Beach', fileNames: ['aa.jpeg', 'bb.m4a'] },
      { body: 'See here', fileNames: ['aa.jpeg'] },
    ]);
    expect(services.fileStore.bytesByFileId.size).toBe(2);
  });

  test('a link to another entry opens its imported copy', async () => {
    const { entries } = await importJournal([{}, { text: '[Before](dayone2://view?entryId=A0)' }]);

    expect(entries[1].body).toBe(`[Before](daystrand://entry/${entries[0].id})`);
  });

  test('an entry without a date is reported, and the others are imported', async () => {
    expect(await importJournal([{}, { creationDate: null }])).toMatchObject({
      importedCount: 1,
      problems: [{ names: ['Travel.json, entry 2'] }],
    });
  });
});

describe('Google Keep', () => {
  function importNote(note, files = {}) {
    return importZip({
      'Takeout/Google Notizen/2021-08-26T07_52.json': {
        userEditedTimestampUsec: '1629964333125000',
        ...note,
      },
      'Takeout/Google Notizen/2021-08-26T07_52.html': '<html>',
      'Takeout/Google Notizen/Labels.txt': 'Home',
      ...files,
    });
  }

  test('a list keeps its date, ticks and labels', async () => {
    const result = await importNote({
      listContent: [{ text: 'Milk', isChecked: true }, { text: '1. Eggs' }, { text: '' }],
      labels: [{ name: 'Home' }, { name: '@Ada' }, { name: '#1 job!' }],
    });

    expect(result).toMatchObject({
      problems: [],
      entry: {
        contentKind: 'checklist',
        title: '',
        createdAt: 1629964333125,
        items: '- [x] Milk\n- [ ] 1. Eggs',
        labels: ['#Home', '@Ada', '1 job!'],
      },
    });
  });

  test('plain text reads as it was typed', async () => {
    const textContent = '# of eggs: 2*3*4 `x` _y_ C:\\*\n> 5 https://example.org/_a_/~b';

    expect(toPlainText((await importNote({ textContent })).entry.body)).toBe(textContent);
  });

  test('an attachment is found under another extension', async () => {
    const { entry } = await importNote(
      { attachments: [{ filePath: '1629.746.jpeg' }] },
      { 'Takeout/Google Notizen/1629.746.jpg': 'photo' },
    );

    expect(entry.fileNames).toEqual(['1629.746.jpg']);
  });

  test('a note in the bin is skipped', async () => {
    expect(await importNote({ isTrashed: true })).toMatchObject({
      importedCount: 0,
      problems: [{ count: 1 }],
    });
  });
});

describe('any import', () => {
  const MIXED_FILES = {
    'a.md': '![](a.png)',
    'a.png': 'png',
    'Journal.json': { entries: [{ uuid: 'A', creationDate: '2024-01-01T10:00:00Z' }] },
    'keep.json': { title: 'Keep', createdTimestampUsec: 1e15 },
  };

  test('adds nothing the second time', async () => {
    await importZip(MIXED_FILES);

    expect(await importZip(MIXED_FILES)).toMatchObject({
      importedCount: 0,
      duplicateCount: 3,
      problems: [],
    });
    expect(services.fileStore.bytesByFileId.size).toBe(1);
  });

  test('brings back a deleted entry only on request', async () => {
    const { entry } = await importZip(MIXED_FILES);
    await services.database.write((writer) => deleteEntries(writer, [entry.id]));

    expect(await importZip(MIXED_FILES)).toMatchObject({ importedCount: 0, deletedCount: 1 });
    expect(await importZip(MIXED_FILES, { restoresDeleted: true })).toMatchObject({
      importedCount: 1,
    });
  });

  test('finishes after a cancel', async () => {
    const file = createZipFile(
      Object.fromEntries(Array.from({ length: 1_100 }, (_, index) => [`Note ${index}.md`, ' '])),
    );
    await expect(importFiles(services, [file], cancelDuringPhase('entries', 50))).rejects.toThrow(
      'aborted',
    );

    expect(await importFiles(services, [file])).toMatchObject({
      importedCount: 100,
      duplicateCount: 1_000,
    });
  });

  test('leaves no entry or file behind when the disk fills up', async () => {
    const { writeFile } = services.fileStore;
    services.fileStore.writeFile = jest
      .fn()
      .mockImplementationOnce(writeFile)
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(
      importZip({ 'a.md': '![](1.png) ![](2.png)', '1.png': '1', '2.png': '2' }),
    ).rejects.toThrow('ENOSPC');
    await removeUnusedFiles(services);

    expect([dumpTables(services).entries, await services.fileStore.listFileIds()]).toEqual([
      [],
      [],
    ]);
  });

  test.each([
    ['a.md', '![](gone.png)', 'was not included'],
    ['a.md', new Uint8Array([0x63, 0x61, 0x66, 0xe9]), 'not UTF-8'],
    ['a.md', '---\ntitle: a: b\n---', 'not valid YAML'],
    ['a.md', 'x'.repeat(1_000_001), 'Split it in two'],
    ['a.md', '---\ndaystrand: 99\n---', 'newer version'],
    ['a.json', '{"entries": [', 'not valid JSON'],
    ['a.xlsx', 'cells', 'Not a Markdown'],
  ])('explains problem %#', async (path, content, reason) => {
    expect((await importZip({ [path]: content })).problems).toMatchObject([
      { reason: expect.stringContaining(reason) },
    ]);
  });

  test('checks every archive before it changes anything', async () => {
    const files = [createZipFile(MIXED_FILES), createMemoryFile('cut.zip', 'PK')];

    await expect(importFiles(services, files)).rejects.toThrow('“cut.zip” is cut off');
    expect(dumpTables(services).entries).toEqual([]);
  });

  test('points a backup to Restore', async () => {
    await expect(importFiles(services, [await saveBackupFile(services)])).rejects.toThrow(
      'is a backup',
    );
  });
});
