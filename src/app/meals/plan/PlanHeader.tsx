import { useWindowDimensions } from 'react-native';

import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { Person } from '@/core/persons/persons';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { PlanMenuButton } from './PlanMenuButton';
import type { PlanView } from './usePlanView';
import { formatWeek } from '../scheduling/formatDays';
import { WeekStepButton } from '../scheduling/WeekStepper';

type PlanHeaderProps = { view: PlanView; personCount: number; person: Person | undefined };

/** The window width from which "Meals | Wed, Jan 20" fits beside the buttons. */
const FULL_TITLE_WIDTH = 440;

export function PlanHeader({ view, personCount, person }: PlanHeaderProps) {
  const locale = useLocale();
  const { isWide, hasListPane: hasWideActionBar } = useWindowLayout();
  const hasRoomForName = useWindowDimensions().width >= FULL_TITLE_WIDTH;
  const week = formatWeek(view.day, locale);
  const year = view.day.slice(0, 4);
  // On a phone, the title has no room for a week beside the buttons.
  const isWeekInTitle = view.isWeek && isWide;
  return (
    <ScreenHeader
      title={joinLabels(
        (view.isWeek || hasRoomForName) && 'Meals',
        isWeekInTitle && week,
        !view.isWeek && locale.formatDay(view.day, 'short'),
      )}
      subtitle={joinLabels(
        !isWeekInTitle && `Week of ${week}`,
        !locale.today.startsWith(year) && year,
        isWeekInTitle && formatCount(personCount, 'person'),
      )}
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
