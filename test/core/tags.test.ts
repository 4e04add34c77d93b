import { getEditorSource, storeDraft } from '@/core/drafts/drafts';
import { copyDocument } from '@/core/entries/copyDocument';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { createEntryRow } from '@/core/entries/entry';
import { getEntry, selectEntries } from '@/core/entries/entryAccess';
import { createDocument, getDocument, insertDocuments } from '@/core/entries/entryDocument';
import { saveEdit } from '@/core/entries/saveEdit';
import { toPlainText } from '@/core/markdown/plainText';
import { addReply, listReplies } from '@/core/replies/replies';
import { addDocumentTag, removeDocumentTag } from '@/core/tags/documentTags';
import { listEventTagDays } from '@/core/tags/eventTags';
import { deleteTag, renameTag } from '@/core/tags/rewriteTags';
import { saveTag } from '@/core/tags/savedTags';
import { getTagId, parseTagLabel, splitTagInput } from '@/core/tags/tagLabel';
import {
  applyTagFilter,
  getTag,
  getTagsByEntry,
  listTagSuggestions,
  selectVisibleTags,
} from '@/core/tags/tagQueries';

import { createTestServices } from '../fakes/testServices';
import { addBlock, addEntry } from '../support/entries';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const read = (run, viewer = undefined) => services.database.read(run, { viewer });
const write = (run, input = undefined) => services.database.write((writer) => run(writer, input));
const getLabels = (tags = []) => tags.map((tag) => tag.label);
const getBody = async ({ id }) => (await read((reader) => getEntry(reader, id))).body;

async function listVisibleLabels(viewer = undefined) {
  const listTags = (reader) =>
    selectVisibleTags(reader).select('tags.label').orderBy('tags.key').execute();
  return getLabels(await read(listTags, viewer));
}

async function listEntryLabels({ id }) {
  return getLabels((await read((reader) => getTagsByEntry(reader, [id]))).get(id));
}

async function listSuggestedLabels(query) {
  return getLabels(await read((reader) => listTagSuggestions(reader, { query })));
}

async function listFilteredIds(label) {
  const rows = await read((reader) =>
    applyTagFilter(selectEntries(reader), getTagId(label)).select('entry.id').execute(),
  );
  return rows.map((row) => row.id).sort();
}

async function editDocument({ id }, update) {
  const base = await read((reader) => getDocument(reader, id));
  await write(saveEdit, { base, document: update(base) });
}

function editEntry(entry, values) {
  return editDocument(entry, (base) => ({ ...base, entry: { ...base.entry, ...values } }));
}

function addChip(entry, label) {
  return editDocument(entry, (base) => addDocumentTag(base, label, services.generateId()));
}

describe('labels', () => {
  test.each([
    ['#Work', '#work'],
    ['#STRASSE', '#Straße'],
    ['#ΟΔΟΣ', '#οδος'],
    ['#İzmir', '#izmir'],
    ['#cafe\u0301', '#café'],
  ])('%s and %s have one id', (left, right) => {
    expect(getTagId(left)).toBe(getTagId(right));
  });

  test('the four kinds of one name are four tags', () => {
    expect(new Set(['#may', '@may', '!may', 'may'].map(getTagId)).size).toBe(4);
  });

  test.each([
    [' @Anna  Berg ', '@Anna-Berg'],
    ['# work / career/', '#work/career'],
    ['＃仕事', '#仕事'],
    ['to  read', 'to read'],
    ['c++', 'c++'],
  ])('%j is read as %s', (input, expected) => {
    expect(parseTagLabel(input)).toBe(expected);
  });

  test.each([
    ['#', /Type a name/],
    ['#c++', /Leave out the #/],
    ['x'.repeat(101), /up to 100/],
  ])('%s is refused', (input, message) => {
    expect(() => parseTagLabel(input)).toThrow(message);
  });

  test('a typed list is split at commas and prefixes', () => {
    expect(splitTagInput('#work @anna, to read;')).toEqual(['#work', '@anna', 'to read']);
  });
});

describe('index', () => {
  test('an entry has the tags of its title, body, chips and replies', async () => {
    const entry = await addEntry(services, { title: 'Call @anna', body: 'About #work' });
    await addChip(entry, 'urgent');
    await write(addReply, { entryId: entry.id, body: 'Before the !launch' });

    expect(await listEntryLabels(entry)).toEqual(['#work', '@anna', '!launch', 'urgent']);
  });

  test('a tag in two letter cases is one tag with its first spelling', async () => {
    await addEntry(services, { body: '#Work and #WORK' });
    await addEntry(services, { body: '#work' });

    expect(await listVisibleLabels()).toEqual(['#Work']);
  });

  test('a nested tag creates its ancestors, which are not chips of the entry', async () => {
    const entry = await addEntry(services, { body: '#work/career' });

    expect(await listVisibleLabels()).toEqual(['#work', '#work/career']);
    expect(await listEntryLabels(entry)).toEqual(['#work/career']);
  });

  test('correcting a typo leaves no tag behind', async () => {
    const entry = await addEntry(services, { body: '#wrok/career' });
    await editEntry(entry, { body: '#work' });

    expect(await listVisibleLabels()).toEqual(['#work']);
  });

  test('the name of a tag leaves the database with its last entry', async () => {
    const entry = await addEntry(services, { body: '#zanzibar' });
    await write(deleteEntries, [entry.id]);

    expect(services.connection.serialize().includes('zanzibar')).toBe(false);
  });

  test('a saved tag outlives its last entry', async () => {
    await write(saveTag, { label: '#work/career' });
    const entry = await addEntry(services, { body: '#work' });
    await write(deleteEntries, [entry.id]);

    expect(await listVisibleLabels()).toEqual(['#work', '#work/career']);
  });

  test('a draft creates no tags', async () => {
    const base = createDocument(createEntryRow('entry', 0, { body: '#typed' }));
    const edit = { base, document: addDocumentTag(base, 'chip', 'chip-id') };
    await write(storeDraft, { id: 'draft', replacedIds: [], edit });

    expect(await listVisibleLabels()).toEqual([]);
  });

  test('a copy of an entry has its tags', async () => {
    const entry = await addEntry(services, { body: '#work' });
    await addChip(entry, 'urgent');
    const document = await read((reader) => getDocument(reader, entry.id));
    const copy = copyDocument(document, () => services.generateId());
    await write(insertDocuments, [copy]);

    expect(await listEntryLabels(copy.entry)).toEqual(['#work', 'urgent']);
  });

  test('removing the chip of a typed tag keeps its descendants', async () => {
    const entry = await addEntry(services, { title: 'At #work', body: '#Work and #work/career' });
    await editDocument(entry, (base) => removeDocumentTag(base, '#work'));

    expect(await listEntryLabels(entry)).toEqual(['#work/career']);
  });
});

describe('filter and suggestions', () => {
  test('a filter includes descendants, and no tag that merely starts alike', async () => {
    const parent = await addEntry(services, { body: '#work' });
    const child = await addEntry(services, { body: '#Work/career/talks' });
    await addEntry(services, { body: '#workshop @work' });

    expect(await listFilteredIds('#work')).toEqual([parent.id, child.id]);
  });

  test('suggestions that start with the query precede those that contain it', async () => {
    await addEntry(services, { body: '#car' });
    await addEntry(services, { body: '#work/career @carl' });

    expect(await listSuggestedLabels('#CA')).toEqual(['#car', '#work/career']);
  });

  test('a query without a prefix suggests every kind, newest first', async () => {
    await addEntry(services, { body: '#car' });
    await addEntry(services, { body: '@carl' });

    expect(await listSuggestedLabels('car')).toEqual(['@carl', '#car']);
  });

  test('a query is text, not a pattern', async () => {
    await addEntry(services, { body: '#car' });

    expect(await listSuggestedLabels('%')).toEqual([]);
  });
});

describe.each([{ isHidden: 1 }, { isBlurred: 1 }])('an entry with %j', (privacy) => {
  let openEntry;
  let privateEntry;
  beforeEach(async () => {
    openEntry = await addEntry(services, { body: '#health' });
    privateEntry = await addEntry(services, { ...privacy, body: '#health/therapy !surgery' });
  });

  test('has its own tags in no list', async () => {
    expect(await listVisibleLabels()).toEqual(['#health']);
    expect(await listSuggestedLabels('')).toEqual(['#health']);
    expect(await listEntryLabels(privateEntry)).toEqual([]);
    expect(await read((reader) => getTag(reader, getTagId('!surgery')))).toBeNull();
  });

  test('is not matched by a tag filter', async () => {
    expect(await listFilteredIds('#health')).toEqual([openEntry.id]);
  });

  test.each([null, '2027-01-20'])('keeps its event with date %s off the planner', async (day) => {
    await write(saveTag, { label: '!surgery', day });

    expect(await listJanuaryEvents()).toEqual([]);
  });

  test('has its tags listed for a viewer who may read it', async () => {
    const viewer = { canSeeHidden: true, revealedEntryIds: [privateEntry.id] };

    expect(await listVisibleLabels(viewer)).toContain('#health/therapy');
  });
});

async function listJanuaryEvents() {
  const range = { firstDay: '2027-01-01', lastDay: '2027-01-31' };
  const events = await read((reader) => listEventTagDays(reader, range));
  return events.map(({ day, tag }) => `${day} ${tag.label}`);
}

describe('events', () => {
  test('an event without a date is on each day of its entries, once', async () => {
    await addEntry(services, { day: '2027-01-05', body: '!trip #travel' });
    await addEntry(services, { day: '2027-01-05', body: '!trip' });
    await addEntry(services, { day: '2027-02-01', body: '!trip' });
    await addBlock(services, { day: '2027-01-31', start: '23:00', end: '23:30', body: '!trip' });

    expect(await listJanuaryEvents()).toEqual(['2027-01-05 !trip', '2027-01-31 !trip']);
  });

  test('an event with a date is only on that date', async () => {
    await addEntry(services, { day: '2027-01-05', body: '!trip' });
    await write(saveTag, { label: '!trip', day: '2027-01-20' });

    expect(await listJanuaryEvents()).toEqual(['2027-01-20 !trip']);
  });

  test('a renamed event keeps its date', async () => {
    await write(saveTag, { label: '!trip', day: '2027-01-20' });
    await renameTag(services.database, { label: '!trip', newLabel: '!rome' });

    expect(await listJanuaryEvents()).toEqual(['2027-01-20 !rome']);
  });
});

describe('renaming', () => {
  const RENAME = { label: '#house', newLabel: '#life/home' };

  test('changes the tag and its descendants, and no other text', async () => {
    const entry = await addEntry(services, { body: '#House, #house/roof, #household, `#house`' });
    await renameTag(services.database, RENAME);

    expect(await getBody(entry)).toBe('#life/home, #life/home/roof, #household, `#house`');
  });

  test('reaches titles, chips, replies and hidden entries', async () => {
    const entry = await addEntry(services, { title: 'The #house' });
    await addChip(entry, '#house/roof');
    await write(addReply, { entryId: entry.id, body: 'Sold the #house' });
    await addEntry(services, { isHidden: 1, body: '#house' });
    await renameTag(services.database, RENAME);

    const viewer = { canSeeHidden: true, revealedEntryIds: 'all' };
    expect(await listVisibleLabels(viewer)).toEqual(['#life', '#life/home', '#life/home/roof']);
    expect(await read((reader) => listReplies(reader, entry.id))).toMatchObject([
      { body: 'Sold the #life/home' },
    ]);
  });

  test('to an existing label merges the two', async () => {
    const first = await addEntry(services, { body: '#house' });
    const second = await addEntry(services, { body: '#life/home' });
    await renameTag(services.database, RENAME);

    expect(await listFilteredIds('#life/home')).toEqual([first.id, second.id]);
  });

  test('can change the letter case alone', async () => {
    await addEntry(services, { body: '@anna' });
    await addEntry(services, { body: '@Anna' });
    await renameTag(services.database, { label: '@anna', newLabel: '@Anna' });

    expect(await listVisibleLabels()).toEqual(['@Anna']);
  });

  test('refuses to make a tag its own ancestor', async () => {
    const rename = renameTag(services.database, { label: '#house', newLabel: '#House/old' });

    await expect(rename).rejects.toThrow('inside itself');
  });
});

describe('deleting', () => {
  test('leaves the text reading as it did', async () => {
    const entry = await addEntry(services, { body: 'Painted the #house with @anna' });
    await deleteTag(services.database, '#house');

    expect(toPlainText(await getBody(entry))).toBe('Painted the #house with @anna');
  });

  test('is not undone by saving the entry again', async () => {
    const entry = await addEntry(services, { title: 'The #house', body: 'Our #house/roof' });
    await deleteTag(services.database, '#house');
    await editEntry(entry, { body: `${await getBody(entry)} leaks` });

    expect(await listVisibleLabels()).toEqual([]);
  });

  test('is not undone by saving an earlier draft', async () => {
    const entry = await addEntry(services, { body: 'Our #house' });
    const document = createDocument({ ...entry, body: 'Our #house is sold' });
    const edit = { base: createDocument(entry), document };
    await write(storeDraft, { id: 'draft', replacedIds: [], edit });
    await deleteTag(services.database, '#house');
    await write(saveEdit, (await read((reader) => getEditorSource(reader, entry.id))).edit);

    expect(await getBody(entry)).toBe('Our \\#house is sold');
  });
});
