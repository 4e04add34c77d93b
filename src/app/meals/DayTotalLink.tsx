import { StyleSheet } from 'react-native';

import { useOpenSection } from '@/app/routing/useOpenSection';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import { getProgressRatio, type TargetProgress } from '@/core/meals/bands';
import { OWNER_PERSON_ID } from '@/core/persons/persons';
import { joinLabels } from '@/core/text/joinLabels';
import type { Day } from '@/core/time/days';
import { useColors } from '@/stores/theme';

import { getBandFill } from './bandColors';
import { useMealPlan } from './queries';
import { useProgressLabels } from './useProgressLabels';

type DayTotalLinkProps = { day: Day; personId?: string; caption?: string };

/** A person's calories on `day`, as a link to Meals. Renders nothing on a day without meals. */
export function DayTotalLink({ day, personId = OWNER_PERSON_ID, caption }: DayTotalLinkProps) {
  const plan = useMealPlan([day]).data?.find(({ person }) => person.id === personId);
  const totals = plan?.days[0]?.totals;
  return totals ? (
    <KcalLink progress={totals.kcal} day={day} personId={personId} caption={caption} />
  ) : null;
}

function KcalLink({
  progress,
  day,
  personId,
  caption,
}: DayTotalLinkProps & { progress: TargetProgress }) {
  const colors = useColors();
  const openSection = useOpenSection();
  const { total, target, status } = useProgressLabels(progress, day);
  const tone = progress.band ?? undefined;
  const text = target ? `${total} of ${target} kcal` : `${total} kcal`;
  return (
    <Touchable
      label={`${text}, ${status}`}
      onPress={() => openSection({ screen: 'Meals', params: { day, personId, view: 'day' } })}
      style={[styles.link, { backgroundColor: getBandFill(colors, progress.band) }]}
    >
      <ProgressRing progress={getProgressRatio(progress)} size={30} tone={tone} />
      <Column gap="none" isFlexible>
        <Text variant="labelStrong" color={tone}>
          {text}
        </Text>
        <Text variant="small" color={tone}>
          {joinLabels(caption, status)}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    padding: SPACING.medium + 2,
  },
});
