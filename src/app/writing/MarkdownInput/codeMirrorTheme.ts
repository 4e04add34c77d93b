import { syntaxTree } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { Decoration, EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';

import { getSpanTextStyle, type SpanTextStyle } from '@/components/ui/markdown/spanTextStyle';
import { SPACING } from '@/constants/layout';
import type { Colors } from '@/constants/palettes';
import { TEXT_VARIANTS } from '@/constants/typography';
import { listSpans } from '@/core/markdown/spans';

/** The app's prose style, and the live styling of the Markdown in the viewport. */
export function createTheme(colors: Colors): Extension {
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS.prose;
  const theme = EditorView.theme({
    '&.cm-editor': { flexGrow: 1, color: colors.text, fontSize: `${fontSize}px` },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': { flexGrow: 1, overflow: 'visible', fontFamily, lineHeight: `${lineHeight}px` },
    '.cm-content': {
      alignSelf: 'stretch',
      padding: `${SPACING.medium}px`,
      caretColor: colors.link,
    },
    '.cm-line': { padding: 0 },
    '.cm-placeholder': { color: colors.secondaryText },
    '.cm-tooltip': { border: 'none', backgroundColor: 'transparent' },
  });
  return [theme, createLiveStyling(colors)];
}

function createLiveStyling(colors: Colors): Extension {
  return ViewPlugin.define(
    (view) => ({
      decorations: buildDecorations(view, colors),
      update({ viewportChanged, startState, state }: ViewUpdate) {
        const isTreeChanged = syntaxTree(startState) !== syntaxTree(state);
        if (viewportChanged || isTreeChanged) this.decorations = buildDecorations(view, colors);
      },
    }),
    { decorations: (plugin) => plugin.decorations },
  );
}

const AUTOMATIC_DIRECTION = Decoration.line({ attributes: { dir: 'auto' } });

function buildDecorations({ state, viewport }: EditorView, colors: Colors) {
  const ranges = listSpans(state.doc.toString(), syntaxTree(state).topNode, viewport)
    .filter(({ styles }) => styles.length > 0)
    .map(({ from, text, styles }) => {
      const style = formatCss(getSpanTextStyle(styles, colors));
      return Decoration.mark({ attributes: { style } }).range(from, from + text.length);
    });
  for (let from = viewport.from; from <= viewport.to; from = state.doc.lineAt(from).to + 1) {
    ranges.push(AUTOMATIC_DIRECTION.range(from));
  }
  return Decoration.set(ranges, true);
}

function formatCss(style: SpanTextStyle): string {
  const declarations = Object.entries(style).map(([name, value]) => {
    const property = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return `${property}: ${typeof value === 'number' ? `${value}px` : value}`;
  });
  return declarations.join('; ');
}
