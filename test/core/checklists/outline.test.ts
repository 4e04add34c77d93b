import fc from 'fast-check';
import { v7 as generateId } from 'uuid';

import { DEPTH_STEP_WIDTH, findDropTarget } from '@/core/checklists/dragGeometry';
import { applyItemEdit } from '@/core/checklists/itemEdits';
import { buildItemTree } from '@/core/checklists/itemTree';
import { resolveLineBreaks } from '@/core/checklists/lineBreaks';
import { getDropPosition, getMovePosition } from '@/core/checklists/movePositions';
import { findRowIndex, getBranchEndIndex, listOutlineRows } from '@/core/checklists/outlineRows';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createItems, formatLines } from '../../support/checklists';
import { PROPERTY_OPTIONS } from '../../support/properties';

const LINES = ['A', '  B', '  C', 'D', '  E'];
const ROW_HEIGHT = 60;

function listRows(items, view = {}) {
  const fullView = { collapsedItemIds: [], isHidingCompleted: false, ...view };
  return listOutlineRows(buildItemTree(items), fullView, TEST_DAY);
}

function getNode(rows, itemId) {
  return rows[findRowIndex(rows, itemId)].node;
}

function getTexts(rows) {
  return rows.map((row) => row.node.item.text);
}

describe('visible rows', () => {
  test('a collapsed branch hides its descendants', () => {
    const rows = listRows(createItems(LINES), { collapsedItemIds: ['A'] });

    expect(getTexts(rows)).toEqual(['A', 'D', 'E']);
  });

  test('progress counts descendants at every level', () => {
    const [row] = listRows(createItems(['A', '  B', '    [x] C', '  [x] D']));

    expect(row).toMatchObject({ completedCount: 2, totalCount: 3 });
  });

  test('a branch counts its open overdue descendants', () => {
    const items = createItems(['A', '  B', '  [x] C']);
    const [row] = listRows(items.map((item) => ({ ...item, dueDay: '2027-01-06' })));

    expect(row.overdueCount).toBe(1);
  });

  test('hiding completed items keeps those with an open descendant', () => {
    const items = createItems(['[x] A', '[x] B', '  C', '  [x] D']);

    expect(getTexts(listRows(items, { isHidingCompleted: true }))).toEqual(['B', 'C']);
  });
});

describe('moving by one step', () => {
  function moveByStep(lines, itemId, direction, view) {
    const items = createItems(lines);
    const rows = listRows(items, view);
    const position = getMovePosition(rows, getNode(rows, itemId), direction);
    return position && formatLines(applyItemEdit(items, { type: 'move', itemId, position }));
  }

  test.each([
    ['C', 'up', ['A', '  C', '  B', 'D', '  E']],
    ['E', 'up', ['A', '  B', '  C', '  E', 'D']],
    ['A', 'down', ['D', '  E', 'A', '  B', '  C']],
    ['C', 'down', ['A', '  B', 'D', '  C', '  E']],
    ['D', 'indent', ['A', '  B', '  C', '  D', '    E']],
    ['B', 'outdent', ['A', '  C', 'B', 'D', '  E']],
    ['A', 'up', null],
    ['E', 'down', null],
    ['B', 'indent', null],
    ['A', 'outdent', null],
  ])('%s %s gives %j', (itemId, direction, expected) => {
    expect(moveByStep(LINES, itemId, direction)).toEqual(expected);
  });

  test('hidden siblings are skipped', () => {
    const lines = moveByStep(['A', '[x] B', 'C'], 'C', 'up', { isHidingCompleted: true });

    expect(lines).toEqual(['C', 'A', '[x] B']);
  });
});

describe('dropping', () => {
  /** `rowPosition` is measured in rows from the top: 1.5 is the middle of the second row. */
  function dropItem(itemId, { rowPosition, depthChange = 0, view = {} }) {
    const items = createItems(LINES);
    const rows = listRows(items, view);
    const startIndex = findRowIndex(rows, itemId);
    const geometry = {
      rowOffsets: Array.from({ length: rows.length + 1 }, (_, index) => index * ROW_HEIGHT),
      rowDepths: rows.map((row) => row.node.depth),
      startIndex,
      endIndex: getBranchEndIndex(rows, startIndex),
      originY: 0,
    };
    const translation = { x: depthChange * DEPTH_STEP_WIDTH, y: rowPosition * ROW_HEIGHT };
    const target = findDropTarget(geometry, translation, 0);
    const position = getDropPosition(rows, rows[startIndex].node, target);
    return { target, items: applyItemEdit(items, { type: 'move', itemId, position }) };
  }

  test.each([
    ['the middle of a row', 'E', { rowPosition: 1.5 }, ['A', '  B', '    E', '  C', 'D']],
    ['the top of a row', 'E', { rowPosition: 1.1 }, ['A', '  E', '  B', '  C', 'D']],
    ['the bottom of a row', 'E', { rowPosition: 2.9 }, ['A', '  B', '  C', '  E', 'D']],
    [
      'the left of a gap',
      'E',
      { rowPosition: 2.9, depthChange: -1 },
      ['A', '  B', '  C', 'E', 'D'],
    ],
    ['its own right', 'C', { rowPosition: 2.5, depthChange: 3 }, ['A', '  B', '    C', 'D', '  E']],
    ['the space above the list', 'E', { rowPosition: -1 }, ['E', 'A', '  B', '  C', 'D']],
    ['the space below the list', 'B', { rowPosition: 6 }, ['A', '  C', 'D', '  E', 'B']],
    ['its own child', 'A', { rowPosition: 1.5, depthChange: 2 }, LINES],
  ])('an item dropped on %s', (_, itemId, drop, expected) => {
    expect(formatLines(dropItem(itemId, drop).items)).toEqual(expected);
  });

  test('an item dropped on a collapsed branch becomes its last child', () => {
    const { items } = dropItem('E', { rowPosition: 0.5, view: { collapsedItemIds: ['A'] } });

    expect(formatLines(items)).toEqual(['A', '  B', '  C', '  E', 'D']);
  });

  test('any drop gives the item the depth that the marker showed', () => {
    const dropArbitrary = fc.record({
      rowPosition: fc.integer({ min: -10, max: 60 }).map((tenths) => tenths / 10),
      depthChange: fc.integer({ min: -3, max: 3 }),
    });
    fc.assert(
      fc.property(fc.constantFrom('A', 'B', 'C', 'D', 'E'), dropArbitrary, (itemId, drop) => {
        const { target, items } = dropItem(itemId, drop);
        expect(getNode(listRows(items), itemId).depth).toBe(target.depth);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });
});

describe('line breaks in the text of an item', () => {
  function enterText(items, itemId, text) {
    const rows = listRows(items);
    const node = getNode(rows, itemId);
    const { edits } = resolveLineBreaks({ now: 1, generateId }, { rows, node, text });
    return formatLines(edits.reduce(applyItemEdit, items));
  }

  function clearText(items, itemId) {
    return applyItemEdit(items, { type: 'update', itemId, values: { text: '' } });
  }

  test('Enter at the end adds an empty sibling', () => {
    expect(enterText(createItems(['A', 'B']), 'A', 'A\n')).toEqual(['A', '', 'B']);
  });

  test('Enter at the end of an expanded parent adds a first child', () => {
    expect(enterText(createItems(['A', '  B']), 'A', 'A\n')).toEqual(['A', '  ', '  B']);
  });

  test('Enter at the start adds an item above, and the text keeps its children', () => {
    expect(enterText(createItems(['A', '  B']), 'A', '\nA')).toEqual(['', 'A', '  B']);
  });

  test('Enter in the middle splits the text without parsing it', () => {
    expect(enterText(createItems(['A 1. B']), 'A 1. B', 'A\n 1. B')).toEqual(['A', '1. B']);
  });

  test('Enter on an empty child outdents it', () => {
    expect(enterText(clearText(createItems(['A', '  B']), 'B'), 'B', '\n')).toEqual(['A', '']);
  });

  test('Enter on an empty top-level item removes it', () => {
    expect(enterText(clearText(createItems(['A', 'B']), 'B'), 'B', '\n')).toEqual(['A']);
  });

  test('an outline pasted into an empty item replaces it', () => {
    const items = clearText(createItems(['A', '  B']), 'B');

    expect(enterText(items, 'B', '- C\n  - [x] D')).toEqual(['A', '  C', '    [x] D']);
  });
});
