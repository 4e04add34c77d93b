import { ScrollView, StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Panel } from '@/components/common/Panel';
import { Section } from '@/components/common/Section';
import { Column, Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { SPACING } from '@/constants/layout';
import { countAgendaItems, selectDay } from '@/core/planner/plan';

import { DayAgenda } from './agenda/DayAgenda';
import { WeekHeader } from './agenda/WeekHeader';
import { EditableTimeline } from './drag/EditableTimeline';
import type { PeriodViewProps } from './viewProps';

const AGENDA_PANEL_WIDTH = 280;

export function WeekView({ plan, size, onCreate, onShowDay, onOpenDay }: PeriodViewProps) {
  const Frame = useWindowLayout().isWide ? Panel : Column;
  return (
    <Frame isFlexible>
      <WeekHeader days={plan.days} onOpenDay={onOpenDay} />
      <EditableTimeline plan={plan} width={size.width} onCreate={onCreate} onShowDay={onShowDay} />
    </Frame>
  );
}

export function DayView({ period, plan: weekPlan, size, onCreate, onShowDay }: PeriodViewProps) {
  const { hasListPane } = useWindowLayout();
  const plan = selectDay(weekPlan, period.day);
  const [dayPlan] = plan.days;
  const agenda = dayPlan && countAgendaItems(dayPlan) > 0 && <DayAgenda dayPlan={dayPlan} />;
  const width = hasListPane ? size.width - AGENDA_PANEL_WIDTH : size.width;
  const timeline = (
    <EditableTimeline plan={plan} width={width} onCreate={onCreate} onShowDay={onShowDay} />
  );

  if (!hasListPane) {
    return (
      <Column isFlexible>
        {agenda && (
          <Panel style={styles.agendaAbove}>
            <ScrollView>{agenda}</ScrollView>
          </Panel>
        )}
        {timeline}
      </Column>
    );
  }

  return (
    <Row gap="medium" isFlexible style={styles.panels}>
      <Panel isFlexible>{timeline}</Panel>
      <Panel style={styles.agendaBeside}>
        <ScrollView>
          <Section title="All day and due">
            {agenda || <Caption>Nothing is due on this day.</Caption>}
          </Section>
        </ScrollView>
      </Panel>
    </Row>
  );
}

const styles = StyleSheet.create({
  panels: { alignItems: 'stretch' },
  agendaAbove: { maxHeight: '25%', paddingVertical: SPACING.none },
  agendaBeside: { width: AGENDA_PANEL_WIDTH },
});
