import fc from 'fast-check';

import { applyItemEdit } from '@/core/checklists/itemEdits';
import { MAX_ITEM_COUNT, MAX_LEVEL_COUNT } from '@/core/checklists/itemLimits';
import { buildItemTree } from '@/core/checklists/itemTree';

import {
  createItems,
  createNestedLines,
  createNumberedLines,
  formatLines,
} from '../../support/checklists';
import { PROPERTY_OPTIONS } from '../../support/properties';

function moveItem(items, itemId, { parentItemId = null, previousItemId = null }) {
  return applyItemEdit(items, { type: 'move', itemId, position: { parentItemId, previousItemId } });
}

function setCompletion(items, itemId, completedAt) {
  return applyItemEdit(items, { type: 'setCompletion', itemIds: [itemId], completedAt });
}

describe('completion', () => {
  test('completing a parent completes its descendants', () => {
    const items = setCompletion(createItems(['A', '  B', '    C', 'D']), 'A', 5);

    expect(formatLines(items)).toEqual(['[x] A', '  [x] B', '    [x] C', 'D']);
  });

  test('a child that was already completed keeps its completion time', () => {
    const items = setCompletion(createItems(['A', '  [x] B']), 'A', 5);

    expect(items.map((item) => item.completedAt)).toEqual([5, 1]);
  });

  test('reopening a child reopens its ancestors but not its siblings', () => {
    const items = setCompletion(createItems(['[x] A', '  [x] B', '  [x] C']), 'B', null);

    expect(formatLines(items)).toEqual(['A', '  B', '  [x] C']);
  });

  test('moving an open item into a completed one reopens it', () => {
    const items = moveItem(createItems(['[x] A', 'B']), 'B', { parentItemId: 'A' });

    expect(formatLines(items)).toEqual(['A', '  B']);
  });
});

describe('moving', () => {
  test('an item carries its descendants', () => {
    const items = moveItem(createItems(['A', '  B', '    C', 'D']), 'A', { parentItemId: 'D' });

    expect(formatLines(items)).toEqual(['D', '  A', '    B', '      C']);
  });

  test.each(['A', 'B'])('A cannot be moved into %s, which is in its own branch', (parentItemId) => {
    expect(() => moveItem(createItems(['A', '  B']), 'A', { parentItemId })).toThrow(
      'An item cannot be moved inside itself.',
    );
  });

  test('an item fits between siblings with equal sort keys', () => {
    const items = createItems(['A', 'B', 'C', 'D']).map((item) => ({ ...item, sortKey: 'a0' }));

    expect(formatLines(moveItem(items, 'D', { previousItemId: 'A' }))).toEqual([
      'A',
      'D',
      'B',
      'C',
    ]);
  });

  test('random moves give the same order as moving within an array', () => {
    const lines = createNumberedLines(6);
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(5), fc.nat(5)), { maxLength: 60 }), (moves) => {
        const expected = [...lines];
        let items = createItems(lines);
        for (const [fromIndex, toIndex] of moves) {
          const [itemId] = expected.splice(fromIndex, 1);
          expected.splice(toIndex, 0, itemId);
          items = moveItem(items, itemId, { previousItemId: expected[toIndex - 1] });
        }
        expect(formatLines(items)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('removing an item removes its descendants', () => {
  const items = applyItemEdit(createItems(['A', '  B', 'C']), { type: 'remove', itemIds: ['A'] });

  expect(formatLines(items)).toEqual(['C']);
});

test('applying an insert twice inserts once', () => {
  const edit = { type: 'insert', rows: createItems(['B', '  C']), position: 'end' };
  const items = applyItemEdit(createItems(['A']), edit);

  expect(applyItemEdit(items, edit)).toEqual(items);
});

test('the tree holds every item, whatever cycles and missing parents the rows have', () => {
  const lines = createNumberedLines(7);
  const parentIdArbitrary = fc.constantFrom(null, 'missing', ...lines);
  fc.assert(
    fc.property(fc.array(parentIdArbitrary, { minLength: 7, maxLength: 7 }), (parentIds) => {
      const items = createItems(lines).map((item, index) => ({
        ...item,
        parentItemId: parentIds[index],
      }));
      expect([...buildItemTree(items).nodesById.keys()].sort()).toEqual(lines);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('limits', () => {
  test('an outline with too many levels is refused', () => {
    expect(() => createItems(createNestedLines(MAX_LEVEL_COUNT + 1))).toThrow('up to 16 levels');
  });

  test('a move that would put a descendant too deep is refused', () => {
    const items = createItems([...createNestedLines(MAX_LEVEL_COUNT), 'Other']);

    expect(() => moveItem(items, 'Level 1', { parentItemId: 'Other' })).toThrow('up to 16 levels');
  });

  test('an outline with too many items is refused', () => {
    expect(() => createItems(createNumberedLines(MAX_ITEM_COUNT + 1))).toThrow(
      'up to 10,000 items',
    );
  });
});
