import { usePrefetch } from '@/app/data/usePrefetch';
import type { ScreenProps } from '@/app/routing/routeTypes';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { useShortcut } from '@/components/common/useShortcut';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { PersonPlan } from '@/core/meals/mealPlan';
import { addDays, DAYS_PER_WEEK } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { defineMealPlanRead, useMealPlan } from '../queries';
import { PersonDayView } from './PersonDayView';
import { PlanActions } from './PlanActions';
import { PlanHeader } from './PlanHeader';
import { PlanWeekStrip } from './PlanWeekStrip';
import { usePlanView, type MealsParams, type PlanView } from './usePlanView';
import { WeekGrid } from './WeekGrid';

type PlanScreenProps = { view: PlanView; plans: PersonPlan[] };

export function MealsScreen({ route }: ScreenProps<MealsParams | undefined>) {
  const view = usePlanView(route.params);
  const { today } = useLocale();
  useShortcut('today', () => view.setDay(today));
  useShortcut('previousPeriod', () => view.setDay(addDays(view.day, -view.dayCount)));
  useShortcut('nextPeriod', () => view.setDay(addDays(view.day, view.dayCount)));
  usePrefetch(
    [DAYS_PER_WEEK, -DAYS_PER_WEEK].map((dayCount) =>
      defineMealPlanRead(view.weekDays.map((day) => addDays(day, dayCount))),
    ),
  );

  const PlanScreen = view.isWeek ? WeekScreen : DayScreen;
  return (
    <QueryView query={useMealPlan(view.weekDays)}>
      {(plans) => <PlanScreen view={view} plans={plans} />}
    </QueryView>
  );
}

function WeekScreen({ view, plans }: PlanScreenProps) {
  const persons = plans.map((plan) => plan.person);
  const selectedPlan = plans.find(({ person }) => person.id === view.personId);
  return (
    <Screen
      isFullWidth
      header={<PlanHeader view={view} personCount={persons.length} person={selectedPlan?.person} />}
      actions={<PlanActions view={view} persons={persons} person={selectedPlan?.person} />}
    >
      <WeekGrid plans={selectedPlan ? [selectedPlan] : plans} />
    </Screen>
  );
}

function DayScreen({ view, plans }: PlanScreenProps) {
  const persons = plans.map((plan) => plan.person);
  const { isShort } = useWindowLayout();
  const plan = plans.find(({ person }) => person.id === view.personId) ?? plans[0];
  if (!plan) return null;
  // While another week loads, this is still the same weekday of the previous plan.
  const personDay = plan.days[view.weekDays.indexOf(view.day)];
  // In a short window, the strip scrolls away with the meals.
  const strip = <PlanWeekStrip days={plan.days} selectedDay={view.day} onSelect={view.setDay} />;
  return (
    <Screen
      header={<PlanHeader view={view} personCount={persons.length} person={plan.person} />}
      footer={!isShort && strip}
      actions={<PlanActions view={view} persons={persons} person={plan.person} />}
    >
      {personDay && <PersonDayView personDay={personDay} header={isShort && strip} />}
    </Screen>
  );
}
