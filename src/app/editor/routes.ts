import type { RouteTable } from '@/app/routing/routeTypes';

import { EditorScreen, type EditorParams } from './EditorScreen';

export type EditorRouteParams = { EntryEditor: EditorParams };

export const EDITOR_ROUTES: RouteTable<EditorRouteParams> = {
  EntryEditor: { path: 'entry/:entryId/edit', title: 'Editor', component: EditorScreen },
};
