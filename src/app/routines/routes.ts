import Repeat from 'lucide-react-native/icons/repeat';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { RouteTable, SectionTable } from '@/app/routing/routeTypes';
import type { TemplateEditorParams, TemplateParams } from '@/app/templates/useTemplateNavigation';

import type { NewRoutineParams, RoutineParams } from './builder/RoutineScreen';
import type { RoutinesParams } from './RoutinesScreen';

export type RoutineSectionParams = { Routines: RoutinesParams | undefined };

export type RoutineRouteParams = {
  NewRoutine: NewRoutineParams | undefined;
  Routine: RoutineParams;
  Template: TemplateParams;
  TemplateEditor: TemplateEditorParams;
  TemplatePicker: undefined;
};

const loadScreens = () => import('./screens');

export const ROUTINE_SECTIONS: SectionTable<RoutineSectionParams> = {
  Routines: {
    path: 'routines',
    title: 'Routines',
    description: 'Templates, and entries that repeat',
    icon: Repeat,
    component: createLazyScreen(loadScreens, 'RoutinesScreen'),
    detailPlaceholder: 'The routine or template you choose opens here.',
  },
};

export const ROUTINE_ROUTES: RouteTable<RoutineRouteParams> = {
  NewRoutine: {
    path: 'routines/new',
    title: 'New routine',
    section: 'Routines',
    component: createLazyScreen(loadScreens, 'NewRoutineScreen'),
  },
  Routine: {
    path: 'routine/:routineId',
    title: 'Routine',
    section: 'Routines',
    component: createLazyScreen(loadScreens, 'RoutineScreen'),
  },
  Template: {
    path: 'template/:templateId',
    title: 'Template',
    section: 'Routines',
    component: createLazyScreen(loadScreens, 'TemplateScreen'),
  },
  TemplateEditor: {
    path: 'template/:templateId/edit',
    title: 'Template editor',
    section: 'Routines',
    component: createLazyScreen(loadScreens, 'TemplateEditorScreen'),
  },
  TemplatePicker: {
    path: 'templates/use',
    title: 'From template',
    component: createLazyScreen(loadScreens, 'TemplatePickerScreen'),
  },
};
