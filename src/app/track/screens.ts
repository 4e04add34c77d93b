// One lazy chunk, because the bundler moves code that several chunks share to startup.
export { FigureRowsScreen } from '@/app/dashboard/FigureRowsScreen';
export { ReportScreen } from '@/app/dashboard/report/ReportScreen';
export { TableImportScreen } from '@/app/tables/csv/TableImportScreen';
export { TableScreen } from '@/app/tables/rows/TableScreen';
export { TableEditorScreen } from '@/app/tables/schema/TableEditorScreen';

export { TrackScreen } from './TrackScreen';
