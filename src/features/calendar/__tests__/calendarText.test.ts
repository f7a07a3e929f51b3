import { formatMoney } from '../../../domain/money';
import { formatColumnCaption, formatWeekRange } from '../calendarText';

test.each([
  ['2027-01-11', '11–17 January'],
  ['2026-12-28', '28 Dec – 3 Jan'],
])('formats the week of %s as %p', (weekStart, expectedRange) => {
  expect(formatWeekRange(weekStart)).toBe(expectedRange);
});

test.each([
  [23_650, '£236.50'],
  [99_999, '£999.99'],
  [123_450, '£1,234'],
  [null, '3 jobs'],
])('captions a column with a value of %p as %p', (valuePence, expectedCaption) => {
  const caption = formatColumnCaption({ count: 3, valuePence }, pence => formatMoney(pence, 'GBP'));

  expect(caption).toBe(expectedCaption);
});
