import type { Writer } from '@/core/database/transaction';
import { createBlock } from '@/core/planner/blocks';
import { MINUTE_MS } from '@/core/time/clock';
import { addDays, toDay, toInstant, type LocalTime } from '@/core/time/days';

const SAMPLE_BLOCKS: [dayOffset: number, start: LocalTime, minutes: number, title: string][] = [
  [-3, '09:00', 60, 'Planning'],
  [-3, '10:30', 150, 'Deep work'],
  [-2, '07:30', 60, 'Swim'],
  [-2, '14:00', 120, 'Budget review'],
  [-1, '09:00', 180, 'Deep work'],
  [-1, '13:00', 5, 'Ring the garage'],
  [-1, '16:00', 60, 'Groceries'],
  [0, '09:00', 60, 'Deep work'],
  [0, '09:30', 60, 'Dentist'],
  [0, '13:00', 45, 'Lunch walk'],
  [0, '14:00', 90, 'Write the proposal'],
  [1, '10:00', 30, 'Water the plants'],
  [1, '14:30', 150, 'Train north'],
  [2, '08:00', 240, 'Ridge walk'],
  [4, '09:00', 60, 'Planning'],
  [5, '07:30', 60, 'Swim'],
  [6, '09:00', 180, 'Deep work'],
  [8, '19:00', 150, 'Choir'],
  [12, '07:30', 60, 'Swim'],
  [14, '09:30', 420, 'First aid course'],
];

export async function seedPlanner(writer: Writer): Promise<void> {
  for (const [dayOffset, start, minutes, title] of SAMPLE_BLOCKS) {
    const startAt = toInstant(addDays(toDay(writer.now), dayOffset), start);
    await createBlock(writer, { title, range: { startAt, endAt: startAt + minutes * MINUTE_MS } });
  }
}
