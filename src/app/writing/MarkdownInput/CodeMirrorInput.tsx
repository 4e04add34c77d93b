import { redo, undo } from '@codemirror/commands';
import { Compartment, type Extension } from '@codemirror/state';
import {
  EditorView,
  placeholder as createPlaceholder,
  showTooltip,
  tooltips,
  type ViewUpdate,
} from '@codemirror/view';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import { getTagQuery } from '@/core/markdown/editing/tagCompletion';
import { findTextChange } from '@/core/markdown/textChange';
import { useColors } from '@/stores/theme';

import { publishSnapshot, type EditorInput, type MarkdownInputProps } from '../useMarkdownEditor';
import { EDITING_EXTENSION, getSnapshot, runCommand } from './codeMirrorEditing';
import { createTheme } from './codeMirrorTheme';
import { SuggestionPopup, useSuggestionPopup } from './SuggestionPopup';

const themeCompartment = new Compartment();
const attributesCompartment = new Compartment();

const CONTAINER_STYLE = { display: 'flex', flexDirection: 'column', flexGrow: 1 } as const;

export function CodeMirrorInput({
  editor,
  label,
  placeholder,
  value,
  onChange,
  autoFocus,
}: MarkdownInputProps) {
  const colors = useColors();
  const containerRef = useRef<HTMLDivElement>(null);
  const viewRef = useRef<EditorView>(null);
  const [popupElement] = useState(() => document.createElement('div'));
  const popup = useSuggestionPopup(editor);
  const { activeOptionId } = popup;

  const handleUpdate = useEffectEvent(({ view, state, docChanged }: ViewUpdate) => {
    const snapshot = getSnapshot(state);
    if (docChanged && snapshot.text !== value) onChange(snapshot.text);
    publishSnapshot(editor, view.hasFocus ? snapshot : null);
  });
  const getInitialProps = useEffectEvent(() => ({ value, autoFocus }));

  useLayoutEffect(() => {
    const initialProps = getInitialProps();
    const view = new EditorView({
      parent: containerRef.current ?? undefined,
      doc: initialProps.value,
      selection: { anchor: initialProps.value.length },
      extensions: [
        EDITING_EXTENSION,
        themeCompartment.of([]),
        attributesCompartment.of([]),
        createPopupAnchor(popupElement),
        EditorView.updateListener.of((update) => handleUpdate(update)),
      ],
    });
    viewRef.current = view;
    editor.setState({ input: createEditorInput(view) });
    // This editor loads late, by when the user may already be typing in another field.
    const isTypingElsewhere = document.activeElement instanceof HTMLInputElement;
    if (initialProps.autoFocus && !isTypingElsewhere) view.focus();
    return () => {
      editor.setState(editor.getInitialState());
      view.destroy();
    };
  }, [editor, popupElement]);

  useLayoutEffect(() => {
    const extension = [createTheme(colors), createPlaceholder(placeholder)];
    viewRef.current?.dispatch({ effects: themeCompartment.reconfigure(extension) });
  }, [colors, placeholder]);

  useLayoutEffect(() => {
    const attributes = EditorView.contentAttributes.of({
      'aria-label': label,
      'aria-autocomplete': 'list',
      ...(activeOptionId && { 'aria-activedescendant': activeOptionId }),
      spellcheck: 'true',
      autocorrect: 'on',
      autocapitalize: 'sentences',
    });
    viewRef.current?.dispatch({ effects: attributesCompartment.reconfigure(attributes) });
  }, [label, activeOptionId]);

  useLayoutEffect(() => {
    if (viewRef.current) replaceText(viewRef.current, value);
  }, [value]);

  return (
    <>
      <div ref={containerRef} style={CONTAINER_STYLE} onKeyDownCapture={popup.handleKeyDown} />
      {createPortal(<SuggestionPopup popup={popup} />, popupElement)}
    </>
  );
}

/** Applies a change from outside. Text that is inserted at the caret ends up before it. */
function replaceText(view: EditorView, text: string): void {
  const { state } = view;
  const currentText = state.doc.toString();
  if (text === currentText) return;
  const changes = state.changes(findTextChange(currentText, text));
  const selection = state.selection.map(changes, 1);
  view.dispatch({ changes, selection, scrollIntoView: view.hasFocus, userEvent: 'input' });
}

function createEditorInput(view: EditorView): EditorInput {
  function runWithFocus(run: (view: EditorView) => boolean): void {
    view.focus();
    run(view);
  }
  return {
    runCommand: (command) => runWithFocus(() => runCommand(view, command)),
    undoEdit: () => runWithFocus(undo),
    redoEdit: () => runWithFocus(redo),
  };
}

/** Keeps `element` beside the tag that is being typed, outside the scroll view that would clip it. */
function createPopupAnchor(element: HTMLElement): Extension {
  const create = () => ({ dom: element, resize: false });
  return [
    tooltips({ parent: document.body }),
    showTooltip.compute(['doc', 'selection'], (state) => {
      const query = getTagQuery(getSnapshot(state));
      return query === null ? null : { pos: state.selection.main.head - query.length, create };
    }),
  ];
}
