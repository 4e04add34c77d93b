import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DayAgenda } from '@/app/planner/agenda/DayAgenda';
import { formatPlannedTime } from '@/app/planner/planLabels';
import { useGridMetrics } from '@/app/planner/timeline/gridMetrics';
import { listGridTiles } from '@/app/planner/timeline/gridTiles';
import { TileLayer } from '@/app/planner/timeline/TileLayer';
import { TimeGrid } from '@/app/planner/timeline/TimeGrid';
import { useInitialScroll } from '@/app/planner/timeline/useInitialScroll';
import { Caption } from '@/components/common/Caption';
import { Panel } from '@/components/common/Panel';
import { QueryView } from '@/components/common/QueryView';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { countAgendaItems, type Plan } from '@/core/planner/plan';

import { TODAY_PANE_WIDTH } from './paneWidth';
import { useTodayPlan } from './queries';

/** Today's blocks and due items beside the feed. `children` stand at its bottom. */
export function TodayPane({ children }: { children?: ReactNode }) {
  const query = useTodayPlan();
  const dayPlan = query.data?.days[0];

  return (
    <Panel role="complementary" aria-label="Today" style={styles.pane}>
      <Row>
        <Text variant="heading" role="heading" aria-level={2} isFlexible>
          Today
        </Text>
        {dayPlan && <Caption>{formatPlannedTime(dayPlan.plannedMs)}</Caption>}
      </Row>
      <Column isFlexible>
        <QueryView query={query}>
          {(plan) => <TodayTimeline key={plan.firstDay} plan={plan} />}
        </QueryView>
      </Column>
      {dayPlan && countAgendaItems(dayPlan) > 0 && (
        <Column gap="none" style={styles.agenda}>
          <Text variant="heading" role="heading" aria-level={3}>
            {dayPlan.dueItems.length > 0 ? 'Due' : 'All day'}
          </Text>
          <ScrollView>
            <DayAgenda dayPlan={dayPlan} />
          </ScrollView>
        </Column>
      )}
      {children}
    </Panel>
  );
}

function TodayTimeline({ plan }: { plan: Plan }) {
  const scrollRef = useRef<ScrollView>(null);
  const { gutterWidth } = useGridMetrics();
  const handleFirstLayout = useInitialScroll(plan, scrollRef);
  const tiles = listGridTiles(plan, TODAY_PANE_WIDTH - 2 * SPACING.medium - gutterWidth);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      onLayout={handleFirstLayout}
    >
      <TimeGrid plan={plan}>
        <TileLayer tiles={tiles} overlapsByItemId={plan.overlapsByItemId} />
      </TimeGrid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { width: TODAY_PANE_WIDTH, height: '100%' },
  agenda: { maxHeight: '30%' },
});
