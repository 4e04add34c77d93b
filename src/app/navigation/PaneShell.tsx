import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import { TODAY_PANE_WIDTH } from '@/app/today/paneWidth';
import { EmptyState } from '@/components/common/EmptyState';
import { Panel } from '@/components/common/Panel';
import { DetailPaneContext } from '@/components/common/Screen';
import { Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { WindowFrame } from '@/components/common/WindowFrame';
import { SPACING } from '@/constants/layout';
import { useFeedLayout } from '@/stores/feedLayout';

import { SECTION_NAMES, SECTIONS } from './routes';
import { ScreenLayer } from './ScreenLayer';
import { Sidebar } from './Sidebar';

const TodayColumn = createLazyScreen(() => import('./TodayColumn'), 'TodayColumn');

type PaneShellProps = {
  state: NavigationState;
  descriptors: Record<string, { render: () => ReactNode }>;
};

/** Lays the stack out as panes: the sidebar, the section, and the top screen as its detail. */
export function PaneShell({ state, descriptors }: PaneShellProps) {
  const { isWide, hasListPane, hasTodayPane } = useWindowLayout();
  const feedLayout = useFeedLayout();
  const [sectionsRoute, ...detailRoutes] = state.routes;
  if (!sectionsRoute) return null;

  const focusedName = getFocusedRouteNameFromRoute(sectionsRoute) ?? 'Feed';
  const sectionName = SECTION_NAMES.find((name) => name === focusedName);
  const section = sectionName && SECTIONS[sectionName];
  const placeholder = hasListPane ? section?.detailPlaceholder : undefined;
  const topRoute = detailRoutes.at(-1);
  const isWaterfall = sectionName === 'Feed' && feedLayout === 'waterfall';
  // A waterfall takes the detail's width too until a detail opens.
  const isSplit = placeholder !== undefined && (topRoute !== undefined || !isWaterfall);

  return (
    <WindowFrame padding={isWide ? SPACING.large : SPACING.medium}>
      <Row gap="large" isFlexible style={styles.panes}>
        {isWide && <Sidebar selectedName={sectionName} />}
        <Row role="main" gap="large" isFlexible style={styles.panes}>
          <View style={isSplit ? styles.listPane : StyleSheet.absoluteFill}>
            <ScreenLayer isVisible={isSplit || !topRoute} isTop={!topRoute}>
              {descriptors[sectionsRoute.key]?.render()}
            </ScreenLayer>
          </View>
          {topRoute && (
            <View style={styles.detailPane}>
              <DetailPaneContext value={isSplit}>
                {detailRoutes.map((route) => (
                  <ScreenLayer key={route.key} isVisible={route === topRoute}>
                    {descriptors[route.key]?.render()}
                  </ScreenLayer>
                ))}
              </DetailPaneContext>
            </View>
          )}
          {!topRoute && section && isSplit && (
            <Panel isFlexible>
              <EmptyState icon={section.icon} message={placeholder} isQuiet />
            </Panel>
          )}
        </Row>
        {hasTodayPane && sectionName === 'Feed' && (
          <View style={styles.todayPane}>
            <ScreenLayer isVisible isTop={false}>
              <TodayColumn />
            </ScreenLayer>
          </View>
        )}
      </Row>
    </WindowFrame>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'stretch' },
  listPane: { width: '44%', maxWidth: 480 },
  detailPane: { flex: 1 },
  todayPane: { width: TODAY_PANE_WIDTH },
});
