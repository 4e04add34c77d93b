import { useState } from 'react';

import type { ScreenProps } from '@/app/routing/routeTypes';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import type { TimeRange } from '@/core/time/clock';

import { MonthView } from './month/MonthView';
import { NewBlockDialog } from './newBlock/NewBlockDialog';
import { PlannerActions } from './PlannerActions';
import { PlannerFooter } from './PlannerFooter';
import { PlannerHeader } from './PlannerHeader';
import { usePeriodPlan } from './queries';
import { SwipeArea } from './SwipeArea';
import { DayView, WeekView } from './TimelineViews';
import { useMeasuredSize } from './useMeasuredSize';
import { usePeriodNavigation, type PlannerParams } from './usePeriodNavigation';

const VIEW_COMPONENTS = { month: MonthView, week: WeekView, day: DayView };

export function PlannerScreen({ route }: ScreenProps<PlannerParams | undefined>) {
  const navigation = usePeriodNavigation(route.params);
  const query = usePeriodPlan(navigation.period);
  const { size, onLayout } = useMeasuredSize();
  const [newRange, setNewRange] = useState<TimeRange | null>(null);
  const [addedRange, setAddedRange] = useState<TimeRange>();

  return (
    <Screen
      isFullWidth
      header={
        <PlannerHeader
          period={query.data?.period ?? navigation.period}
          totals={query.data?.totals}
          navigation={navigation}
        />
      }
      footer={query.data && <PlannerFooter {...query.data} onSelectDay={navigation.setDay} />}
      actions={<PlannerActions navigation={navigation} onAdd={setAddedRange} />}
    >
      <SwipeArea onSwipe={navigation.stepPeriod} onLayout={onLayout}>
        <QueryView query={query}>
          {({ period, plan }) => {
            const PeriodView = VIEW_COMPONENTS[period.view];
            return (
              <PeriodView
                period={period}
                plan={plan}
                size={size}
                addedRange={addedRange}
                onCreate={setNewRange}
                onShowDay={navigation.setDay}
                onOpenDay={navigation.openDay}
              />
            );
          }}
        </QueryView>
      </SwipeArea>
      {newRange && <NewBlockDialog range={newRange} onClose={() => setNewRange(null)} />}
    </Screen>
  );
}
