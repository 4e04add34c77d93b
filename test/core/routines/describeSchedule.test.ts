import { describeSchedule } from '@/core/routines/describeSchedule';
import { createFormatter } from '@/core/time/formatter';

import { TEST_DAY } from '../../fakes/fakeClock';

const LOCALE = {
  ...createFormatter({ languageTag: 'en-GB', uses24HourClock: true, today: TEST_DAY }),
  today: TEST_DAY,
  firstWeekday: 1,
};

test.each([
  [{ frequency: 'daily' }, 'Every day'],
  [{ frequency: 'weekly', weekdays: '4' }, 'Every Thursday'],
  [{ frequency: 'weekly', weekdays: '013' }, 'Every Monday, Wednesday and Sunday'],
  [{ frequency: 'weekly', weekdays: '12345' }, 'Every weekday'],
  [{ frequency: 'monthly', monthDay: 11 }, 'Every month on the 11th'],
  [{ frequency: 'monthly', monthDay: 22 }, 'Every month on the 22nd'],
  [{ frequency: 'monthly', monthDay: 31 }, 'Every month on the last day'],
])('%j reads "%s"', (schedule, expectedDays) => {
  expect(describeSchedule({ ...schedule, time: '07:30' }, LOCALE)).toBe(`${expectedDays} at 07:30`);
});
