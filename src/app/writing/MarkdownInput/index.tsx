import { useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, type TextInput } from 'react-native';

import { useServices } from '@/app/data/services';
import { PlainInput } from '@/components/common/TextField';
import { Spans } from '@/components/ui/markdown/Spans';
import { SPACING } from '@/constants/layout';
import type { TextEdit } from '@/core/markdown/editing/editCommand';
import { createEditHistory } from '@/core/markdown/editing/editHistory';
import { continueListAfterInput } from '@/core/markdown/editing/listCommands';
import { createIncrementalParser } from '@/core/markdown/grammar';
import { listSpans } from '@/core/markdown/spans';
import {
  applyTextChanges,
  createCaret,
  findTextChange,
  type TextRange,
} from '@/core/markdown/textChange';

import { publishSnapshot, type EditorInput, type MarkdownInputProps } from '../useMarkdownEditor';

/** Android runs a view command before the text update of the same frame, which then moves the caret. */
const SELECTION_DELAY_MS = 50;

/** The system's text input with styled children, which keeps its spellcheck and input methods. */
export function MarkdownInput({ editor, value, onChange, ...props }: MarkdownInputProps) {
  const { clock } = useServices();
  const inputRef = useRef<TextInput>(null);
  const [parseText] = useState(createIncrementalParser);
  const [history] = useState(() => createEditHistory(value));
  const [isFocused, setIsFocused] = useState(false);
  const [reportedSelection, setReportedSelection] = useState(createCaret(value.length));
  const [requestedSelection, setRequestedSelection] = useState<TextRange | null>(null);

  const tree = parseText(value);
  const selection = {
    from: Math.min(reportedSelection.from, value.length),
    to: Math.min(reportedSelection.to, value.length),
  };
  const snapshot = { text: value, tree, selection };

  function replaceText(text: string, nextSelection: TextRange) {
    onChange(text);
    setReportedSelection(nextSelection);
    setRequestedSelection(nextSelection);
  }

  function applyEdit(edit: TextEdit | null) {
    if (edit) replaceText(applyTextChanges(value, edit.changes), edit.selection);
  }

  function restoreText(text: string | null) {
    if (text !== null) replaceText(text, getCaretAfterChange(value, text));
  }

  function handleChangeText(text: string) {
    const listEdit = continueListAfterInput(snapshot, text);
    if (listEdit) return applyEdit(listEdit);
    history.recordText(text, clock.now());
    onChange(text);
    setRequestedSelection(null);
    // The selection event comes later, and the next snapshot needs a caret that fits its text.
    setReportedSelection(getCaretAfterChange(value, text));
  }

  const input: EditorInput = {
    runCommand: (command) => applyEdit(command(snapshot)),
    undoEdit: () => restoreText(history.undoEdit()),
    redoEdit: () => restoreText(history.redoEdit()),
  };

  useEffect(() => {
    editor.setState({ input });
    publishSnapshot(editor, isFocused ? snapshot : null);
  });
  useEffect(() => history.recordText(value), [history, value]);

  useEffect(() => {
    if (!requestedSelection) return;
    inputRef.current?.focus();
    const { from, to } = requestedSelection;
    const timer = setTimeout(() => inputRef.current?.setSelection(from, to), SELECTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [requestedSelection]);

  return (
    <PlainInput
      {...props}
      ref={inputRef}
      variant="prose"
      multiline
      scrollEnabled={false}
      onChangeText={handleChangeText}
      onSelectionChange={({ nativeEvent }) =>
        setReportedSelection({ from: nativeEvent.selection.start, to: nativeEvent.selection.end })
      }
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={styles.input}
    >
      <Text>
        <Spans spans={listSpans(value, tree.topNode, { from: 0, to: value.length })} />
      </Text>
    </PlainInput>
  );
}

function getCaretAfterChange(previousText: string, nextText: string): TextRange {
  const { from, insert } = findTextChange(previousText, nextText);
  return createCaret(from + insert.length);
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, padding: SPACING.medium, paddingTop: SPACING.medium, verticalAlign: 'top' },
});
