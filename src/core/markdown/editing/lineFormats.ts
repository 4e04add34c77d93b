import { mapPosition, type TextChange, type TextRange } from '../textChange';
import type { EditorSnapshot, TextEdit } from './editCommand';
import { listSelectedLines, type Line } from './linePrefix';

export type LineFormat = 'heading' | 'bulletList' | 'numberedList' | 'task' | 'quote';

const MARKER_PATTERNS = {
  heading: /^#/,
  bulletList: /^[-*+] $/,
  numberedList: /^\d+[.)] $/,
  task: /\] $/,
};

const MARKERS = { heading: '## ', bulletList: '- ', task: '- [ ] ' };

export function hasLineFormat({ text, selection }: EditorSnapshot, format: LineFormat): boolean {
  return listSelectedLines(text, selection).every((line) =>
    format === 'quote' ? line.quote !== '' : MARKER_PATTERNS[format].test(line.marker),
  );
}

/** Gives the selected lines `format`, or removes it if they all have it. */
export function toggleLineFormat(snapshot: EditorSnapshot, format: LineFormat): TextEdit {
  const isRemoving = hasLineFormat(snapshot, format);
  const changes = listSelectedLines(snapshot.text, snapshot.selection).map((line, index) =>
    isRemoving ? removeFormat(line, format) : addFormat(line, format, index),
  );
  return createEdit(changes, snapshot.selection);
}

/** An edit after which the same text is selected as before. */
export function createEdit(changes: TextChange[], { from, to }: TextRange): TextEdit {
  return { changes, selection: { from: mapPosition(from, changes), to: mapPosition(to, changes) } };
}

function addFormat(line: Line, format: LineFormat, index: number): TextChange {
  if (format === 'quote') return { from: line.from, to: line.from, insert: '> ' };
  const insert = format === 'numberedList' ? `${index + 1}. ` : MARKERS[format];
  return { from: line.markerFrom, to: line.contentFrom, insert };
}

function removeFormat(line: Line, format: LineFormat): TextChange {
  if (format !== 'quote') return { from: line.markerFrom, to: line.contentFrom, insert: '' };
  const insert = line.quote.replace(/> ?$/, '');
  return { from: line.from, to: line.from + line.quote.length, insert };
}
