import { lazy } from 'react';

export const MarkdownInput = lazy(async () => {
  const { CodeMirrorInput } = await import('./CodeMirrorInput');
  return { default: CodeMirrorInput };
});
