import fc from 'fast-check';

import { listEventTagDays } from '@/core/tags/eventTags';
import { renameTag } from '@/core/tags/rewriteTags';
import { createTag, saveTag } from '@/core/tags/savedTags';
import { getTagId } from '@/core/tags/tagLabel';
import { wrapBubbleLabel } from '@/core/tagTree/bubbleLabel';
import { layOutBubbles, paginateBubbleTags } from '@/core/tagTree/bubbleLayout';
import { getMovedLabel, listMergeTargets, listMoveTargets } from '@/core/tagTree/tagTargets';
import { findTagByLabel, listTagUsage } from '@/core/tagTree/tagUsage';
import { listTreeRows, searchTags, sortTagsByLabel } from '@/core/tagTree/treeRows';

import { createTestServices } from '../../fakes/testServices';
import { addEntry } from '../../support/entries';
import { PROPERTY_OPTIONS } from '../../support/properties';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const getLabels = (tags) => tags.map((tag) => tag.label);
const addTag = (label) => services.database.write((writer) => createTag(writer, label));

async function listTags(viewer = undefined) {
  return sortTagsByLabel(await services.database.read(listTagUsage, { viewer }));
}

async function getCounts(viewer = undefined) {
  const tags = await listTags(viewer);
  return Object.fromEntries(tags.map(({ label, entryCount }) => [label, entryCount]));
}

async function listTagsOf(body) {
  await addEntry(services, { body });
  return listTags();
}

function formatRows(rows) {
  return rows.map((row) => (row.type === 'tag' ? ' '.repeat(row.depth) + row.tag.label : row.kind));
}

describe('counts', () => {
  test('a parent counts each entry of its branch once', async () => {
    await addEntry(services, { body: '#work #work/career #work/talks' });
    await addEntry(services, { body: '#work/career' });

    expect(await getCounts()).toEqual({ '#work': 2, '#work/career': 2, '#work/talks': 1 });
  });

  test('a created tag has no entries', async () => {
    await addTag('to read');

    expect(await getCounts()).toEqual({ 'to read': 0 });
  });

  test('hidden and blurred entries are not counted', async () => {
    await addEntry(services, { body: '#health' });
    await addEntry(services, { body: '#health/therapy', isHidden: 1 });
    await addEntry(services, { body: '#health', isBlurred: 1 });
    await addEntry(services, { body: '#health', isHidden: 1, isBlurred: 1 });

    expect(await getCounts()).toEqual({ '#health': 1 });
  });

  test('they are counted for a viewer who may read them', async () => {
    await addEntry(services, { body: '#health', isHidden: 1 });
    await addEntry(services, { body: '#health', isBlurred: 1 });
    const revealedEntry = await addEntry(services, { body: '#health', isBlurred: 1 });
    const viewer = { canSeeHidden: true, revealedEntryIds: [revealedEntry.id] };

    expect(await getCounts(viewer)).toEqual({ '#health': 2 });
  });
});

describe('a name that only a hidden entry uses', () => {
  beforeEach(() => addEntry(services, { body: '#health/therapy !scan', isHidden: 1 }));

  test('is created like an unused one', async () => {
    await addTag('#health/therapy');

    expect(await getCounts()).toEqual({ '#health': 0, '#health/therapy': 0 });
  });

  test('can be given to a created tag, which stays listed', async () => {
    await addTag('#misc');
    await renameTag(services.database, { label: '#misc', newLabel: '#health' });

    expect(await getCounts()).toEqual({ '#health': 0 });
  });

  test('stays listed when it is created and then renamed', async () => {
    await addTag('#health');
    await renameTag(services.database, { label: '#health', newLabel: '#misc' });

    expect(await getCounts()).toEqual({ '#misc': 0 });
  });

  test('does not reveal its date when it is created', async () => {
    const day = '2027-01-20';
    await services.database.write((writer) => saveTag(writer, { label: '!scan', day }));
    await addTag('!scan');

    expect(await listTags()).toMatchObject([{ label: '!scan', day: null }]);
    expect(
      await services.database.read((reader) =>
        listEventTagDays(reader, { firstDay: day, lastDay: day }),
      ),
    ).toEqual([]);
  });
});

test('a created tag is concealed once a hidden entry is given it', async () => {
  await addTag('#health');
  await addEntry(services, { body: '#health', isHidden: 1 });

  expect(await getCounts()).toEqual({});
});

describe('tree', () => {
  test('has a heading for each kind, and children under their parent', async () => {
    const tags = await listTagsOf('@anna #work-life #work/q10 #work/q2 #Art');

    expect(formatRows(listTreeRows(tags, []))).toEqual([
      'topic',
      '#Art',
      '#work',
      ' #work/q2',
      ' #work/q10',
      '#work-life',
      'person',
      '@anna',
    ]);
  });

  test('leaves out the descendants of a collapsed tag', async () => {
    const tags = await listTagsOf('#work/career/talks');

    expect(formatRows(listTreeRows(tags, [getTagId('#work')]))).toEqual(['topic', '#work']);
  });

  test('shows a match whose parent does not match as a root', async () => {
    const matches = searchTags(await listTagsOf('#work/career/talks'), 'career');

    expect(formatRows(listTreeRows(matches, []))).toEqual([
      'topic',
      '#work/career',
      ' #work/career/talks',
    ]);
  });

  test.each([
    ['ANNA BERG', ['@Anna-Berg']],
    ['cafe', ['#café']],
    ['#an', ['#plans']],
    ['@', ['@Anna-Berg']],
    ['.*', []],
  ])('a search for %j finds %j', async (query, expected) => {
    const tags = await listTagsOf('@Anna-Berg #café #plans');

    expect(getLabels(searchTags(tags, query))).toEqual(expected);
  });
});

describe('targets', () => {
  test('a tag cannot move to its own branch, its parent or another kind', async () => {
    const tags = await listTagsOf('#life/home/roof #work @anna');

    expect(getLabels(listMoveTargets(tags, findTagByLabel(tags, '#life/home')))).toEqual(['#work']);
  });

  test('a topic cannot merge into its own branch or a plain tag', async () => {
    await addTag('plain');
    const tags = await listTagsOf('#life/home/roof');

    expect(getLabels(listMergeTargets(tags, findTagByLabel(tags, '#life/home')))).toEqual([
      '#life',
    ]);
  });

  test.each([
    ['#life/home', null, '#home'],
    ['#home', '#life', '#life/home'],
    ['lists/to read', null, 'to read'],
  ])('%s moved to %s is %s', (label, parentLabel, expected) => {
    expect(getMovedLabel(label, parentLabel)).toBe(expected);
  });
});

describe('bubbles', () => {
  const TOLERANCE = 0.01;
  const countsArbitrary = fc.array(fc.integer({ min: 1, max: 100_000 }), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  const frameArbitrary = fc.record({
    width: fc.integer({ min: 280, max: 1_200 }),
    height: fc.integer({ min: 150, max: 900 }),
    minRadius: fc.constantFrom(34, 68),
  });

  function assertForEachPage(checkPage) {
    const property = fc.property(countsArbitrary, frameArbitrary, (counts, frame) => {
      const tags = counts.map((entryCount) => ({ entryCount }));
      return paginateBubbleTags(tags, frame).every((page) =>
        checkPage(layOutBubbles(page, frame), frame),
      );
    });
    expect(fc.check(property, PROPERTY_OPTIONS).counterexample).toBeNull();
  }

  test('are never smaller than the legible minimum', () => {
    assertForEachPage((bubbles, frame) =>
      bubbles.every(({ r }) => r >= frame.minRadius - TOLERANCE),
    );
  });

  test('stay inside the frame', () => {
    assertForEachPage((bubbles, { width, height }) =>
      bubbles.every(({ x, y, r }) => Math.min(x, y, width - x, height - y) >= r - TOLERANCE),
    );
  });

  test('do not overlap', () => {
    const areApart = (left, right) =>
      left === right || Math.hypot(left.x - right.x, left.y - right.y) >= left.r + right.r;
    assertForEachPage((bubbles) =>
      bubbles.every((left) => bubbles.every((right) => areApart(left, right))),
    );
  });

  test('are paged with the most used first, and without unused tags', () => {
    const tags = Array.from({ length: 2_001 }, (_, entryCount) => ({ entryCount }));
    const pages = paginateBubbleTags(tags, { width: 360, height: 500, minRadius: 34 });

    expect(pages.flat()).toEqual(tags.slice(1).reverse());
  });

  test.each([
    ['#work', ['#work']],
    ['#work/career', ['#work/', 'career']],
    ['!cabin-weekend', ['!cabin-', 'weekend']],
    ['#house/garden/vegetables', ['#house/garden/', 'vegetables']],
    ['@Alexandra-Berg', ['@Alexandra-', 'Berg']],
    ['#photography', ['#photo', 'graphy']],
  ])('the label %s wraps to %j', (label, expected) => {
    expect(wrapBubbleLabel(label, 9)).toEqual(expected);
  });
});
