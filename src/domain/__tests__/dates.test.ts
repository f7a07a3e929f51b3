import { addCalendarDays, countDaysBetween, getDayStart, getToday, getWeekStart } from '../dates';

test.each([
  ['00:30 on the day the clocks go back', '2027-10-31T00:30:00+01:00', '2027-11-01'],
  ['23:30 on the day before the clocks go forward', '2027-03-27T23:30:00Z', '2027-03-28'],
  ['23:59 on the last day of the year', '2027-12-31T23:59:00Z', '2028-01-01'],
  ['noon on 28 February of a leap year', '2028-02-28T12:00:00Z', '2028-02-29'],
])('tomorrow is the next calendar date at %s', (_name, instant, expected) => {
  jest.setSystemTime(new Date(instant));

  expect(addCalendarDays(getToday(), 1)).toBe(expected);
});

test('today is the local date when the UTC date is still yesterday', () => {
  jest.setSystemTime(new Date('2027-06-14T23:30:00Z'));

  expect(getToday()).toBe('2027-06-15');
});

test('a summer day starts at local midnight', () => {
  expect(getDayStart('2027-06-15').toISOString()).toBe('2027-06-14T23:00:00.000Z');
});

test.each([
  [23, '2027-03-28', '2027-03-29'],
  [25, '2027-10-31', '2027-11-01'],
])('a day of %i hours counts as one day', (_hourCount, from, to) => {
  expect(countDaysBetween(from, to)).toBe(1);
});

test.each([
  ['2027-01-11', '2027-01-11'],
  ['2027-01-17', '2027-01-11'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});
