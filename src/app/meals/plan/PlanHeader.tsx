import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { Person } from '@/core/persons/persons';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { getWeekStart } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { formatWeek } from '../scheduling/formatDays';
import { WeekStepButton } from '../scheduling/WeekStepper';
import { PlanMenuButton } from './PlanMenuButton';
import type { PlanView } from './usePlanView';

type PlanHeaderProps = { view: PlanView; personCount: number; person: Person | undefined };

export function PlanHeader({ view, personCount, person }: PlanHeaderProps) {
  const locale = useLocale();
  const { hasListPane: hasWideActionBar } = useWindowLayout();
  const weekStart = locale.formatDay(getWeekStart(view.day, locale.firstWeekday), 'dayAndMonth');
  const period = view.isWeek ? formatWeek(view.day, locale) : locale.formatDay(view.day);
  return (
    <ScreenHeader
      title={joinLabels('Meals', period)}
      subtitle={view.isWeek ? formatCount(personCount, 'person') : `Week of ${weekStart}`}
      trailing={
        <Row gap="none">
          {!hasWideActionBar && (
            <WeekStepButton day={view.day} onChange={view.setDay} step={-1} variant="plain" />
          )}
          {!hasWideActionBar && (
            <WeekStepButton day={view.day} onChange={view.setDay} step={1} variant="plain" />
          )}
          <PlanMenuButton view={view} person={personCount > 1 ? person : undefined} />
        </Row>
      }
    />
  );
}
