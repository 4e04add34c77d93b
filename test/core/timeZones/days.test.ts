import {
  addMonths,
  getDayRange,
  getWeekStart,
  isValidDay,
  listDays,
  toDay,
} from '@/core/time/days';

const DAYS_OF_2027 = listDays('2027-01-01', 365);

test('stepping through a year doubles and skips no day', () => {
  expect(new Set(DAYS_OF_2027).size).toBe(365);
  expect(DAYS_OF_2027.at(-1)).toBe('2027-12-31');
});

test('a day’s range covers exactly that day, also when the clocks change', () => {
  for (const day of DAYS_OF_2027) {
    const { startAt, endAt } = getDayRange(day);
    const isOnDay = [startAt - 1, startAt, endAt - 1, endAt].map(
      (instant) => toDay(instant) === day,
    );
    expect(isOnDay).toEqual([false, true, true, false]);
  }
});

test.each([
  [1, '2026-12-28'],
  [0, '2026-12-27'],
  [6, '2026-12-26'],
])('with first weekday %i, the week of New Year starts on %s', (firstWeekday, expectedDay) => {
  expect(getWeekStart('2027-01-01', firstWeekday)).toBe(expectedDay);
});

test('adding a month stops at the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each(['2027-02-29', '2027-13-01', '27-01-01', 'today'])('%p is not a day', (text) => {
  expect(isValidDay(text)).toBe(false);
});
