import { ScrollView, StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { EmptyState } from '@/components/common/EmptyState';
import { Panel } from '@/components/common/Panel';
import { Section } from '@/components/common/Section';
import { Column, Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { ENTRY_KINDS } from '@/constants/entryKinds';
import { SPACING } from '@/constants/layout';
import { countAgendaItems, listPlanItems, selectDay } from '@/core/planner/plan';

import { DayAgenda } from './agenda/DayAgenda';
import { WeekHeader } from './agenda/WeekHeader';
import { EditableTimeline, type EditableTimelineProps } from './drag/EditableTimeline';
import type { PeriodViewProps } from './viewProps';

const AGENDA_PANEL_WIDTH = 280;

export function WeekView({ plan, size, onOpenDay, ...timelineProps }: PeriodViewProps) {
  const Frame = useWindowLayout().isWide ? Panel : Column;
  return (
    <Frame isFlexible>
      <WeekHeader days={plan.days} onOpenDay={onOpenDay} />
      <Timeline {...timelineProps} plan={plan} width={size.width} />
    </Frame>
  );
}

export function DayView({ period, plan: weekPlan, size, ...timelineProps }: PeriodViewProps) {
  const { hasListPane } = useWindowLayout();
  const plan = selectDay(weekPlan, period.day);
  const [dayPlan] = plan.days;
  const agenda = dayPlan && countAgendaItems(dayPlan) > 0 && <DayAgenda dayPlan={dayPlan} />;
  const width = hasListPane ? size.width - AGENDA_PANEL_WIDTH : size.width;
  const timeline = <Timeline {...timelineProps} plan={plan} width={width} />;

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

/** The empty state lies behind the grid, which still takes presses. */
function Timeline(props: EditableTimelineProps) {
  const isEmpty = listPlanItems(props.plan).every((item) => item.isAllDay);
  return (
    <Column isFlexible>
      {isEmpty && (
        <Column style={StyleSheet.absoluteFill}>
          <EmptyState icon={ENTRY_KINDS.block.icon} message="Tap a time, or +, to plan a block." />
        </Column>
      )}
      <EditableTimeline {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panels: { alignItems: 'stretch' },
  agendaAbove: { maxHeight: '25%', paddingVertical: SPACING.none },
  agendaBeside: { width: AGENDA_PANEL_WIDTH },
});
