import { getDraggedSpan, getTappedSpan } from '@/core/planner/timeGrid';

const NINE_TO_TEN = { start: 540, end: 600 };

function dragBy(mode, offset, span = NINE_TO_TEN) {
  return getDraggedSpan({ mode, span, minute: 570 }, 570 + offset);
}

test('a tap makes an hour from the quarter that was tapped', () => {
  expect(getTappedSpan(554)).toEqual(NINE_TO_TEN);
});

test('a move snaps the start to 15 minutes', () => {
  expect(dragBy('move', 38, { start: 545, end: 595 })).toEqual({ start: 585, end: 635 });
});

test('a block off the grid keeps its time if it is barely moved', () => {
  expect(dragBy('move', 3, { start: 545, end: 595 })).toEqual({ start: 545, end: 595 });
});

test('the end cannot be dragged past the start', () => {
  expect(dragBy('resizeEnd', -200)).toEqual({ start: 540, end: 555 });
});

test('the start cannot be dragged past the end', () => {
  expect(dragBy('resizeStart', 200)).toEqual({ start: 585, end: 600 });
});

test('a new block can be dragged out upwards', () => {
  expect(dragBy('create', -88)).toEqual({ start: 480, end: 570 });
});
