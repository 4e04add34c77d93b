// One lazy chunk, since the bundler would load what several chunks share at startup.
export { TemplateEditorScreen } from '@/app/templates/editor/TemplateEditorScreen';
export { TemplateScreen } from '@/app/templates/preview/TemplateScreen';
export { TemplatePickerScreen } from '@/app/templates/TemplatePickerScreen';

export { NewRoutineScreen, RoutineScreen } from './builder/RoutineScreen';
export { RoutinesScreen } from './RoutinesScreen';
