import { useNavigation, type NavigationProp } from '@react-navigation/native';

import { useWindowLayout } from '@/components/common/useWindowLayout';
import { DAYS_PER_WEEK, isValidDay, listWeekDays, type Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

export type MealsParams = { day?: string; view?: string; personId?: string };

export type PlanView = ReturnType<typeof usePlanView>;

export function useUpdatePlanParams() {
  const navigation = useNavigation<NavigationProp<{ Meals: MealsParams }>>();
  return (values: MealsParams) => navigation.setParams(values);
}

/** What the Meals screen shows. It is kept in the address, so it survives a reload. */
export function usePlanView(params: MealsParams = {}) {
  const updateParams = useUpdatePlanParams();
  const { today, firstWeekday } = useLocale();
  const { isWide } = useWindowLayout();
  const day = params.day && isValidDay(params.day) ? params.day : today;
  const isWeek = params.view === undefined ? isWide : params.view === 'week';
  return {
    day,
    weekDays: listWeekDays(day, firstWeekday),
    isWeek,
    dayCount: isWeek ? DAYS_PER_WEEK : 1,
    personId: params.personId,
    setDay: (value: Day) => updateParams({ day: value }),
    updateParams,
  };
}
