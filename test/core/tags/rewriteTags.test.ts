import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { deleteTag, renameTag } from '@/core/tags/rewriteTags';

import { createTestServices } from '../../fakes/testServices';
import { addEntry } from '../../support/entries';

const RENAME = { label: '#house', newLabel: '#home' };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const selectValues = (query) => services.connection.prepare(query).pluck().all();
const listBodies = () => selectValues('select distinct body from entries order by body');

function addEntries(entryCount, body) {
  const documents = Array.from({ length: entryCount }, () =>
    createDocument(createEntryRow(services.generateId(), 0, { body })),
  );
  return services.database.write((writer) => insertDocuments(writer, documents));
}

test('a rename reaches the entries of every batch', async () => {
  await addEntries(130, '#house/roof');
  await renameTag(services.database, RENAME);

  expect(listBodies()).toEqual(['#home/roof']);
});

test('an entry is saved while a long rename is in progress', async () => {
  await addEntries(200, '#house');
  let progress = 0;
  let save;
  await renameTag(services.database, RENAME, (value) => {
    progress = value;
    save ??= addEntry(services, { body: 'New' }).then(() => progress);
  });

  expect(await save).toBeLessThan(0.5);
});

test('a descendant that would be too long stops the rename before any change', async () => {
  await addEntries(100, '#house');
  await addEntries(1, `#house/${'a'.repeat(90)}`);
  const bodies = listBodies();
  const rename = renameTag(services.database, { label: '#house', newLabel: '#our-first-house' });

  await expect(rename).rejects.toThrow('up to 100');
  expect(listBodies()).toEqual(bodies);
});

test('merging a tag into its parent moves each descendant up once', async () => {
  await addEntries(1, '#home/old/old');
  await renameTag(services.database, { label: '#home/old', newLabel: '#home' });

  expect(listBodies()).toEqual(['#home/old']);
});

test('a topic can become a person', async () => {
  await addEntries(1, 'Met #anna');
  await renameTag(services.database, { label: '#anna', newLabel: '@Anna Berg' });

  expect(listBodies()).toEqual(['Met @Anna-Berg']);
});

test('a topic cannot become a plain tag', async () => {
  const rename = renameTag(services.database, { label: '#house', newLabel: 'house' });

  await expect(rename).rejects.toThrow('Start the name with');
});

test('a rename reaches templates', async () => {
  const document = JSON.stringify(createDocument(createEntryRow('entry', 0, { body: '#house' })));
  const template = { id: 'template', isBlurred: 0, isHidden: 0, name: 'Chores', document };
  await services.database.write((writer) => writer.insertRows('templates', [template]));
  await renameTag(services.database, RENAME);

  expect(selectValues(`select document ->> '$.entry.body' from templates`)).toEqual(['#home']);
});

test('a deletion reaches unsent replies', async () => {
  const { id } = await addEntry(services, { body: 'Sold' });
  const replyDraft = { id, entryId: id, parentReplyId: null, body: 'The #house' };
  await services.database.write(({ db }) =>
    db.insertInto('replyDrafts').values(replyDraft).execute(),
  );
  await deleteTag(services.database, '#house');

  expect(selectValues('select body from replyDrafts')).toEqual(['The \\#house']);
});
