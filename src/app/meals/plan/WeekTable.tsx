import { use, useDeferredValue } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { ScreenPreloadContext } from '@/components/common/screenFocus';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import type { PersonPlan } from '@/core/meals/mealPlan';
import { MEAL_SLOT_LABELS, MEAL_SLOTS } from '@/core/meals/mealSlots';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { SlotCell } from './SlotCell';
import { TotalCell } from './TotalCell';
import type { GridActions, GridLayoutProps } from './weekGridTypes';

const MIN_PERSON_HEIGHT = 400;
const SCREEN_CHROME_HEIGHT = 190;
const NO_PLANS: readonly PersonPlan[] = [];

/** The week grid of wide screens: a column for each day, and a block of rows for each person. */
export function WeekTable({ plans, actions }: GridLayoutProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  // The persons below the fold render after the first paint, so a large household does not delay it.
  const visibleCount = Math.ceil((height - SCREEN_CHROME_HEIGHT) / MIN_PERSON_HEIGHT);
  const deferredPlans = useDeferredValue(use(ScreenPreloadContext) ? NO_PLANS : plans, NO_PLANS);
  const renderedPlans = [
    ...plans.slice(0, visibleCount),
    ...deferredPlans.slice(visibleCount, plans.length),
  ];

  return (
    <Column gap="none" isFlexible>
      <Row>
        <View style={styles.rowLabel} />
        {plans[0]?.days.map((personDay, weekdayIndex) => (
          <DayHeading
            key={weekdayIndex}
            day={personDay.day}
            onPress={() => actions.openDay(personDay)}
          />
        ))}
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        {renderedPlans.map((plan) => (
          <PersonRows key={plan.person.id} plan={plan} actions={actions} />
        ))}
      </ScrollView>
    </Column>
  );
}

function DayHeading({ day, onPress }: { day: Day; onPress: () => void }) {
  const styles = useStyles();
  const { today, formatDay } = useLocale();
  const color = day === today ? 'onPrimary' : 'text';
  return (
    <Touchable label={formatDay(day, 'full')} onPress={onPress} style={styles.dayButton}>
      <Row style={[styles.dayLabel, day === today && styles.today]}>
        <Text color={color}>{formatDay(day, 'weekday')}</Text>
        <Text variant="labelStrong" color={color}>
          {formatDay(day, 'dayOfMonth')}
        </Text>
      </Row>
    </Touchable>
  );
}

// Cells are keyed by weekday, so a change of week updates them instead of remounting them.
function PersonRows({
  plan: { person, days },
  actions,
}: {
  plan: PersonPlan;
  actions: GridActions;
}) {
  const styles = useStyles();
  const { formatNumber } = useLocale();
  const { kcal } = person.targets;
  const targetLabel = kcal > 0 ? `${formatNumber(kcal, 1)} kcal a day` : 'Set targets';
  return (
    <Column role="group" aria-label={person.name}>
      <Row>
        <Text variant="heading" role="heading" aria-level={2}>
          {person.name}
        </Text>
        <Touchable
          label={`${targetLabel} for ${person.name}`}
          onPress={() => actions.editPerson(person)}
          style={styles.targetButton}
        >
          <Caption color={kcal > 0 ? 'secondaryText' : 'link'}>{targetLabel}</Caption>
        </Touchable>
      </Row>
      {MEAL_SLOTS.map((slot) => (
        <Row key={slot} style={styles.row}>
          <Caption style={styles.rowLabel}>{MEAL_SLOT_LABELS[slot]}</Caption>
          {days.map((personDay, weekdayIndex) => (
            <SlotCell key={weekdayIndex} personDay={personDay} slot={slot} actions={actions} />
          ))}
        </Row>
      ))}
      <Row style={styles.row}>
        <Text variant="labelStrong" style={styles.rowLabel}>
          Total
        </Text>
        {days.map((personDay, weekdayIndex) => (
          <TotalCell key={weekdayIndex} personDay={personDay} actions={actions} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.medium },
  row: { alignItems: 'stretch' },
  rowLabel: { width: 76, alignSelf: 'center' },
  // The negative margin keeps the full touch target from making the row taller.
  targetButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -8,
    paddingHorizontal: SPACING.small,
    justifyContent: 'center',
  },
  dayButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  dayLabel: { justifyContent: 'center', paddingVertical: SPACING.small, borderRadius: RADIUS },
  today: { backgroundColor: colors.primary },
}));
