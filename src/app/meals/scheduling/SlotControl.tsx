import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Row } from '@/components/common/Stack';
import type { MealSlot } from '@/core/database/schema/meals';
import { MEAL_SLOT_LABELS, MEAL_SLOTS } from '@/core/meals/mealSlots';

const SLOT_OPTIONS = MEAL_SLOTS.map((slot) => ({ value: slot, label: MEAL_SLOT_LABELS[slot] }));

export function SlotControl(props: { value: MealSlot; onChange: (slot: MealSlot) => void }) {
  return (
    <Row>
      <SegmentedControl {...props} label="Meal" options={SLOT_OPTIONS} />
    </Row>
  );
}
