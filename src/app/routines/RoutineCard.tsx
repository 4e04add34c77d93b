import { useNavigation } from '@react-navigation/native';

import { useHasRouteParam } from '@/app/routing/useHasRouteParam';
import { describeProblem, getTemplateIcon, getTemplateName } from '@/app/templates/templateLabels';
import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/cards/Card';
import { describeSchedule } from '@/core/routines/describeSchedule';
import { isRoutineStopped, type RoutineSummary } from '@/core/routines/routines';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

import { describeStatus } from './describeStatus';
import { PauseButton } from './PauseButton';

export function RoutineCard({ summary }: { summary: RoutineSummary }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { routine, template } = summary;
  const isOpen = useHasRouteParam('routineId', routine.id);
  const name = getTemplateName(template);
  const problem = describeProblem(template);
  const isStopped = isRoutineStopped(template);
  const isHidden = template?.status === 'open' && template.document.entry.isHidden === 1;

  return (
    <Card
      icon={getTemplateIcon(template)}
      name={name}
      caption={joinLabels(describeSchedule(routine, locale), isHidden && 'Hidden')}
      isSelected={isOpen}
      isDashed={routine.isPaused === 1}
      hasRedEdge={isStopped}
      onPress={() => navigation.navigate('Routine', { routineId: routine.id }, { pop: true })}
    >
      <Row gap="medium">
        <Column gap="none" isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Caption>{describeStatus(summary, locale)}</Caption>
        </Column>
        {!isStopped && <PauseButton routine={routine} routineName={name} />}
      </Row>
      {problem !== null && <Caption color={isStopped ? 'red' : 'amber'}>{problem}</Caption>}
    </Card>
  );
}
