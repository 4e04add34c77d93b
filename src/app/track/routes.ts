import ChartLine from 'lucide-react-native/icons/chart-line';

import type { ReportParams } from '@/app/dashboard/report/ReportScreen';
import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { RouteTable, SectionTable } from '@/app/routing/routeTypes';
import type { TableEditorParams, TableParams } from '@/app/tables/useTableNavigation';
import type { RowScope } from '@/core/tables/rowFilter';

import type { TrackParams } from './TrackScreen';

export type TrackSectionParams = { Track: TrackParams | undefined };

export type TrackRouteParams = {
  Table: TableParams;
  TableEditor: TableEditorParams;
  TableImport: TableParams;
  TableReport: ReportParams;
  FigureRows: RowScope;
};

const loadScreens = () => import('./screens');

export const TRACK_SECTIONS: SectionTable<TrackSectionParams> = {
  Track: {
    path: 'track/:tab?',
    title: 'Track',
    icon: ChartLine,
    component: createLazyScreen(loadScreens, 'TrackScreen'),
  },
};

export const TRACK_ROUTES: RouteTable<TrackRouteParams> = {
  Table: {
    path: 'table/:tableId',
    title: 'Table',
    section: 'Track',
    component: createLazyScreen(loadScreens, 'TableScreen'),
  },
  TableEditor: {
    path: 'table/:tableId/edit',
    title: 'Table editor',
    section: 'Track',
    component: createLazyScreen(loadScreens, 'TableEditorScreen'),
  },
  TableImport: {
    path: 'table/:tableId/import',
    title: 'Import CSV',
    section: 'Track',
    component: createLazyScreen(loadScreens, 'TableImportScreen'),
  },
  TableReport: {
    path: 'table/:tableId/report',
    title: 'Report',
    section: 'Track',
    component: createLazyScreen(loadScreens, 'ReportScreen'),
  },
  FigureRows: {
    path: 'table/:tableId/rows',
    title: 'Rows',
    section: 'Track',
    component: createLazyScreen(loadScreens, 'FigureRowsScreen'),
  },
};
