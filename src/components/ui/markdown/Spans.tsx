import { Platform, Text as NativeText, type GestureResponderEvent } from 'react-native';

import type { Span } from '@/core/markdown/spans';
import { useColors } from '@/stores/theme';

import { getSpanTextStyle } from './spanTextStyle';

export type SpanActions = {
  onOpenLink: (url: string) => void;
  onOpenTag: (label: string) => void;
};

/** The children of a `Text`. Without `actions`, links and tags are only styled. */
export function Spans({ spans, actions }: { spans: readonly Span[]; actions?: SpanActions }) {
  const colors = useColors();
  return spans.map((span, index) =>
    span.styles.length === 0 ? (
      span.text
    ) : (
      <NativeText
        key={index}
        style={getSpanTextStyle(span.styles, colors)}
        {...(actions && getLinkProps(span, actions))}
      >
        {span.text}
      </NativeText>
    ),
  );
}

function getLinkProps({ url, styles, text }: Span, { onOpenLink, onOpenTag }: SpanActions) {
  if (!url && !styles.includes('tag')) return null;

  function openTarget(event: GestureResponderEvent | KeyboardEvent) {
    event.preventDefault();
    if (url) onOpenLink(url);
    else onOpenTag(text);
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'Enter') openTarget(event);
  }

  // `href` lets a browser show and copy the address.
  const webProps = Platform.OS === 'web' && { href: url, onKeyDown: handleKeyDown };
  return { role: 'link' as const, onPress: openTarget, ...webProps };
}
