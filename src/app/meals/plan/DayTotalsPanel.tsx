import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PersonDialog } from '@/app/persons/PersonDialog';
import { Panel } from '@/components/common/Panel';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import { getProgressRatio, type TargetProgress } from '@/core/meals/bands';
import type { PersonDay } from '@/core/meals/mealPlan';
import { MACROS, NUTRIENT_LABELS, type Nutrient } from '@/core/nutrition/nutrition';
import { useColors } from '@/stores/theme';

import { getBandFill } from '../bandColors';
import { useProgressLabels } from '../useProgressLabels';
import { IncompleteDayNotice } from './IncompleteDayNotice';

export function DayTotalsPanel({ personDay }: { personDay: PersonDay }) {
  const [isEditingTargets, setIsEditingTargets] = useState(false);
  const incompleteMeals = personDay.meals.filter((meal) => meal.nutrition.isIncomplete);
  return (
    <Panel gap="medium" role="group" aria-label="Day totals" style={styles.panel}>
      <KcalBanner personDay={personDay} onPress={() => setIsEditingTargets(true)} />
      <Row style={styles.macros}>
        {MACROS.map((macro) => (
          <MacroRing key={macro} personDay={personDay} macro={macro} />
        ))}
      </Row>
      {incompleteMeals.length > 0 && <IncompleteDayNotice meals={incompleteMeals} />}
      {isEditingTargets && (
        <PersonDialog person={personDay.person} onClose={() => setIsEditingTargets(false)} />
      )}
    </Panel>
  );
}

function getProgress({ person, totals }: PersonDay, nutrient: Nutrient): TargetProgress {
  const target = person.targets[nutrient];
  return totals?.[nutrient] ?? { total: 0, target, isLowerBound: false, band: null };
}

function KcalBanner({ personDay, onPress }: { personDay: PersonDay; onPress: () => void }) {
  const colors = useColors();
  const progress = getProgress(personDay, 'kcal');
  const labels = useProgressLabels(progress, personDay.day);
  const color = progress.band ?? 'text';
  const unit = labels.target ? `of ${labels.target} kcal` : 'kcal';
  const dayStatus = personDay.totals ? labels.status : 'No meals';
  const status = labels.target ? dayStatus : 'Set targets';
  return (
    <Touchable
      label={`${labels.total} ${unit}, ${status}`}
      accessibilityHint="Edits the daily targets"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: getBandFill(colors, progress.band) }]}
    >
      <Text variant="title" color={color}>
        {labels.total}
      </Text>
      <Text color={color} style={styles.unit}>
        {unit}
      </Text>
      <Text variant="labelStrong" color={labels.target ? color : 'link'}>
        {status}
      </Text>
    </Touchable>
  );
}

function MacroRing({ personDay, macro }: { personDay: PersonDay; macro: Nutrient }) {
  const progress = getProgress(personDay, macro);
  const { total, target, status } = useProgressLabels(progress, personDay.day);
  const tone = progress.band ?? undefined;
  return (
    <Column isFlexible accessible role="group" style={styles.macro}>
      <ProgressRing progress={getProgressRatio(progress)} size={44} tone={tone} />
      <Text>{NUTRIENT_LABELS[macro]}</Text>
      <Text variant="small" color="secondaryText" isCentered>
        {target ? `${total} / ${target} g` : `${total} g`}
      </Text>
      <Text variant="small" color={tone ?? 'secondaryText'} isCentered style={styles.macroStatus}>
        {personDay.totals ? status : ''}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.medium + 2 },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.medium,
    padding: SPACING.medium + 2,
  },
  unit: { flexGrow: 1 },
  macros: { alignItems: 'flex-start' },
  macro: { alignItems: 'center', gap: 3 },
  // Keeps the panel's height on a day without meals.
  macroStatus: { minHeight: 16 },
});
