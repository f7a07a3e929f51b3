import type { NextStep } from '../../components/EmptyDayCard';
import { addCalendarDays, getWeekStart, type CalendarDate } from '../../domain/dates';
import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';
import { formatDate } from '../../utils/dateText';
import { formatCount, joinDetails } from '../../utils/text';
import { DAYS_PER_WEEK, type CalendarWeek, type WorkTotals } from './selectors';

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

/** Points to the first day of `week` after `date` that has work, or else to the next Monday. */
export function getNextStep(
  date: CalendarDate,
  week: CalendarWeek,
  formatMoney: MoneyFormatter,
): NextStep {
  const nextWorkDay = week.days.find(day => day.date > date && day.count > 0);
  if (!nextWorkDay) {
    return {
      message: 'There’s nothing later in this week.',
      buttonLabel: 'See the next week',
      date: addCalendarDays(getWeekStart(date), DAYS_PER_WEEK),
    };
  }
  const dayName = formatDate(nextWorkDay.date, 'EEEE');
  return {
    message: `${dayName} has ${formatTotals(nextWorkDay, formatMoney)}.`,
    buttonLabel: `See ${dayName}`,
    date: nextWorkDay.date,
  };
}
