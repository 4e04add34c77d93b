import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';

import type { Option } from '@/components/common/Select';
import { useHardwareBack } from '@/components/common/useHardwareBack';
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

  /** The view from which the day was opened. */
  const [parentView, setParentView] = useState<PlannerView>();

  function setView(view: PlannerView) {
    setParentView(undefined);
    navigation.setParams({ view });
  }

  function openDay(day: Day) {
    setParentView(period.view);
    navigation.setParams({ view: 'day', day });
  }

  useHardwareBack(parentView && (() => setView(parentView)));

  return {
    period,
    setView,
    setDay: (day: Day) => navigation.setParams({ view: period.view, day }),
    showToday: () => navigation.setParams({ view: period.view, day: undefined }),
    stepPeriod: (stepCount: number) => navigation.setParams(stepPeriod(period, stepCount)),
    openDay,
  };
}
