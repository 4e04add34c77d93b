import { createLazyScreen } from '@/app/routing/lazyScreen';

export const MarkdownInput = createLazyScreen(() => import('./CodeMirrorInput'), 'CodeMirrorInput');
