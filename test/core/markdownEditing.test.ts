import { createEditHistory } from '@/core/markdown/editing/editHistory';
import { insertLink, toggleInlineFormat } from '@/core/markdown/editing/inlineFormats';
import { toggleLineFormat } from '@/core/markdown/editing/lineFormats';
import {
  continueList,
  continueListAfterInput,
  indentListItems,
  outdentListItems,
} from '@/core/markdown/editing/listCommands';
import { completeTag, getTagQuery, startTag } from '@/core/markdown/editing/tagCompletion';
import { markdownParser } from '@/core/markdown/grammar';
import { applyTextChanges } from '@/core/markdown/textChange';

/** In `markedText`, one `|` is the caret and two enclose the selection. */
function createSnapshot(markedText) {
  const text = markedText.replaceAll('|', '');
  const from = markedText.indexOf('|');
  const to = Math.max(from, markedText.lastIndexOf('|') - 1);
  return { text, tree: markdownParser.parse(text), selection: { from, to } };
}

/** Returns the marked text after `command`, or `null` if it does not apply. */
function runCommand(command, markedText, argument = undefined) {
  const snapshot = createSnapshot(markedText);
  const edit = command(snapshot, argument);
  if (!edit) return null;
  const positions = new Set([edit.selection.from, edit.selection.to]);
  const markers = [...positions].map((position) => ({ from: position, to: position, insert: '|' }));
  return applyTextChanges(applyTextChanges(snapshot.text, edit.changes), markers);
}

test.each([
  ['bold', 'a |big| day', 'a **|big|** day'],
  ['bold', 'a| big |day', 'a **|big|** day'],
  ['bold', 'a b|ig day', 'a **b|ig** day'],
  ['bold', 'at #wo|rk/career', 'at **#wo|rk/career**'],
  ['bold', 'a |', 'a **|**'],
  ['bold', 'a **|**', 'a |'],
  ['bold', 'a **big|**', 'a **big**|'],
  ['bold', 'a **big |**', 'a **big** |'],
  ['bold', 'a **|big|** day', 'a |big| day'],
  ['bold', 'a |**big**| day', 'a |big| day'],
  ['bold', '|- one\n\n- two|', '- **|one**\n\n- **two|**'],
  ['bold', '- **|one**\n- **two|**', '- |one\n- two|'],
  ['italic', '**|big|**', '***|big|***'],
  ['italic', 'a **|**', 'a ***|***'],
  ['italic', '_b|ig_', 'b|ig'],
  ['strike', '|old|', '~~|old|~~'],
  ['code', '`|npm|`', '|npm|'],
])('%s turns %j into %j', (format, before, expected) => {
  expect(runCommand(toggleInlineFormat, before, format)).toBe(expected);
});

test.each([
  ['bulletList', '|', '- |'],
  ['bulletList', '- one|', 'one|'],
  ['bulletList', '|one\n|two', '- |one\n|two'],
  ['numberedList', 'o|ne\n\ntw|o', '1. o|ne\n\n2. tw|o'],
  ['task', '  - one|', '  - [ ] one|'],
  ['task', '- [x] one|', 'one|'],
  ['heading', 'Plan|', '## Plan|'],
  ['heading', '### Plan|', 'Plan|'],
  ['quote', '- one|', '> - one|'],
  ['quote', '> one|', 'one|'],
])('%s turns %j into %j', (format, before, expected) => {
  expect(runCommand(toggleLineFormat, before, format)).toBe(expected);
});

test.each([
  ['|the map|', '[the map](|)'],
  ['|https://example.com|', '[|](https://example.com)'],
  ['|', '[|]()'],
])('inserting a link turns %j into %j', (before, expected) => {
  expect(runCommand(insertLink, before)).toBe(expected);
});

test.each([
  ['* one|', '* one\n* |'],
  ['- [x] one|', '- [x] one\n- [ ] |'],
  ['9) one|', '9) one\n10) |'],
  ['1. one|\n2. two\n7. far', '1. one\n2. |\n3. two\n7. far'],
  ['- one\n  - t|wo', '- one\n  - t\n  - |wo'],
  ['> - one|', '> - one\n> - |'],
  ['> one|', '> one\n> |'],
  ['- one\n- |', '- one\n\n|'],
  ['- one\n  - two\n  - |', '- one\n  - two\n- |'],
  ['1. one\n   - two\n   - |', '1. one\n   - two\n2. |'],
  ['> one\n> |', '> one\n\n|'],
  ['plain|', null],
  ['## Plan|', null],
  ['|- one', null],
  ['```\n- one|\n```', null],
])('Enter turns %j into %j', (before, expected) => {
  expect(runCommand(continueList, before)).toBe(expected);
});

test.each([
  ['- one|\n\nafter', '- one\n\n\nafter', '- one\n- |\n\nafter'],
  ['- o|ne', '- one\n', '- one\n- |'],
  ['- one|', '- one\npasted', null],
])('an input at %j that reports %j becomes %j', (before, nextText, expected) => {
  expect(runCommand(continueListAfterInput, before, nextText)).toBe(expected);
});

test.each([
  ['- one\n- two|', '- one\n  - two|'],
  ['- one\n- |', '- one\n  - |'],
  ['1. one\n2. two|', '1. one\n   1. two|'],
  ['- one|', null],
  ['plain|', null],
])('indenting turns %j into %j', (before, expected) => {
  expect(runCommand(indentListItems, before)).toBe(expected);
});

test.each([
  ['- one\n  - two|', '- one\n- two|'],
  ['- one\n  - |', '- one\n- |'],
  ['- one|', null],
])('outdenting turns %j into %j', (before, expected) => {
  expect(runCommand(outdentListItems, before)).toBe(expected);
});

test.each([
  ['with @an|', '@an'],
  ['#work/|', '#work/'],
  ['at #|', '#'],
  ['wow!|', null],
  ['anna@ex|', null],
  ['`a #co|de`', null],
  ['#work |', null],
])('the tag query of %j is %j', (markedText, expected) => {
  expect(getTagQuery(createSnapshot(markedText))).toBe(expected);
});

test.each([
  ['at #wo|', 'at #work |'],
  ['at #w|ork, then', 'at #work|, then'],
])('completion turns %j into %j', (before, expected) => {
  expect(runCommand(completeTag, before, '#work')).toBe(expected);
});

test('starting a tag after a word adds a space', () => {
  expect(runCommand(startTag, 'home|')).toBe('home #|');
});

describe('history', () => {
  test('quick keystrokes are undone together', () => {
    const history = createEditHistory('');
    history.recordText('a', 0);
    history.recordText('a b', 5_000);
    history.recordText('a bc', 5_100);

    expect([history.undoEdit(), history.undoEdit(), history.undoEdit()]).toEqual(['a', '', null]);
  });

  test('redo restores what was undone', () => {
    const history = createEditHistory('');
    history.recordText('a');
    history.undoEdit();

    expect(history.redoEdit()).toBe('a');
  });

  test('typing after an undo clears the redo steps', () => {
    const history = createEditHistory('');
    history.recordText('a', 0);
    history.undoEdit();
    history.recordText('b', 100);

    expect([history.redoEdit(), history.undoEdit()]).toEqual([null, '']);
  });
});
