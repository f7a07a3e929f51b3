import { addCalendarDays, type CalendarDate } from '../../domain/dates';
import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';
import { formatDate } from '../../utils/dateText';
import { formatCount, joinDetails } from '../../utils/text';
import { DAYS_PER_WEEK, type WorkTotals } from './selectors';

const FOUR_FIGURES_PENCE = 100_000;

/** "11–17 January", or "28 Dec – 3 Jan" across two months. */
export function formatWeekRange(weekStart: CalendarDate): string {
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  return formatDate(weekStart, 'M') === formatDate(weekEnd, 'M')
    ? `${formatDate(weekStart, 'd')}–${formatDate(weekEnd, 'd MMMM')}`
    : `${formatDate(weekStart, 'd MMM')} – ${formatDate(weekEnd, 'd MMM')}`;
}

/** "6 stops · £118", "3 jobs". */
export function formatTotals(
  { count, valuePence }: WorkTotals,
  formatMoney: MoneyFormatter,
): string {
  return valuePence === null
    ? formatCount(count, 'job')
    : joinDetails([formatCount(count, 'stop'), formatMoney(valuePence)]);
}

/** "£118", "3 jobs". A column of the strip has no room for the pence of a four-figure value. */
export function formatColumnCaption(
  { count, valuePence }: WorkTotals,
  formatMoney: MoneyFormatter,
): string {
  if (valuePence === null) {
    return formatCount(count, 'job');
  }
  const omittedPence = valuePence >= FOUR_FIGURES_PENCE ? valuePence % 100 : 0;
  return formatMoney(valuePence - omittedPence);
}
