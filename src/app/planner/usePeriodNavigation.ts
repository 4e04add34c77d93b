import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { Option } from '@/components/common/Select';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { stepPeriod, type Period, type PlannerView } from '@/core/planner/periods';
import { isValidDay, type Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

export type PlannerParams = { view?: string; day?: string };

export const VIEW_OPTIONS: Option<PlannerView>[] = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
];

export type PeriodNavigation = ReturnType<typeof usePeriodNavigation>;

export function useDefaultPeriod(): Period {
  return { view: useWindowLayout().isWide ? 'week' : 'day', day: useLocale().today };
}

/** The period in the address. Without a day in it, the planner follows today past midnight. */
export function usePeriodNavigation(params: PlannerParams = {}) {
  const navigation = useNavigation<NavigationProp<{ Planner: PlannerParams }>>();
  const defaultPeriod = useDefaultPeriod();
  const period: Period = {
    view: VIEW_OPTIONS.find(({ value }) => value === params.view)?.value ?? defaultPeriod.view,
    day: params.day && isValidDay(params.day) ? params.day : defaultPeriod.day,
  };

  return {
    period,
    setView: (view: PlannerView) => navigation.setParams({ view }),
    setDay: (day: Day) => navigation.setParams({ view: period.view, day }),
    showToday: () => navigation.setParams({ view: period.view, day: undefined }),
    stepPeriod: (stepCount: number) => navigation.setParams(stepPeriod(period, stepCount)),
    openDay: (day: Day) => navigation.setParams({ view: 'day', day }),
  };
}
