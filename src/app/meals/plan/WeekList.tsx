import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { SPACING } from '@/constants/layout';
import { MAX_GRID_FONT_SCALE } from '@/constants/typography';
import { groupByKey } from '@/core/collections/arrays';
import type { PersonDay } from '@/core/meals/mealPlan';
import { MEAL_SLOT_LABELS, MEAL_SLOTS } from '@/core/meals/mealSlots';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { SlotCell } from './SlotCell';
import { TotalCell } from './TotalCell';
import type { GridActions, GridLayoutProps } from './weekGridTypes';

/** The week grid of narrow screens: a column for each slot, so that it only scrolls vertically. */
export function WeekList({ plans, actions }: GridLayoutProps) {
  const { today } = useLocale();
  const personDays = plans.flatMap((plan) => plan.days);
  const todayIndex = personDays.findIndex(({ day }) => day === today);
  return (
    <Column isFlexible>
      <Row aria-hidden>
        {MEAL_SLOTS.map((slot) => (
          <Caption
            key={slot}
            isFlexible
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {MEAL_SLOT_LABELS[slot]}
          </Caption>
        ))}
      </Row>
      <FlashList
        // Another week, or another number of persons, starts at its own scroll position.
        key={`${personDays[0]?.day}/${plans.length}`}
        data={[...groupByKey(personDays, (personDay) => personDay.day)]}
        // A household's week is several screens long.
        initialScrollIndex={plans.length > 1 && todayIndex > 0 ? todayIndex : undefined}
        renderItem={({ item: [day, rows] }) => (
          <DayRows day={day} personDays={rows} actions={actions} />
        )}
      />
    </Column>
  );
}

type DayRowsProps = { day: Day; personDays: readonly PersonDay[]; actions: GridActions };

function DayRows({ day, personDays, actions }: DayRowsProps) {
  const { isWide } = useWindowLayout();
  const { today, formatDay, formatDayHeading } = useLocale();
  const hasSeveralPersons = personDays.length > 1;
  const dayColor = day === today ? 'link' : 'text';
  return (
    <Column role="group" aria-label={formatDay(day, 'full')} style={styles.day}>
      {hasSeveralPersons && (
        <Text variant="heading" color={dayColor} role="heading" aria-level={2}>
          {formatDayHeading(day)}
        </Text>
      )}
      {personDays.map((personDay) => (
        <Column key={personDay.person.id}>
          <Row>
            <Text
              variant="labelStrong"
              color={hasSeveralPersons ? 'text' : dayColor}
              isFlexible
              numberOfLines={2}
            >
              {hasSeveralPersons ? personDay.person.name : formatDayHeading(day)}
            </Text>
            <TotalCell personDay={personDay} actions={actions} isCompact />
          </Row>
          <Row style={styles.cells}>
            {MEAL_SLOTS.map((slot) => (
              <SlotCell
                key={slot}
                personDay={personDay}
                slot={slot}
                actions={actions}
                isCompact={!isWide}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: SPACING.large },
  cells: { alignItems: 'stretch' },
});
