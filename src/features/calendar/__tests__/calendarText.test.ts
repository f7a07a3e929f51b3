import { formatWeekRange } from '../calendarText';

test.each([
  ['2027-01-11', '11–17 January'],
  ['2026-12-28', '28 Dec – 3 Jan'],
])('formats the week of %s as %p', (weekStart, expectedRange) => {
  expect(formatWeekRange(weekStart)).toBe(expectedRange);
});
